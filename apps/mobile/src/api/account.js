/** @typedef {import('./schema').components['schemas']['Account']} Account */

/** @returns {Promise<Account>} */
export async function fetchAccount(client) {
  return (await client.get('/account')).data;
}

/** @returns {Promise<Account>} */
export async function updateAccount(client, changes) {
  return (await client.patch('/account', changes)).data;
}
