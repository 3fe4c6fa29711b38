export function NextAssessmentTile() {
  return null;
}
