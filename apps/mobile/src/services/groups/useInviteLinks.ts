import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch } from '../../store/hooks';
import { inviteReceived } from '../../store/pendingInviteSlice';
import { isInviteDeepLink, parseInviteCode } from '../../utils/inviteCode';

/** Stores the code of each invite deep link, whether or not a user is signed in. */
export function useInviteLinks(): void {
  const { t } = useTranslation('groups');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { linking, crashReporter } = useDevice();

  const handleUrl = useEffectEvent((url: string | null) => {
    if (url === null || !isInviteDeepLink(url)) return;
    const code = parseInviteCode(url);
    if (code) dispatch(inviteReceived(code));
    else showToast({ message: t('join.brokenLink'), tone: 'error' });
  });

  useEffect(() => {
    linking.getInitialUrl().then((url) => handleUrl(url), crashReporter.reportError);
    return linking.subscribe((url) => handleUrl(url));
  }, [linking, crashReporter]);
}
