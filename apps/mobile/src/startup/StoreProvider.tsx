import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { ApiUrlContext } from '../services/api/ApiUrlContext';
import type { AppStore, StoreDependencies } from '../store/types';
import { createStore } from './createStore';
import { startStore } from './startStore';

/** Renders `children` once the persisted state is restored. */
export function StoreProvider({
  device,
  apiUrl,
  children,
}: PropsWithChildren<StoreDependencies>): ReactNode {
  const [restoredStore, setRestoredStore] = useState<AppStore | null>(null);

  useEffect(() => {
    const store = createStore({ device, apiUrl });
    const started = startStore(store, device);
    void started.then(() => setRestoredStore(store));
    return () => void started.then((stopStore) => stopStore());
  }, [device, apiUrl]);

  return (
    restoredStore && (
      <ApiUrlContext value={apiUrl}>
        <Provider store={restoredStore}>{children}</Provider>
      </ApiUrlContext>
    )
  );
}
