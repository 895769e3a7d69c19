import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../../components/overlay/ActionSheet';
import { useBlockUserMutation, useUnblockUserMutation } from '../../services/api/moderationApi';
import { useConfirmedRequest } from '../request/useConfirmedRequest';
import { useIsBlocked } from './useIsBlocked';

export interface Person {
  userId: string;
  displayName: string;
}

/** Returns a function that builds a person's Block action, or their Unblock action. */
export function useBlockAction(): (person: Person) => SheetAction {
  const { t } = useTranslation('safety');
  const isBlocked = useIsBlocked();
  const sendConfirmed = useConfirmedRequest();
  const [blockUser] = useBlockUserMutation();
  const [unblockUser] = useUnblockUserMutation();

  return ({ userId, displayName: name }) => {
    const key = isBlocked(userId) ? 'unblock' : 'block';
    const isDestructive = key === 'block';
    return {
      label: t(`${key}.action`, { name }),
      icon: faBan,
      isDestructive,
      onPress: () =>
        void sendConfirmed({
          title: t(`${key}.title`, { name }),
          message: t(`${key}.message`),
          confirmLabel: t(`${key}.confirm`),
          icon: faBan,
          isDestructive,
          send: () => (isDestructive ? blockUser : unblockUser)({ userId }),
          successMessage: t(`${key}.done`, { name }),
        }),
    };
  };
}
