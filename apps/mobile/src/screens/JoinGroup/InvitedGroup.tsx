import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { GroupProfile } from '../../components/group/GroupProfile';
import { InlineAlert } from '../../components/InlineAlert';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';
import { useGroup } from '../../hooks/group/useGroup';
import { useErrorMessage } from '../../hooks/request/useErrorMessage';
import { toApiError } from '../../services/api/apiError';
import type { GroupPreviewResponse } from '../../services/api/generatedApi';
import { useGetInvitedGroupQuery } from '../../services/api/joiningApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { JoinButton } from './JoinButton';
import { useJoinRequest } from './useJoinRequest';

/** The scanner and the code sheet have just looked the code up, and lookups are rate-limited. */
const LOOKUP_MAX_AGE_SECONDS = 5;
/** A non-member gets no event when the group is renamed or deleted, or its code is replaced. */
const LOOKUP_INTERVAL_MS = 30_000;

export function InvitedGroup({ inviteCode }: { inviteCode: string }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {
    currentData: group,
    error,
    isFetching,
    refetch,
  } = useGetInvitedGroupQuery(
    { code: inviteCode },
    {
      refetchOnMountOrArgChange: LOOKUP_MAX_AGE_SECONDS,
      refetchOnFocus: LOOKUP_MAX_AGE_SECONDS,
      pollingInterval: LOOKUP_INTERVAL_MS,
      skipPollingIfUnfocused: true,
    },
  );
  const isCodeInvalid = toApiError(error).code === 'invite_not_found';

  if (group && !isCodeInvalid) return <InviteCard group={group} inviteCode={inviteCode} />;
  if (error && !isFetching) {
    const action = isCodeInvalid ? undefined : { label: t('retry'), onPress: refetch };
    return <InlineAlert message={getErrorMessage(error)} action={action} />;
  }
  return (
    <Card isPadded={false}>
      <SkeletonRows rowCount={1} />
    </Card>
  );
}

interface InviteCardProps {
  group: GroupPreviewResponse;
  inviteCode: string;
}

function InviteCard({ group, inviteCode }: InviteCardProps): ReactElement {
  const { t } = useTranslation(['groups', 'errors']);
  const styles = useStyles();
  const joinRequest = useJoinRequest(group, inviteCode);
  const joinedGroup = useGroup(group.id);
  const { relation } = joinRequest;
  // True for a membership or a request that is older than the lookup of the code.
  const isRepeated = relation !== 'none' && relation === group.relation;

  return (
    <Card style={styles.card}>
      <GroupProfile group={joinedGroup ?? group} />
      {isRepeated && (
        <InlineAlert
          tone="info"
          message={t(
            relation === 'member'
              ? 'errors:codes.already_member'
              : 'errors:codes.request_already_pending',
          )}
        />
      )}
      <JoinButton group={group} joinRequest={joinRequest} size="large" />
      {relation !== 'member' && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('join.approvalNeeded')}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
}));
