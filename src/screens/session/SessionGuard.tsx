import { type PropsWithChildren, useEffect } from 'react';
import Toast from 'react-native-toast-message';

import { ActivityContext } from '../../components/ActivityContext';
import { Column } from '../../components/layout';
import { useAdapters } from '../../platform/environment';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { IdleWarning } from './IdleWarning';
import { useIdleMonitor } from './useIdleMonitor';
import { useOfflinePrefetch } from './useOfflinePrefetch';

/** Ends an idle session, fills the offline cache, and keeps personal data out of the app switcher. */
export function SessionGuard({ children }: PropsWithChildren) {
  const { screenPrivacy } = useAdapters();
  const userId = useAppSelector(selectUserId);
  const { warningSecondCount, recordActivity, dismissWarning } = useIdleMonitor();
  useOfflinePrefetch();

  useEffect(() => {
    void screenPrivacy.hideFromAppSwitcher();
  }, [screenPrivacy]);

  // A toast may name one of the user's requests.
  useEffect(() => (userId ? () => Toast.hide() : undefined), [userId]);

  const observeTouch = () => {
    recordActivity();
    return false;
  };

  return (
    <ActivityContext value={recordActivity}>
      <Column fills gap="none" onStartShouldSetResponderCapture={observeTouch}>
        {children}
      </Column>
      {warningSecondCount !== undefined && (
        <IdleWarning secondCount={warningSecondCount} onDismiss={dismissWarning} />
      )}
    </ActivityContext>
  );
}
