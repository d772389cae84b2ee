import { createFormatters, type PhoneSettings } from '../i18n/formatters';
import { LANGUAGES, type Language } from '../i18n/languages';
import { i18n, typedTranslate } from '../i18n/translator';

export function wordingIn(language: Language, phone: Partial<PhoneSettings> = {}) {
  const t = typedTranslate(i18n.getFixedT(language));
  const settings = { weekStart: null, uses24Hours: null, ...phone };
  return { t, format: createFormatters(t, LANGUAGES[language].dates, settings) };
}
