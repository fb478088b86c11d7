/** Records the name of each haptic in `played`. */
export function createFakeHaptics() {
  const played = [];
  return {
    played,
    playTap: () => played.push('tap'),
    playMilestone: () => played.push('milestone'),
    playGoal: () => played.push('goal'),
  };
}
