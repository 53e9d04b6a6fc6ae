import { useEffect, useState } from 'react';

import { getNow } from '../utils/clock';

/** Whole seconds from now until `instant`, by the server's clock, and 0 once it has passed. */
export default function useSecondsUntil(instant) {
  const [, setTickCount] = useState(0);
  const seconds = Math.max(0, Math.ceil((Date.parse(instant) - getNow()) / 1000));
  const isRunning = seconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const intervalId = setInterval(() => setTickCount(count => count + 1), 1000);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  return seconds;
}
