import type {
  ChangesResponse,
  ChatPosition,
  GroupResponse,
  MessageResponse,
  RestaurantResponse,
  ServerEvent,
} from '../../src/services/api/generatedApi';
import { renameMessageUser } from '../../src/services/chat/chatHistory';
import { createRestaurant } from './createRestaurant';
import { createTestGroup } from './createTestGroup';
import { TEST_CREDENTIALS } from './createTestStore';
import { mockChatApi } from './mockChatApi';

export const GROUP_PATH = '/groups/group-1';

const groupId = 'group-1';
const MAX_CHANGE_COUNT = 500;

/** Serves `group-1` and its change feed from memory. A method that writes returns its event. */
export class MockGroupApi {
  private readonly chat = mockChatApi();
  readonly messages = this.chat.messages;
  readonly requests = this.chat.requests;
  readonly routes = this.chat.routes;
  /** Newest first. */
  restaurants: RestaurantResponse[] = [];
  revision = 0;
  readSequenceNumber = 0;
  private readonly revisionsById = new Map<string, number>();
  private readonly namesByUserId = new Map<string, string | null>();

  constructor() {
    this.routes['GET /groups'] = () => ({ data: { groups: [this.getGroup()], pendingGroups: [] } });
    this.routes[`GET ${GROUP_PATH}/restaurants`] = () => ({ data: this.restaurants });
    this.routes[`GET ${GROUP_PATH}/changes`] = ({ params }) => ({
      data: this.listChanges(params.after),
    });
  }

  getGroup(): GroupResponse {
    const { revision, readSequenceNumber, unreadCount } = this.getPosition();
    const latestMessage = this.messages.at(-1) ?? null;
    const restaurantCount = this.restaurants.length;
    return createTestGroup({
      revision,
      readSequenceNumber,
      unreadCount,
      latestMessage,
      restaurantCount,
    });
  }

  getHeartbeat(): ServerEvent {
    return { type: 'heartbeat', chats: [this.getPosition()] };
  }

  /** Returns the event of the last message. */
  postMessages(count = 1, overrides: Partial<MessageResponse> = {}): ServerEvent {
    const message = this.chat.addMessages(count, overrides);
    for (const { id } of this.messages.slice(-count)) this.recordChange(id);
    return { type: 'message:new', message, revision: this.revision };
  }

  deleteMessage(index: number): ServerEvent {
    const message = { ...this.messages[index], isDeleted: true, text: null } as MessageResponse;
    this.messages[index] = message;
    return this.recordChange(message.id);
  }

  /** A null `displayName` deletes the account. */
  renameUser(userId: string, displayName: string | null): ServerEvent {
    this.namesByUserId.set(userId, displayName);
    this.messages.forEach((message, index) => {
      this.messages[index] = renameMessageUser(message, userId, displayName);
    });
    return this.recordChange(userId);
  }

  saveRestaurant(id: string, overrides: Partial<RestaurantResponse> = {}): ServerEvent {
    const createdAt = new Date(this.revision * 500).toISOString().replace('.000', '');
    if (!this.restaurants.some((restaurant) => restaurant.id === id)) {
      this.restaurants = [createRestaurant({ id, createdAt }), ...this.restaurants];
    }
    this.restaurants = this.restaurants.map((restaurant) =>
      restaurant.id === id ? { ...restaurant, ...overrides } : restaurant,
    );
    return this.recordChange(id);
  }

  removeRestaurant(id: string): ServerEvent {
    this.restaurants = this.restaurants.filter((restaurant) => restaurant.id !== id);
    return this.recordChange(id);
  }

  readChat(sequenceNumber = this.messages.length): ServerEvent {
    this.readSequenceNumber = Math.max(this.readSequenceNumber, sequenceNumber);
    return { type: 'unread:changed', ...this.getPosition() };
  }

  private getPosition(): ChatPosition {
    const { revision, readSequenceNumber, messages } = this;
    const unreadCount = messages
      .slice(readSequenceNumber)
      .filter(({ senderId, isDeleted }) => senderId !== TEST_CREDENTIALS.userId && !isDeleted)
      .slice(0, 100).length;
    return {
      groupId,
      revision,
      readSequenceNumber,
      unreadCount,
      lastSequenceNumber: messages.length,
    };
  }

  private recordChange(id: string): ServerEvent {
    this.revision += 1;
    this.revisionsById.set(id, this.revision);
    return { type: 'group:changed', groupId, revision: this.revision };
  }

  /** The prefix of an id is its entity type. */
  private listChanges(after: number): ChangesResponse {
    const ids = [...this.revisionsById].flatMap(([id, revision]) => (revision > after ? [id] : []));
    const group = this.getGroup();
    if (ids.length > MAX_CHANGE_COUNT || after > this.revision) return { group, entities: null };

    function selectChanges<Entity extends { id: string }>(
      prefix: string,
      entities: Entity[],
    ): { updated: Entity[]; removedIds: string[] } | null {
      const changedIds = ids.filter((id) => id.startsWith(prefix));
      const updated = entities.filter(({ id }) => changedIds.includes(id));
      const removedIds = changedIds.filter((id) => !updated.some((entity) => entity.id === id));
      return changedIds.length > 0 ? { updated, removedIds } : null;
    }

    const users = [...this.namesByUserId].flatMap(([id, displayName]) =>
      displayName === null ? [] : [{ id, displayName }],
    );
    const entities = {
      messages: selectChanges('message', this.messages),
      restaurants: selectChanges('restaurant', this.restaurants),
      users: selectChanges('user', users),
    };
    // An entity type that this mock lacks is absent, which the app treats like null.
    return { group, entities: entities as ChangesResponse['entities'] };
  }
}
