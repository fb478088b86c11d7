import { getUserKey } from './records';

/**
 * Storage under the user's key prefix, which sign-out erases. A write that arrives after the
 * sign-out is dropped, so that it cannot restore erased data.
 */
export function createUserStorage({ storage, auth }, userId) {
  return {
    getItem: (name) => storage.getItem(getUserKey(userId, name)),
    removeItem: (name) => storage.removeItem(getUserKey(userId, name)),
    async setItem(name, value) {
      if (auth.getState().userId === userId) await storage.setItem(getUserKey(userId, name), value);
    },
  };
}
