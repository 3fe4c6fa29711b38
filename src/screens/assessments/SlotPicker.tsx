import { use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChoiceTiles } from '../../components/ChoiceTiles';
import { Select } from '../../components/form/Select';
import { Notice } from '../../components/Notice';
import { QueryStateView } from '../../components/QueryStateView';
import { ScrollToViewContext } from '../../components/ScrollTarget';
import { SkeletonCards } from '../../components/Skeleton';
import { formatLocalTime, isChangeable } from '../../domain/appointments';
import { useListSlotsQuery } from '../../services/api/appointments';
import type { SlotView } from '../../services/api/generated';
import { getCurrentTime } from '../../services/clock';
import { describeDay } from './describeStart';
import { FreeDayCalendar } from './FreeDayCalendar';

const MAX_TILE_COUNT = 12;

interface SlotSelectionProps {
  slot: SlotView | undefined;
  onChange: (slot: SlotView | undefined) => void;
}

interface SlotPickerProps extends SlotSelectionProps {
  branchId: string;
  freeDates: string[];
  initialDate: string;
  /** True after someone else took the chosen slot. It brings the other times into view. */
  wasSlotLost: boolean;
}

/** A calendar of free days, and the free times of the selected one. */
export function SlotPicker({
  branchId,
  freeDates,
  initialDate,
  wasSlotLost,
  slot,
  onChange,
}: SlotPickerProps) {
  const scrollToView = use(ScrollToViewContext);
  const timesRef = useRef<View>(null);
  const [chosenDate, setChosenDate] = useState(initialDate);
  // The chosen day may have filled up or passed since it was chosen.
  const localDate = slot || freeDates.includes(chosenDate) ? chosenDate : initialDate;
  const query = useListSlotsQuery({ branchId, localDate }, { refetchOnMountOrArgChange: true });

  useEffect(() => {
    if (wasSlotLost && timesRef.current) scrollToView(timesRef.current);
  }, [scrollToView, wasSlotLost]);

  const selectDate = (date: string) => {
    setChosenDate(date);
    onChange(undefined);
    if (timesRef.current) scrollToView(timesRef.current);
  };
  const selectSlot = (selectedSlot: SlotView | undefined) => {
    setChosenDate(localDate);
    onChange(selectedSlot);
  };

  return (
    <>
      <FreeDayCalendar freeDates={freeDates} selectedDate={localDate} onSelect={selectDate} />
      <View ref={timesRef} collapsable={false}>
        <QueryStateView
          // The screen already dates its data, so this query shows no notice of its own.
          query={{ ...query, fulfilledTimeStamp: undefined }}
          skeleton={<SkeletonCards cardCount={1} />}
        >
          {(slots) => (
            <Card title={describeDay(localDate)}>
              <TimeChoice slots={slots} slot={slot} onChange={selectSlot} />
            </Card>
          )}
        </QueryStateView>
      </View>
    </>
  );
}

function TimeChoice({ slots, slot, onChange }: SlotSelectionProps & { slots: SlotView[] }) {
  const { t } = useTranslation();
  if (slots.length === 0) {
    return <AppText>{t('assessments.booking.dayIsFull')}</AppText>;
  }

  const choiceProps = {
    label: t('assessments.booking.time'),
    options: slots.map((option) => ({ value: option.id, label: formatLocalTime(option) })),
    value: slot?.id,
    onChange: (slotId: string) => onChange(slots.find(({ id }) => id === slotId)),
  };
  return (
    <>
      {slots.length > MAX_TILE_COUNT ? (
        <Select {...choiceProps} icon="schedule" />
      ) : (
        <ChoiceTiles {...choiceProps} columnCount={3} />
      )}
      {slot && !isChangeable(slot, getCurrentTime()) ? (
        <Notice tone="warning" icon="schedule" message={t('assessments.booking.shortNotice')} />
      ) : (
        <Caption>{t('assessments.booking.rules')}</Caption>
      )}
    </>
  );
}
