import { Platform, type TextStyle } from 'react-native';

import { LANGUAGES, type Language } from './languages';

/** Android follows the phone's language, so there only a bundled font gives the right forms. */
export function fontFor(language: Language, isBold: boolean): TextStyle | null {
  const { font } = LANGUAGES[language];
  if (!font) return null;
  if (Platform.OS === 'ios') return { fontFamily: font.ios };
  // The weight is in the file; asking for it again would embolden it twice.
  return { fontFamily: `${font.bundled}-${isBold ? 700 : 400}`, fontWeight: 'normal' };
}
