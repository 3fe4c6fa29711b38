import { UTCDate } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { AppText, Caption, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { DATE_PATTERNS, formatDate } from '../../domain/dates';
import { capitalizeText } from '../../domain/text';
import { createStyles, radius, size, spacing, useTheme } from '../../theme';
import { describeDay } from './describeStart';

const MONTH_PATTERN = 'yyyy-MM-01';
const DAY_DIAMETER = 40;

interface FreeDayCalendarProps {
  /** In ascending order. */
  freeDates: string[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function FreeDayCalendar({ freeDates, selectedDate, onSelect }: FreeDayCalendarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [month, setMonth] = useState(() => formatDate(selectedDate, MONTH_PATTERN));
  const getAdjacentMonth = (offset: number) =>
    formatDate(addMonths(new UTCDate(month), offset), MONTH_PATTERN);
  const monthName = capitalizeText(formatDate(month, DATE_PATTERNS.monthYear));
  useAnnouncement(monthName);

  return (
    <Card style={styles.card}>
      <Row gap="none">
        <MonthButton
          icon="chevron-left"
          label={t('assessments.booking.previousMonth')}
          isEnabled={freeDates.some((date) => date < month)}
          onPress={() => setMonth(getAdjacentMonth(-1))}
        />
        <Heading isCentered isSizeCapped style={styles.cell}>
          {monthName}
        </Heading>
        <MonthButton
          icon="chevron-right"
          label={t('assessments.booking.nextMonth')}
          isEnabled={freeDates.some((date) => date >= getAdjacentMonth(1))}
          onPress={() => setMonth(getAdjacentMonth(1))}
        />
      </Row>
      <Calendar
        // A new instance for each month: on a change of month, the library announces it in English.
        key={month}
        current={month}
        hideExtraDays
        customHeader={WeekdayInitials}
        dayComponent={Day}
        markedDates={Object.fromEntries(
          freeDates.map((date) => [date, { selected: date === selectedDate }]),
        )}
        onDayPress={({ dateString }) => onSelect(dateString)}
        theme={{ calendarBackground: colors.transparent, weekVerticalMargin: 0 }}
      />
      <Caption isCentered style={styles.legend}>
        {t('assessments.booking.legend')}
      </Caption>
    </Card>
  );
}

interface MonthButtonProps {
  icon: 'chevron-left' | 'chevron-right';
  label: string;
  isEnabled: boolean;
  onPress: () => void;
}

function MonthButton({ icon, label, isEnabled, onPress }: MonthButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={!isEnabled} onPress={onPress} style={styles.arrow}>
      <Icon name={icon} color={isEnabled ? 'primary' : 'chart'} />
    </Touchable>
  );
}

function WeekdayInitials() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row aria-hidden gap="none">
      {Array.from(t('assessments.booking.weekdayInitials')).map((initial, index) => (
        <Caption key={index} isCentered isSizeCapped style={styles.cell}>
          {initial}
        </Caption>
      ))}
    </Row>
  );
}

interface DayProps {
  date?: DateData;
  /** Present for a free day. */
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

function Day({ date, marking, onPress }: DayProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (!date) return null;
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
  // Seven touch targets need nearly the whole width.
  card: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  cell: { flex: 1 },
  legend: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  arrow: {
    width: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  day: {
    alignSelf: 'stretch',
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  circle: {
    width: '94%',
    maxWidth: DAY_DIAMETER,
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
