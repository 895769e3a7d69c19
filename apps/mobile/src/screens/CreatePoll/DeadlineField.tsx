import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { SectionTitle } from '../../components/SectionTitle';
import { LIMITS } from '../../services/api/generatedLimits';
import { spacing } from '../../theme/tokens';
import { MS_PER_MINUTE } from '../../utils/cityTime';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const { minimum, maximum } = LIMITS.CreatePollRequest.durationMinutes;
const DURATIONS_MINUTES = [
  minimum,
  5,
  15,
  30,
  60,
  180,
  360,
  MINUTES_PER_DAY,
  3 * MINUTES_PER_DAY,
  maximum,
];

/** Returns the longest choice, up to a day, that leaves half of the time until `startsAt`. */
export function findDurationBefore(startsAt: string): number {
  const halfMinutes = (Date.parse(startsAt) - Date.now()) / MS_PER_MINUTE / 2;
  const maxMinutes = Math.min(halfMinutes, MINUTES_PER_DAY);
  return Math.max(minimum, ...DURATIONS_MINUTES.filter((minutes) => minutes <= maxMinutes));
}

interface DeadlineFieldProps {
  durationMinutes: number;
  onChange(durationMinutes: number): void;
}

export function DeadlineField({ durationMinutes, onChange }: DeadlineFieldProps): ReactElement {
  const { t } = useTranslation('poll');

  function formatDuration(minutes: number): string {
    if (minutes < MINUTES_PER_HOUR) return t('create.minutes', { minutes });
    if (minutes < MINUTES_PER_DAY) return t('create.hours', { count: minutes / MINUTES_PER_HOUR });
    return t('create.days', { count: minutes / MINUTES_PER_DAY });
  }

  return (
    <View>
      <SectionTitle title={t('create.deadline')} />
      <View style={styles.chips}>
        {DURATIONS_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={formatDuration(minutes)}
            isSelected={minutes === durationMinutes}
            onPress={() => onChange(minutes)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
