import { type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectIsSignedIn } from '../../store/sessionSlice';
import { type ShowToast, ToastContext, type ToastOptions } from './overlayContexts';
import { Portal } from './Portal';
import { Toast } from './Toast';

const SHORT_DURATION_MS = 3000;
/** For a toast that the user must read or act on. */
const LONG_DURATION_MS = 6000;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const isSignedIn = useAppSelector(selectIsSignedIn);

  // A toast can name the account's data or offer Undo, so it ends with the session.
  useEffect(() => (isSignedIn ? () => setToast(null) : undefined), [isSignedIn]);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const isLong = toast.action !== undefined || toast.tone === 'error';
    const timer = setTimeout(() => setToast(null), isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <Portal isVisible={toast !== null} isModal={false}>
        {(progress) =>
          toast && <Toast {...toast} progress={progress} onDismiss={() => setToast(null)} />
        }
      </Portal>
    </ToastContext>
  );
}

/** Returns a function that shows a toast. A new toast replaces the current one. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}
