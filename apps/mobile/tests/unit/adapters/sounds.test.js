import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createSounds } from '../../../src/services/adapters/sounds';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({ seekTo: jest.fn(), play: jest.fn() })),
}));

const getPlayers = () => createAudioPlayer.mock.results.map((result) => result.value);

beforeEach(() => jest.clearAllMocks());

test('leaves the audio session alone until the first sound', () => {
  createSounds();
  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

test('mixes with other audio and respects silent mode', async () => {
  await createSounds().playTap();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: false,
  });
});

test('rewinds exactly to the start before playing', async () => {
  await createSounds().playTap();
  const [{ seekTo, play }] = getPlayers();
  expect(seekTo).toHaveBeenCalledWith(0, 0, 0);
  expect(seekTo.mock.invocationCallOrder[0]).toBeLessThan(play.mock.invocationCallOrder[0]);
});

test('reuses one player for each sound, also during loading', async () => {
  const sounds = createSounds();
  await Promise.all([
    sounds.playTap(),
    sounds.playTap(),
    sounds.playMilestone(),
    sounds.playGoal(),
  ]);
  expect(getPlayers().map(({ play }) => play.mock.calls.length)).toEqual([2, 1, 1]);
});

test('plays the next sound after the audio session was refused', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('simulated audio session failure'));
  const sounds = createSounds();
  await sounds.playTap();
  await sounds.playTap();
  expect(getPlayers()[0].play).toHaveBeenCalledTimes(1);
});
