import { z } from 'zod';
import { DRAWN_ARTWORK_NAMES, NOTO_ARTWORK_NAMES } from '../../shared/artwork';
import { isCalendarDate } from '../../shared/dates';
import { UNITS } from '../../shared/enums';
import type { Amount } from '../../shared/units';

// These bounds are wider than the editors' limits, because sums and conversions exceed those and
// every backup that the app writes must restore. They keep arithmetic finite and text displayable.
const MAX_DERIVED_NUMBER = 1e12;
const MAX_TEXT_LENGTH = 10_000;
const MAX_LABEL_LENGTH = 500;
const LAST_DATE = '8999-12-31';

export const textSchema = z.string().max(MAX_TEXT_LENGTH);
export const labelSchema = z.string().max(MAX_LABEL_LENGTH).regex(/\S/);
export const idSchema = z.string().min(1).max(MAX_TEXT_LENGTH);
export const quantitySchema = z.number().positive().max(MAX_DERIVED_NUMBER);
export const countSchema = z.int().positive().max(MAX_DERIVED_NUMBER);
export const moneySchema = z.int().nonnegative().max(MAX_DERIVED_NUMBER);
export const unitSchema = z.enum(UNITS);
/** JSON tools may rewrite a time with an offset. The app sorts times as text, so it stores UTC. */
export const timestampSchema = z
  .string()
  .transform(text => text.replace(' ', 'T'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform(text => new Date(text).toISOString())
  .pipe(z.iso.datetime());
export const dateSchema = z.string().refine(date => isCalendarDate(date) && date <= LAST_DATE);
/** The app opens or fetches these, so no other scheme may come in through a file. */
export const webUrlSchema = textSchema.regex(/^https?:\/\//i);

export const amountSchema = z.object({
  quantity: quantitySchema,
  unit: unitSchema,
}) satisfies z.ZodType<Amount>;

/** A newer app may name a picture that this version does not ship. */
export const artworkSchema = z
  .enum([...NOTO_ARTWORK_NAMES, ...DRAWN_ARTWORK_NAMES])
  .catch('fork-and-knife-with-plate');

export function createRowsSchema<Row extends { id: string }>(rowSchema: z.ZodType<Row>) {
  return z.array(rowSchema).refine(rows => new Set(rows.map(({ id }) => id)).size === rows.length);
}
