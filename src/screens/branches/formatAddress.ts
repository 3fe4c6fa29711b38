import type { BranchView } from '../../services/api/generated';

export function formatCity({ city, state }: BranchView): string {
  return `${city}, ${state}`;
}

export function formatAddress(branch: BranchView): string {
  return `${branch.address}, ${formatCity(branch)}`;
}
