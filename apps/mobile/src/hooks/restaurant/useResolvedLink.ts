import { skipToken } from '@reduxjs/toolkit/query';

import type { ResolvedPlace } from '../../services/api/generatedApi';
import { LIMITS } from '../../services/api/generatedLimits';
import { useResolveLinkQuery } from '../../services/api/placesApi';
import { countCharacters } from '../../utils/text';
import { useDebouncedValue } from '../form/useDebouncedValue';

const RESOLVE_DELAY_MS = 300;
export const MAX_LINK_TEXT_LENGTH = LIMITS.ResolveLinkRequest.text.maxLength;

export type LinkState =
  | { status: 'empty' | 'tooLong' | 'pending' }
  | { status: 'resolved'; place: ResolvedPlace }
  | { status: 'failed'; error: unknown; retry(): void };

/** Resolves `linkText` once it stops changing. The state never describes an earlier text. */
export function useResolvedLink(groupId: string, linkText: string): LinkState {
  const text = linkText.trim();
  const isSettled = useDebouncedValue(text, RESOLVE_DELAY_MS) === text;
  const isTooLong = countCharacters(text) > MAX_LINK_TEXT_LENGTH;
  const { currentData, error, isFetching, refetch } = useResolveLinkQuery(
    text && isSettled && !isTooLong ? { groupId, resolveLinkRequest: { text } } : skipToken,
    // Lookups are rate-limited, and users switch to their map app and back.
    { refetchOnFocus: false },
  );

  if (!text) return { status: 'empty' };
  if (isTooLong) return { status: 'tooLong' };
  if (currentData) return { status: 'resolved', place: currentData };
  if (!error || isFetching) return { status: 'pending' };
  return { status: 'failed', error, retry: () => void refetch() };
}
