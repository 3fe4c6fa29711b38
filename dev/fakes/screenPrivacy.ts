import type { ScreenPrivacy } from '../../src/platform/screenPrivacy';

export function createScreenPrivacy(): ScreenPrivacy {
  return {};
}
