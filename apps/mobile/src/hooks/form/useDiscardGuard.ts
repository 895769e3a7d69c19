import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * Asks before a button, gesture or hardware key leaves the screen while `isDirty` is true.
 * Returns `leaveScreen`, which runs `navigate` without the question after a successful save.
 */
export function useDiscardGuard(isDirty: boolean): (navigate: () => void) => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabled = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    // A reset closes the screens of a group that the user has lost, where nothing can be saved.
    const isForced = data.action.type === 'RESET';
    if (isForced || isDisabled.current || (await confirmDiscard()))
      navigation.dispatch(data.action);
  });

  return (navigate) => {
    isDisabled.current = true;
    // The user can leave during the request, and `navigate` would then close another screen.
    if (navigation.isFocused()) navigate();
  };
}
