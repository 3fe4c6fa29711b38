import type { ScreenPrivacy } from '../../src/platform/screenPrivacy';

export function createScreenPrivacy() {
  const screenPrivacy = {
    isHidden: false,
    hideFromAppSwitcher: async () => {
      screenPrivacy.isHidden = true;
    },
  };
  return screenPrivacy satisfies ScreenPrivacy;
}
