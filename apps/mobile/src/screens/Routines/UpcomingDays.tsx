import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { PressableArea } from '../../components/PressableArea';
import { Text } from '../../components/Text';
import { MOMENT_LOCALES } from '../../i18n/language';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../../theme/tokens';
import { DATE_PATTERNS } from '../../utils/dates';
import type { Occurrence } from '../../utils/routines/occurrences';

interface UpcomingDaysProps {
  occurrences: Occurrence[];
  busyDate: string | null;
  onChange(date: string, isSkipped: boolean): void;
}

export function UpcomingDays({ occurrences, busyDate, onChange }: UpcomingDaysProps): ReactElement {
  const { t } = useTranslation('routines');
  const styles = useStyles();
  const language = useLanguage();
  const patterns = DATE_PATTERNS[language];

  function renderDay({ date, isSkipped }: Occurrence): ReactElement {
    const day = moment.utc(date).locale(MOMENT_LOCALES[language]);
    const color = isSkipped ? 'textSecondary' : 'primary';
    return (
      <PressableArea
        key={date}
        label={t(isSkipped ? 'unskip' : 'skip', { day: day.format(patterns.day) })}
        isDisabled={date === busyDate}
        onPress={() => onChange(date, !isSkipped)}
        style={[styles.day, isSkipped && styles.skipped, date === busyDate && styles.busy]}
      >
        <Text variant="micro" color={color}>
          {isSkipped ? t('skipped') : day.format(patterns.weekday)}
        </Text>
        <Text variant="captionStrong" color={color} style={isSkipped && styles.skippedDate}>
          {day.format(patterns.date)}
        </Text>
      </PressableArea>
    );
  }

  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.days}
      >
        {occurrences.map(renderDay)}
      </ScrollView>
      <Text variant="caption" color="textSecondary">
        {t('skipHint')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  container: { gap: spacing.sm },
  days: { flexGrow: 1, gap: spacing.xs },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
  skipped: { backgroundColor: colors.surface },
  skippedDate: { textDecorationLine: 'line-through' },
  busy: { opacity: DISABLED_OPACITY },
}));
