import { useEffect } from 'react';

import { api } from '../../services/api/generated';
import { prefetchOfflineData } from '../../services/storage/prefetch';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../store/hooks';

/** Lets Home's other calls finish first. */
const PREFETCH_DELAY_MS = 3000;

const selectOpenRequests = api.endpoints.listOpenRequests.select();

/** Prefetches after Home has loaded, after a reconnection, and when an open request changes. */
export function useOfflinePrefetch(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const openRequests = useAppSelector((state) => selectOpenRequests(state).data);

  useEffect(() => {
    if (!isOnline || !openRequests) return;
    const controller = new AbortController();
    const timer = setTimeout(
      () => void dispatch(prefetchOfflineData(controller.signal)),
      PREFETCH_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [dispatch, isOnline, openRequests]);
}
