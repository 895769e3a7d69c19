import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { useErrorToast } from '../../hooks/request/useErrorToast';
import type {
  GroupListResponse,
  GroupPreviewResponse,
  GroupRelation,
} from '../../services/api/generatedApi';
import { groupsApi, updateGroupList } from '../../services/api/groupsApi';
import { useCreateJoinRequestMutation } from '../../services/api/joiningApi';
import { useAppDispatch } from '../../store/hooks';

export interface JoinRequest {
  relation: GroupRelation;
  sendRequest: () => Promise<void>;
  isSending: boolean;
}

function getRelation({ groups, pendingGroups }: GroupListResponse, groupId: string): GroupRelation {
  if (groups.some(({ id }) => id === groupId)) return 'member';
  return pendingGroups.some(({ id }) => id === groupId) ? 'pending' : 'none';
}

export function useJoinRequest(group: GroupPreviewResponse, inviteCode?: string): JoinRequest {
  const { t } = useTranslation('groups');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [createJoinRequest, { isLoading }] = useCreateJoinRequestMutation();
  // Socket events keep the group list current, whereas `group.relation` is as old as its lookup.
  const { relation } = groupsApi.endpoints.listGroups.useQueryState(undefined, {
    selectFromResult: ({ data }) => ({
      relation: data ? getRelation(data, group.id) : group.relation,
    }),
  });

  async function sendRequest(): Promise<void> {
    const { error } = await createJoinRequest({
      groupId: group.id,
      createJoinRequestRequest: { inviteCode },
    });
    if (error) return showErrorToast(error);
    dispatch(
      updateGroupList((groupList) => {
        if (getRelation(groupList, group.id) !== 'none') return;
        groupList.pendingGroups.push({ ...group, relation: 'pending' });
      }),
    );
    showToast({ message: t('join.requested') });
  }

  return { relation, sendRequest, isSending: isLoading };
}
