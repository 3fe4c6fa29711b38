import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../views';

/** A dialog on Android, and wheels under the field on iOS. */
export function DatePicker({ date, maximumDate, onChange, onClose }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display="spinner"
      locale="pt-BR"
      timeZoneName="UTC"
      value={new Date(`${date}T12:00:00Z`)}
      maximumDate={maximumDate ? new Date(`${maximumDate}T12:00:00Z`) : undefined}
      onDismiss={onClose}
      onValueChange={(_, selectedDate) => {
        if (Platform.OS === 'android') onClose();
        onChange(selectedDate.toISOString().slice(0, 10));
      }}
    />
  );
}
