import type { ReactElement } from 'react';

import { useGetAccountQuery } from './api/accountApi';
import { useAutomaticCity } from './groups/useAutomaticCity';
import { useMembershipEnd } from './groups/useMembershipEnd';
import { usePendingInvite } from './groups/usePendingInvite';
import { usePendingSharedText } from './groups/useSharedText';
import { useNotifications } from './notifications/useNotifications';
import { OfflinePrefetch } from './offline/OfflinePrefetch';
import { usePhotoServices } from './photos/usePhotoServices';
import { useRealtime } from './realtime/useRealtime';

/** Runs the hooks that live as long as a session, whichever screen is open. */
export function SignedInServices(): ReactElement {
  // Each new socket connection refetches it, so a network change does not.
  useGetAccountQuery(undefined, { refetchOnReconnect: false });
  useAutomaticCity();
  useMembershipEnd();
  usePendingInvite();
  usePendingSharedText();
  usePhotoServices();
  useRealtime();
  useNotifications();
  return <OfflinePrefetch />;
}
