import * as en from './catalogues/en';
import * as ja from './catalogues/ja';
import * as zhHans from './catalogues/zhHans';
import * as zhHant from './catalogues/zhHant';

/** The languages, in the order of the list in Settings. Everything else reads them from here. */
export const REGISTRY = {
  'zh-Hant': {
    ownName: '繁體中文',
    ...zhHant,
    font: { ios: 'PingFang TC', bundled: 'NotoSansTC' },
  },
  'zh-Hans': {
    ownName: '简体中文',
    ...zhHans,
    font: { ios: 'PingFang SC', bundled: 'NotoSansSC' },
  },
  en: { ownName: 'English', ...en, font: null },
  ja: { ownName: '日本語', ...ja, font: { ios: 'Hiragino Sans', bundled: 'NotoSansJP' } },
};
