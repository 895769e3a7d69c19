import { useContext, useId, useLayoutEffect } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { TapShieldContext } from './overlayContexts';

/**
 * Returns a function that a control calls with each press event. The position of the tap is
 * covered at once unless `isRepeatable`, and again if the control unmounts before another tap.
 */
export function useTapShield(isRepeatable = false): (event?: GestureResponderEvent) => void {
  const shield = useContext(TapShieldContext);
  const controlId = useId();

  useLayoutEffect(() => () => shield?.coverLastTap(controlId), [controlId, shield]);

  return (event) => {
    // A press from TalkBack or a keyboard has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    shield?.recordTap(pageX && pageY ? { controlId, pageX, pageY } : null);
    if (!isRepeatable) shield?.coverLastTap();
  };
}
