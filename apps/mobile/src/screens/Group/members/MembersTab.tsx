import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { InviteButton } from '../../../components/group/InviteButton';
import { InlineAlert } from '../../../components/InlineAlert';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { SectionTitle } from '../../../components/SectionTitle';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { StatusPill } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { useIsOwner } from '../../../hooks/group/useIsOwner';
import { usePullToRefresh } from '../../../hooks/request/usePullToRefresh';
import { useIsBlocked } from '../../../hooks/safety/useIsBlocked';
import { useDateFormatter } from '../../../hooks/time/useDateFormatter';
import type { GroupResponse, MemberResponse } from '../../../services/api/generatedApi';
import { useListMembersQuery } from '../../../services/api/groupsApi';
import { useListJoinRequestsQuery } from '../../../services/api/joiningApi';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/sessionSlice';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { joinDetails } from '../../../utils/text';
import { JoinRequests } from './JoinRequests';
import { MemberMenu } from './MemberMenu';

export function MembersTab({ group }: { group: GroupResponse }): ReactElement {
  const { t } = useTranslation(['members', 'groups', 'common', 'safety']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { formatShortDate } = useDateFormatter();
  const userId = useAppSelector(selectUserId);
  const isOwner = useIsOwner(group);
  const canInvite = isOwner || group.canMembersInvite;
  const isBlocked = useIsBlocked();
  const membersQuery = useListMembersQuery({ groupId: group.id });
  const requestsQuery = useListJoinRequestsQuery({ groupId: group.id }, { skip: !isOwner });
  const pullToRefresh = usePullToRefresh(membersQuery, ...(isOwner ? [requestsQuery] : []));

  function renderHeader(members: MemberResponse[]): ReactElement {
    const owner = members.find((member) => member.userId === group.ownerId);
    return (
      <View style={styles.header}>
        {canInvite && <InviteButton group={group} label={t('invite.share')} />}
        {!canInvite && owner && (
          <InlineAlert tone="info" message={t('askOwner', { name: owner.displayName })} />
        )}
        {isOwner && <JoinRequests group={group} query={requestsQuery} />}
        <SectionTitle title={t('common:memberCount', { count: members.length })} />
      </View>
    );
  }

  function renderMember({ item: member }: { item: MemberResponse }): ReactElement {
    const name = member.displayName;
    const isCurrentUser = member.userId === userId;
    return (
      <ListRow
        title={isCurrentUser ? t('you', { name }) : name}
        subtitle={joinDetails([
          isBlocked(member.userId) && t('safety:blocked.label'),
          t('joined', { date: formatShortDate(member.joinedAt) }),
        ])}
        leading={<Avatar id={member.userId} name={name} />}
        trailing={
          member.userId === group.ownerId && <StatusPill label={t('common:owner')} icon={faCrown} />
        }
        action={!isCurrentUser && <MemberMenu group={group} member={member} />}
      />
    );
  }

  const footer = (
    <View style={styles.footer}>
      {group.memberCount === 1 && group.pendingRequestCount === 0 && (
        <View style={styles.hint}>
          <Text variant="rowTitle" align="center">
            {t('alone.title')}
          </Text>
          <Text variant="bodySmall" color="textSecondary" align="center">
            {t('alone.message')}
          </Text>
        </View>
      )}
      <Button
        variant="neutral"
        icon={faGear}
        label={t('groups:settings.title')}
        onPress={() => navigation.navigate('GroupSettings', { groupId: group.id })}
      />
    </View>
  );

  return (
    <QueryState query={membersQuery} skeleton={<SkeletonRows tileSize={42} isRound />}>
      {(members) => (
        <FlatList
          data={members}
          keyExtractor={(member) => member.userId}
          renderItem={renderMember}
          ListHeaderComponent={renderHeader(members)}
          ListFooterComponent={footer}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
          {...pullToRefresh}
        />
      )}
    </QueryState>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.lg },
  footer: { padding: spacing.screen },
  hint: { gap: spacing.xs, paddingTop: spacing.xl, paddingBottom: spacing.xxxl },
}));
