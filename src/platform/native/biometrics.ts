import * as LocalAuthentication from 'expo-local-authentication';

import type { BiometricAvailability, BiometricResult, Biometrics } from '../biometrics';

const RESULTS_BY_ERROR: Partial<
  Record<LocalAuthentication.LocalAuthenticationError, BiometricResult>
> = {
  user_cancel: 'cancelled',
  user_fallback: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  timeout: 'cancelled',
  lockout: 'lockedOut',
};

async function readAvailability(): Promise<BiometricAvailability> {
  if (!(await LocalAuthentication.hasHardwareAsync())) return 'unsupported';
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  return level === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG ? 'available' : 'notEnrolled';
}

export function createBiometrics(): Biometrics {
  return {
    getAvailability: () => readAvailability().catch(() => 'unsupported'),
    authenticate: ({ title, cancelLabel }) =>
      LocalAuthentication.authenticateAsync({
        promptMessage: title,
        cancelLabel,
        // Relatives often know the phone's PIN, and a photo can pass a weak face unlock.
        disableDeviceFallback: true,
        fallbackLabel: '',
        biometricsSecurityLevel: 'strong',
      }).then(
        (result) => (result.success ? 'verified' : (RESULTS_BY_ERROR[result.error] ?? 'failed')),
        () => 'failed',
      ),
  };
}
