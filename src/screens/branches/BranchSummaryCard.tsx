import type { PropsWithChildren } from 'react';

import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/layout';
import { formatDistance, type WithDistance } from '../../domain/distance';
import type { BranchView } from '../../services/api/generated';
import { formatCity } from './formatAddress';

interface BranchSummaryCardProps extends PropsWithChildren {
  branch: WithDistance<BranchView>;
  onPress?: () => void;
}

/** A branch's name, distance and address. Children go below them. */
export function BranchSummaryCard({ branch, onPress, children }: BranchSummaryCardProps) {
  return (
    <Card
      title={branch.name}
      aside={<AppText variant="bodyBold">{formatDistance(branch.distanceKm)}</AppText>}
      onPress={onPress}
    >
      <Column gap="none">
        <AppText>{branch.address}</AppText>
        <Caption>{formatCity(branch)}</Caption>
      </Column>
      {children}
    </Card>
  );
}
