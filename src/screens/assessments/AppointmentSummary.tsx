import { View } from 'react-native';

import { AppText, Caption } from '../../components/AppText';
import { Column, Row } from '../../components/layout';
import { formatDate } from '../../domain/dates';
import type { AppointmentView } from '../../services/api/generated';
import { createStyles, radius, spacing } from '../../theme';
import { describeStart } from './describeStart';

/** When and where, beside a calendar leaf. */
export function AppointmentSummary({ appointment }: { appointment: AppointmentView }) {
  const styles = useStyles();
  const { localDate, branch, status } = appointment;
  const isBooked = status === 'booked';
  const color = isBooked ? 'onPrimary' : 'primary';
  return (
    <Row>
      <View aria-hidden style={[styles.leaf, isBooked && styles.bookedLeaf]}>
        <AppText variant="figure" color={color} isSizeCapped>
          {formatDate(localDate, 'd')}
        </AppText>
        <AppText variant="label" color={color} isSizeCapped>
          {formatDate(localDate, 'MMM').toUpperCase()}
        </AppText>
      </View>
      <Column fills gap="none">
        <AppText variant="bodyBold">{describeStart(appointment)}</AppText>
        <Caption>{`${branch.name} · ${branch.city}`}</Caption>
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  leaf: {
    minWidth: 60,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  bookedLeaf: { backgroundColor: colors.primary },
}));
