import { act, fireEvent, screen } from '@testing-library/react-native';

import { installFakeTimers } from '../support/fakeClock';
import { settleApp } from '../support/renderApp';
import { GROUP, pressLabel, pressText, renderSocialApp } from '../support/socialApp';

installFakeTimers('2027-03-05T09:00:00Z');

async function openGroup(changes, adapters) {
  const responses = { 'get /groups/family': { ...GROUP, ...changes } };
  const app = await renderSocialApp({ responses, adapters });
  await pressLabel('Groups');
  await pressLabel(/^Our family/);
  return app;
}

test('group.progress marks the member done', async () => {
  const { emitEvent } = await openGroup();
  await emitEvent('group.progress', { groupId: 'family', userId: 'bilal', isCompleted: true });
  expect(screen.getByText(/Everyone has finished today/)).toBeOnTheScreen();
});

test('a member can leave but cannot manage the group', async () => {
  await openGroup();
  await pressLabel('Group options');
  expect(screen.getByText('Leave group')).toBeOnTheScreen();
  expect(screen.queryByText(/Rename group|Delete group|Change invite code/)).toBeNull();
});

test('a member cannot remove another member', async () => {
  await openGroup();
  await pressText('Bilal');
  expect(screen.getByText('Report')).toBeOnTheScreen();
  expect(screen.queryByText(/Remove from group|Make owner/)).toBeNull();
});

test('a name over 40 characters gets a field error', async () => {
  await openGroup({ role: 'owner' });
  await pressLabel('Group options');
  await pressText('Rename group');
  fireEvent.changeText(screen.getByLabelText('Group name'), '🌙'.repeat(41));
  await pressLabel('Save');
  expect(screen.getByText('Use up to 40 characters. This has 41.')).toBeOnTheScreen();
});

test('a cancelled photo picker uploads nothing', async () => {
  const photoPicker = { pickPhoto: jest.fn().mockResolvedValue(null) };
  const { transport } = await openGroup({ role: 'owner' }, { photoPicker });
  await pressLabel('Group options');
  await pressText('Add a photo');
  expect(photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
  expect(transport.getBodies('/groups/family/photo')).toEqual([]);
});

test('a photo that cannot load leaves the group usable', async () => {
  await openGroup({ photoVersion: 'missing' });
  await settleApp(10_000);
  expect(screen.getByLabelText('Nudge all not done')).toBeEnabled();
});

test('the QR sheet shows the code of the group', async () => {
  await openGroup();
  await pressLabel('Show QR code');
  expect(screen.getByLabelText('QR code of the invite link')).toBeOnTheScreen();
});

test('an invite link previews the group without joining it', async () => {
  const preview = { name: 'Masjid An-Nur', memberCount: 24, isFull: false, groupId: null };
  const { services, transport } = await renderSocialApp({
    responses: { 'post /groups/preview': preview },
  });
  await act(async () => services.links.receiveUrl('sahar://invite/group/B2C3D4E5'));
  await settleApp();
  await settleApp();
  expect(screen.getByText(/^24 members/)).toBeOnTheScreen();
  expect(transport.getBodies('/groups/join')).toEqual([]);
});

test('a screen reader speaks the role and the status of a member with the name', async () => {
  await openGroup();
  expect(screen.getByLabelText('Bilal, Owner, Not yet today')).toBeOnTheScreen();
});
