import { asLanguage, type Language } from './languages';

// Where CLDR's likely script for Chinese is Traditional.
const TRADITIONAL_REGIONS = 'au bn gb gf hk id mo pa pf ph sr th tw us vn'.split(' ');
const TAG = /^([a-z]{2,3})(?:-([a-z]{4}))?(?:-([a-z]{2}|\d{3}))?(?:-|$)/;

function languageFor(tag: string): Language | null {
  const [, language = '', script, region = ''] =
    TAG.exec(tag.toLowerCase().replace(/_/g, '-')) ?? [];
  if (language !== 'zh' && language !== 'yue') return asLanguage(language);
  if (script === 'hant' || script === 'hans') return script === 'hant' ? 'zh-Hant' : 'zh-Hans';
  const isTraditional = language === 'yue' ? region !== 'cn' : TRADITIONAL_REGIONS.includes(region);
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** The first supported entry of the device's language list, otherwise English. */
export function detectLanguage(tags: readonly string[]): Language {
  return tags.map(languageFor).find((language) => language !== null) ?? 'en';
}
