import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { createStyles, radius, size, spacing } from '../../theme';
import { describeDay } from './describeStart';

/** Days outside this range take no room, so their weeks collapse. */
export const VisibleRangeContext = createContext({ firstDate: '', lastDate: '' });

interface CalendarDayProps {
  date?: DateData;
  /** Present for a free day. */
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

export function CalendarDay({ date, marking, onPress }: CalendarDayProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { firstDate, lastDate } = use(VisibleRangeContext);
  if (!date || date.dateString < firstDate || date.dateString > lastDate) return null;
  if (!marking) {
    return (
      <View aria-hidden style={styles.day}>
        <AppText color="textSecondary" isSizeCapped>
          {date.day}
        </AppText>
      </View>
    );
  }
  return (
    <Touchable
      role="radio"
      aria-checked={marking.selected}
      aria-label={t('assessments.booking.freeDay', { date: describeDay(date.dateString) })}
      onPress={() => onPress?.(date)}
      style={styles.day}
    >
      <View style={[styles.circle, marking.selected && styles.selectedCircle]}>
        <AppText variant="bodyBold" color={marking.selected ? 'onPrimary' : 'primary'} isSizeCapped>
          {date.day}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: {
    alignSelf: 'stretch',
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  circle: {
    width: '94%',
    maxWidth: size.touchTarget - spacing.sm,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.chart,
    backgroundColor: colors.tint,
  },
  selectedCircle: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
