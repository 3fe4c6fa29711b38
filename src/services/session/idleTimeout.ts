export const IDLE_TIMEOUT_MS = 15 * 60_000;
export const IDLE_WARNING_MS = 60_000;

/** The network corrects a phone's clock by a few seconds now and then. */
const CLOCK_CORRECTION_TOLERANCE_MS = 30_000;

/** Zero once the session is idle, and also when the phone's clock was moved back. */
export function getRemainingIdleMs(lastActiveAt: number): number {
  const elapsedMs = Date.now() - lastActiveAt;
  return elapsedMs < -CLOCK_CORRECTION_TOLERANCE_MS ? 0 : Math.max(0, IDLE_TIMEOUT_MS - elapsedMs);
}
