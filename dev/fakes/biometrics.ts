import type {
  BiometricAvailability,
  BiometricResult,
  Biometrics,
} from '../../src/platform/biometrics';

export function createBiometrics() {
  const sensor = {
    availability: 'available' as BiometricAvailability,
    result: 'verified' as BiometricResult,
    promptCount: 0,
  };
  const biometrics: Biometrics = {
    getAvailability: async () => sensor.availability,
    authenticate: async () => {
      sensor.promptCount += 1;
      return sensor.result;
    },
  };
  return { ...biometrics, sensor };
}
