import type { Biometrics } from '../../src/platform/biometrics';

/** The browser's confirm box plays the system prompt: OK is a match. */
export function createBiometrics(): Biometrics {
  return {
    getAvailability: async () => 'available',
    authenticate: async ({ title }) => (window.confirm(title) ? 'verified' : 'cancelled'),
  };
}
