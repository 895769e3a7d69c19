import { useState } from 'react';

import { createTaskQueue } from '../../utils/createTaskQueue';
import { useErrorToast } from './useErrorToast';

interface ServerSwitch {
  isOn: boolean;
  onToggle(isOn: boolean): void;
}

/**
 * The state of a switch whose value is on the server. It moves at once, saves its taps in order,
 * and shows `savedValue` again when the last one has ended. A failure shows a toast.
 */
export function useServerSwitch(
  savedValue: boolean,
  saveValue: (isOn: boolean) => Promise<unknown>,
): ServerSwitch {
  const showErrorToast = useErrorToast();
  const [enqueueSave] = useState(createTaskQueue);
  const [unsavedValues, setUnsavedValues] = useState<boolean[]>([]);

  return {
    isOn: unsavedValues.at(-1) ?? savedValue,
    onToggle(isOn) {
      setUnsavedValues((values) => [...values, isOn]);
      void enqueueSave(() => saveValue(isOn))
        .catch(showErrorToast)
        .finally(() => setUnsavedValues((values) => values.slice(1)));
    },
  };
}
