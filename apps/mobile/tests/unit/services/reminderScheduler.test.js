import { createFakeNotifications } from '../../../dev/preview/fakeNotifications';
import { createStore } from '../../../src/services/createStore';
import { createReminderScheduler } from '../../../src/services/reminders/createReminderScheduler';
import { advanceTime, createFakeClock, installFakeTimers } from '../../support/fakeClock';
import { createFakeStorage } from '../../support/fakeStorage';

installFakeTimers('2027-03-05T09:00:00Z');

const createPlan = (...ids) => ids.map((id) => ({ id, firesAt: Date.now() + 3_600_000 }));

/** Starts a scheduler over a system in which an earlier launch left `leftoverIds`. */
async function startScheduler(leftoverIds = []) {
  const crashReports = { recordError: jest.fn() };
  const auth = createStore({ status: 'restoring' });
  const notifications = createFakeNotifications({
    clock: createFakeClock(),
    storage: createFakeStorage(),
  });
  await notifications.configure({ permission: 'granted' });
  await notifications.schedule(createPlan(...leftoverIds));
  const schedule = jest.spyOn(notifications, 'schedule');
  const scheduler = createReminderScheduler({ auth, notifications, crashReports });
  return { auth, crashReports, notifications, schedule, scheduler };
}

test('a changed plan schedules only what is new', async () => {
  const { scheduler, schedule } = await startScheduler();
  await scheduler.followPlan(() => createPlan('a', 'b'));
  await scheduler.followPlan(() => createPlan('b', 'c'));
  expect(schedule).toHaveBeenLastCalledWith(createPlan('c'));
});

test('old notifications are cancelled before new ones are scheduled', async () => {
  const { scheduler, schedule, notifications } = await startScheduler(['old']);
  let pendingIds;
  schedule.mockImplementation(async () => (pendingIds = await notifications.getScheduledIds()));
  await scheduler.followPlan(() => createPlan('new'));
  expect(pendingIds).toEqual([]);
});

test('a launch schedules again what the system still lists', async () => {
  const { scheduler, schedule } = await startScheduler(['a']);
  await scheduler.followPlan(() => createPlan('a'));
  expect(schedule).toHaveBeenCalledWith(createPlan('a'));
});

test('nothing is cancelled before a plan is known', async () => {
  const { scheduler, notifications } = await startScheduler(['a']);
  await scheduler.reconcile();
  expect(await notifications.getScheduledIds()).toEqual(['a']);
});

test('a launch without a session cancels what is left', async () => {
  const { auth, notifications } = await startScheduler(['a']);
  auth.setState({ status: 'signedOut' });
  await advanceTime();
  expect(await notifications.getScheduledIds()).toEqual([]);
});

test('a sign-out during a reconciliation leaves nothing pending', async () => {
  const { auth, scheduler, notifications } = await startScheduler();
  scheduler.followPlan(() => {
    auth.setState({ status: 'signedOut' });
    return createPlan('a');
  });
  await advanceTime();
  expect(await notifications.getScheduledIds()).toEqual([]);
});

test('a failed reconciliation is retried', async () => {
  const { scheduler, schedule, notifications } = await startScheduler();
  schedule.mockRejectedValueOnce(new Error('alarm limit'));
  await scheduler.followPlan(() => createPlan('a'));
  await advanceTime(2_000);
  expect(await notifications.getScheduledIds()).toEqual(['a']);
});

test('a lasting failure is reported once', async () => {
  const { scheduler, schedule, crashReports } = await startScheduler();
  schedule.mockRejectedValue(new Error('alarm limit'));
  await scheduler.followPlan(() => createPlan('a'));
  await advanceTime(60_000);
  expect(crashReports.recordError).toHaveBeenCalledTimes(1);
});
