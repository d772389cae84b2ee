test('plurals hold on an engine with no Intl.PluralRules', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  const { i18nFor } = jest.requireActual('../../test-utils/i18n');
  const counts = (language: string) =>
    [1, 3].map((count) => i18nFor(language).t('common.entries', { count }));

  expect(counts('en')).toEqual(['1 entry', '3 entries']);
  expect(counts('ja')).toEqual(['1件', '3件']);
  expect(counts('zh-Hans')).toEqual(['1 条记录', '3 条记录']);
  expect(counts('zh-Hant')).toEqual(['1 筆紀錄', '3 筆紀錄']);
});
