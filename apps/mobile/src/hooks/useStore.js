import { useSyncExternalStore } from 'react';

const selectAll = (state) => state;

/** Re-renders only when `select` returns another value, so it must not build a new object. */
export function useStore(store, select = selectAll) {
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
