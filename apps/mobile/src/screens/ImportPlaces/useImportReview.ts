import { useMemo, useState } from 'react';

import type { ImportPreviewResponse, RowStatus } from '../../services/api/generatedApi';
import { setMembership } from '../../utils/setMembership';
import {
  buildReviewItems,
  createSelection,
  omitExcludedLists,
  type ReviewItem,
  type ReviewRow,
} from './review';

/** With more rows than this to name, their section would push the ready ones off the screen. */
const MAX_EXPANDED_UNNAMED_COUNT = 3;

export interface ImportReviewState {
  items: ReviewItem[];
  selectedRows: ReviewRow[];
  selection: ReadonlySet<number>;
  excludedLists: ReadonlySet<string>;
  expandedSections: ReadonlySet<RowStatus>;
  hasEdits: boolean;
  setSelected(rows: readonly ReviewRow[], isSelected: boolean): void;
  /** Also selects the row. */
  nameRow(row: ReviewRow, name: string): void;
  setListsIncluded(names: readonly string[], isIncluded: boolean): void;
  toggleSection(status: RowStatus): void;
}

function listInitialSections({ rows }: ImportPreviewResponse): Set<RowStatus> {
  const countRows = (status: RowStatus): number =>
    rows.filter((row) => row.status === status).length;
  if (countRows('ready') === 0) return new Set(rows.map(({ status }) => status));
  const hasFewUnnamed = countRows('needs_name') <= MAX_EXPANDED_UNNAMED_COUNT;
  return new Set(hasFewUnnamed ? ['needs_name', 'ready'] : ['ready']);
}

export function useImportReview(preview: ImportPreviewResponse): ImportReviewState {
  const [initialSelection] = useState(() => createSelection(preview));
  const [selection, setSelection] = useState(initialSelection);
  const [namesByIndex, setNamesByIndex] = useState<Record<number, string>>({});
  const [excludedLists, setExcludedLists] = useState(new Set<string>());
  const [expandedSections, setExpandedSections] = useState(() => listInitialSections(preview));

  const rows = useMemo(() => {
    const namedRows = preview.rows.map((row, index) => ({
      ...row,
      index,
      place: { ...row.place, name: namesByIndex[index] ?? row.place.name },
    }));
    return omitExcludedLists(namedRows, excludedLists);
  }, [excludedLists, namesByIndex, preview]);
  const items = useMemo(() => buildReviewItems(rows, expandedSections), [expandedSections, rows]);
  const selectedRows = useMemo(
    () => rows.filter(({ index }) => selection.has(index)),
    [rows, selection],
  );

  function setSelected(changedRows: readonly ReviewRow[], isSelected: boolean): void {
    const indexes = changedRows.map(({ index }) => index);
    setSelection((current) => setMembership(current, indexes, isSelected));
  }

  return {
    items,
    selectedRows,
    selection,
    excludedLists,
    expandedSections,
    hasEdits: selection !== initialSelection,
    setSelected,
    nameRow(row, name) {
      setNamesByIndex({ ...namesByIndex, [row.index]: name });
      setSelected([row], true);
    },
    setListsIncluded: (names, isIncluded) =>
      setExcludedLists(setMembership(excludedLists, names, !isIncluded)),
    toggleSection: (status) =>
      setExpandedSections(setMembership(expandedSections, [status], !expandedSections.has(status))),
  };
}
