import { useCalendars, useLocales } from 'expo-localization';
import {
  createContext,
  use,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';

import { detectLanguage } from './detectLanguage';
import { createFormatters, type Formatters } from './formatters';
import { asLanguage, LANGUAGES, type Language } from './languages';
import type { Translate } from './messageTypes';
import { announce, declareLanguage } from './screenReader';
import { i18n, typedTranslate } from './translator';

export type Wording = Readonly<{
  language: Language;
  deviceLanguage: Language;
  t: Translate;
  format: Formatters;
}>;

type Props = Readonly<{ savedChoice: string | null; children: ReactNode }>;

const WordingContext = createContext<Wording | null>(null);

/** Text, dates and fonts all come from this one value, so a switch is a single render. */
export function WordingProvider({ savedChoice, children }: Props): ReactElement {
  const deviceLanguage = detectLanguage(useLocales().map((locale) => locale.languageTag));
  const [{ firstWeekday, uses24hourClock }] = useCalendars();
  const language = asLanguage(savedChoice) ?? deviceLanguage;
  const { t: untyped } = useTranslation(undefined, { i18n, lng: language, useSuspense: false });

  const wording = useMemo((): Wording => {
    const t = typedTranslate(untyped);
    const phone = { weekStart: firstWeekday && firstWeekday - 1, uses24Hours: uses24hourClock };
    return {
      language,
      deviceLanguage,
      t,
      format: createFormatters(t, LANGUAGES[language].dates, phone),
    };
  }, [untyped, language, deviceLanguage, firstWeekday, uses24hourClock]);

  const announced = useRef(language);
  useLayoutEffect(() => {
    declareLanguage(language, wording.t('app.name'));
    if (announced.current !== language) announce(wording.t('settings.languageAnnouncement'));
    announced.current = language;
  }, [language, wording]);

  return <WordingContext value={wording}>{children}</WordingContext>;
}

export function useWording(): Wording {
  const wording = use(WordingContext);
  if (!wording) throw new Error('useWording needs a WordingProvider');
  return wording;
}
