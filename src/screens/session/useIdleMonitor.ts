import { useCallback, useEffect, useRef, useState } from 'react';

import { type IdleMonitor, startIdleMonitor } from '../../services/session/idleMonitor';
import { reportActivity, saveActivity } from '../../services/session/lifecycle';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUserId, sessionEnded } from '../../store/sessionSlice';

/** Runs an idle monitor while someone is signed in. */
export function useIdleMonitor() {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const monitorRef = useRef<IdleMonitor>(undefined);
  const [warningSecondCount, setWarningSecondCount] = useState<number>();

  useEffect(() => {
    if (!userId) return;
    monitorRef.current = startIdleMonitor({
      saveActivity: (lastActiveAt) => dispatch(saveActivity(lastActiveAt)),
      reportActivity: () => dispatch(reportActivity()),
      setWarning: setWarningSecondCount,
      endSession: () => dispatch(sessionEnded('idle')),
    });
    return () => {
      monitorRef.current?.stop();
      monitorRef.current = undefined;
      setWarningSecondCount(undefined);
    };
  }, [dispatch, userId]);

  return {
    warningSecondCount,
    recordActivity: useCallback(() => monitorRef.current?.recordActivity(), []),
    dismissWarning: useCallback(() => monitorRef.current?.dismissWarning(), []),
  };
}
