import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import goal from '../../../assets/sounds/goal.wav';
import milestone from '../../../assets/sounds/milestone.wav';
import tap from '../../../assets/sounds/tap.wav';

async function loadPlayers() {
  // A click must neither pause a recitation in another app nor sound from a silenced phone.
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
  // Otherwise iOS deactivates the audio session after each sound, which delays the next one.
  const createPlayer = (source) => createAudioPlayer(source, { keepAudioSessionActive: true });
  return { tap: createPlayer(tap), milestone: createPlayer(milestone), goal: createPlayer(goal) };
}

/** Has the interface of the haptics adapter. The audio session is untouched until the first sound. */
export function createSounds() {
  let loading = null;

  async function playSound(name) {
    // iOS can refuse the audio session. This sound is then skipped, and the next one tries again.
    loading ??= loadPlayers().catch(() => (loading = null));
    const player = (await loading)?.[name];
    if (!player) return;
    // iOS defaults to an unlimited seek tolerance, which can skip a sound this short.
    await player.seekTo(0, 0, 0);
    player.play();
  }

  return {
    playTap: () => playSound('tap'),
    playMilestone: () => playSound('milestone'),
    playGoal: () => playSound('goal'),
  };
}
