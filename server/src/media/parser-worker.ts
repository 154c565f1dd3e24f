import { getPriority, setPriority } from 'node:os';
import type { CalendarDate } from '../../../shared/dates.js';
import { MediaError } from './media-error.js';
import type { ParseJob, ParseOutcome } from './parse-job.js';

// When the cores are saturated, answering requests takes precedence over parsing.
const WORKER_NICENESS = 5;
setPriority(Math.max(getPriority(), WORKER_NICENESS));

// Ctrl-C and service managers signal the whole process group. A worker ignores them so that the
// server can drain, and exits with the server instead.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => {});
process.on('disconnect', () => process.exit());

/** Returns the function that a worker module exports as `handleJob`. */
export function createJobHandler<Result>(
  parse: (media: Uint8Array, today: CalendarDate, region?: string) => Promise<Result>,
) {
  return async ({ media, today, region }: ParseJob): Promise<ParseOutcome<Result>> => {
    try {
      return { result: await parse(media, today, region) };
    } catch (error) {
      if (!(error instanceof MediaError)) throw error;
      return { refusal: { reason: error.reason, message: error.message } };
    }
  };
}

/** Does nothing. A worker can answer it only after its module has loaded the engine. */
export function confirmReady(): void {}
