import type { PropsWithChildren } from 'react';

export function SessionGuard({ children }: PropsWithChildren) {
  return children;
}
