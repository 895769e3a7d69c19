import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { useOpenLink } from '../../hooks/device/useOpenLink';
import { useErrorToast } from '../../hooks/request/useErrorToast';
import { navigationRef } from '../../navigation/navigationRef';
import { useAppDispatch } from '../../store/hooks';
import { selectIsSignedIn } from '../../store/sessionSlice';
import type { AppThunk } from '../../store/types';
import type { GuestLink } from '../../utils/guestLink';
import { toApiError } from '../api/apiError';
import type { GuestLinkTargetResponse } from '../api/generatedApi';
import { guestsApi } from '../api/guestsApi';

/** Resolves to null unless the user is signed in and a member of the link's group. */
function findTarget(token: string): AppThunk<Promise<GuestLinkTargetResponse | null>> {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return null;
    const options = { subscribe: false, forceRefetch: true };
    const { data, error } = await dispatch(
      guestsApi.endpoints.getGuestLinkTarget.initiate({ token }, options),
    );
    // An expired session signs out, which also clears the error.
    if (error && toApiError(error).status !== 404 && selectIsSignedIn(getState())) throw error;
    return error ? null : (data ?? null);
  };
}

function openTarget({ groupId, planId, pollId }: GuestLinkTargetResponse): void {
  if (planId) navigationRef.navigate('Plan', { groupId, planId }, { pop: true });
  else if (pollId) navigationRef.navigate('Poll', { groupId, pollId }, { pop: true });
}

/** Returns a function that opens the plan or vote for a member, and the guest page for others. */
export function useOpenGuestLink(): (link: GuestLink) => void {
  const { t } = useTranslation('guests');
  const dispatch = useAppDispatch();
  const openLink = useOpenLink();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return ({ token, pageUrl }) => {
    dispatch(findTarget(token)).then((target) => {
      if (target) openTarget(target);
      else if (pageUrl) void openLink(pageUrl);
      // The user came from the guest page, so returning there would explain nothing.
      else showToast({ message: t('notMember'), tone: 'info' });
    }, showErrorToast);
  };
}
