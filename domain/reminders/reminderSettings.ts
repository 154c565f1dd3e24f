export interface ReminderSettings {
  isEnabled: boolean;
  /** The time of day on the device's clock. */
  hour: number;
  minute: number;
}

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  isEnabled: false,
  hour: 17,
  minute: 0,
};
