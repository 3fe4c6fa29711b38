import { Badge } from '../../components/Badge';
import { describeBenefitStatus } from '../../services/describeStatement';

export function BenefitStatusBadge({ isActive }: { isActive: boolean }) {
  return (
    <Badge
      tone={isActive ? 'success' : 'neutral'}
      icon={isActive ? 'check-circle' : 'event-busy'}
      label={describeBenefitStatus(isActive)}
    />
  );
}
