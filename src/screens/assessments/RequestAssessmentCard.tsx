import type { RequestDetail } from '../../services/api/generated';

export function RequestAssessmentCard(_: { request: RequestDetail }) {
  return null;
}
