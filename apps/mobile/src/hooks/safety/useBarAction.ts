import { faUserSlash } from '@fortawesome/free-solid-svg-icons/faUserSlash';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../../components/overlay/ActionSheet';
import { useBarUserMutation } from '../../services/api/moderationApi';
import { useConfirmedRequest } from '../request/useConfirmedRequest';
import type { Person } from './useBlockAction';

/** The owner's action that removes a member or rejects a requester, and bars them. */
export function useBarAction(
  groupId: string,
  { userId, displayName: name }: Person,
  role: 'member' | 'requester',
): SheetAction {
  const { t } = useTranslation('safety');
  const sendConfirmed = useConfirmedRequest();
  const [barUser] = useBarUserMutation();

  return {
    label: t(`bar.${role}Action`),
    icon: faUserSlash,
    isDestructive: true,
    onPress: () =>
      void sendConfirmed({
        title: t('bar.title', { name }),
        message: t(`bar.${role}Message`),
        confirmLabel: t(`bar.${role}Action`),
        icon: faUserSlash,
        isDestructive: true,
        send: () => barUser({ groupId, userId }),
        successMessage: t('bar.done', { name }),
      }),
  };
}
