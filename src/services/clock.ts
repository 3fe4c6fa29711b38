import { getBrasiliaDate } from '../domain/dates';

/** The Date header has whole seconds and arrives late, so a smaller difference is noise. */
const TOLERANCE_MS = 30_000;

let clockOffsetMs = 0;

export function synchronizeClock(serverTime: number): void {
  const differenceMs = serverTime - Date.now();
  clockOffsetMs = Math.abs(differenceMs) > TOLERANCE_MS ? differenceMs : 0;
}

export function getClockOffset(): number {
  return clockOffsetMs;
}

/** Carries the correction over a cold start without a connection. */
export function restoreClockOffset(offsetMs: number): void {
  clockOffsetMs = offsetMs;
}

/** The phone's clock, corrected by the last server response. */
export function getCurrentTime(): number {
  return Date.now() + clockOffsetMs;
}

/** Today's date in Brasília. */
export function getToday(): string {
  return getBrasiliaDate(getCurrentTime());
}
