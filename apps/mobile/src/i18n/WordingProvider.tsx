import { useLocales } from 'expo-localization';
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
import { usePhoneCalendar } from './usePhoneCalendar';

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
  const { weekStart, uses24Hours } = usePhoneCalendar();
  const language = asLanguage(savedChoice) ?? deviceLanguage;
  const { t: untyped } = useTranslation(undefined, { i18n, lng: language, useSuspense: false });

  const wording = useMemo((): Wording => {
    const t = typedTranslate(untyped);
    return {
      language,
      deviceLanguage,
      t,
      format: createFormatters(t, LANGUAGES[language].dates, { weekStart, uses24Hours }),
    };
  }, [untyped, language, deviceLanguage, weekStart, uses24Hours]);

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
