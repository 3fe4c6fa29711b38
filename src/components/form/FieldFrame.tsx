import type { PropsWithChildren } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { createStyles, size } from '../../theme';
import { AppText, Caption } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../layout';
import { useAnnouncement } from '../useAnnouncement';
import { useIsCompact } from '../useIsCompact';

/** What every form field takes. A field subscribes to its own value, so typing renders only it. */
export interface FieldProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

interface FieldFrameProps extends PropsWithChildren {
  label?: string;
  hint?: string;
  error?: string;
}

export function FieldFrame({ label, hint, error, children }: FieldFrameProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  useAnnouncement(error);
  return (
    <Column gap="xs">
      {label !== undefined && <AppText variant="label">{label}</AppText>}
      {children}
      {error ? (
        <Row gap="xs">
          {!isCompact && <Icon name="error" size={size.smallIcon} color="error" />}
          <Caption color="error" style={styles.error}>
            {error}
          </Caption>
        </Row>
      ) : (
        hint !== undefined && <Caption>{hint}</Caption>
      )}
    </Column>
  );
}

const useStyles = createStyles(() => ({ error: { flex: 1 } }));
