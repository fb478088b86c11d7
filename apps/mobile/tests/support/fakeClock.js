/** Creates a clock that follows `Date.now`, and so Jest's fake timers, from an adjustable offset. */
export function createFakeClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    /** Jumps to the RFC 3339 `instant` without running timers, like a change in Settings. */
    setTime(instant) {
      offsetMs = Date.parse(instant) - Date.now();
    },
  };
}

/** Runs every test of the calling file with fake timers that start at the RFC 3339 `instant`. */
export function installFakeTimers(instant) {
  beforeEach(() => jest.useFakeTimers({ now: Date.parse(instant) }));
  afterEach(async () => {
    // Work that is still in flight would otherwise schedule its retry on a real timer.
    await advanceTime();
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}

/** Runs the timers that are due within `durationMs`, and every promise that can settle. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
