import { faDice } from '@fortawesome/free-solid-svg-icons/faDice';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faSquarePollHorizontal } from '@fortawesome/free-solid-svg-icons/faSquarePollHorizontal';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { InlineAlert } from '../../components/InlineAlert';
import { Text } from '../../components/Text';
import { useIsOwner } from '../../hooks/group/useIsOwner';
import { usePlanTimeFormatter } from '../../hooks/plan/usePlanTimeFormatter';
import { useHoursFormatter } from '../../hooks/restaurant/useHoursFormatter';
import { useCurrentMinute } from '../../hooks/time/useCurrentMinute';
import type { GroupResponse, RoutineResponse } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { spacing } from '../../theme/tokens';
import { listOccurrences } from '../../utils/routines/occurrences';
import { joinDetails } from '../../utils/text';
import { UpcomingDays } from './UpcomingDays';
import { useRoutineActions } from './useRoutineActions';

const UPCOMING_DAY_COUNT = 5;
const PATTERNS_BY_WEEKDAYS: Record<string, 'daily' | 'weekdays' | 'weekends'> = {
  '0123456': 'daily',
  '01234': 'weekdays',
  '56': 'weekends',
};

interface RoutineCardProps {
  group: GroupResponse;
  routine: RoutineResponse;
}

export function RoutineCard({ group, routine }: RoutineCardProps): ReactElement {
  const { t } = useTranslation(['routines', 'common']);
  const navigation = useNavigation();
  const { formatTime } = usePlanTimeFormatter(group.city);
  const { formatShortDay, formatLongDay } = useHoursFormatter();
  const { setPaused, setSkipped, pendingChange } = useRoutineActions(group.id, routine.id);
  const isOwner = useIsOwner(group);
  const isCreator = useAppSelector(selectUserId) === routine.creatorId;
  const now = useCurrentMinute();

  const { name, action, weekdays, status } = routine;
  const isActive = status === 'active';
  const occurrences = listOccurrences(routine, group.city.timeZone, now, UPCOMING_DAY_COUNT);
  const pattern = PATTERNS_BY_WEEKDAYS[weekdays.join('')];
  const dayNames = weekdays.map(weekdays.length === 1 ? formatLongDay : formatShortDay);
  const savedFilter = group.savedFilters.find(({ id }) => id === routine.filterId);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile
          icon={action === 'roll' ? faDice : faSquarePollHorizontal}
          hue={isActive ? 'blue' : 'brown'}
        />
        <View style={styles.fill}>
          <Text role="heading" variant="cardTitle">
            {name}
          </Text>
          <Text variant="label">
            {joinDetails([
              pattern ? t(`pattern.${pattern}`) : dayNames.join(t('daySeparator')),
              occurrences[0] && formatTime(occurrences[0].runTime),
            ])}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails([t(`summary.${action}`), savedFilter?.name ?? t('allPlaces')])}
          </Text>
        </View>
      </View>
      {isActive ? (
        <UpcomingDays occurrences={occurrences} busyDate={pendingChange} onChange={setSkipped} />
      ) : (
        <InlineAlert tone="warning" message={t(`status.${status}`)} />
      )}
      <View style={styles.buttons}>
        <Button
          icon={isActive ? faPause : faPlay}
          label={t(isActive ? 'pause' : 'resume')}
          variant={isActive ? 'neutral' : 'primary'}
          size="medium"
          isLoading={pendingChange === 'pause'}
          onPress={() => setPaused(isActive)}
          style={styles.button}
        />
        {(isOwner || isCreator) && (
          <Button
            icon={faPen}
            label={t('common:edit')}
            variant="neutral"
            size="medium"
            onPress={() =>
              navigation.navigate('EditRoutine', { groupId: group.id, routineId: routine.id })
            }
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1, gap: spacing.xxs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});
