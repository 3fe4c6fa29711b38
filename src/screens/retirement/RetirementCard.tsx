export function RetirementCard() {
  return null;
}
