import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '../../components/AppDialog';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceTiles } from '../../components/ChoiceTiles';
import { Select } from '../../components/form/Select';
import { Column, Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useIsCompact } from '../../components/useIsCompact';
import {
  countMonths,
  formatMonth,
  listMonths,
  listYears,
  MAX_RANGE_MONTH_COUNT,
  takeLastMonths,
} from '../../domain/statements/references';
import { capitalizeText } from '../../domain/text';
import type { ReferenceRange } from '../../services/api/generated';
import { describeMonthRange } from '../../services/describeStatement';
import { createStyles, spacing } from '../../theme';

const PRESET_MONTH_COUNTS = [6, 12, 60, MAX_RANGE_MONTH_COUNT];

interface MonthRangePickerProps {
  range: ReferenceRange;
  availableRange: ReferenceRange;
  onChange: (range: ReferenceRange) => void;
}

export function MonthRangePicker({ range, availableRange, onChange }: MonthRangePickerProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const applyRange = (chosenRange: ReferenceRange) => {
    setIsOpen(false);
    onChange(chosenRange);
  };
  return (
    <Card style={styles.card}>
      <ListRow
        icon="edit-calendar"
        title={capitalizeText(describeMonthRange(range))}
        description={t('statements.rangePicker.change')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AppDialog title={t('statements.rangePicker.title')} onDismiss={() => setIsOpen(false)}>
          <RangeFields range={range} availableRange={availableRange} onChange={applyRange} />
          <Button variant="text" label={t('common.cancel')} onPress={() => setIsOpen(false)} />
        </AppDialog>
      )}
    </Card>
  );
}

function RangeFields({ range, availableRange, onChange }: MonthRangePickerProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(range);
  const monthCount = countMonths(draft);
  const error =
    (monthCount < 1 && t('fieldErrors.end_before_start')) ||
    (monthCount > MAX_RANGE_MONTH_COUNT && t('statements.rangePicker.tooLong'));
  const presets = PRESET_MONTH_COUNTS.map((count) => ({
    value: String(count),
    label:
      count <= 12
        ? t('statements.rangePicker.months', { count })
        : t('statements.rangePicker.years', { count: count / 12 }),
  }));

  return (
    <>
      <ChoiceTiles
        label={t('statements.rangePicker.presets')}
        columnCount={2}
        options={presets}
        value={draft.last === availableRange.last ? String(monthCount) : undefined}
        onChange={(count) => onChange(takeLastMonths(availableRange, Number(count)))}
      />
      {(['first', 'last'] as const).map((end) => (
        <MonthSelect
          key={end}
          end={end}
          value={draft[end]}
          years={listYears(availableRange)}
          onChange={(month) => setDraft({ ...draft, [end]: month })}
        />
      ))}
      {error && <Notice tone="danger" icon="error" message={error} />}
      <Button
        label={t('statements.rangePicker.apply')}
        isDisabled={error !== false}
        onPress={() => onChange(draft)}
      />
    </>
  );
}

interface MonthSelectProps {
  end: keyof ReferenceRange;
  value: string;
  years: string[];
  onChange: (month: string) => void;
}

function MonthSelect({ end, value, years, onChange }: MonthSelectProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const year = value.slice(0, 4);
  const months = listMonths({ first: `${year}-01`, last: `${year}-12` });
  const Container = isCompact ? Column : Row;
  return (
    <Container gap="sm">
      <Column style={!isCompact && styles.month}>
        <Select
          label={t(`statements.rangePicker.${end}Month`)}
          options={months.map((month) => ({
            value: month,
            label: capitalizeText(formatMonth(month, 'MMMM')),
          }))}
          value={value}
          onChange={(month) => month && onChange(month)}
        />
      </Column>
      <Column style={!isCompact && styles.year}>
        <Select
          label={t(`statements.rangePicker.${end}Year`)}
          options={years.map((option) => ({ value: option, label: option }))}
          value={year}
          onChange={(chosenYear) => chosenYear && onChange(chosenYear + value.slice(4))}
        />
      </Column>
    </Container>
  );
}

const useStyles = createStyles(() => ({
  card: { paddingVertical: spacing.sm },
  month: { flex: 3 },
  year: { flex: 2 },
}));
