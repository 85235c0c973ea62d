import { useDeferredValue } from 'react';

/** Mounts its children one render after itself, so that a screen's transition starts sooner. */
export function DeferredContent({ children }) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
