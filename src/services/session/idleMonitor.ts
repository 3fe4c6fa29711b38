import { AppState } from 'react-native';

import { getRemainingIdleMs, IDLE_WARNING_MS } from './idleTimeout';

const CHECK_INTERVAL_MS = 1000;
const REPORT_INTERVAL_MS = 60_000;

interface IdleHandlers {
  saveActivity: (lastActiveAt: number) => void;
  /** Tells the server, whose own idle timeout sees no touches. */
  reportActivity: () => void;
  /** Receives the seconds that are left, or undefined while no warning is due. */
  setWarning: (secondCount: number | undefined) => void;
  endSession: () => void;
}

export interface IdleMonitor {
  /** Ignored during the warning, which must not vanish under the finger that answers it. */
  recordActivity(): void;
  dismissWarning(): void;
  stop(): void;
}

/** Compares timestamps on every check, because timers stop while the app is in the background. */
export function startIdleMonitor(handlers: IdleHandlers): IdleMonitor {
  let lastActiveAt = Date.now();
  let savedActiveAt = lastActiveAt;
  let reportedAt = lastActiveAt;
  let isWarning = false;

  const reportNewActivity = () => {
    if (lastActiveAt <= reportedAt) return;
    reportedAt = Date.now();
    handlers.reportActivity();
  };

  const checkTimeout = () => {
    const remainingMs = getRemainingIdleMs(lastActiveAt);
    if (remainingMs === 0) {
      stop();
      handlers.endSession();
      return;
    }
    const wasWarning = isWarning;
    isWarning = remainingMs <= IDLE_WARNING_MS;
    if (isWarning || wasWarning) {
      handlers.setWarning(isWarning ? Math.ceil(remainingMs / 1000) : undefined);
    }
    if (savedActiveAt !== lastActiveAt) {
      savedActiveAt = lastActiveAt;
      handlers.saveActivity(lastActiveAt);
    }
    if (Date.now() - reportedAt >= REPORT_INTERVAL_MS) reportNewActivity();
  };

  const timer = setInterval(checkTimeout, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') reportNewActivity();
    checkTimeout();
  });

  function stop() {
    clearInterval(timer);
    subscription.remove();
  }

  return {
    recordActivity: () => {
      if (getRemainingIdleMs(lastActiveAt) > IDLE_WARNING_MS) lastActiveAt = Date.now();
    },
    dismissWarning: () => {
      if (getRemainingIdleMs(lastActiveAt) > 0) lastActiveAt = Date.now();
      checkTimeout();
    },
    stop,
  };
}
