import type { Device, Unsubscribe } from '../../device/types';
import { revisionsSet, selectRevisions } from '../../store/feedSlice';
import { selectUserId } from '../../store/sessionSlice';
import type { AppStore } from '../../store/types';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { baseApi } from '../api/baseApi';
import { QueryStorage } from './QueryStorage';
import { loadRevisions, saveRevisions } from './storedRevisions';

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
    store.dispatch(revisionsSet(await loadRevisions(storage)));
  } catch (error) {
    crashReporter.reportError(error);
  }

  let savedQueries: unknown;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  const enqueueTask = createTaskQueue();

  async function saveCache(): Promise<void> {
    const state = store.getState();
    const { queries } = state.api;
    savedQueries = queries;
    await queryStorage.save(queries, selectUserId(state));
    const revisions = Object.entries(selectRevisions(state)).filter(([key]) => key in queries);
    await saveRevisions(storage, Object.fromEntries(revisions));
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
