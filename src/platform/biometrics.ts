export type BiometricAvailability = 'available' | 'notEnrolled' | 'unsupported';

export type BiometricResult = 'verified' | 'cancelled' | 'lockedOut' | 'failed';

/** Neither method rejects. */
export interface Biometrics {
  getAvailability(): Promise<BiometricAvailability>;
  authenticate(prompt: { title: string; cancelLabel: string }): Promise<BiometricResult>;
}
