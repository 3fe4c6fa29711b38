import type { Biometrics } from '../../src/platform/biometrics';

export function createBiometrics(): Biometrics {
  return {};
}
