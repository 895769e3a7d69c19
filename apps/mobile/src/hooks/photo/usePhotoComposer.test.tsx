import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { Button } from '../../components/Button';
import { usePhotoComposer } from './usePhotoComposer';

jest.useFakeTimers();

function Composer({ onSubmit }) {
  const { openLibrary, overlay } = usePhotoComposer({
    title: 'Album',
    submitLabel: 'Go',
    onSubmit,
  });
  return (
    <>
      <Button label="Open" onPress={openLibrary} />
      {overlay}
    </>
  );
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

function renderComposer(chosenPhotoCount) {
  const onSubmit = jest.fn();
  const { device, controls } = renderWithProviders(<Composer onSubmit={onSubmit} />);
  controls.setState({ chosenPhotoCount });
  let resizeCount = 0;
  const resizePhoto = jest
    .spyOn(device.photos, 'resizePhoto')
    .mockImplementation(async (photo) => ({ ...photo, uri: `resized-${++resizeCount}` }));
  const deleteLocalPhoto = jest.spyOn(device.photos, 'deleteLocalPhoto');
  return {
    controls,
    resizePhoto,
    listSubmittedUris: () => onSubmit.mock.lastCall?.[0].map(({ uri }) => uri),
    listDeletedUris: () =>
      deleteLocalPhoto.mock.calls.flat().filter((uri) => uri.startsWith('resized')),
  };
}

test('keeps the first ten photos of a picker that ignores the limit', async () => {
  const { listSubmittedUris } = renderComposer(12);
  await pressButton('Open');

  await pressButton('Go');

  expect(listSubmittedUris()).toHaveLength(10);
});

test('an unreadable photo does not lose the others', async () => {
  const { resizePhoto, listSubmittedUris } = renderComposer(3);
  resizePhoto.mockRejectedValueOnce(new Error('Not an image.'));
  await pressButton('Open');

  await pressButton('Go');

  expect(listSubmittedUris()).toEqual(['resized-1', 'resized-2']);
});

test('closing deletes the files', async () => {
  const { listDeletedUris } = renderComposer(2);
  await pressButton('Open');

  await pressButton('Close');

  expect(listDeletedUris()).toEqual(['resized-1', 'resized-2']);
});

test('a photo whose resize ends after closing is deleted', async () => {
  const { resizePhoto, listDeletedUris } = renderComposer(1);
  resizePhoto.mockImplementation(
    (photo) =>
      new Promise((resolve) => setTimeout(resolve, 1500, { ...photo, uri: 'resized-late' })),
  );
  await pressButton('Open');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(listDeletedUris()).toEqual(['resized-late']);
});

test('closing asks before it discards a caption', async () => {
  renderComposer(1);
  await pressButton('Open');
  fireEvent.changeText(screen.getByLabelText('Add a caption'), 'Yuzu');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('the draft survives a submission while offline', async () => {
  const { controls, listSubmittedUris } = renderComposer(1);
  await pressButton('Open');
  act(() => controls.setState({ isOnline: false }));
  await pressButton('Go');
  expect(listSubmittedUris()).toBeUndefined();

  act(() => controls.setState({ isOnline: true }));
  await pressButton('Go');

  expect(listSubmittedUris()).toEqual(['resized-1']);
});
