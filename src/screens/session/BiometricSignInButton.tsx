export function BiometricSignInButton() {
  return null;
}
