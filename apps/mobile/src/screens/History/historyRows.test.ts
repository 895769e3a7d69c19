import { buildHistoryRows } from './historyRows';

function listKeys(dates) {
  const visits = dates.map((visitedOn, index) => ({ id: `visit-${index}`, visitedOn }));
  return buildHistoryRows(visits).map(({ key }) => key);
}

test('the visits of a month share one heading', () => {
  expect(listKeys(['2027-01-09', '2027-01-01', '2026-12-31'])).toEqual([
    '2027-01',
    'visit-0',
    'visit-1',
    '2026-12',
    'visit-2',
  ]);
});

test('the same month of another year has its own heading', () => {
  expect(listKeys(['2027-01-09', '2026-01-09'])).toEqual([
    '2027-01',
    'visit-0',
    '2026-01',
    'visit-1',
  ]);
});
