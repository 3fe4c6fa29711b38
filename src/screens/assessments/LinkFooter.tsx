import type { PropsWithChildren } from 'react';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';

/** The last row of a card that opens a screen: its badge, and a chevron. */
export function LinkFooter({ children }: PropsWithChildren) {
  return (
    <Row>
      <Column fills>{children}</Column>
      <Icon name="chevron-right" color="textSecondary" />
    </Row>
  );
}
