import { useConfirm } from '../../components/overlay/DialogProvider';
import type { ConfirmOptions } from '../../components/overlay/overlayContexts';
import { useToast } from '../../components/overlay/ToastProvider';
import { useErrorToast } from './useErrorToast';

interface ConfirmedRequest extends ConfirmOptions {
  /** Starts a mutation. */
  send(): PromiseLike<{ error?: unknown }>;
  successMessage: string;
}

/** Returns a function that asks for confirmation, sends a request and shows its outcome. */
export function useConfirmedRequest(): (request: ConfirmedRequest) => Promise<void> {
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return async ({ send, successMessage, ...confirmOptions }) => {
    if (!(await confirm(confirmOptions))) return;
    const { error } = await send();
    if (error) showErrorToast(error);
    else showToast({ message: successMessage });
  };
}
