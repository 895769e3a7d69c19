import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import { QueryState } from './QueryState';
import { Text } from './Text';

jest.useFakeTimers();

const CACHED_DATA = { data: 'Cached', currentData: 'Cached' };

function renderQuery(query) {
  renderWithProviders(
    <QueryState query={{ isFetching: false, ...query }} skeleton={<Text>Skeleton</Text>}>
      {(data) => <Text>{data}</Text>}
    </QueryState>,
  );
}

test('shows the skeleton before the first result', () => {
  renderQuery({ isFetching: true });
  expect(screen.getByText('Skeleton')).toBeOnTheScreen();
});

test('keeps cached data after a failed refetch', () => {
  renderQuery({ ...CACHED_DATA, error: { code: 'timeout', status: null } });
  expect(screen.getByText('Cached')).toBeOnTheScreen();
});

test('replaces cached data after a 404', () => {
  renderQuery({ ...CACHED_DATA, error: { code: 'restaurant_not_found', status: 404 } });
  expect(screen.getByText('This restaurant was removed.')).toBeOnTheScreen();
});

test('Retry refetches', () => {
  const refetch = jest.fn();
  renderQuery({ error: { code: 'network', status: null }, refetch });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(refetch).toHaveBeenCalledTimes(1);
});
