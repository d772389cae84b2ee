import { useLocales } from 'expo-localization';
import {
  createContext,
  use,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';

import { detectLanguage } from './detectLanguage';
import { createFormatters, type Formatters } from './formatters';
import { asLanguage, LANGUAGES, type Language } from './languages';
import type { Translate } from './messageTypes';
import { announce, declareLanguage } from './screenReader';
import { i18next, typedTranslate } from './translator';
import { usePhoneCalendar } from './usePhoneCalendar';

export type I18n = Readonly<{
  language: Language;
  deviceLanguage: Language;
  t: Translate;
  format: Formatters;
}>;

type Props = Readonly<{ savedChoice: string | null; children: ReactNode }>;

const I18nContext = createContext<I18n | null>(null);

/** Text, dates and fonts all come from this one value, so a switch is a single render. */
export function I18nProvider({ savedChoice, children }: Props): ReactElement {
  const deviceLanguage = detectLanguage(useLocales().map((locale) => locale.languageTag));
  const { weekStart, uses24Hours } = usePhoneCalendar();
  const language = asLanguage(savedChoice) ?? deviceLanguage;
  const { t: untyped } = useTranslation(undefined, {
    i18n: i18next,
    lng: language,
    useSuspense: false,
  });

  const i18n = useMemo((): I18n => {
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
    declareLanguage(language, i18n.t('app.name'));
    if (announced.current !== language) announce(i18n.t('settings.languageAnnouncement'));
    announced.current = language;
  }, [language, i18n]);

  return <I18nContext value={i18n}>{children}</I18nContext>;
}

/** Keeps its children in the old language while they are hidden, so that a switch skips them. */
export function DeferredI18n({
  isHidden,
  children,
}: Readonly<{ isHidden: boolean; children: ReactNode }>): ReactElement {
  const current = useI18n();
  const [lastShown, setLastShown] = useState(current);
  if (!isHidden && lastShown !== current) setLastShown(current);
  return <I18nContext value={isHidden ? lastShown : current}>{children}</I18nContext>;
}

export function useI18n(): I18n {
  const i18n = use(I18nContext);
  if (!i18n) throw new Error('useI18n needs an I18nProvider');
  return i18n;
}
