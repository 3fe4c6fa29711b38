import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Caption } from '../../components/AppText';
import { Column, Row } from '../../components/layout';
import { useIsCompact } from '../../components/useIsCompact';
import { formatLocalTime } from '../../domain/appointments';
import { DATE_PATTERNS, formatDate } from '../../domain/dates';
import { capitalizeText } from '../../domain/text';
import type { AppointmentView } from '../../services/api/generated';
import { createStyles, radius, size, spacing } from '../../theme';

/** When and where an appointment is. */
export function AppointmentSummary({ appointment }: { appointment: AppointmentView }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { localDate, branch, status } = appointment;
  return (
    <Row>
      {!isCompact && <DateTile date={localDate} isHighlighted={status === 'booked'} />}
      <Column fills gap="none">
        <AppText variant="bodyBold">{formatDate(localDate, DATE_PATTERNS.long)}</AppText>
        <AppText>
          {t('assessments.dateAndTime', {
            date: capitalizeText(formatDate(localDate, 'EEEE')),
            time: formatLocalTime(appointment),
          })}
        </AppText>
        <Caption>{`${branch.name} · ${branch.city}`}</Caption>
      </Column>
    </Row>
  );
}

function DateTile({ date, isHighlighted }: { date: string; isHighlighted: boolean }) {
  const styles = useStyles();
  const color = isHighlighted ? 'onPrimary' : 'primary';
  return (
    <View aria-hidden style={[styles.tile, isHighlighted && styles.highlightedTile]}>
      <AppText variant="figure" color={color}>
        {formatDate(date, 'd')}
      </AppText>
      <AppText variant="label" color={color}>
        {formatDate(date, 'MMM').toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    minWidth: size.iconTile + spacing.lg,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  highlightedTile: { backgroundColor: colors.primary },
}));
