import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 640;

/** Whether illustrations must shrink to keep a screen's actions and errors in view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
