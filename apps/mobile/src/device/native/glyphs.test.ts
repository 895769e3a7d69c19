import { requireNativeModule } from 'expo';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { createGlyphsAdapter } from './glyphs';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  [['ja'], ['ja']],
  [['zh'], ['zh-Hans']],
  [['system'], []],
  [
    ['ja', 'system'],
    ['ja', ''],
  ],
])('the settings %j set the locales %j, only on Android', (settings, expectedTags) => {
  const setLanguageTag = jest.fn();
  requireNativeModule.mockReturnValue({ setLanguageTag });
  const glyphs = createGlyphsAdapter();

  for (const setting of settings) glyphs.applyLanguageSetting(setting);

  expect(setLanguageTag.mock.calls.flat()).toEqual(Platform.OS === 'android' ? expectedTags : []);
});

test.each([
  ['ja', ['en-US'], 'Hiragino Sans'],
  ['ja', ['zh-Hans-CN', 'ja-JP'], 'Hiragino Sans'],
  ['zh', ['ja-JP'], 'PingFang SC'],
  ['ja', ['en-US', 'ja-JP'], undefined],
  ['en', ['ja-JP'], undefined],
])('%s on a phone set to %j uses the font %s, only on iOS', (language, languageTags, expected) => {
  getLocales.mockReturnValue(languageTags.map((languageTag) => ({ languageTag })));

  const fontFamily = createGlyphsAdapter().getFontFamily(language);

  expect(fontFamily).toBe(Platform.OS === 'ios' ? expected : undefined);
});
