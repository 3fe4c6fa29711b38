export function LatestPaymentCard() {
  return null;
}
