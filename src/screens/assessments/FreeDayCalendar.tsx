import { UTCDate } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfWeek } from 'date-fns/startOfWeek';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar } from 'react-native-calendars';

import { Caption, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { DATE_PATTERNS, formatDate } from '../../domain/dates';
import { capitalizeText } from '../../domain/text';
import { createStyles, radius, size, spacing, useTheme } from '../../theme';
import { CalendarDay, VisibleRangeContext } from './CalendarDay';

const MONTH_PATTERN = 'yyyy-MM-01';

/** The weeks of `month` from its first free day to its last, so that the times fit below them. */
function getVisibleRange(month: string, freeDates: string[]) {
  const dates = freeDates.filter((date) => formatDate(date, MONTH_PATTERN) === month);
  const firstDay = startOfWeek(new UTCDate(dates[0] ?? month));
  const lastDay = endOfWeek(new UTCDate(dates.at(-1) ?? endOfMonth(new UTCDate(month))));
  return {
    firstDate: formatDate(firstDay, DATE_PATTERNS.iso),
    lastDate: formatDate(lastDay, DATE_PATTERNS.iso),
  };
}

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
      <VisibleRangeContext value={getVisibleRange(month, freeDates)}>
        <Calendar
          // A new instance for each month: on a change of month, the library announces it in English.
          key={month}
          current={month}
          hideExtraDays
          customHeader={WeekdayInitials}
          dayComponent={CalendarDay}
          markedDates={Object.fromEntries(
            freeDates.map((date) => [date, { selected: date === selectedDate }]),
          )}
          onDayPress={({ dateString }) => onSelect(dateString)}
          theme={{ calendarBackground: colors.transparent, weekVerticalMargin: 0 }}
        />
      </VisibleRangeContext>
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
    <Row aria-hidden gap="none" style={styles.weekdays}>
      {Array.from(t('assessments.booking.weekdayInitials')).map((initial, index) => (
        <Caption key={index} isCentered isSizeCapped style={styles.cell}>
          {initial}
        </Caption>
      ))}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  // Seven touch targets need nearly the whole width.
  card: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  cell: { flex: 1 },
  weekdays: { paddingBottom: spacing.xs },
  legend: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  arrow: {
    width: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
