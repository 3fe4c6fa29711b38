import type { RequestStatus } from '../services/api/generated';

const CLOSED_STATUSES: RequestStatus[] = ['approved', 'denied', 'cancelled'];

export function isOpenStatus(status: RequestStatus): boolean {
  return !CLOSED_STATUSES.includes(status);
}
