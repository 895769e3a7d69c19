import { type ReactElement, useState } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '../../components/OfflineBanner';
import { PlanButton } from '../../components/plan/PlanButton';
import { PlaceMap } from '../../components/restaurant/PlaceMap';
import type { GroupRestaurantProps } from '../../components/restaurant/RestaurantLoader';
import { Screen } from '../../components/Screen';
import { usePullToRefresh } from '../../hooks/request/usePullToRefresh';
import { useCurrentMinute } from '../../hooks/time/useCurrentMinute';
import { useListReviewsQuery, useListVisitsQuery } from '../../services/api/restaurantsApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getPlanPhase } from '../../utils/plans/agenda';
import { DetailHeader, type DetailMenuProps } from './DetailHeader';
import { ActionTiles } from './facts/ActionTiles';
import { DetailHeading } from './facts/DetailHeading';
import { FactsCard } from './facts/FactsCard';
import { SaverTip } from './facts/SaverTip';
import { MissingPinButton } from './maps/MissingPinButton';
import { NoteCard } from './NoteCard';
import { PhotoStrip } from './PhotoStrip';
import type { ReviewDraft } from './reviews/ReviewSheet';
import { ReviewsSection } from './reviews/ReviewsSection';
import { TagsSection } from './TagsSection';
import { VisitsSection } from './VisitsSection';

/** Below the status bar. */
const MAP_HEIGHT = 170;
/** The header gets its background before the content reaches its buttons. */
const HEADER_COLLAPSE_OFFSET = 100;

type RestaurantDetailProps = GroupRestaurantProps &
  DetailMenuProps & { isRatingInitially: boolean };

export function RestaurantDetail({
  group,
  restaurant,
  isRatingInitially,
  ...menuProps
}: RestaurantDetailProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const target = { groupId: group.id, restaurantId: restaurant.id };
  const reviewsQuery = useListReviewsQuery(target);
  const visitsQuery = useListVisitsQuery(target);
  const refreshProps = usePullToRefresh(reviewsQuery, visitsQuery);
  const [isScrolled, setIsScrolled] = useState(false);
  const [reviewDraft, setReviewDraft] = useState<ReviewDraft | null>(isRatingInitially ? {} : null);

  const now = useCurrentMinute();
  const plan = group.plans.find(
    (other) => other.restaurant?.id === restaurant.id && getPlanPhase(other, now) !== 'ended',
  );
  const sectionProps = { group, restaurant };

  return (
    <Screen edges={[]}>
      <DetailHeader {...sectionProps} {...menuProps} isOpaque={isScrolled} />
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} progressViewOffset={insets.top} />}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > HEADER_COLLAPSE_OFFSET)
        }
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <PlaceMap
          place={restaurant}
          city={group.city}
          style={[styles.map, { height: MAP_HEIGHT + insets.top, paddingTop: insets.top }]}
        />
        <OfflineBanner />
        <View style={styles.content}>
          <DetailHeading {...sectionProps} />
          <PlanButton {...target} planId={plan?.id} />
          <ActionTiles {...sectionProps} />
          <SaverTip {...sectionProps} />
          {restaurant.lat === null && <MissingPinButton {...sectionProps} />}
          <NoteCard {...sectionProps} />
          <PhotoStrip {...sectionProps} />
          <FactsCard {...sectionProps} />
          <TagsSection {...sectionProps} />
          <VisitsSection
            {...sectionProps}
            visitDates={visitsQuery.data}
            onRate={reviewsQuery.data?.ownReview === null ? () => setReviewDraft({}) : undefined}
          />
          <ReviewsSection
            {...sectionProps}
            query={reviewsQuery}
            draft={reviewDraft}
            onDraftChange={setReviewDraft}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  map: {
    marginBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  content: { gap: spacing.md, padding: spacing.screen, paddingTop: spacing.md },
}));
