import type { Biometrics } from '../biometrics';

export function createBiometrics(): Biometrics {
  return {};
}
