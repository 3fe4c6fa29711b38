export interface ScreenPrivacy {
  /** Lasts until the app is closed. On Android it also blocks screenshots and screen sharing. */
  hideFromAppSwitcher(): Promise<void>;
}
