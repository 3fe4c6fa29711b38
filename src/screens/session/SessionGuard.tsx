import { type PropsWithChildren, useEffect } from 'react';
import Toast from 'react-native-toast-message';

import { ActivityContext } from '../../components/ActivityContext';
import { Column } from '../../components/layout';
import { useAdapters } from '../../platform/environment';
import { useAppStore } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { IdleWarning } from './IdleWarning';
import { useIdleMonitor } from './useIdleMonitor';
import { useOfflinePrefetch } from './useOfflinePrefetch';

/** Ends an idle session, fills the offline cache, and keeps personal data out of the app switcher. */
export function SessionGuard({ children }: PropsWithChildren) {
  const { screenPrivacy } = useAdapters();
  const store = useAppStore();
  const { warningSecondCount, recordActivity, dismissWarning } = useIdleMonitor();
  useOfflinePrefetch();

  useEffect(() => {
    void screenPrivacy.hideFromAppSwitcher();
  }, [screenPrivacy]);

  // A toast may name one of the user's requests. It is hidden during the dispatch that ends the
  // session, so that a toast shown after signing out stays.
  useEffect(() => {
    let previousUserId = selectUserId(store.getState());
    return store.subscribe(() => {
      const userId = selectUserId(store.getState());
      if (previousUserId && !userId) Toast.hide();
      previousUserId = userId;
    });
  }, [store]);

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
