import { type ReactElement, useMemo, useState } from 'react';

import { PhotoViewer } from '../../components/photo/PhotoViewer';
import { type ReviewDraft, ReviewSheet } from '../../components/restaurant/ReviewSheet';
import { useAddPhotos } from '../../hooks/photo/useAddPhotos';
import { useRestaurant } from '../../hooks/restaurant/useRestaurant';
import { useVisiblePhotos } from '../../hooks/safety/useVisiblePhotos';
import type { GroupResponse, VisitResponse } from '../../services/api/generatedApi';
import { VisitMenu } from './VisitMenu';

export interface VisitActions {
  onOpenMenu(visit: VisitResponse): void;
  onOpenPhoto(visit: VisitResponse, photoKey: string): void;
  onAddPhotos(visit: VisitResponse): void;
  onRate(visit: VisitResponse, rating: number): void;
}

/** Keeps the sheets outside the list, whose rows are recycled. The caller renders `overlays`. */
export function useVisitActions(
  group: GroupResponse,
  visits: VisitResponse[],
): { actions: VisitActions; overlays: ReactElement } {
  const { addPhotos, overlay: photoOverlay } = useAddPhotos();
  const [selectedVisit, setSelectedVisit] = useState<VisitResponse>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [viewedKey, setViewedKey] = useState<string | null>(null);
  const [reviewDraft, setReviewDraft] = useState<ReviewDraft | null>(null);
  const currentVisit = visits.find(({ id }) => id === selectedVisit?.id);
  const photos = useVisiblePhotos(currentVisit?.photos);
  // A typed comment outlives a visit that another member removes.
  const visit = currentVisit ?? selectedVisit;
  const restaurant = useRestaurant(group.id, visit?.restaurant.id);

  const actions = useMemo<VisitActions>(
    () => ({
      onOpenMenu(target) {
        setSelectedVisit(target);
        setIsMenuOpen(true);
      },
      onOpenPhoto(target, photoKey) {
        setSelectedVisit(target);
        setViewedKey(photoKey);
      },
      onAddPhotos({ restaurant: { id }, visitedOn }) {
        addPhotos({ groupId: group.id, restaurantId: id, visitedOn });
      },
      onRate(target, rating) {
        setSelectedVisit(target);
        setReviewDraft({ rating });
      },
    }),
    [addPhotos, group.id],
  );

  const overlays = (
    <>
      {photoOverlay}
      <PhotoViewer
        groupId={group.id}
        photos={photos}
        initialKey={viewedKey}
        onClose={() => setViewedKey(null)}
      />
      {visit && (
        <VisitMenu
          groupId={group.id}
          visit={visit}
          isVisible={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          onAddPhotos={() => actions.onAddPhotos(visit)}
        />
      )}
      {restaurant && (
        <ReviewSheet
          group={group}
          restaurant={restaurant}
          ownReview={null}
          draft={reviewDraft}
          onClose={() => setReviewDraft(null)}
        />
      )}
    </>
  );
  return { actions, overlays };
}
