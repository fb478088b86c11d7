/**
 * Creates an observable object for `useSyncExternalStore`. `setState` merges `changes` into the
 * state, and notifies the listeners only if a field changed.
 * @template {object} State
 * @param {State | null} initialState
 */
export function createStore(initialState) {
  let state = initialState;
  const listeners = new Set();

  return {
    getState: () => state,

    /** @param {Partial<State>} changes */
    setState(changes) {
      if (state && Object.keys(changes).every((key) => Object.is(changes[key], state[key]))) return;
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener(state));
    },

    /** @param {(state: State) => void} listener */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
