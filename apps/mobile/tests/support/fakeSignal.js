/** A boolean with the `subscribe` of the network and app state adapters. It starts true. */
function createFakeSignal() {
  const listeners = new Set();
  let value = true;
  return {
    getValue: () => value,
    setValue(newValue) {
      value = newValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Returns the `appState` and `network` adapters, each with a `setValue`. */
export function createFakeConditions() {
  const [foreground, online] = [createFakeSignal(), createFakeSignal()];
  return {
    appState: { ...foreground, isActive: foreground.getValue },
    network: { ...online, isOnline: online.getValue },
  };
}
