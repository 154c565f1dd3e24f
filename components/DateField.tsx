import clsx from 'clsx';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { useFormatter } from '../contexts/FormatterContext';
import { useDevice } from '../contexts/ServicesContext';
import { useToday } from '../contexts/TodayContext';
import { toCalendarDate, toLocalInstant, type CalendarDate } from '../shared/dates';
import { Field, FIELD_BOX_CLASS_NAME, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  maximumDate?: CalendarDate;
  trailing?: ReactNode;
}

export function DateField({
  value,
  onChange,
  maximumDate,
  trailing,
  ...fieldProps
}: DateFieldProps) {
  const { DateTimePicker } = useDevice();
  const { formatDate, formatShortWeekday } = useFormatter();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText =
    value === null
      ? 'No date'
      : `${value === today ? 'Today' : formatShortWeekday(value)}, ${formatDate(value)}`;

  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${valueText}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        className={clsx(
          FIELD_BOX_CLASS_NAME,
          'py-2 active:opacity-60',
          fieldProps.error === undefined ? 'border-border' : 'border-danger',
        )}
      >
        <Text
          variant="label"
          font="medium"
          color={value === null ? 'textMuted' : 'text'}
          className="flex-1"
        >
          {valueText}
        </Text>
        {trailing}
        <Icon icon={Calendar} color="textMuted" size={18} />
      </Pressable>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={fieldProps.label}
          value={toLocalInstant(value ?? today)}
          maximumDate={maximumDate === undefined ? undefined : toLocalInstant(maximumDate, 23, 59)}
          onConfirm={instant => {
            setIsPickerOpen(false);
            onChange(toCalendarDate(instant));
          }}
          onCancel={() => {
            setIsPickerOpen(false);
          }}
        />
      )}
    </Field>
  );
}
