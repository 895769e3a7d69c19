import type {
  GroupListResponse,
  GroupPreviewResponse,
  GroupResponse,
} from '../../services/api/generatedApi';
import { sortGroupsByActivity } from '../../utils/sortGroups';

export type GroupRow =
  | { type: 'group'; key: string; group: GroupResponse }
  | { type: 'pending'; key: string; group: GroupPreviewResponse }
  | { type: 'otherCities'; key: string };

/**
 * Returns a row for every group: those of the city `cityId` first, then a heading and the others.
 * Within each part, the most recently active group comes first and pending requests come last.
 */
export function orderGroups(
  { groups, pendingGroups }: GroupListResponse,
  cityId: string | null,
): GroupRow[] {
  const rows = [
    ...sortGroupsByActivity(groups).map((group) => ({
      type: 'group' as const,
      key: group.id,
      group,
    })),
    ...pendingGroups.map((group) => ({
      type: 'pending' as const,
      key: `pending:${group.id}`,
      group,
    })),
  ];
  const otherRows = rows.filter(({ group }) => group.city.id !== cityId);
  if (cityId === null || otherRows.length === 0) return rows;

  const cityRows = rows.filter(({ group }) => group.city.id === cityId);
  return [...cityRows, { type: 'otherCities', key: 'otherCities' }, ...otherRows];
}
