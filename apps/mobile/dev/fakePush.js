const TOKEN_KEY = 'saharDev:pushToken';

/** The Push interface with no push service: `send` records a nudge and fires `onReceive`. */
export function createFakePush({ storage, createUuid }) {
  const listeners = new Set();
  const sent = [];

  return {
    sent,
    /** The token belongs to the installation, so it stays when another account signs in. */
    async register() {
      const token = (await storage.getItem(TOKEN_KEY)) ?? `fake-${createUuid()}`;
      await storage.setItem(TOKEN_KEY, token);
      return token;
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    send(nudge) {
      sent.push(nudge);
      listeners.forEach((listener) => listener({ type: 'nudge' }));
    },
  };
}
