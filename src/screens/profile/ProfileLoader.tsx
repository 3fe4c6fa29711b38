import type { ReactNode } from 'react';

import { QueryStateView } from '../../components/QueryStateView';
import { Screen } from '../../components/Screen';
import { type Profile, useGetProfileQuery } from '../../services/api/generated';

interface ProfileLoaderProps {
  title: string;
  /** Renders the whole screen. */
  children: (profile: Profile) => ReactNode;
}

/** Mounts a form once the profile that gives its initial values has loaded. */
export function ProfileLoader({ title, children }: ProfileLoaderProps) {
  const query = useGetProfileQuery();
  if (query.currentData) {
    return children(query.currentData);
  }
  return (
    <Screen title={title}>
      <QueryStateView query={query}>{() => null}</QueryStateView>
    </Screen>
  );
}
