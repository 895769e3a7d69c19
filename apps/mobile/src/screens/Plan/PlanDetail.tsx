import { faThumbtack } from '@fortawesome/free-solid-svg-icons/faThumbtack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { InlineAlert } from '../../components/InlineAlert';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ClosedWarning } from '../../components/plan/ClosedWarning';
import type { GroupPlanProps } from '../../components/plan/PlanLoader';
import { RsvpButtons } from '../../components/plan/RsvpButtons';
import { RestaurantCover } from '../../components/restaurant/RestaurantCover';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePlanPhase } from '../../hooks/plan/usePlanPhase';
import { usePullToRefresh } from '../../hooks/request/usePullToRefresh';
import { useGetPlanQuery } from '../../services/api/plansApi';
import { useListRestaurantsQuery } from '../../services/api/restaurantsApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { InviteeList } from './InviteeList';
import { OutcomeSection } from './outcome/OutcomeSection';
import { PlaceChoice } from './PlaceChoice';
import { PlanActions } from './PlanActions';
import { PlanHeader } from './PlanHeader';
import { PlanHeading } from './PlanHeading';

/** Below the status bar. */
const COVER_HEIGHT = 160;
/** The header gets its background before the content reaches its buttons. */
const HEADER_COLLAPSE_OFFSET = 100;

export function PlanDetail({
  isRecordingInitially,
  ...props
}: GroupPlanProps & { isRecordingInitially: boolean }): ReactElement {
  const { group, plan } = props;
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const phase = usePlanPhase(plan);
  const refreshProps = usePullToRefresh(useGetPlanQuery({ groupId: group.id, planId: plan.id }));
  const { currentData: restaurants } = useListRestaurantsQuery({ groupId: group.id });
  const [isScrolled, setIsScrolled] = useState(false);

  const saved = restaurants?.find(({ id }) => id === plan.restaurant?.id);
  const isScheduled = plan.status === 'scheduled';
  const isAnswerable = isScheduled && phase !== 'ended';
  const isRemoved = Boolean(restaurants && plan.restaurant && !saved);

  return (
    <Screen edges={[]}>
      <PlanHeader {...props} isOpaque={isScrolled} hasPhoto={Boolean(saved?.cover)} />
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} progressViewOffset={insets.top} />}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > HEADER_COLLAPSE_OFFSET)
        }
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <RestaurantCover
          restaurant={saved ?? plan.restaurant}
          height={COVER_HEIGHT}
          topInset={insets.top}
        />
        <OfflineBanner />
        <View style={styles.content}>
          <PlanHeading {...props} saved={saved} isAnswerable={isAnswerable} />
          {plan.status === 'cancelled' && <InlineAlert message={t('cancelled')} />}
          {isAnswerable && (
            <>
              {isRemoved && <InlineAlert tone="warning" message={t('placeRemoved')} />}
              <ClosedWarning
                restaurant={saved}
                city={group.city}
                startTime={Date.parse(plan.startsAt)}
              />
              {plan.moveCount > 0 && plan.ownStatus === null && (
                <InlineAlert tone="info" message={t('rsvp.askAgain')} />
              )}
              <RsvpButtons groupId={group.id} plan={plan} />
            </>
          )}
          {isScheduled && !plan.restaurant && <PlaceChoice {...props} />}
          {plan.restaurant && (!isScheduled || phase !== 'upcoming') && (
            <OutcomeSection {...props} saved={saved} isRecordingInitially={isRecordingInitially} />
          )}
          {(isAnswerable || plan.status === 'cancelled') && (
            <PlanActions {...props} saved={saved} />
          )}
          {plan.note && (
            <View style={styles.note}>
              <Icon icon={faThumbtack} size={15} color="textSecondary" />
              <Text selectable style={styles.noteText}>
                {plan.note}
              </Text>
            </View>
          )}
          <InviteeList {...props} isAnswerable={isAnswerable} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  content: { gap: spacing.md, padding: spacing.screen },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  noteText: { flex: 1 },
}));
