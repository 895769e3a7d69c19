import { resolveLanguage } from './language';

function createLocales(...languageTags) {
  return languageTags.map((languageTag) => ({ languageTag }));
}

test.each(['zh', 'zh-Hans-CN', 'zh-Hant-TW', 'zh-HK', 'zh_CN', 'ZH-cn'])(
  'the device locale %s selects Chinese',
  (languageTag) => {
    expect(resolveLanguage('system', createLocales(languageTag))).toBe('zh');
  },
);

test('the first supported device language wins', () => {
  expect(resolveLanguage('system', createLocales('fi-FI', 'ja-JP', 'en-US'))).toBe('ja');
});

test('unsupported device languages select English', () => {
  expect(resolveLanguage('system', createLocales('fi-FI', 'jam-JM'))).toBe('en');
});

test('an explicit setting overrides the device', () => {
  expect(resolveLanguage('ja', createLocales('zh-CN'))).toBe('ja');
});
