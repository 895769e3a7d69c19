/** Operations on a cache entry whose endpoint is known only at run time. */

import type { StartQueryActionCreatorOptions } from '@reduxjs/toolkit/query';

import type { AppThunk, RootState } from '../../store/types';
import { baseApi } from './baseApi';

export type QueryEntry = NonNullable<RootState['api']['queries'][string]>;

export interface QuerySubscription {
  unsubscribe(): void;
}

/** `baseApi` has every endpoint at run time, but none in its type. */
interface UntypedApi {
  endpoints: Record<
    string,
    { initiate(arg: unknown, options: object): AppThunk<QuerySubscription> }
  >;
  util: {
    getRunningQueryThunk(
      endpointName: unknown,
      arg: unknown,
    ): AppThunk<{ abort(): void } | undefined>;
    updateQueryData(endpointName: unknown, arg: unknown, recipe: () => unknown): AppThunk;
  };
}

const { endpoints, util } = baseApi as unknown as UntypedApi;

export function getArgGroupId(arg: unknown): string | undefined {
  return (arg as { groupId?: string } | undefined)?.groupId;
}

export function initiateQuery(
  { endpointName = '', originalArgs }: QueryEntry,
  options: StartQueryActionCreatorOptions,
): AppThunk<QuerySubscription> {
  const endpoint = endpoints[endpointName];
  if (!endpoint) throw new Error(`Unknown endpointName: ${endpointName}`);
  return endpoint.initiate(originalArgs, options);
}

export function abortQuery({ endpointName, originalArgs }: QueryEntry): AppThunk {
  return (dispatch) => dispatch(util.getRunningQueryThunk(endpointName, originalArgs))?.abort();
}

export function replaceQueryData(
  { endpointName, originalArgs }: QueryEntry,
  data: unknown,
): AppThunk {
  return util.updateQueryData(endpointName, originalArgs, () => data);
}
