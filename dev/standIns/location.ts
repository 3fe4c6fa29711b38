// expo-location works in a browser.
export { createLocation } from '../../src/platform/native/location';
