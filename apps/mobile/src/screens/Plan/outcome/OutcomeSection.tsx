import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { InlineAlert } from '../../../components/InlineAlert';
import { OutcomeButtons } from '../../../components/plan/OutcomeButtons';
import type { GroupPlanProps } from '../../../components/plan/PlanLoader';
import { Text } from '../../../components/Text';
import type { RestaurantResponse } from '../../../services/api/generatedApi';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/sessionSlice';
import { spacing } from '../../../theme/tokens';
import { AddPhotosButton } from './AddPhotosButton';
import { AttendeeSheet } from './AttendeeSheet';
import { RatingCard } from './RatingCard';

interface OutcomeSectionProps extends GroupPlanProps {
  saved: RestaurantResponse | undefined;
  isRecordingInitially: boolean;
}

/** Asks whether the group went, and then invites those who came to rate and add photos. */
export function OutcomeSection({
  group,
  plan,
  saved,
  isRecordingInitially,
}: OutcomeSectionProps): ReactElement {
  const { t } = useTranslation('plan');
  const userId = useAppSelector(selectUserId);
  const [isRecording, setIsRecording] = useState(isRecordingInitially);
  const startRecording = (): void => setIsRecording(true);
  const isAttendee = plan.visit?.memberIds.some((id) => id === userId);

  return (
    <>
      {plan.status === 'scheduled' && (
        <Card variant="outlined" style={styles.card}>
          <Text role="heading" variant="cardTitle">
            {t('outcome.question')}
          </Text>
          <OutcomeButtons groupId={group.id} planId={plan.id} onVisited={startRecording} />
        </Card>
      )}
      {plan.status === 'skipped' && (
        <InlineAlert
          tone="info"
          message={t('outcome.wasSkipped')}
          action={{ label: t('outcome.visited'), onPress: startRecording }}
        />
      )}
      {plan.visit && <InlineAlert tone="success" message={t('outcome.wasVisited')} />}
      {isAttendee && saved && <RatingCard group={group} restaurant={saved} />}
      {isAttendee && saved && <AddPhotosButton group={group} plan={plan} restaurantId={saved.id} />}
      <AttendeeSheet
        isVisible={isRecording && (plan.status === 'scheduled' || plan.status === 'skipped')}
        onClose={() => setIsRecording(false)}
        groupId={group.id}
        plan={plan}
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
