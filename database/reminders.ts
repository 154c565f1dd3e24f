import { DEFAULT_REMINDER_SETTINGS } from '../domain/reminders/reminderSettings';
import { Setting } from './settings';

export const remindersSetting = new Setting('reminders', DEFAULT_REMINDER_SETTINGS);
