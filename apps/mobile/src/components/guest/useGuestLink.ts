import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceContext';
import { useCopyText } from '../../hooks/device/useCopyText';
import { useErrorToast } from '../../hooks/request/useErrorToast';
import { useLanguage } from '../../i18n/useLanguage';
import {
  useCreateGuestLinkMutation,
  useRevokeGuestLinksMutation,
} from '../../services/api/guestsApi';
import { useConfirm } from '../overlay/DialogProvider';
import { useToast } from '../overlay/ToastProvider';

export interface MealTarget {
  groupId: string;
  /** The id of a plan or of a poll. */
  mealId: string;
}

type LinkAction = 'share' | 'copy' | 'revoke';

interface GuestLinkActions {
  pendingAction: LinkAction | null;
  shareLink(): void;
  copyLink(): void;
  revokeLinks(): void;
}

/** The link is requested for each use, because another member can have revoked the last one. */
export function useGuestLink(target: MealTarget, canManage: boolean): GuestLinkActions {
  const { t } = useTranslation('guests');
  const language = useLanguage();
  const { share } = useDevice();
  const confirm = useConfirm();
  const copyText = useCopyText();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [createLink] = useCreateGuestLinkMutation();
  const [sendRevocation] = useRevokeGuestLinksMutation();
  const [pendingAction, setPendingAction] = useState<LinkAction | null>(null);

  function trackRequest<Result>(action: LinkAction, request: Promise<Result>): Promise<Result> {
    setPendingAction(action);
    return request.finally(() => setPendingAction(null));
  }

  async function fetchUrl(action: LinkAction): Promise<string> {
    const request = createLink({ ...target, createGuestLinkRequest: { language } }).unwrap();
    return (await trackRequest(action, request)).url;
  }

  async function revokeLinks(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('revoke.title'),
      message: t(canManage ? 'revoke.allMessage' : 'revoke.ownMessage'),
      confirmLabel: t('revoke.confirm'),
      icon: faLinkSlash,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await trackRequest('revoke', sendRevocation(target).unwrap());
    showToast({ message: t('revoke.done') });
  }

  return {
    pendingAction,
    shareLink: () =>
      void fetchUrl('share')
        .then((url) => share.shareText(t('shareText', { url })))
        .catch(showErrorToast),
    copyLink: () => void fetchUrl('copy').then((url) => copyText(url), showErrorToast),
    revokeLinks: () => void revokeLinks().catch(showErrorToast),
  };
}
