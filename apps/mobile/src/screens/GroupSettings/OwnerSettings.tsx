import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import { faUserSlash } from '@fortawesome/free-solid-svg-icons/faUserSlash';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ActionSheet } from '../../components/overlay/ActionSheet';
import { Separator } from '../../components/Separator';
import { SettingsRow } from '../../components/SettingsRow';
import { useTransferOwnership } from '../../hooks/group/useTransferOwnership';
import { useServerSwitch } from '../../hooks/request/useServerSwitch';
import type { GroupResponse } from '../../services/api/generatedApi';
import { useUpdateGroupMutation } from '../../services/api/groupsApi';
import { CityRow } from './CityRow';
import { NewOwnerSheet } from './NewOwnerSheet';
import { RenameRow } from './RenameRow';
import { useGroupExit } from './useGroupExit';

export function OwnerSettings({ group }: { group: GroupResponse }): ReactElement {
  const { t } = useTranslation(['groups', 'members', 'errors', 'safety']);
  const navigation = useNavigation();
  const [updateGroup] = useUpdateGroupMutation();
  const { transferOwnership, isTransferring } = useTransferOwnership(group.id);
  const { exitGroup: deleteGroup, isExiting: isDeleting } = useGroupExit(group, 'delete');
  const [isLeaveSheetVisible, setIsLeaveSheetVisible] = useState(false);
  const [isOwnerSheetVisible, setIsOwnerSheetVisible] = useState(false);
  const hiddenSwitch = useServerSwitch(!group.isSearchable, (isHidden) =>
    updateGroup({ groupId: group.id, updateGroupRequest: { isSearchable: !isHidden } }).unwrap(),
  );
  const inviteSwitch = useServerSwitch(group.canMembersInvite, (canMembersInvite) =>
    updateGroup({ groupId: group.id, updateGroupRequest: { canMembersInvite } }).unwrap(),
  );
  const hasOtherMembers = group.memberCount > 1;

  const transferAction = {
    label: t('settings.transfer'),
    icon: faCrown,
    onPress: () => setIsOwnerSheetVisible(true),
  };
  const deleteAction = {
    label: t('delete.action'),
    icon: faTrash,
    isDestructive: true,
    onPress: deleteGroup,
  };

  return (
    <>
      <Card isPadded={false}>
        <RenameRow group={group} />
        <CityRow group={group} />
        <SettingsRow
          label={t('settings.hide')}
          description={t('settings.hideDescription')}
          icon={faEyeSlash}
          hue="purple"
          {...hiddenSwitch}
        />
        <SettingsRow
          label={t('members:invite.allowMembers')}
          description={t('members:invite.allowMembersDescription')}
          icon={faUserPlus}
          hue="green"
          {...inviteSwitch}
        />
        <SettingsRow
          label={t('safety:barredList.title')}
          icon={faUserSlash}
          hue="red"
          onPress={() => navigation.navigate('BarredUsers', { groupId: group.id })}
        />
        {hasOtherMembers && (
          <SettingsRow {...transferAction} hue="orange" isLoading={isTransferring} />
        )}
      </Card>
      <Card isPadded={false}>
        <SettingsRow
          label={t('leave.action')}
          tone="destructive"
          onPress={() => setIsLeaveSheetVisible(true)}
        />
        <Separator isInset />
        <SettingsRow
          label={t('delete.action')}
          tone="destructive"
          isLoading={isDeleting}
          onPress={deleteGroup}
        />
      </Card>
      <ActionSheet
        isVisible={isLeaveSheetVisible}
        onClose={() => setIsLeaveSheetVisible(false)}
        title={t('leave.ownerTitle')}
        message={t(hasOtherMembers ? 'errors:codes.owner_cannot_leave' : 'leave.soleOwnerMessage')}
        actions={hasOtherMembers ? [transferAction, deleteAction] : [deleteAction]}
      />
      <NewOwnerSheet
        groupId={group.id}
        isVisible={isOwnerSheetVisible}
        onClose={() => setIsOwnerSheetVisible(false)}
        onSelect={(member) => {
          setIsOwnerSheetVisible(false);
          void transferOwnership(member);
        }}
      />
    </>
  );
}
