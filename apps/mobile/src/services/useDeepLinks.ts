import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/overlay/ToastProvider';
import { useDevice } from '../device/DeviceContext';
import { useAppDispatch } from '../store/hooks';
import { inviteReceived } from '../store/pendingInviteSlice';
import { parseGuestLink } from '../utils/guestLink';
import { isInviteDeepLink, parseInviteCode } from '../utils/inviteCode';
import { useOpenGuestLink } from './guests/useOpenGuestLink';

/** Opens each guest link and stores the code of each invite, whether or not a user is signed in. */
export function useDeepLinks(): void {
  const { t } = useTranslation('groups');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const openGuestLink = useOpenGuestLink();
  const { linking, crashReporter } = useDevice();

  const handleUrl = useEffectEvent((url: string | null) => {
    if (url === null) return;
    const guestLink = parseGuestLink(url);
    if (guestLink) return openGuestLink(guestLink);
    if (!isInviteDeepLink(url)) return;
    const code = parseInviteCode(url);
    if (code) dispatch(inviteReceived(code));
    else showToast({ message: t('join.brokenLink'), tone: 'error' });
  });

  useEffect(() => {
    linking.getInitialUrl().then((url) => handleUrl(url), crashReporter.reportError);
    return linking.subscribe((url) => handleUrl(url));
  }, [linking, crashReporter]);
}
