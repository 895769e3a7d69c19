import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorToast } from '../../hooks/request/useErrorToast';
import { useRecordOutcomeMutation } from '../../services/api/plansApi';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button';

interface OutcomeButtonsProps {
  groupId: string;
  planId: string;
  /** Asks who came. */
  onVisited(): void;
}

export function OutcomeButtons({ groupId, planId, onVisited }: OutcomeButtonsProps): ReactElement {
  const { t } = useTranslation('plan');
  const showErrorToast = useErrorToast();
  const [recordOutcome, { isLoading }] = useRecordOutcomeMutation();

  function skipPlan(): void {
    recordOutcome({ groupId, planId, recordOutcomeRequest: { isVisited: false } })
      .unwrap()
      .catch(showErrorToast);
  }

  return (
    <View style={styles.row}>
      <Button
        label={t('outcome.visited')}
        icon={faUtensils}
        onPress={onVisited}
        style={styles.button}
      />
      <Button
        label={t('outcome.skipped')}
        variant="neutral"
        isLoading={isLoading}
        onPress={skipPlan}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
