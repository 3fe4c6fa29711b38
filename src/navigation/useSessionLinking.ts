import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';

import { readOwner } from '../services/storage/owner';
import { createLinking } from './linking';
import { signedInRoutes } from './routes';
import type { RootParams } from './types';

const SIGN_IN_STATE = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

interface PendingLink {
  path: string;
  /** Who last used the phone when the link arrived. The link may be to one of their records. */
  ownerId: string | undefined;
}

/** The linking options. A link that needs a session opens Sign in, and is followed afterwards. */
export function useSessionLinking(
  userId: string | undefined,
  navigation: Pick<NavigationContainerRef<RootParams>, 'dispatch'>,
): LinkingOptions<RootParams> {
  const pendingLinkRef = useRef<PendingLink>(undefined);

  useEffect(() => {
    const link = pendingLinkRef.current;
    if (!userId || !link) return;
    pendingLinkRef.current = undefined;
    if (link.ownerId !== undefined && link.ownerId !== userId) return;

    const { config } = createLinking('Main');
    const state = getStateFromPath(link.path, config);
    const action = state && getActionFromState(state, config);
    if (action) navigation.dispatch(action);
  }, [navigation, userId]);

  return useMemo(() => {
    if (userId) return createLinking('Main');
    return {
      ...createLinking('Welcome'),
      getStateFromPath: (path, config) => {
        const state = getStateFromPath(path, config);
        const routeName = state?.routes.at(-1)?.name ?? '';
        const isLaunch = path === '' || path === '/';
        if (isLaunch || !(routeName === 'Main' || routeName in signedInRoutes)) return state;

        void readOwner().then((owner) => {
          pendingLinkRef.current = { path, ownerId: owner?.userId };
        });
        return SIGN_IN_STATE;
      },
    };
  }, [userId]);
}
