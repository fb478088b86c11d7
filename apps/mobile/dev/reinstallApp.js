import { reloadAppAsync } from 'expo';

/** Erases the app's data and restarts it. The stand-ins' state, such as the store account, stays. */
export async function reinstallApp({ auth, storage }) {
  await auth.signOut();
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => !key.startsWith('saharDev:')));
  await reloadAppAsync();
}
