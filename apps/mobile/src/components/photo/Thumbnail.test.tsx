import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Profiler } from 'react';

import { createRestaurant } from '../../../dev/testing/createRestaurant';
import { mockApi } from '../../../dev/testing/mockApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { restaurantsApi } from '../../services/api/restaurantsApi';
import { usePhotoServices } from '../../services/photos/usePhotoServices';
import { sendStarted } from '../../store/chatActivitySlice';
import { RestaurantTile } from '../RestaurantTile';

jest.useFakeTimers();

const RESTAURANT = createRestaurant({ cover: { photoKey: 'key-1', blurhash: '00TI:j' } });

const waitForRequests = (durationMs = 10) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getImageProps = () => screen.UNSAFE_getByType(Image).props;

function Services() {
  usePhotoServices();
  return null;
}

async function renderCover(deviceState = {}) {
  let signatureCount = 0;
  mockApi({
    'GET /photo-access': () => ({ data: { signature: `signature-${++signatureCount}` } }),
    'GET /groups/group-1/restaurants': { data: [RESTAURANT] },
  });
  const onRender = jest.fn();
  const testStore = renderWithProviders(
    <>
      <Services />
      <Profiler id="cover" onRender={onRender}>
        <RestaurantTile restaurant={RESTAURANT} />
      </Profiler>
    </>,
    { deviceState },
  );
  await waitForRequests();
  return { ...testStore, onRender };
}

test('a cover loads the thumbnail', async () => {
  await renderCover();

  expect(getImageProps().source.uri).toContain('/photos/key-1?size=thumbnail');
});

test('a cover does not render for other requests or uploads', async () => {
  const { store, onRender } = await renderCover();
  onRender.mockClear();

  act(() => {
    store.dispatch(sendStarted(['photo-1']));
    void store.dispatch(restaurantsApi.endpoints.listRestaurants.initiate({ groupId: 'group-1' }));
  });
  await waitForRequests();

  expect(onRender).not.toHaveBeenCalled();
});

test('a cover loads after a launch that was offline', async () => {
  const { store, controls } = await renderCover({ isOnline: false });

  act(() => {
    controls.setState({ isOnline: true });
    store.dispatch(restaurantsApi.internalActions.onOnline());
  });
  await waitForRequests();

  expect(getImageProps().source.uri).toContain('signature-1');
});

test('a failed download renews an old signature', async () => {
  await renderCover();
  jest.setSystemTime(Date.now() + 7 * 60 * 60 * 1000);

  act(() => getImageProps().onError());
  await waitForRequests();

  expect(getImageProps().source.uri).toContain('signature-2');
});
