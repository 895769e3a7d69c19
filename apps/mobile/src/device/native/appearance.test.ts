import { Appearance } from 'react-native';

import { appearance } from './appearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s setting selects the native scheme %s', (setting, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  appearance.setAppearance(setting);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
