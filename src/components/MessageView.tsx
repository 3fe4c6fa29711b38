import type { PropsWithChildren } from 'react';

import { createStyles, spacing } from '../theme';
import { AppText, Heading } from './AppText';
import { Card } from './Card';
import { Illustration, type IllustrationProps } from './Illustration';

interface MessageViewProps extends IllustrationProps, PropsWithChildren {
  title: string;
  message: string;
}

/** An illustrated state that fills the page: empty, failed or blocked. Children are its actions. */
export function MessageView({ icon, emblem, title, message, children }: MessageViewProps) {
  return (
    <Card style={useStyles().container}>
      <Illustration icon={icon} emblem={emblem} />
      <Heading variant="header" isCentered>
        {title}
      </Heading>
      <AppText isCentered>{message}</AppText>
      {children}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  container: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xl },
}));
