import { createContext, useContext, useSyncExternalStore } from "react";

export const RuntimeContext = createContext(null);

/** The entry point's services and the features built on them; see features/runtime.js. */
export function useRuntime() {
  return useContext(RuntimeContext);
}

function selectWholeState(state) {
  return state;
}

/** Renders again when `selectValue(observable.getState())` changes by reference. */
export function useObservable(observable, selectValue = selectWholeState) {
  return useSyncExternalStore(observable.subscribe, () => selectValue(observable.getState()));
}

/** Renders again when `selectValue(store)` changes by reference. */
export function useStoreValue(selectValue) {
  const { store } = useRuntime();
  return useSyncExternalStore(store.subscribe, () => selectValue(store));
}

export function useSetting(name) {
  return useStoreValue((store) => store.getSettings()[name]);
}

export function useTimeline() {
  return useStoreValue((store) => store.getTimeline());
}

export function useIsStoreComplete() {
  return useStoreValue((store) => store.getLoadStatus() === "complete");
}
