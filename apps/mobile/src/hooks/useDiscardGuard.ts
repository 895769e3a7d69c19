import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * Asks before a button, gesture or hardware key leaves the screen while `isDirty` is true.
 * Returns `disableGuard`; call it before navigating away after a successful save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabled = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    // A reset closes the screens of a group that the user has lost, where nothing can be saved.
    const isForced = data.action.type === 'RESET';
    if (isForced || isDisabled.current || (await confirmDiscard()))
      navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isDisabled.current = true;
  }, []);
}
