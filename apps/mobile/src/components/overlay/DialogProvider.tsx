import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { navigationRef } from '../../navigation/navigationRef';
import { Button } from '../Button';
import { Dialog } from './Dialog';
import { type Confirm, ConfirmContext, type ConfirmOptions } from './overlayContexts';

interface ConfirmRequest extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
}

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const pendingResolve = useRef<ConfirmRequest['resolve']>(null);

  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => {
        // A new request replaces an open one, which counts as cancelled.
        pendingResolve.current?.(false);
        pendingResolve.current = resolve;
        setRequest({ ...options, resolve });
      }),
    [],
  );

  // A sign-out, a removal or a notification can replace the screen that asked the question.
  useEffect(() => {
    if (request === null) return undefined;
    return navigationRef.addListener('state', () => {
      request.resolve(false);
      setRequest((current) => (current === request ? null : current));
    });
  }, [request]);

  function settleRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      <Dialog
        isVisible={request !== null}
        onClose={() => settleRequest(false)}
        title={request?.title ?? ''}
        message={request?.message}
        icon={request?.icon}
        hue={request?.hue ?? (request?.isDestructive ? 'red' : 'blue')}
      >
        {request && (
          <>
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'destructive' : 'primary'}
              onPress={() => settleRequest(true)}
            />
            <Button
              label={request.cancelLabel ?? t('cancel')}
              variant="neutral"
              onPress={() => settleRequest(false)}
            />
          </>
        )}
      </Dialog>
    </ConfirmContext>
  );
}

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (confirm === null) {
    throw new Error('useConfirm requires a DialogProvider ancestor');
  }
  return confirm;
}
