/** After any sequence of changes, with events lost, repeated and reordered, the cache is fresh. */

import * as fc from 'fast-check';

import { connectApp, waitForRequests } from '../../../dev/testing/connectApp';
import { GROUP_PATH, MockGroupApi } from '../../../dev/testing/mockGroupApi';
import { chatHidden, chatShown } from '../../store/realtimeSlice';
import { groupsApi } from '../api/groupsApi';
import { messagesApi } from '../api/messagesApi';
import { restaurantsApi } from '../api/restaurantsApi';
import { loadOlderMessages } from '../chat/chatSync';

jest.useFakeTimers();

const groupId = 'group-1';
const REFETCH = { subscribe: false, forceRefetch: true };

/** Each changes the server and returns its event. `index` selects the entity. */
const SERVER_ACTIONS = {
  post: (server) => server.postMessages(),
  postOwn: (server) => server.postMessages(1, { senderId: 'user-1' }),
  deleteMessage: (server, index) => server.deleteMessage((index * 37) % server.messages.length),
  deleteLatest: (server) => server.deleteMessage(server.messages.length - 1),
  rename: (server, index) => server.renameUser('user-3', `Name ${index}`),
  deleteAccount: (server) => server.renameUser('user-4', null),
  save: (server, index) =>
    server.saveRestaurant(`restaurant-${index % 3}`, { name: `At ${server.revision}` }),
  remove: (server, index) => server.removeRestaurant(`restaurant-${index % 3}`),
  readElsewhere: (server, index) => server.readChat(server.messages.length - (index % 3)),
  heartbeat: (server) => server.getHeartbeat(),
};
const APP_ACTIONS = {
  refetchGroups: () => groupsApi.endpoints.listGroups.initiate(undefined, REFETCH),
  refetchChat: () => messagesApi.endpoints.getChat.initiate({ groupId }, REFETCH),
  refetchList: () => restaurantsApi.endpoints.listRestaurants.initiate({ groupId }, REFETCH),
  loadOlder: () => loadOlderMessages(groupId),
  edit: () =>
    restaurantsApi.endpoints.updateRestaurant.initiate({ groupId, restaurantId: 'restaurant-0' }),
  showChat: () => chatShown(groupId),
  hideChat: () => chatHidden(groupId),
};

const arbitraryStep = fc.record({
  action: fc.constantFrom(...Object.keys(SERVER_ACTIONS), ...Object.keys(APP_ACTIONS)),
  index: fc.nat(20),
  /** One delay for each copy of the event. None loses it. */
  deliveryDelaysMs: fc.array(fc.nat(300), { maxLength: 2 }),
  /** For the requests that start during this step. */
  network: fc.record({
    requestMs: fc.nat(150),
    responseMs: fc.nat(300),
    isLost: fc.integer({ min: 0, max: 5 }).map((roll) => roll === 0),
  }),
  durationMs: fc.nat(100),
});

const wait = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

function createServer() {
  const server = new MockGroupApi();
  for (const senderId of ['user-2', 'user-3', 'user-4']) server.postMessages(50, { senderId });
  server.readChat();
  server.routes[`PATCH ${GROUP_PATH}/restaurants/restaurant-0`] = () => {
    SERVER_ACTIONS.save(server, 0);
    return { data: server.restaurants.find(({ id }) => id === 'restaurant-0') };
  };
  return server;
}

function addNetwork(server, network) {
  for (const [route, handleRequest] of Object.entries(server.routes)) {
    server.routes[route] = async (request) => {
      const { requestMs, responseMs, isLost } = network;
      await wait(requestMs);
      const response = handleRequest(request);
      await wait(responseMs);
      return isLost ? { status: 503 } : response;
    };
  }
}

test('the cache equals a fresh fetch after the next heartbeat', async () => {
  const property = fc.asyncProperty(
    fc.array(arbitraryStep, { minLength: 5, maxLength: 30, size: 'max' }),
    async (steps) => {
      jest.clearAllTimers();
      const server = createServer();
      const app = await connectApp(server);
      const network = {};
      addNetwork(server, network);

      for (const { action, index, deliveryDelaysMs, durationMs, ...step } of steps) {
        Object.assign(network, step.network);
        if (action in APP_ACTIONS) {
          Promise.resolve(app.store.dispatch(APP_ACTIONS[action]())).catch(() => undefined);
        } else {
          const event = SERVER_ACTIONS[action](server, index);
          deliveryDelaysMs.forEach((delayMs) => setTimeout(() => app.emitEvent(event), delayMs));
        }
        await jest.advanceTimersByTimeAsync(durationMs);
      }
      Object.assign(network, { requestMs: 0, responseMs: 0, isLost: false });
      await waitForRequests();
      await app.deliverEvent(server.getHeartbeat());
      const readPositions = app.getSentEvents().map(({ sequenceNumber = 0 }) => sequenceNumber);
      await app.deliverEvent(server.readChat(Math.max(0, ...readPositions)));

      expect(app.getGroup()).toEqual(server.getGroup());
      expect(app.getRestaurants()).toEqual(server.restaurants);
      expect(app.getMessages().length).toBeGreaterThanOrEqual(100);
      expect(app.getMessages()).toEqual(server.messages.slice(-app.getMessages().length));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 100 });
}, 60_000);
