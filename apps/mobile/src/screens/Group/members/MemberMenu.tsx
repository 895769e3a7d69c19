import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faUserMinus } from '@fortawesome/free-solid-svg-icons/faUserMinus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '../../../components/overlay/MenuButton';
import { useIsOwner } from '../../../hooks/group/useIsOwner';
import { useTransferOwnership } from '../../../hooks/group/useTransferOwnership';
import { useConfirmedRequest } from '../../../hooks/request/useConfirmedRequest';
import { useBarAction } from '../../../hooks/safety/useBarAction';
import { useReportSheet } from '../../../hooks/safety/useReportSheet';
import type { GroupResponse, MemberResponse } from '../../../services/api/generatedApi';
import { useRemoveMemberMutation } from '../../../services/api/groupsApi';

interface MemberMenuProps {
  group: GroupResponse;
  member: MemberResponse;
}

/** The actions on another member. */
export function MemberMenu({ group, member }: MemberMenuProps): ReactElement {
  const { t } = useTranslation('members');
  const isOwner = useIsOwner(group);
  const sendConfirmed = useConfirmedRequest();
  const { listSafetyActions, reportSheet } = useReportSheet(group.id);
  const { transferOwnership, isTransferring } = useTransferOwnership(group.id);
  const [sendRemoval, { isLoading: isRemoving }] = useRemoveMemberMutation();
  const barAction = useBarAction(group.id, member, 'member');
  const { userId: id, displayName: name } = member;

  const removeMember = (): void =>
    void sendConfirmed({
      title: t('remove.title', { name }),
      message: t('remove.message'),
      confirmLabel: t('remove.confirm'),
      icon: faUserMinus,
      isDestructive: true,
      send: () => sendRemoval({ groupId: group.id, userId: id }),
      successMessage: t('remove.done', { name }),
    });

  const safetyActions = listSafetyActions({ targetType: 'member', targetId: id }, { id, name });
  const ownerActions = [
    { label: t('transfer.action'), icon: faCrown, onPress: () => transferOwnership(member) },
    ...safetyActions,
    { label: t('remove.action'), icon: faUserMinus, isDestructive: true, onPress: removeMember },
    barAction,
  ];

  return (
    <>
      <MenuButton
        label={t('options', { name })}
        title={name}
        actions={isOwner ? ownerActions : safetyActions}
        isLoading={isRemoving || isTransferring}
      />
      {reportSheet}
    </>
  );
}
