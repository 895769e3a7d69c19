import { skipToken } from '@reduxjs/toolkit/query';

import type { LinkState } from '../../hooks/restaurant/useResolvedLink';
import { toApiError } from '../../services/api/apiError';
import type { PlaceResponse } from '../../services/api/generatedApi';
import { useDraftPlaceQuery } from '../../services/api/placesApi';
import type { DraftPlace } from './restaurantDraft';

interface TextDraft {
  isLoading: boolean;
  place?: DraftPlace & { suggestions?: PlaceResponse[] };
  /** The query of a link that holds only a search. */
  searchQuery?: string | null;
}

/** Reads what it can from `linkText` once that has proved not to be a map link. */
export function useTextDraft(groupId: string, linkText: string, link: LinkState): TextDraft {
  const isUnreadable =
    link.status === 'failed' && toApiError(link.error).code === 'link_unreadable';
  const { currentData, isFetching } = useDraftPlaceQuery(
    isUnreadable ? { groupId, resolveLinkRequest: { text: linkText.trim() } } : skipToken,
    { refetchOnFocus: false },
  );
  if (!isUnreadable || !currentData) return { isLoading: isUnreadable && isFetching };

  const { place, searchQuery } = currentData;
  if (!place) return { isLoading: false, searchQuery };
  // The name is a guess, so it starts an editable field.
  return {
    isLoading: false,
    place: { ...place, name: null, suggestedName: place.name ?? undefined },
  };
}
