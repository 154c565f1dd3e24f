import { z } from 'zod';
import { parseItemList, type ItemListOptions } from '../../shared/itemList';
import type { ParsedLine } from '../../shared/parsedLine';

export const MAX_TRANSCRIPT_LENGTH = 20_000;

export interface ParsedTranscript {
  transcript: string;
  lines: ParsedLine[];
}

/** Accepts typed or pasted text that holds at least one item. */
export function createTranscriptSchema(
  options: ItemListOptions,
): z.ZodType<ParsedTranscript, { text: string }> {
  return z
    .object({
      text: z
        .string()
        .trim()
        .min(1, 'Type or paste at least one item')
        .max(MAX_TRANSCRIPT_LENGTH, 'That’s too long for one list. Add it in parts.'),
    })
    .transform(({ text }) => ({ transcript: text, lines: parseItemList(text, options) }))
    .refine(({ lines }) => lines.length > 0, {
      path: ['text'],
      error: 'We found no items in that. Try one on each line, such as “6 eggs”.',
    });
}
