import { createFormatters, type PhoneSettings } from '../i18n/formatters';
import { LANGUAGES, type Language } from '../i18n/languages';
import { i18next, typedTranslate } from '../i18n/translator';

export function i18nFor(language: Language, phone: Partial<PhoneSettings> = {}) {
  const t = typedTranslate(i18next.getFixedT(language));
  const settings = { weekStart: null, uses24Hours: null, ...phone };
  return { t, format: createFormatters(t, LANGUAGES[language].dates, settings) };
}
