import type { Device, Unsubscribe } from '../../device/types';
import { selectUserId } from '../../store/sessionSlice';
import type { AppStore } from '../../store/types';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { baseApi } from '../api/baseApi';
import { QueryStorage } from './QueryStorage';

/** A burst of changes within this interval causes one write. */
const SAVE_DELAY_MS = 200;

/** Restores the signed-in account's stored queries, then saves the cache after each change. */
export async function startCachePersistence(
  store: AppStore,
  { storage, crashReporter }: Device,
): Promise<Unsubscribe> {
  const queryStorage = new QueryStorage(storage);
  try {
    const queries = await queryStorage.load(selectUserId(store.getState()));
    // `baseApi` has every endpoint at run time, but none in its type.
    store.dispatch(baseApi.util.upsertQueryEntries(queries as never[]));
  } catch (error) {
    crashReporter.reportError(error);
  }

  let savedQueries: unknown;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  const enqueueTask = createTaskQueue();

  function saveCache(): Promise<void> {
    const state = store.getState();
    savedQueries = state.api.queries;
    return queryStorage.save(state.api.queries, selectUserId(state));
  }

  function scheduleSave(): void {
    if (saveTimer !== undefined || store.getState().api.queries === savedQueries) return;
    saveTimer = setTimeout(() => {
      saveTimer = undefined;
      enqueueTask(saveCache).catch(crashReporter.reportError);
    }, SAVE_DELAY_MS);
  }

  scheduleSave();
  const unsubscribe = store.subscribe(scheduleSave);
  return () => {
    unsubscribe();
    clearTimeout(saveTimer);
  };
}
