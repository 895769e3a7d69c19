import type {
  ClientEvent,
  GroupResponse,
  MessageResponse,
  RestaurantResponse,
  ServerEvent,
} from '../../src/services/api/generatedApi';
import { groupsApi, selectGroup } from '../../src/services/api/groupsApi';
import { messagesApi, selectChatHistory } from '../../src/services/api/messagesApi';
import { restaurantsApi } from '../../src/services/api/restaurantsApi';
import { WITHOUT_REFETCH } from '../../src/services/feed/feedQueries';
import { startRealtime } from '../../src/services/realtime/startRealtime';
import { createTestStore, TEST_CREDENTIALS, type TestStore } from './createTestStore';
import { createSocketFactory, type FakeSocket } from './FakeSocket';
import { TEST_API_URL } from './mockApi';
import type { MockGroupApi } from './mockGroupApi';

declare const jest: { advanceTimersByTimeAsync(durationMs: number): Promise<void> };

const GROUP_ARG = { groupId: 'group-1' };
const QUERY_OPTIONS = { forceRefetch: false, subscriptionOptions: WITHOUT_REFETCH };

export interface ConnectedApp extends TestStore {
  sockets: FakeSocket[];
  emitEvent(event: ServerEvent): void;
  /** Resolves once the requests that `event` causes have ended. */
  deliverEvent(event: ServerEvent): Promise<void>;
  getSentEvents(): ClientEvent[];
  getGroup(): GroupResponse | undefined;
  getMessages(): MessageResponse[] | undefined;
  getRestaurants(): RestaurantResponse[] | undefined;
}

/** Requires fake timers. */
export function waitForRequests(): Promise<void> {
  return jest.advanceTimersByTimeAsync(1000);
}

/** Loads the group, its chat and its list, connects the socket, and empties the request log. */
export async function connectApp(
  server: MockGroupApi,
  testStore = createTestStore(),
): Promise<ConnectedApp> {
  const { store, device } = testStore;
  const { listRestaurants } = restaurantsApi.endpoints;
  const { sockets, createSocket } = createSocketFactory();
  device.network.createSocket = createSocket;
  const emitEvent = (event: ServerEvent): void => sockets.at(-1)?.emitEvent(event);

  await store.dispatch(groupsApi.endpoints.listGroups.initiate(undefined, QUERY_OPTIONS));
  void store.dispatch(messagesApi.endpoints.getChat.initiate(GROUP_ARG, QUERY_OPTIONS));
  void store.dispatch(listRestaurants.initiate(GROUP_ARG, QUERY_OPTIONS));
  startRealtime(store, { device, apiUrl: TEST_API_URL }, TEST_CREDENTIALS.accessToken);
  emitEvent(server.getHeartbeat());
  await waitForRequests();
  server.requests.length = 0;

  return {
    ...testStore,
    sockets,
    emitEvent,
    deliverEvent: (event) => {
      emitEvent(event);
      return waitForRequests();
    },
    getSentEvents: () => (sockets.at(-1)?.sentEvents ?? []) as ClientEvent[],
    getGroup: () => selectGroup(store.getState(), GROUP_ARG.groupId),
    getMessages: () => selectChatHistory(store.getState(), GROUP_ARG.groupId)?.messages,
    getRestaurants: () => listRestaurants.select(GROUP_ARG)(store.getState()).data,
  };
}
