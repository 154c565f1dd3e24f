import { DEFAULT_SCHEDULE } from '../domain/planning/schedule';
import { Setting } from './settings';

export const scheduleSetting = new Setting('schedule', DEFAULT_SCHEDULE);
