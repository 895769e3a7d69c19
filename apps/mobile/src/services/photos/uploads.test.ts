import { Image } from 'expo-image';

import { connectApp, waitForRequests } from '../../../dev/testing/connectApp';
import { createRestaurant } from '../../../dev/testing/createRestaurant';
import { delayResponse } from '../../../dev/testing/mockApi';
import { GROUP_PATH, MockGroupApi } from '../../../dev/testing/mockGroupApi';
import { clearGroupCache } from '../../store/clearGroupCache';
import { listOutgoingPhotos, outgoingPhotoRemoved } from '../../store/outboxSlice';
import { signedIn, signedOut } from '../../store/sessionSlice';
import { photosApi } from '../api/photosApi';
import { attemptSend, retryAlbumPhoto, sendAlbum } from '../chat/sendMessage';
import { deleteUnusedPhotos } from './addPhotoListeners';
import { addGalleryPhotos, attemptUploads } from './galleryUploads';
import { preparePhoto } from './uploadPhoto';

jest.useFakeTimers();

const groupId = 'group-1';
const TARGET = { groupId, restaurantId: 'restaurant-1' };
const GALLERY_PATH = `${GROUP_PATH}/restaurants/restaurant-1/photos`;
const ALBUM_PATH = `${GROUP_PATH}/messages/photo`;
const UPLOAD_ROUTE = `POST ${GROUP_PATH}/photos`;
const OUTAGE = { status: 503, data: { code: 'service_unavailable' } };
const ORIGINAL = { uri: 'file:///original.heic', width: 4000, height: 3000 };
const PHOTOS = ['a', 'b', 'c'].map((id) => ({ id, uri: id, width: 4, height: 3, photoKey: null }));

let server, app, dispatch, failingUris, uploadedUris, deletedUris;

const getOutbox = () => app.store.getState().outbox;
const listPostedBodies = (path) =>
  server.requests
    .filter(({ method, url }) => method === 'post' && url === path)
    .map(({ data }) => JSON.parse(data));

async function runThunk(thunk) {
  const result = dispatch(thunk);
  await waitForRequests();
  return result;
}

beforeEach(async () => {
  jest.clearAllTimers();
  server = new MockGroupApi();
  app = await connectApp(server);
  dispatch = app.store.dispatch;
  [failingUris, uploadedUris, deletedUris] = [[], [], []];
  const { createFormData } = app.device.files;
  app.device.files.createFormData = (fieldName, file) => {
    uploadedUris.push(file.uri);
    return createFormData(fieldName, file);
  };
  app.device.photos.deleteLocalPhoto = (uri) => deletedUris.push(uri);
  server.routes[UPLOAD_ROUTE] = () => {
    const uri = uploadedUris.at(-1);
    return delayResponse(
      failingUris.includes(uri) ? OUTAGE : { data: { photoKey: `key-${uri}` } },
      10,
    );
  };
  server.routes[`POST ${GALLERY_PATH}`] = { data: createRestaurant({ id: 'restaurant-1' }) };
});

describe('preparing a photo', () => {
  test('resizes it to 1600 pixels at JPEG quality 0.7', async () => {
    const resizePhoto = jest.spyOn(app.device.photos, 'resizePhoto');

    await preparePhoto(app.device.photos, ORIGINAL);

    expect(resizePhoto).toHaveBeenCalledWith(ORIGINAL, { maxSidePixels: 1600, jpegQuality: 0.7 });
  });

  test('deletes the original, also if it is unreadable', async () => {
    jest.spyOn(app.device.photos, 'resizePhoto').mockRejectedValue(new Error('Not an image.'));

    await expect(preparePhoto(app.device.photos, ORIGINAL)).rejects.toThrow();

    expect(deletedUris).toEqual([ORIGINAL.uri]);
  });
});

describe('an album', () => {
  async function sendFailingAlbum(...uris) {
    failingUris = uris;
    await runThunk(sendAlbum(groupId, PHOTOS, ' Yuzu '));
    [failingUris, uploadedUris] = [[], []];
    return getOutbox().messages[0];
  }

  test('is one message with its photos in order', async () => {
    await runThunk(sendAlbum(groupId, PHOTOS, ' Yuzu '));

    expect(listPostedBodies(ALBUM_PATH)).toMatchObject([
      { photoKeys: ['key-a', 'key-b', 'key-c'], caption: 'Yuzu' },
    ]);
  });

  test('has its files deleted once it is sent', async () => {
    await runThunk(sendAlbum(groupId, PHOTOS, ''));

    expect(deletedUris).toEqual(['a', 'b', 'c']);
  });

  test('uploads only the failed photo again', async () => {
    const { clientMessageId } = await sendFailingAlbum('b');

    await runThunk(attemptSend(clientMessageId));

    expect(uploadedUris).toEqual(['b']);
  });

  test('is not sent while another photo is missing', async () => {
    const outgoing = await sendFailingAlbum('a', 'b');

    await runThunk(retryAlbumPhoto(outgoing, 'b'));

    expect([uploadedUris, listPostedBodies(ALBUM_PATH)]).toEqual([['b'], []]);
  });

  test('is sent once when two photos are retried together', async () => {
    const outgoing = await sendFailingAlbum('a', 'b');

    void dispatch(retryAlbumPhoto(outgoing, 'a'));
    await runThunk(retryAlbumPhoto(outgoing, 'b'));

    expect(listPostedBodies(ALBUM_PATH)).toHaveLength(1);
  });

  test('can be sent without its failed photo', async () => {
    const { clientMessageId } = await sendFailingAlbum('b');

    dispatch(outgoingPhotoRemoved('b'));
    await runThunk(attemptSend(clientMessageId));

    expect(listPostedBodies(ALBUM_PATH)).toMatchObject([{ photoKeys: ['key-a', 'key-c'] }]);
  });

  test('keeps its files when the leftovers of a launch are deleted', async () => {
    await sendFailingAlbum('b');
    const deleteOthers = jest.spyOn(app.device.photos, 'deleteLocalPhotosExcept');

    dispatch(deleteUnusedPhotos());

    expect(deleteOthers).toHaveBeenCalledWith(['a', 'b', 'c']);
  });
});

describe('gallery photos', () => {
  test('are added although one fails, which stays for a retry', async () => {
    failingUris = ['b'];

    await runThunk(addGalleryPhotos(TARGET, PHOTOS, ''));

    expect(listPostedBodies(GALLERY_PATH).flatMap(({ photoKeys }) => photoKeys)).toEqual([
      'key-a',
      'key-c',
    ]);
    expect(listOutgoingPhotos(getOutbox())).toMatchObject([{ id: 'b' }]);
  });

  test('name their visit', async () => {
    await runThunk(addGalleryPhotos({ ...TARGET, visitedOn: '2024-05-01' }, [PHOTOS[0]], ''));

    expect(listPostedBodies(GALLERY_PATH)).toMatchObject([{ visitedOn: '2024-05-01' }]);
  });

  test('are not uploaded twice by a second attempt', async () => {
    void dispatch(addGalleryPhotos(TARGET, PHOTOS, ''));

    await runThunk(attemptUploads(getOutbox().galleryUploads));

    expect(uploadedUris).toEqual(['a', 'b', 'c']);
  });

  test('leave the outbox when the gallery shows that only the response was lost', async () => {
    server.routes[`POST ${GALLERY_PATH}`] = OUTAGE;
    await runThunk(addGalleryPhotos(TARGET, [PHOTOS[0]], ''));
    server.routes[`GET ${GALLERY_PATH}`] = { data: [{ photoKey: 'key-a' }] };

    await runThunk(photosApi.endpoints.listPhotos.initiate(TARGET));

    expect(getOutbox().galleryUploads).toEqual([]);
  });

  test('are not added as the next account', async () => {
    void dispatch(addGalleryPhotos(TARGET, PHOTOS, ''));
    await jest.advanceTimersByTimeAsync(0);

    dispatch(signedOut('expired'));
    await runThunk(signedIn({ accessToken: 'second-token', userId: 'user-2' }));

    expect([uploadedUris, listPostedBodies(GALLERY_PATH)]).toEqual([['a'], []]);
  });
});

describe('the image cache', () => {
  test('loses both sizes of a deleted photo', async () => {
    const event = server.saveRestaurant('restaurant-1');
    const entities = { photos: { updated: [], removedIds: ['key-a'] } };
    server.routes[`GET ${GROUP_PATH}/changes`] = { data: { group: server.getGroup(), entities } };

    await app.deliverEvent(event);

    expect(app.controls.getState().evictedCacheKeys).toEqual(['key-a', 'key-a-thumbnail']);
  });

  test('is cleared when the feed cannot list the deletions', async () => {
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();
    for (let index = 0; index <= 500; index += 1) server.saveRestaurant(`restaurant-${index}`);

    await app.deliverEvent(server.getHeartbeat());

    expect(clearDiskCache).toHaveBeenCalled();
  });

  test('is cleared when a membership ends', async () => {
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();

    await runThunk(clearGroupCache(groupId));

    expect(clearDiskCache).toHaveBeenCalled();
  });
});
