import { useSyncExternalStore } from 'react';

import { getCurrentTime } from '../../services/clock';

const SECOND_MS = 1000;

function subscribeToSeconds(onTick: () => void): () => void {
  const interval = setInterval(onTick, SECOND_MS);
  return () => clearInterval(interval);
}

/** Counts down to zero. It reads the clock on each tick, since timers stop in the background. */
export function useSecondsUntil(timestamp: number): number {
  return useSyncExternalStore(subscribeToSeconds, () =>
    Math.max(0, Math.ceil((timestamp - getCurrentTime()) / SECOND_MS)),
  );
}
