import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRsvp } from '../../hooks/plan/useRsvp';
import type { PlanSummary } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Icon } from '../Icon';
import { PressableArea } from '../PressableArea';
import { Text } from '../Text';

export const RSVP_STATUSES = ['going', 'maybe', 'declined'] as const;

export function RsvpButtons({
  groupId,
  plan,
}: {
  groupId: string;
  plan: PlanSummary;
}): ReactElement {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const rsvp = useRsvp(groupId, plan);

  return (
    <View role="radiogroup" aria-label={t('rsvp.question')} style={styles.row}>
      {RSVP_STATUSES.map((status) => {
        const isSelected = status === rsvp.status;
        return (
          <PressableArea
            key={status}
            role="radio"
            label={t(`rsvp.${status}`)}
            aria-checked={isSelected}
            onPress={() => rsvp.setStatus(status)}
            style={[styles.button, isSelected && styles.selected]}
          >
            {isSelected && <Icon icon={faCheck} size={13} color="onFill" />}
            <Text variant="rowTitle" color={isSelected ? 'onFill' : 'text'}>
              {t(`rsvp.${status}`)}
            </Text>
          </PressableArea>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: '30%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primaryFill },
}));
