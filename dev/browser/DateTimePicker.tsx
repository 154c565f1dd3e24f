import { useRef } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import type { DateTimePickerProps } from '../../platform/dateTimePicker';
import { toCalendarDate, toLocalInstant } from '../../shared/dates';

/** Without a maximum, the browser accepts six-digit years. */
const LATEST_DATE = '9999-12-31';

export function DateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmInput() {
    const input = inputRef.current;
    if (!input?.reportValidity()) return;
    if (mode === 'date') {
      onConfirm(toLocalInstant(input.value));
    } else {
      const [hour, minute] = input.value.split(':').map(Number);
      onConfirm(toLocalInstant(toCalendarDate(value), hour, minute));
    }
  }

  const inputProps =
    mode === 'date'
      ? {
          defaultValue: toCalendarDate(value),
          min: minimumDate && toCalendarDate(minimumDate),
          max: maximumDate ? toCalendarDate(maximumDate) : LATEST_DATE,
        }
      : { defaultValue: value.toTimeString().slice(0, 'HH:MM'.length) };

  return (
    <Sheet title={title} onClose={onCancel} footer={<Button label="Done" onPress={confirmInput} />}>
      <input
        {...inputProps}
        ref={inputRef}
        type={mode}
        aria-label={title}
        required
        className="h-[54px] rounded-tile border border-border bg-surface px-4 font-body text-[17px] text-text"
      />
    </Sheet>
  );
}
