import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faSquarePollHorizontal } from '@fortawesome/free-solid-svg-icons/faSquarePollHorizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { usePollTimeLeft } from '../../hooks/time/usePollTimeLeft';
import type { PollResponse, PollSummary } from '../../services/api/generatedApi';
import { useGetPollQuery } from '../../services/api/pollsApi';
import { spacing } from '../../theme/tokens';
import { getFullName } from '../../utils/restaurantName';
import { joinDetails } from '../../utils/text';
import { usePollActions } from '../Chat/poll/usePollActions';

/** A group's open poll, whose options vote with one tap. */
export function OpenPoll({
  groupId,
  summary,
}: {
  groupId: string;
  summary: PollSummary;
}): ReactElement {
  const { t } = useTranslation(['poll', 'plan']);
  const timeLeft = usePollTimeLeft(summary.closesAt);
  const { currentData: poll } = useGetPollQuery({ groupId, pollId: summary.id });
  return (
    <View role="group" aria-label={summary.title ?? t('defaultTitle')} style={styles.section}>
      <View style={styles.line}>
        <Icon icon={faSquarePollHorizontal} size={14} color="primary" />
        <Text variant="labelStrong" color="primary" style={styles.text}>
          {joinDetails([summary.title ?? t('plan:poll.open'), timeLeft])}
        </Text>
      </View>
      {poll && <OptionChips groupId={groupId} poll={poll} />}
    </View>
  );
}

function OptionChips(props: { groupId: string; poll: PollResponse }): ReactElement {
  const { poll, toggleVote } = usePollActions(props.groupId, props.poll);
  const options = poll.options.filter(({ isVetoed, isRemoved }) => !isVetoed && !isRemoved);
  return (
    <View style={styles.chips}>
      {options.map(({ restaurant, hasOwnVote }) => (
        <Chip
          key={restaurant.id}
          label={getFullName(restaurant)}
          icon={hasOwnVote ? faCheck : undefined}
          isSelected={hasOwnVote}
          onPress={() => toggleVote(restaurant.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.xs,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
