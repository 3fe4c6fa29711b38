import type { PropsWithChildren } from 'react';

import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/layout';

/** A longer figure would not fit a narrow screen with large text. */
const MAX_DISPLAY_LENGTH = 12;

interface SummaryCardProps extends PropsWithChildren {
  label: string;
  figure: string;
}

export function SummaryCard({ label, figure, children }: SummaryCardProps) {
  return (
    <Card>
      <Column gap="xs">
        <Caption>{label}</Caption>
        <AppText
          variant={figure.length > MAX_DISPLAY_LENGTH ? 'figure' : 'display'}
          color="heading"
          isSizeCapped
        >
          {figure}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}
