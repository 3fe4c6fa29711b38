import type { PropsWithChildren } from 'react';

import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/layout';

interface SummaryCardProps extends PropsWithChildren {
  label: string;
  figure: string;
  onPress?: () => void;
}

export function SummaryCard({ label, figure, onPress, children }: SummaryCardProps) {
  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <Caption>{label}</Caption>
        <AppText variant="display" color="heading" isSizeCapped>
          {figure}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}
