import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '../../components/OfflineBanner';
import { PlanButton } from '../../components/plan/PlanButton';
import { PlaceMap } from '../../components/restaurant/PlaceMap';
import type { GroupRestaurantProps } from '../../components/restaurant/RestaurantLoader';
import type { ReviewDraft } from '../../components/restaurant/ReviewSheet';
import { Screen } from '../../components/Screen';
import { Separator } from '../../components/Separator';
import { useDevice } from '../../device/DeviceContext';
import { useIsShortScreen } from '../../hooks/device/useIsShortScreen';
import { usePullToRefresh } from '../../hooks/request/usePullToRefresh';
import { useCurrentMinute } from '../../hooks/time/useCurrentMinute';
import { useListReviewsQuery, useListVisitsQuery } from '../../services/api/restaurantsApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getPlanPhase } from '../../utils/plans/agenda';
import { DetailCover } from './DetailCover';
import { DetailHeader, type DetailMenuProps } from './DetailHeader';
import { DetailSection } from './DetailSection';
import { ActionTiles } from './facts/ActionTiles';
import { DetailHeading } from './facts/DetailHeading';
import { FactsCard } from './facts/FactsCard';
import { SaverTip } from './facts/SaverTip';
import { MissingPinButton } from './maps/MissingPinButton';
import { NoteCard } from './NoteCard';
import { PhotoStrip } from './PhotoStrip';
import { ReviewsSection } from './reviews/ReviewsSection';
import { TagsSection } from './TagsSection';
import { VisitsSection } from './VisitsSection';

/** Below the status bar. */
const COVER_HEIGHT = 190;
const SHORT_SCREEN_COVER_HEIGHT = 120;
/** The header gets its background before the content reaches its buttons. */
const HEADER_HEIGHT = 70;

type RestaurantDetailProps = GroupRestaurantProps &
  DetailMenuProps & { isRatingInitially: boolean };

export function RestaurantDetail({
  group,
  restaurant,
  isRatingInitially,
  ...menuProps
}: RestaurantDetailProps): ReactElement {
  const { t } = useTranslation('restaurantDetail');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const coverHeight = useIsShortScreen() ? SHORT_SCREEN_COVER_HEIGHT : COVER_HEIGHT;
  const { map } = useDevice();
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
          setIsScrolled(nativeEvent.contentOffset.y > coverHeight - HEADER_HEIGHT)
        }
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <DetailCover {...sectionProps} height={coverHeight} />
        <OfflineBanner />
        <View style={styles.content}>
          <DetailHeading {...sectionProps} />
          <PlanButton {...target} planId={plan?.id} />
          <ActionTiles {...sectionProps} />
          <SaverTip {...sectionProps} />
          <NoteCard {...sectionProps} />
          {restaurant.lat === null && <MissingPinButton {...sectionProps} />}
          {restaurant.lat !== null && map.isAvailable && (
            <PlaceMap place={restaurant} city={group.city} style={styles.map} />
          )}
          <FactsCard {...sectionProps} />
          <TagsSection {...sectionProps} />
          <Separator />
          <PhotoStrip {...sectionProps} />
          <VisitsSection
            {...sectionProps}
            visitDates={visitsQuery.data}
            onRate={reviewsQuery.data?.ownReview === null ? () => setReviewDraft({}) : undefined}
          />
          <DetailSection title={t('reviews.title')}>
            <View style={styles.reviews}>
              <ReviewsSection
                {...sectionProps}
                query={reviewsQuery}
                draft={reviewDraft}
                onDraftChange={setReviewDraft}
              />
            </View>
          </DetailSection>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  map: { height: 140, borderRadius: radii.tile },
  reviews: { gap: spacing.md },
  content: { gap: spacing.md, padding: spacing.screen },
}));
