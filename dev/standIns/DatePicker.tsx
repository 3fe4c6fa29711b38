import type { DatePickerProps } from '../../src/platform/views';

export function DatePicker({ date, maximumDate, onChange, onClose }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label="Calendário"
      defaultValue={date}
      max={maximumDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      onBlur={onClose}
      style={{ minHeight: 48, fontSize: 16 }}
    />
  );
}
