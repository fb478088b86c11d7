export const JOURNEY_LENGTH = 66;

export const PHASES = [
  { name: 'foundation', firstDay: 1 },
  { name: 'valley', firstDay: 15 },
  { name: 'momentum', firstDay: 29 },
  { name: 'identity', firstDay: 43 },
];

const FIRST_GOAL = 25;
const FINAL_GOAL = 250;
const GOAL_STEP = 5;

/** Returns the goal of the 1-based `journeyDay`. */
export function getGoal(journeyDay) {
  const progress = (Math.min(journeyDay, JOURNEY_LENGTH) - 1) / (JOURNEY_LENGTH - 1);
  return FIRST_GOAL + Math.round(((FINAL_GOAL - FIRST_GOAL) * progress) / GOAL_STEP) * GOAL_STEP;
}

/** Returns the phase name of the 1-based `journeyDay`. */
export function getPhase(journeyDay) {
  return PHASES.findLast((phase) => phase.firstDay <= journeyDay).name;
}
