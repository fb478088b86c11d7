import { useEffect, useState } from 'react';

import { createDevSession, devApi } from '../devApi';
import { PanelButton, PanelSection } from './PanelParts';

const TAP_COUNT = 10;

/** Returns a function that calls the real API as the user with `userId`. */
async function createRequester(userId) {
  const { accessToken } = await createDevSession({ userId });
  const headers = { Authorization: `Bearer ${accessToken}` };
  return async (method, url, data) => (await devApi.request({ method, url, data, headers })).data;
}

async function createStranger() {
  return (await devApi.post('/dev/users', { displayName: 'New friend', counts: [0] })).data;
}

/** Acts as other users, so that the dev server emits each socket event. */
export function SocialSection({ services }) {
  const { auth, push, links, createUuid } = services;
  const { status, userId } = auth.getState();
  const [friends, setFriends] = useState([]);

  useEffect(() => {
    if (status !== 'signedIn') return;
    auth.client.get('/circle').then(
      ({ data }) => setFriends(data.friends),
      () => setFriends([]),
    );
  }, [auth, status]);

  async function addTaps(friend, getDelta) {
    const request = await createRequester(friend.id);
    const day = (await request('GET', '/journey')).days.at(-1);
    const batches = [{ id: createUuid(), date: day.date, delta: getDelta(day) }];
    await request('POST', '/taps/batch', { batches });
  }

  async function sendNudge(friend) {
    const request = await createRequester(friend.id);
    await request('POST', '/nudges', { toUserId: userId });
    push.send({ fromUserId: friend.id, toUserId: userId });
  }

  async function sendFriendRequest() {
    const { friendCode } = (await auth.client.get('/account')).data;
    const request = await createRequester((await createStranger()).id);
    await request('POST', '/friends/request', { friendCode });
  }

  async function joinFirstGroup() {
    const [group] = (await auth.client.get('/groups')).data.groups;
    if (!group) throw new Error('This account is in no group.');
    const { inviteCode } = (await auth.client.get(`/groups/${group.id}`)).data;
    const member = await createStranger();
    const request = await createRequester(member.id);
    await request('POST', '/groups/join', { inviteCode });
    await addTaps(member, (day) => day.goal);
  }

  async function openInviteLink() {
    const url = `sahar://invite/friend/${(await createStranger()).friendCode}`;
    await (links.receiveUrl ?? links.openUrl)(url);
  }

  return (
    <>
      <PanelSection title="Other people">
        <PanelButton label="Open a friend's invite link" onPress={openInviteLink} />
        <PanelButton label="Receive a friend request" onPress={sendFriendRequest} />
        <PanelButton label="Someone joins my first group and finishes" onPress={joinFirstGroup} />
      </PanelSection>
      {friends.map((friend) => (
        <PanelSection key={friend.id} title={friend.displayName}>
          <PanelButton
            label={`Counts ${TAP_COUNT}`}
            onPress={() => addTaps(friend, () => TAP_COUNT)}
          />
          <PanelButton
            label="Finishes"
            onPress={() => addTaps(friend, (day) => Math.max(day.goal - day.count, 1))}
          />
          <PanelButton label="Nudges me" onPress={() => sendNudge(friend)} />
        </PanelSection>
      ))}
    </>
  );
}
