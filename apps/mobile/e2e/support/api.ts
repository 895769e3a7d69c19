import { randomInt, randomUUID } from 'node:crypto';

import axios, { type Method } from 'axios';

import type {
  CityResponse,
  CreateGroupRequest,
  GroupResponse,
  InviteResponse,
  JoinRequestResponse,
  LoginResponse,
  MessageResponse,
  PlaceSearchResponse,
  RestaurantResponse,
  SaveRestaurantRequest,
  SendTextRequest,
} from '../../src/services/api/generatedApi';
import { API_URL } from './environment';

const DAY_MS = 24 * 60 * 60 * 1000;

export interface TestUser {
  id: string;
  email: string;
  password: string;
  displayName: string;
  accessToken: string;
}

export type TestGroup = Pick<GroupResponse, 'id' | 'name'>;
export type TestRestaurant = RestaurantResponse & { groupId: string };

type SampleUserKey = 'mei' | 'kenji' | 'wei' | 'alex' | 'yuna' | 'priya' | 'anqi' | 'sora' | 'noa';
type SampleGroupName =
  'Friday Ramen Club' | 'Office Lunch' | 'Hotpot Reunion' | 'Brooklyn Bites' | 'Sushi Sundays';

export interface SampleData {
  users: Record<SampleUserKey, TestUser>;
  groups: Record<SampleGroupName, TestGroup>;
}

interface GroupOptions {
  name?: string;
  city?: string;
  members?: TestUser[];
}

/** Throws on any status other than 2xx. */
export async function callApi<Response = void>(
  user: TestUser | null,
  method: Method,
  path: string,
  body?: unknown,
): Promise<Response> {
  const { status, data } = await axios.request<Response>({
    url: API_URL + path,
    method,
    data: body,
    headers: user ? { Authorization: `Bearer ${user.accessToken}` } : {},
    validateStatus: null,
  });
  if (status >= 300) {
    throw new Error(`${method} ${path} returned ${status}: ${JSON.stringify(data)}`);
  }
  return data;
}

export function createEmailAddress(): string {
  return `user.${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns a verified user with a session. */
export function createUser(displayName = 'Mei'): Promise<TestUser> {
  return callApi(null, 'POST', '/e2e/users', { email: createEmailAddress(), displayName });
}

/** Returns `user` with a second session, as on another device. */
export async function signInAgain(user: TestUser): Promise<TestUser> {
  const { email, password } = user;
  const login = await callApi<LoginResponse>(null, 'POST', '/auth/login', { email, password });
  return { ...user, accessToken: login.accessToken };
}

/** Returns a private copy of the development seed. */
export function createSampleData(): Promise<SampleData> {
  return callApi(null, 'POST', '/e2e/sample-data');
}

export async function createGroup(
  owner: TestUser,
  { name = `Dinner Club ${randomInt(1e5, 1e6)}`, city = 'Tokyo', members = [] }: GroupOptions = {},
): Promise<GroupResponse> {
  const cityQuery = new URLSearchParams({ query: city });
  const [match] = await callApi<CityResponse[]>(owner, 'GET', `/cities?${cityQuery}`);
  if (!match) throw new Error(`No city matches "${city}".`);
  const request: CreateGroupRequest = { clientGroupId: randomUUID(), name, cityId: match.id };
  const group = await callApi<GroupResponse>(owner, 'POST', '/groups', request);
  for (const member of members) await addMember(owner, group, member);
  return group;
}

export function getInvite(owner: TestUser, group: TestGroup): Promise<InviteResponse> {
  return callApi(owner, 'GET', `/groups/${group.id}/invite`);
}

export function requestToJoin(
  user: TestUser,
  group: TestGroup,
  inviteCode?: string,
): Promise<void> {
  return callApi(user, 'POST', `/groups/${group.id}/join-request`, { inviteCode });
}

export async function addMember(owner: TestUser, group: TestGroup, user: TestUser): Promise<void> {
  await requestToJoin(user, group, (await getInvite(owner, group)).code);
  const path = `/groups/${group.id}/join-requests`;
  const requests = await callApi<JoinRequestResponse[]>(owner, 'GET', path);
  const request = requests.find(({ userId }) => userId === user.id);
  await callApi(owner, 'POST', `${path}/${request?.id}/approve`);
}

/** `name` is that of a place in the fictional catalog, servers/api/dev/seed/catalog.csv. */
export async function saveRestaurant(
  user: TestUser,
  group: TestGroup,
  name: string,
  details: Pick<SaveRestaurantRequest, 'note' | 'tags'> = {},
): Promise<TestRestaurant> {
  const searchPath = `/groups/${group.id}/places?${new URLSearchParams({ query: name })}`;
  const { places } = await callApi<PlaceSearchResponse>(user, 'GET', searchPath);
  const place = places.find((candidate) => candidate.name === name);
  if (!place) throw new Error(`The catalog of the group's city has no place named "${name}".`);
  const request: SaveRestaurantRequest = { place: { ...place, name }, ...details };
  const savePath = `/groups/${group.id}/restaurants`;
  const restaurant = await callApi<RestaurantResponse>(user, 'POST', savePath, request);
  return { ...restaurant, groupId: group.id };
}

export function recordVisit(
  user: TestUser,
  { groupId, id }: TestRestaurant,
  daysAgo: number,
): Promise<RestaurantResponse> {
  const date = new Date(Date.now() - daysAgo * DAY_MS).toISOString().slice(0, 10);
  return callApi(user, 'PUT', `/groups/${groupId}/restaurants/${id}/visits/${date}`);
}

export function sendMessage(
  user: TestUser,
  group: TestGroup,
  text: string,
): Promise<MessageResponse> {
  const request: SendTextRequest = { clientMessageId: randomUUID(), text };
  return callApi(user, 'POST', `/groups/${group.id}/messages`, request);
}

/** Moves every existing message of `group` into the past. */
export function backdateMessages(group: TestGroup, days: number): Promise<void> {
  return callApi(null, 'POST', `/e2e/groups/${group.id}/backdate`, { days });
}

export function setPollDeadline(pollId: string, secondsFromNow: number): Promise<void> {
  return callApi(null, 'PUT', `/e2e/polls/${pollId}/deadline`, { seconds: secondsFromNow });
}
