import type { VisitResponse } from '../../services/api/generatedApi';

export type HistoryRow =
  | { type: 'month'; key: string; date: string }
  | { type: 'visit'; key: string; visit: VisitResponse };

const MONTH_LENGTH = 'YYYY-MM'.length;

/** Puts a heading before the first visit of each month. `visits` is sorted by day. */
export function buildHistoryRows(visits: readonly VisitResponse[]): HistoryRow[] {
  return visits.flatMap((visit, index) => {
    const month = visit.visitedOn.slice(0, MONTH_LENGTH);
    const row: HistoryRow = { type: 'visit', key: visit.id, visit };
    return visits[index - 1]?.visitedOn.startsWith(month)
      ? [row]
      : [{ type: 'month', key: month, date: visit.visitedOn }, row];
  });
}
