import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import { publicRoutes, signedInRoutes, signedOutRoutes } from './routes';
import type { RootParams } from './types';

const stackPaths = Object.entries({
  ...signedOutRoutes,
  ...signedInRoutes,
  ...publicRoutes,
}).flatMap(([name, { path }]) => (path === undefined ? [] : [[name, path]]));

export function createLinking(firstRouteName: keyof RootParams): LinkingOptions<RootParams> {
  return {
    prefixes: [Linking.createURL('/')],
    config: {
      // A link opens over the first screen, so that the back arrow leads somewhere.
      initialRouteName: firstRouteName,
      screens: {
        ...Object.fromEntries(stackPaths),
        Main: {
          screens: {
            Tabs: { screens: { Home: '', Services: 'services', MyRequests: 'requests' } },
          },
        },
      },
    },
  };
}
