import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';

/** Returns the whole seconds left until the instant `endsAt`, and re-renders as they pass. */
export function useCountdown(endsAt) {
  const { clock } = useServices();
  const [, setTickCount] = useState(0);
  const secondsLeft = Math.max(0, Math.ceil((endsAt - clock.now()) / 1000));
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setTickCount((tickCount) => tickCount + 1), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return secondsLeft;
}
