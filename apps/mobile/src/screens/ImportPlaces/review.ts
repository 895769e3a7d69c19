import type {
  ImportPreviewResponse,
  ImportRow,
  RowReason,
  RowStatus,
  SaveRestaurantRequest,
} from '../../services/api/generatedApi';
import { resolveTag } from '../../utils/tags';

/** A row of the preview, with its position there and any name that the user has given it. */
export interface ReviewRow extends ImportRow {
  index: number;
}

export type ReviewItem =
  { type: 'header'; status: RowStatus; rows: ReviewRow[] } | { type: 'row'; row: ReviewRow };

const SECTION_ORDER: readonly RowStatus[] = [
  'needs_name',
  'ready',
  'other_city',
  'already_saved',
  'skipped',
];
/** The server is not sure of these, so the user can overrule it. */
const DOUBTFUL_REASONS: readonly RowReason[] = ['likely_saved', 'likely_repeat', 'not_a_place'];

export function isSelectable({ place, reason }: ImportRow): boolean {
  return place.name !== null && (reason === null || DOUBTFUL_REASONS.includes(reason));
}

export function needsName({ place, reason }: ImportRow): boolean {
  return place.name === null && reason === null;
}

/** Selects the ready rows, as far as the group has room. */
export function createSelection({ rows, freeSlotCount }: ImportPreviewResponse): Set<number> {
  const readyIndexes = rows.flatMap(({ status }, index) => (status === 'ready' ? index : []));
  return new Set(readyIndexes.slice(0, freeSlotCount));
}

export function collectListNames(rows: readonly ImportRow[]): string[] {
  return [...new Set(rows.flatMap(({ listNames }) => listNames))];
}

/** A place in several lists stays while any of them is included. */
export function omitExcludedLists(
  rows: readonly ReviewRow[],
  excludedLists: ReadonlySet<string>,
): ReviewRow[] {
  return rows.filter(
    ({ listNames }) => listNames.length === 0 || listNames.some((name) => !excludedLists.has(name)),
  );
}

export function buildReviewItems(
  rows: readonly ReviewRow[],
  expandedSections: ReadonlySet<RowStatus>,
): ReviewItem[] {
  return SECTION_ORDER.flatMap((status): ReviewItem[] => {
    const sectionRows = rows.filter((row) => row.status === status);
    if (sectionRows.length === 0) return [];
    const listedRows = expandedSections.has(status) ? sectionRows : [];
    return [
      { type: 'header', status, rows: sectionRows },
      ...listedRows.map((row) => ({ type: 'row' as const, row })),
    ];
  });
}

export function buildSaveRows(rows: readonly ImportRow[]): SaveRestaurantRequest[] {
  return rows.flatMap(({ place, note, tags, facts, restaurantId }) =>
    place.name === null
      ? []
      : {
          place: { ...place, name: place.name },
          note,
          facts,
          tags: tags.map(resolveTag),
          // The review said which entry the row resembles, and the user chose it anyway.
          isDifferentPlace: restaurantId !== null,
        },
  );
}
