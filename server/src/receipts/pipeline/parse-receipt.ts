import type { CalendarDate } from '../../../../shared/dates.js';
import type { ParsedReceipt } from '../../../../shared/parsedLine.js';
import { decodeImage } from './decode/decode-image.js';
import { getModels } from './models/models.js';
import { parseRows } from './parse-rows.js';
import { readRows } from './read-rows.js';

/**
 * Reads the purchases from a photo or screenshot of a receipt. `today` bounds the purchase date.
 * Throws `MediaError` when `image` cannot be decoded.
 */
export async function parseReceipt(image: Uint8Array, today: CalendarDate): Promise<ParsedReceipt> {
  return parseRows(await readRows(await decodeImage(image)), today);
}

/** Loads the models, so that the first receipt is as fast as the rest. */
export async function warmUpEngine(): Promise<void> {
  await getModels();
}
