export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitEvent(event) {
      [...listeners].forEach((listener) => listener(event));
    }
  };
}

/** An immutable state object with change notification, shaped for useSyncExternalStore. */
export function createObservableState(initialState) {
  const emitter = createEmitter();
  let state = initialState;
  return {
    subscribe: emitter.subscribe,
    getState: () => state,
    updateState(changes) {
      state = { ...state, ...changes };
      emitter.emitEvent(state);
    }
  };
}
