// Written by `npm run fonts`.
export const FONT_FILES: Record<string, number> = {
  'NotoSansTC-400': require('../../assets/fonts/NotoSansTC-400.ttf'),
  'NotoSansTC-700': require('../../assets/fonts/NotoSansTC-700.ttf'),
  'NotoSansSC-400': require('../../assets/fonts/NotoSansSC-400.ttf'),
  'NotoSansSC-700': require('../../assets/fonts/NotoSansSC-700.ttf'),
  'NotoSansJP-400': require('../../assets/fonts/NotoSansJP-400.ttf'),
  'NotoSansJP-700': require('../../assets/fonts/NotoSansJP-700.ttf'),
};
