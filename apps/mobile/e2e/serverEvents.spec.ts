import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import type {
  GroupResponse,
  JoinRequestResponse,
  MessageResponse,
  ServerEvent,
} from '../src/services/api/generatedApi';
import {
  addMember,
  callApi,
  createGroup,
  createUser,
  recordVisit,
  requestToJoin,
  saveRestaurant,
  sendMessage,
  type TestRestaurant,
  type TestUser,
} from './support/api';
import { createPoll, setVotes, type TestPoll } from './support/deciding';
import { setReview } from './support/detail';
import { REPOSITORY_DIRECTORY } from './support/environment';
import { openGroup } from './support/groups';
import type { Phone } from './support/Phone';
import { fetchResponses, readQueryCache, type Responses } from './support/queryCache';
import { launchWithProxy, type SocketProxy } from './support/realtime';
import { expect, test } from './support/test';

/** Mei owns the group and has the app open. Kenji has saved the restaurant and started the poll. */
interface Scenario {
  mei: TestUser;
  kenji: TestUser;
  group: GroupResponse;
  groupPath: string;
  restaurant: TestRestaurant;
  poll: TestPoll;
  latestMessage: MessageResponse;
  phone: Phone;
  proxy: SocketProxy;
}

interface EventCase {
  /** A poll and a restaurant's visits follow events only while they are on screen. */
  screen?: 'chat' | 'restaurant';
  performAction(scenario: Scenario): Promise<unknown>;
}

/** These change no stored query. joining.spec.ts, notifications.spec.ts and this file cover them. */
const OTHER_EVENT_TYPES = ['invite:changed', 'notification:new', 'session:revoked'];

const CASES: Partial<Record<ServerEvent['type'], Record<string, EventCase>>> = {
  'message:new': {
    'a text': { performAction: ({ kenji, group }) => sendMessage(kenji, group, 'Lunch?') },
  },
  'unread:changed': {
    'opening the chat': {
      performAction: ({ phone, group }) => openGroup(phone.page, group, 'Chat'),
    },
  },
  'request:new': {
    'as the owner': {
      performAction: async ({ group }) => requestToJoin(await createUser('Wei'), group),
    },
  },
  'request:decided': {
    'a rejection': {
      performAction: async ({ mei, groupPath }) => {
        const path = `${groupPath}/join-requests`;
        const [request] = await callApi<JoinRequestResponse[]>(mei, 'GET', path);
        await callApi(mei, 'POST', `${path}/${request?.id}/reject`);
      },
    },
    'an approval of the own request': {
      performAction: async ({ mei, kenji }) => addMember(kenji, await createGroup(kenji), mei),
    },
  },
  'member:removed': {
    'a saver and voter leaves': {
      screen: 'chat',
      performAction: ({ kenji, groupPath }) => callApi(kenji, 'DELETE', `${groupPath}/membership`),
    },
  },
  'note:changed': {
    'on another device': {
      screen: 'restaurant',
      performAction: ({ mei, groupPath, restaurant }) =>
        callApi(mei, 'PUT', `${groupPath}/restaurants/${restaurant.id}/note`, { text: 'Yuzu' }),
    },
  },
  'group:deleted': {
    'on another device': {
      performAction: ({ mei, groupPath }) => callApi(mei, 'DELETE', groupPath),
    },
  },
  'group:changed': {
    'the deletion of the latest message': {
      performAction: ({ kenji, groupPath, latestMessage }) =>
        callApi(kenji, 'DELETE', `${groupPath}/messages/${latestMessage.id}`),
    },
    'an ownership transfer': {
      screen: 'chat',
      performAction: ({ mei, kenji, groupPath }) =>
        callApi(mei, 'PUT', `${groupPath}/owner`, { userId: kenji.id }),
    },
    'the removal of a poll option': {
      screen: 'chat',
      performAction: ({ kenji, groupPath, restaurant }) =>
        callApi(kenji, 'DELETE', `${groupPath}/restaurants/${restaurant.id}`),
    },
    'a visit': {
      screen: 'restaurant',
      performAction: ({ kenji, restaurant }) => recordVisit(kenji, restaurant, 1),
    },
    'a withdrawn vote': {
      screen: 'chat',
      performAction: ({ kenji, poll }) => setVotes(kenji, poll, []),
    },
    'a new display name': {
      performAction: ({ kenji }) => callApi(kenji, 'PATCH', '/account', { displayName: 'Ken' }),
    },
    'an account deletion': {
      screen: 'restaurant',
      performAction: ({ kenji }) =>
        callApi(kenji, 'POST', '/account/deletion', { password: kenji.password }),
    },
  },
  'account:changed': {
    'a toggle on another device': {
      performAction: ({ mei }) => callApi(mei, 'PATCH', '/account', { notifyActivity: false }),
    },
  },
  heartbeat: {
    'after the event of a vote was lost': {
      screen: 'chat',
      performAction: async ({ kenji, poll, phone, proxy }) => {
        proxy.shouldDropEvent = ({ type }) => type !== 'heartbeat';
        await setVotes(kenji, poll, []);
        await phone.page.clock.fastForward('00:25');
      },
    },
    'after the events of a saved restaurant were lost': {
      performAction: async ({ kenji, group, phone, proxy }) => {
        proxy.shouldDropEvent = ({ type }) => type !== 'heartbeat';
        await saveRestaurant(kenji, group, '蜀香楼');
        await phone.page.clock.fastForward('00:25');
      },
    },
  },
};

async function createServerData(): Promise<Omit<Scenario, 'phone' | 'proxy'>> {
  const [mei, kenji] = [await createUser('Mei'), await createUser('Kenji')];
  const group = await createGroup(mei, { members: [kenji] });
  const groupPath = `/groups/${group.id}`;
  await requestToJoin(await createUser('Sora'), group);
  const restaurant = await saveRestaurant(kenji, group, 'Forno Piccolo');
  await setReview(kenji, restaurant, 4);
  const otherRestaurant = await saveRestaurant(mei, group, 'Green Table');
  const poll = await createPoll(kenji, group, [restaurant, otherRestaurant]);
  await setVotes(kenji, poll, [restaurant]);
  const latestMessage = await sendMessage(kenji, group, 'Hello');
  return { mei, kenji, group, groupPath, restaurant, poll, latestMessage };
}

/** Opens `screen`, and returns the paths that the cache must then hold. */
async function openScreen(scenario: Scenario, screen: EventCase['screen']): Promise<string[]> {
  const { phone, group, groupPath, restaurant, poll } = scenario;
  const paths = ['members', 'messages', 'restaurants'].map((name) => `${groupPath}/${name}`);
  if (screen === 'chat') {
    await openGroup(phone.page, group, 'Chat');
    paths.push(poll.path);
  } else if (screen === 'restaurant') {
    await openGroup(phone.page, group);
    await phone.page.getByRole('button', { name: restaurant.name }).first().click();
    const restaurantPath = `${groupPath}/restaurants/${restaurant.id}`;
    paths.push(`${restaurantPath}/reviews`, `${restaurantPath}/visits`);
  }
  return ['/account', '/groups', ...paths];
}

async function waitForFreshCache({ mei, phone }: Scenario, paths: string[]): Promise<Responses> {
  let cache: Responses = {};
  await expect(async () => {
    cache = await readQueryCache(phone);
    expect(Object.keys(cache)).toEqual(expect.arrayContaining(paths));
    expect(cache).toEqual(await fetchResponses(mei, Object.keys(cache)));
  }).toPass({ timeout: 15_000 });
  return cache;
}

test('each event type of the API has a case', () => {
  const openApiText = readFileSync(join(REPOSITORY_DIRECTORY, 'servers/api/openapi.json'), 'utf8');
  const { schemas } = JSON.parse(openApiText).components;
  const eventTypes: string[] = schemas.ServerEvent.anyOf.map(
    ({ $ref }: { $ref: string }) => schemas[basename($ref)].properties.type.const,
  );

  expect([...Object.keys(CASES), ...OTHER_EVENT_TYPES].sort()).toEqual(eventTypes.sort());
});

for (const [eventType, cases] of Object.entries(CASES)) {
  for (const [name, { screen, performAction }] of Object.entries(cases)) {
    test(`the cache plus ${eventType} equals a fresh fetch: ${name}`, async ({ openApp }) => {
      const serverData = await createServerData();
      const { phone, proxy } = await launchWithProxy(openApp, serverData.mei);
      if (eventType === 'group:deleted') phone.allowAccessErrors();
      const scenario = { ...serverData, phone, proxy };
      const previousCache = await waitForFreshCache(scenario, await openScreen(scenario, screen));
      proxy.events.length = 0;
      // Otherwise the recovery of lost events would conceal an event that is applied wrongly.
      proxy.shouldDropEvent = ({ type }) => type === 'heartbeat';

      await performAction(scenario);

      await expect.poll(() => proxy.events.map(({ type }) => type)).toContain(eventType);
      expect(await waitForFreshCache(scenario, ['/groups'])).not.toEqual(previousCache);
    });
  }
}

test('session:revoked signs out and empties the cache', async ({ openApp }) => {
  const mei = await createUser('Mei');
  await createGroup(mei);
  const { phone } = await launchWithProxy(openApp, mei);
  phone.allowAccessErrors();

  await callApi(mei, 'POST', '/auth/logout');

  await expect(phone.page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect.poll(() => readQueryCache(phone)).toEqual({});
});
