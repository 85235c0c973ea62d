import { useEffect, useState } from 'react';

import { recheckEntitlement } from '@/features/pro/state/billingThunks';

import { createAppStore } from './createAppStore';
import { startPersistence } from './startPersistence';

/** Returns `{ store, loadStatus }` once the stored data has loaded, and null before. */
export function useLoadedStore(services) {
  const [loadResult, setLoadResult] = useState(null);

  useEffect(() => {
    const store = createAppStore(services);
    startPersistence(store, services.storage).then((loadStatus) => {
      setLoadResult({ store, loadStatus });
      store.dispatch(recheckEntitlement());
    });
  }, [services]);

  return loadResult;
}
