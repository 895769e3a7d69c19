import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupResponse } from '../../services/api/generatedApi';
import { InviteButton } from './InviteButton';

/** For a group's empty states. Shows while the owner is the only member. */
export function InviteFriendsButton({ group }: { group: GroupResponse }): ReactElement | null {
  const { t } = useTranslation('members');
  return group.memberCount === 1 ? <InviteButton group={group} label={t('invite.title')} /> : null;
}
