import type { ScreenPrivacy } from '../screenPrivacy';

export function createScreenPrivacy(): ScreenPrivacy {
  return {};
}
