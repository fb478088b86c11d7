import { getBackoffDelay } from '../../../src/services/backoff';

afterEach(() => jest.restoreAllMocks());

test('the delay doubles up to one minute', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  expect([0, 1, 2, 5, 2000].map(getBackoffDelay)).toEqual([2000, 4000, 8000, 60_000, 60_000]);
});

test('jitter shortens the delay by up to half', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  expect(getBackoffDelay(1)).toBe(2000);
});
