import type { CalendarDate } from '../../../shared/dates.js';
import type { MediaError } from './media-error.js';

export interface ParseJob {
  media: Uint8Array;
  today: CalendarDate;
  region?: string;
}

/** An error loses its class between processes, so a refusal travels as a value. */
export type ParseOutcome<Result> =
  { result: Result } | { refusal: Pick<MediaError, 'reason' | 'message'> };
