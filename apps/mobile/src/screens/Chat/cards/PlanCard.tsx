import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useCityName } from '../../../hooks/group/useCityName';
import { useGroup } from '../../../hooks/group/useGroup';
import { useCurrentMinute } from '../../../hooks/time/useCurrentMinute';
import { useLanguage } from '../../../i18n/useLanguage';
import type { PlanMessage, SystemMessage } from '../../../services/api/generatedApi';
import { createPlanTimeFormatter } from '../../../utils/plans/planTimeFormatter';
import { getFullName } from '../../../utils/restaurantName';
import { WideLayout } from '../rows/MessageLayouts';

const TILES = {
  plan_created: { icon: faCalendarCheck, hue: 'blue' },
  plan_decided: { icon: faCalendarCheck, hue: 'blue' },
  plan_moved: { icon: faCalendarDay, hue: 'orange' },
  plan_cancelled: { icon: faCalendarXmark, hue: 'red' },
  plan_visited: { icon: faUtensils, hue: 'green' },
} as const;

export function isPlanMessage(message: SystemMessage): message is SystemMessage & PlanMessage {
  return message.systemType in TILES;
}

/** What happened to a plan, with its time and restaurant as they were then. */
export function PlanCard({ message }: { message: PlanMessage }): ReactElement {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const getCityName = useCityName();
  const { groupId, planId, planTime, restaurant, systemType } = message;
  const { timeZone, startsAt } = planTime;
  const city = useGroup(groupId)?.city;
  // The group can have moved to another zone since.
  const cityName = city?.timeZone === timeZone ? getCityName(city) : undefined;
  const formatter = createPlanTimeFormatter(
    useLanguage(),
    { timeZone, cityName },
    useCurrentMinute(),
  );

  return (
    <WideLayout message={message} action={systemType}>
      <Card variant="outlined" isPadded={false}>
        <ListRow
          title={restaurant ? getFullName(restaurant) : t('undecided')}
          subtitle={formatter.formatLong(startsAt)}
          leading={<IconTile {...TILES[systemType]} size={38} />}
          hasChevron
          onPress={() => navigation.navigate('Plan', { groupId, planId })}
        />
      </Card>
    </WideLayout>
  );
}
