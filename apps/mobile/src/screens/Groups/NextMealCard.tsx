import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AvatarStack } from '../../components/AvatarStack';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { OutcomeButtons } from '../../components/plan/OutcomeButtons';
import { RsvpButtons } from '../../components/plan/RsvpButtons';
import { PressableArea } from '../../components/PressableArea';
import { RestaurantCover } from '../../components/restaurant/RestaurantCover';
import { Text } from '../../components/Text';
import { useIsShortScreen } from '../../hooks/device/useIsShortScreen';
import { useHeadcountText } from '../../hooks/plan/useHeadcountText';
import { usePlanPhase } from '../../hooks/plan/usePlanPhase';
import { usePlanTimeFormatter } from '../../hooks/plan/usePlanTimeFormatter';
import { usePlanTitle } from '../../hooks/plan/usePlanTitle';
import { useAreaName } from '../../hooks/restaurant/useAreaName';
import { useRestaurant } from '../../hooks/restaurant/useRestaurant';
import { useCurrentMinute } from '../../hooks/time/useCurrentMinute';
import type { GroupResponse } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { findNextPlan, type GroupPlan } from '../../utils/plans/agenda';
import { joinDetails } from '../../utils/text';

const COVER_HEIGHT = 124;

export function NextMealCard({ groups }: { groups: GroupResponse[] }): ReactNode {
  const [shownPlanId, setShownPlanId] = useState<string>();
  const next = findNextPlan(groups, useCurrentMinute(), shownPlanId);
  if (next && next.plan.ownStatus !== 'declined' && next.plan.id !== shownPlanId)
    setShownPlanId(next.plan.id);
  return next && <MealCard key={next.plan.id} group={next.group} plan={next.plan} />;
}

function MealCard({ group, plan }: GroupPlan): ReactElement {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const navigation = useNavigation();
  const getAreaName = useAreaName();
  const restaurant = useRestaurant(group.id, plan.restaurant?.id) ?? plan.restaurant;
  const time = usePlanTimeFormatter(group.city).formatRelative(plan.startsAt);
  const title = usePlanTitle()(plan);
  const headcount = useHeadcountText(plan);
  const hasEnded = usePlanPhase(plan) === 'ended';
  // On a short screen, the cover would push the first group under the tab bar.
  const hasCover = !useIsShortScreen();
  const subtitle = joinDetails([group.name, restaurant && getAreaName(restaurant)]);
  const target = { groupId: group.id, planId: plan.id };

  return (
    <Card isPadded={false}>
      <PressableArea
        label={joinDetails([time, title, subtitle, headcount])}
        onPress={() => navigation.navigate('Plan', target)}
      >
        {hasCover && (
          <>
            <RestaurantCover restaurant={restaurant} height={COVER_HEIGHT} />
            <View style={styles.timeRow}>
              <View style={styles.time}>
                <Icon icon={faCalendarDay} size={13} color="primary" />
                <Text variant="captionStrong" style={styles.shrink}>
                  {time}
                </Text>
              </View>
            </View>
          </>
        )}
        <View style={styles.heading}>
          <View style={styles.texts}>
            {!hasCover && (
              <Text variant="captionStrong" color="primary">
                {time}
              </Text>
            )}
            <Text variant="cardTitle" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          </View>
          <AvatarStack people={plan.firstGoing} totalCount={plan.goingCount} />
        </View>
      </PressableArea>
      <View style={styles.actions}>
        {hasEnded ? (
          <>
            <Text variant="labelStrong">{t('outcome.question')}</Text>
            <OutcomeButtons
              {...target}
              onVisited={() => navigation.navigate('Plan', { ...target, isRecordingVisit: true })}
            />
          </>
        ) : (
          <>
            {plan.moveCount > 0 && plan.ownStatus === null && (
              <Text variant="labelStrong" color="primary">
                {t('rsvp.askAgain')}
              </Text>
            )}
            <RsvpButtons groupId={group.id} plan={plan} />
          </>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  timeRow: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
  },
  time: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 5,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
  shrink: { flexShrink: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, gap: spacing.xxs },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
