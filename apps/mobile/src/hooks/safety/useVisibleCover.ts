import type { CoverResponse } from '../../services/api/generatedApi';
import { useIsBlocked } from './useIsBlocked';

/** Returns null for a cover by a blocked person. */
export function useVisibleCover(cover: CoverResponse | null | undefined): CoverResponse | null {
  const isBlocked = useIsBlocked();
  return cover && !isBlocked(cover.authorId) ? cover : null;
}
