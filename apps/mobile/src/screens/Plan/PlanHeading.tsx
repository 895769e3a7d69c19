import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import type { GroupPlanProps } from '../../components/plan/PlanLoader';
import { PressableArea } from '../../components/PressableArea';
import { Text } from '../../components/Text';
import { usePlanTimeFormatter } from '../../hooks/plan/usePlanTimeFormatter';
import { usePlanTitle } from '../../hooks/plan/usePlanTitle';
import { useRestaurantSubtitle } from '../../hooks/restaurant/useRestaurantSubtitle';
import type { RestaurantResponse } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getOpeningState } from '../../utils/hours/openingStatus';
import { joinDetails } from '../../utils/text';

interface PlanHeadingProps extends GroupPlanProps {
  saved: RestaurantResponse | undefined;
  isAnswerable: boolean;
}

export function PlanHeading({ group, plan, saved, isAnswerable }: PlanHeadingProps): ReactElement {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatLong } = usePlanTimeFormatter(group.city);
  const formatSubtitle = useRestaurantSubtitle(group.id);
  const title = usePlanTitle()(plan);

  const subtitle = saved ? formatSubtitle(saved, 0) : group.name;
  const isCancelled = plan.status === 'cancelled';
  const isOpen =
    isAnswerable && getOpeningState(saved?.hours, group.city, Date.parse(plan.startsAt)) === 'open';
  const texts = (
    <View style={styles.texts}>
      <Text role="heading" variant="pageTitle">
        {title}
      </Text>
      <Text variant="bodySmall" color="textSecondary">
        {subtitle}
        {isOpen && Boolean(subtitle) && ' · '}
        {isOpen && (
          <Text color="successText" style={styles.strong}>
            {t('hours.open')}
          </Text>
        )}
      </Text>
    </View>
  );

  return (
    <View style={styles.heading}>
      <Text
        variant="rowTitle"
        color={isCancelled ? 'textSecondary' : 'primary'}
        style={isCancelled && styles.cancelled}
      >
        {formatLong(plan.startsAt)}
      </Text>
      {saved ? (
        <PressableArea
          label={joinDetails([title, subtitle, isOpen && t('hours.open')])}
          onPress={() =>
            navigation.navigate('RestaurantDetail', { groupId: group.id, restaurantId: saved.id })
          }
          style={styles.row}
        >
          {texts}
          <Icon icon={faChevronRight} size={14} color="textSecondary" />
        </PressableArea>
      ) : (
        <View style={styles.row}>{texts}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  strong: { fontWeight: '600' },
  cancelled: { textDecorationLine: 'line-through' },
}));
