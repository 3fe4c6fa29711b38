import type { ComponentType } from 'react';

export interface RouteEntry {
  /** Its props are `RouteProps` of the route's name. */
  component: ComponentType<never>;
  /** The deep link. A route without one is reached only from inside the app. */
  path?: string;
}

/** A feature's screens, by route name. */
export type RouteTable<Params> = Record<keyof Params, RouteEntry>;
