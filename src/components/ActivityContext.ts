import { createContext, use } from 'react';

export const ActivityContext = createContext<() => void>(() => {});

/**
 * Returns the function that postpones the idle sign-out. Touches do so by themselves, but the
 * keyboard and screen readers send the app none.
 */
export function useRecordActivity(): () => void {
  return use(ActivityContext);
}
