/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Circle']>} */
export async function fetchCircle(client) {
  return (await client.get('/circle')).data;
}

/** @returns {Promise<Schemas['FriendRequestResult']>} */
export async function sendFriendRequest(client, friendCode) {
  return (await client.post('/friends/request', { friendCode })).data;
}

export async function acceptFriendRequest(client, requestId) {
  await client.post(`/friends/requests/${requestId}/accept`);
}

export async function declineFriendRequest(client, requestId) {
  await client.post(`/friends/requests/${requestId}/decline`);
}

export async function cancelFriendRequest(client, requestId) {
  await client.delete(`/friends/requests/${requestId}`);
}

export async function removeFriend(client, userId) {
  await client.delete(`/friends/${userId}`);
}
