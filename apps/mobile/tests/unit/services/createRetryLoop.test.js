import { createRetryLoop } from '../../../src/services/createRetryLoop';
import { advanceTime, installFakeTimers } from '../../support/fakeClock';

installFakeTimers('2027-06-10T12:00:00Z');

test('callers that wait for the same run share it', async () => {
  const task = jest.fn().mockResolvedValue(true);
  const loop = createRetryLoop(task);

  await Promise.all([loop.runNow(), loop.runNow()]);

  expect(task).toHaveBeenCalledTimes(1);
});

test('a task that rejects does not block later runs', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('listener failed'));
  const loop = createRetryLoop(task.mockResolvedValue(true));

  await expect(loop.runNow()).rejects.toThrow('listener failed');

  expect(await loop.runNow()).toBe(true);
});

test('pause cancels the retry of a failed run', async () => {
  const task = jest.fn().mockResolvedValue(false);
  const loop = createRetryLoop(task);
  await loop.runNow();

  loop.pause();
  await advanceTime(60_000);

  expect(task).toHaveBeenCalledTimes(1);
});
