import * as LocalAuthentication from 'expo-local-authentication';

import { createBiometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  hasHardwareAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

const library = jest.mocked(LocalAuthentication);
const PROMPT = { title: 'Title', cancelLabel: 'Cancel' };

it.each([
  [false, 0, 'unsupported'],
  [true, 1, 'notEnrolled'],
  [true, 2, 'notEnrolled'],
  [true, 3, 'available'],
])('with hardware %s and level %i is %s', async (hasHardware, level, expectedAvailability) => {
  library.hasHardwareAsync.mockResolvedValue(hasHardware);
  library.getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await createBiometrics().getAvailability()).toBe(expectedAvailability);
});

it.each([
  ['user_cancel', 'cancelled'],
  ['lockout', 'lockedOut'],
  ['authentication_failed', 'failed'],
  ['not_enrolled', 'failed'],
] as const)('maps the error %s to %s', async (error, expectedResult) => {
  library.authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await createBiometrics().authenticate(PROMPT)).toBe(expectedResult);
});

it('fails when the library rejects', async () => {
  library.authenticateAsync.mockRejectedValue(new Error('No activity'));

  expect(await createBiometrics().authenticate(PROMPT)).toBe('failed');
});

it("does not accept the phone's PIN", async () => {
  library.authenticateAsync.mockResolvedValue({ success: true });

  await createBiometrics().authenticate(PROMPT);

  expect(library.authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ disableDeviceFallback: true }),
  );
});
