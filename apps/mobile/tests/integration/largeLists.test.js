import { PersonRow } from '../../src/components/social/PersonRow';
import { installFakeTimers } from '../support/fakeClock';
import { FRIEND, GROUP, pressLabel, renderSocialApp } from '../support/socialApp';

jest.mock('../../src/components/social/PersonRow', () => ({
  PersonRow: jest.fn(jest.requireActual('../../src/components/social/PersonRow').PersonRow),
}));

installFakeTimers('2027-03-05T09:00:00Z');
beforeEach(() => PersonRow.mockClear());

const listRenderedNames = () => PersonRow.mock.calls.map(([props]) => props.name);

function createPeople(length, fields) {
  return Array.from({ length }, (_, index) => ({
    ...fields,
    id: `user-${index}`,
    displayName: `User ${index}`,
  }));
}

describe('a circle of 100 friends', () => {
  const friends = createPeople(100, FRIEND);

  async function openCircle() {
    const incomingRequests = [{ id: 'request', userId: 'safiya', displayName: 'Safiya' }];
    const outgoingRequests = [{ id: 'sent', userId: 'zayd', displayName: 'Zayd' }];
    const app = await renderSocialApp({
      responses: { 'get /circle': { friends, incomingRequests, outgoingRequests } },
    });
    await pressLabel(/^Circle/);
    return app;
  }

  test('friend.progress re-renders only the row of that friend', async () => {
    const { emitEvent } = await openCircle();
    PersonRow.mockClear();
    await emitEvent('friend.progress', { ...friends[70], count: 75, status: 'completed' });
    expect(listRenderedNames()).toEqual(['User 70']);
  });

  test('a refetch with unchanged data re-renders no row', async () => {
    const { emitEvent } = await openCircle();
    PersonRow.mockClear();
    await emitEvent('circle.changed');
    expect(listRenderedNames()).toEqual([]);
  });
});

test('group.progress re-renders one row in a group of 50 members', async () => {
  const members = createPeople(50, { role: 'member', isCompleted: false });
  const { emitEvent } = await renderSocialApp({
    responses: { 'get /groups/family': { ...GROUP, members } },
  });
  await pressLabel('Groups');
  await pressLabel(/^Our family/);
  PersonRow.mockClear();
  await emitEvent('group.progress', { groupId: 'family', userId: 'user-30', isCompleted: true });
  expect(listRenderedNames()).toEqual(['User 30']);
});
