import type { ImportRow } from '../../services/api/generatedApi';
import {
  buildReviewItems,
  buildSaveRows,
  createSelection,
  isSelectable,
  omitExcludedLists,
  type ReviewRow,
} from './review';

function createRow(
  overrides: Partial<ImportRow> = {},
  name: string | null = 'Soba Hana',
): ReviewRow {
  return {
    index: 0,
    place: { name } as ImportRow['place'],
    note: '',
    tags: [],
    status: 'ready',
    reason: null,
    listNames: ['Tokyo food'],
    restaurantId: null,
    ...overrides,
  } as ReviewRow;
}

test('only ready rows start selected', () => {
  const rows = [createRow({ status: 'other_city' }), createRow()];
  expect(createSelection({ rows, freeSlotCount: 10 })).toEqual(new Set([1]));
});

test('the first selection fits the group', () => {
  const rows = [createRow(), createRow(), createRow()];
  expect(createSelection({ rows, freeSlotCount: 2 })).toEqual(new Set([0, 1]));
});

test.each([
  ['likely_saved', true],
  ['not_a_place', true],
  ['saved', false],
  ['repeat', false],
  ['shape', false],
] as const)('a row with the reason %s is selectable: %s', (reason, expected) => {
  expect(isSelectable(createRow({ reason }))).toBe(expected);
});

test('a row without a name is not selectable', () => {
  expect(isSelectable(createRow({ status: 'needs_name' }, null))).toBe(false);
});

test('a place stays while one of its lists is included', () => {
  const shared = createRow({ listNames: ['Starred', 'Tokyo food'] });
  const rows = [createRow({ listNames: ['Starred'] }), shared];
  expect(omitExcludedLists(rows, new Set(['Starred']))).toEqual([shared]);
});

test('a collapsed section has only its header', () => {
  const items = buildReviewItems(
    [createRow({ status: 'skipped' }), createRow()],
    new Set(['ready']),
  );
  expect(items.map(({ type }) => type)).toEqual(['header', 'row', 'header']);
});

test("a tag's label is saved as its key", () => {
  expect(buildSaveRows([createRow({ tags: ['Late night', 'Quick'] })])[0]?.tags).toEqual([
    'late_night',
    'Quick',
  ]);
});

test('a chosen row that resembles an entry is saved as a different place', () => {
  expect(buildSaveRows([createRow({ restaurantId: 'id' })])[0]?.isDifferentPlace).toBe(true);
});
