import { useSyncExternalStore } from 'react';

export function useStore(store) {
  return useSyncExternalStore(store.subscribe, store.getState);
}

/** Re-renders only when the field `name` changes. */
export function useStoreField(store, name) {
  return useSyncExternalStore(store.subscribe, () => store.getState()[name]);
}
