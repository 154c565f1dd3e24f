import type { ComponentType } from 'react';

/** The system's date or time picker. It is open for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export type DateTimePicker = ComponentType<DateTimePickerProps>;
