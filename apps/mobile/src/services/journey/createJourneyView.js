import { projectCount, projectJourney } from '../../domain/projection';
import { createStore } from '../createStore';

const INITIAL_STATE = {
  status: 'loading',
  today: null,
  dayEndsAt: null,
  startDate: null,
  journeyDay: 0,
  phase: null,
  goal: 0,
  count: 0,
  isCompleted: false,
  currentStreak: 0,
  bestStreak: 0,
  freezesHeld: 0,
  didEarnFreeze: false,
  daysToNextFreeze: null,
  totalCount: 0,
  recentDays: [],
  undoAmount: 0,
  isPremium: false,
  premiumExpiresAt: null,
  calendar: null,
  revision: 0,
  hasPendingTaps: false,
  syncProblem: null,
};

const reuseIfEqual = (previous, next) =>
  JSON.stringify(previous) === JSON.stringify(next) ? previous : next;

/** Holds the state that screens render. It is derived from a replica and is never stored. */
export function createJourneyView(clock) {
  const store = createStore(INITIAL_STATE);
  let projection = null;

  const getCountFields = (queue, count) => ({
    ...projectCount(projection, count),
    undoAmount: queue.getUndoAmount(projection.day.date),
    hasPendingTaps: queue.hasPendingTaps(),
  });

  return {
    store,

    /** Returns the time until the next midnight or Premium boundary, or 0 if the state is stale. */
    getRemainingMs() {
      const now = clock.now();
      if (!projection || now < projection.validFrom) return 0;
      return Math.max(projection.validUntil - now, 0);
    },

    /** Derives the whole state again. */
    showReplica({ queue, getSnapshot }) {
      const project = () => projectJourney(getSnapshot(), queue.getBatches(), clock.now());
      projection = project();
      if (queue.moveDeferredBatches(projection.day.date)) projection = project();

      const { recentDays, calendar } = store.getState();
      store.setState({
        ...projection.fields,
        ...getCountFields(queue, projection.day.count),
        status: 'ready',
        recentDays: reuseIfEqual(recentDays, projection.fields.recentDays),
        calendar: reuseIfEqual(calendar, projection.fields.calendar),
      });
    },

    /** Updates only the fields that depend on today's count. */
    showCount(queue, count) {
      store.setState(getCountFields(queue, count));
    },
  };
}
