import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { InlineAlert } from '../../../components/InlineAlert';
import { ListRow } from '../../../components/ListRow';
import { MoveShield } from '../../../components/overlay/MoveShield';
import { useToast } from '../../../components/overlay/ToastProvider';
import type { QueryResult } from '../../../components/QueryState';
import { SectionTitle } from '../../../components/SectionTitle';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useErrorMessage } from '../../../hooks/request/useErrorMessage';
import { useErrorToast } from '../../../hooks/request/useErrorToast';
import { useDateFormatter } from '../../../hooks/time/useDateFormatter';
import type { GroupResponse, JoinRequestResponse } from '../../../services/api/generatedApi';
import {
  useApproveJoinRequestMutation,
  useRejectJoinRequestMutation,
} from '../../../services/api/joiningApi';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { joinDetails } from '../../../utils/text';
import { ApproveAllButton } from './ApproveAllButton';
import { RequestMenu } from './RequestMenu';

interface JoinRequestsProps {
  group: GroupResponse;
  query: QueryResult<JoinRequestResponse[]>;
}

export function JoinRequests({ group, query }: JoinRequestsProps): ReactElement | null {
  const { t } = useTranslation(['members', 'common']);
  const getErrorMessage = useErrorMessage();
  const { data: requests, error, refetch } = query;
  if ((requests?.length ?? group.pendingRequestCount) === 0) return null;

  return (
    <>
      <SectionTitle
        title={t('requests.title')}
        right={
          requests &&
          requests.length > 1 && <ApproveAllButton groupId={group.id} requests={requests} />
        }
      />
      {requests?.map((request, index) => (
        <JoinRequestCard key={request.id} groupId={group.id} request={request} index={index} />
      ))}
      {!requests &&
        (error ? (
          <InlineAlert
            message={getErrorMessage(error)}
            action={{ label: t('common:retry'), onPress: refetch }}
          />
        ) : (
          <Card isPadded={false}>
            <SkeletonRows rowCount={1} tileSize={42} isRound />
          </Card>
        ))}
    </>
  );
}

interface JoinRequestCardProps {
  groupId: string;
  request: JoinRequestResponse;
  index: number;
}

function JoinRequestCard({ groupId, request, index }: JoinRequestCardProps): ReactElement {
  const { t } = useTranslation('members');
  const styles = useStyles();
  const { formatRelativeTime } = useDateFormatter();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [approveRequest, approval] = useApproveJoinRequestMutation();
  const [rejectRequest, rejection] = useRejectJoinRequestMutation();
  const name = request.displayName;
  // The card stays until the list is refetched, and must not accept a second decision.
  const isApproving = approval.isLoading || approval.isSuccess;
  const isRejecting = rejection.isLoading || rejection.isSuccess;

  function decideRequest(
    sendDecision: typeof approveRequest | typeof rejectRequest,
    message: string,
  ): void {
    sendDecision({ groupId, requestId: request.id })
      .unwrap()
      .then(() => showToast({ message }), showErrorToast);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={name}
        subtitle={joinDetails([
          t('requests.asked', { time: formatRelativeTime(request.createdAt) }),
          t(`requests.source.${request.source}`),
        ])}
        leading={<Avatar id={request.userId} name={name} />}
        action={<RequestMenu groupId={groupId} request={request} />}
        isInset={false}
      />
      <View style={styles.actions}>
        <Button
          variant="neutral"
          label={t('requests.reject')}
          accessibilityLabel={t('requests.rejectLabel', { name })}
          isLoading={isRejecting}
          isDisabled={isApproving}
          onPress={() => decideRequest(rejectRequest, t('requests.rejected', { name }))}
          style={styles.action}
        />
        <Button
          label={t('requests.approve')}
          accessibilityLabel={t('requests.approveLabel', { name })}
          isLoading={isApproving}
          isDisabled={isRejecting}
          onPress={() => decideRequest(approveRequest, t('requests.approved', { name }))}
          style={styles.action}
        />
      </View>
      <MoveShield index={index} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { paddingTop: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
}));
