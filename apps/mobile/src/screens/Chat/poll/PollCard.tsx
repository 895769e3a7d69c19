import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faSquarePollHorizontal } from '@fortawesome/free-solid-svg-icons/faSquarePollHorizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { InlineAlert } from '../../../components/InlineAlert';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useGroup } from '../../../hooks/group/useGroup';
import { useErrorMessage } from '../../../hooks/request/useErrorMessage';
import { useRemainingSeconds } from '../../../hooks/time/useRemainingSeconds';
import { useTimeLeftFormatter } from '../../../hooks/time/useTimeLeftFormatter';
import { toApiError } from '../../../services/api/apiError';
import type { PollResponse } from '../../../services/api/generatedApi';
import { useGetPollQuery } from '../../../services/api/pollsApi';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii } from '../../../theme/tokens';
import { joinDetails } from '../../../utils/text';
import { PollGuestButton } from './PollGuestButton';
import { OPTION_HEIGHT, PollOptionRow } from './PollOptionRow';
import { usePollActions } from './usePollActions';

const SKELETON_OPTION_COUNT = 3;

interface PollCardProps {
  groupId: string;
  pollId: string;
  /** The message's copy, which shows before the poll has loaded. */
  title: string | null;
}

export function PollCard({ groupId, pollId, title }: PollCardProps): ReactElement {
  const { t } = useTranslation(['poll', 'common']);
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const { currentData: poll, error, isFetching, refetch } = useGetPollQuery({ groupId, pollId });

  function renderPlaceholder(): ReactElement {
    if (!error || isFetching) return <PollSkeleton />;
    return toApiError(error).code === 'offline' ? (
      <InlineAlert tone="info" message={t('notCached')} />
    ) : (
      <InlineAlert
        message={getErrorMessage(error)}
        action={{ label: t('common:retry'), onPress: () => void refetch() }}
      />
    );
  }

  return (
    <Card style={styles.stack}>
      {poll ? (
        <PollContent groupId={groupId} poll={poll} />
      ) : (
        <>
          <PollHeader title={title} />
          {renderPlaceholder()}
        </>
      )}
    </Card>
  );
}

function PollContent(props: { groupId: string; poll: PollResponse }): ReactElement {
  const { t } = useTranslation('poll');
  const styles = useStyles();
  const { poll, ...actions } = usePollActions(props.groupId, props.poll);
  const { voterCount, guestCount, isClosed } = poll;
  const group = useGroup(props.groupId);
  const plan = group?.plans.find(({ pollId }) => pollId === poll.id);
  // The cached group can lag a vote by a new member.
  const memberCount = Math.max(voterCount, group?.memberCount ?? 0);
  const seconds = useRemainingSeconds(poll.closesAt, !isClosed);
  const formatTimeLeft = useTimeLeftFormatter();
  const isOpen = !isClosed && seconds > 0;
  const hasCountdown = isOpen && poll.isClosingEarly;
  useAnnouncement(hasCountdown ? t('countdownAnnouncement') : null);

  function formatStatus(): string {
    if (isClosed) return t('closed');
    return isOpen ? formatTimeLeft(seconds) : t('counting');
  }

  function formatFooter(): string {
    if (isClosed) return t('finalTurnout', { count: voterCount + guestCount });
    if (hasCountdown) return `${t('fullTurnout')}\n${t('countdown', { seconds })}`;
    const turnout = joinDetails([
      t('turnout', { voterCount, memberCount }),
      guestCount > 0 && t('guestTurnout', { count: guestCount }),
    ]);
    return `${turnout}\n${t('tieRule')}`;
  }

  return (
    <>
      <PollHeader title={poll.title} status={formatStatus()} />
      {isOpen && (
        <Text variant="caption" color="textSecondary">
          {t('hint')}
        </Text>
      )}
      {poll.options.map((option) => (
        <PollOptionRow
          key={option.restaurant.id}
          groupId={props.groupId}
          startsAt={plan?.startsAt}
          option={option}
          voterCount={voterCount + guestCount}
          isOpen={isOpen}
          isWinner={option.restaurant.id === poll.winnerId}
          isVetoPending={option.restaurant.id === actions.pendingVetoId}
          onToggleVote={() => actions.toggleVote(option.restaurant.id)}
          onToggleVeto={() => actions.toggleVeto(option)}
        />
      ))}
      <Text
        variant={hasCountdown ? 'captionStrong' : 'caption'}
        color={hasCountdown ? 'primary' : 'textSecondary'}
      >
        {formatFooter()}
      </Text>
      <View style={styles.actions}>
        {/* The plan's own screen has the guest link of a plan's poll. */}
        {!plan && <PollGuestButton groupId={props.groupId} poll={poll} />}
        {poll.canClose && (
          <Button
            variant="tinted"
            size="small"
            label={t('close.action')}
            isLoading={actions.isClosing}
            onPress={actions.closePoll}
          />
        )}
      </View>
    </>
  );
}

function PollHeader({ title, status }: { title: string | null; status?: string }): ReactElement {
  const { t } = useTranslation('poll');
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.label, styles.flexibleText]}>
        <Icon icon={faSquarePollHorizontal} size={18} color="primary" />
        <Text role="heading" variant="rowTitle" style={styles.title}>
          {title ?? t('defaultTitle')}
        </Text>
      </View>
      {status && (
        <View style={styles.label}>
          <Icon icon={faClock} size={12} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            {status}
          </Text>
        </View>
      )}
    </View>
  );
}

function PollSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.stack}>
      <Skeleton width="70%" height={18} />
      {Array.from({ length: SKELETON_OPTION_COUNT }, (_, index) => (
        <Skeleton key={index} height={OPTION_HEIGHT} radius={radii.control} />
      ))}
      <Skeleton width="50%" height={18} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  stack: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  // Below this basis, the item beside the text wraps to its own line.
  flexibleText: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
}));
