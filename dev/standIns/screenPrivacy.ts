import type { ScreenPrivacy } from '../../src/platform/screenPrivacy';

/** A browser has no app switcher. */
export function createScreenPrivacy(): ScreenPrivacy {
  return { hideFromAppSwitcher: async () => {} };
}
