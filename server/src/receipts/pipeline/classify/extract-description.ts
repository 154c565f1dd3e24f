import { AMOUNT_PATTERN } from './extract-price.js';

/** A long number with any tax letters joined to it, or a short one at either end of the row. */
const CODE =
  /(?<![\d.])(\d[\dO]{4,}\d)(?:[A-Z]{1,2}\b)?|^(?:[A-Z] +)?(\d{4,5})(?![\d.]| ?(?:g|ml)\b)|^(?:[A-Z] +)?(\d{2,3}) {2}|\s(\d{4,5})$/i;
const LEADING_MARKS =
  /^(?:[^\p{L}\d(]+|(?:WT|SC|[EFT]) +|[A-Z] {2}|[A-Z]-(?=[A-Z]{3})(?!BONE|CUP))+/u;
const TRAILING_FLAGS =
  /(?: +(?:[FTNXABSEHJDW*<#^$@-]|[NTK]F|PC|F[TSABCW]|[HG]?P?M?RJ|[HG]?MRQ?|RQ))+$/;
const UNIT_PRICE = new RegExp(
  String.raw`(?:@ *)?${AMOUNT_PATTERN}(?: *\/? *(?:ea|each)\b| *\/ *(?:lb|kg)\b|(?! ?[a-z\d%#]))`,
  'gi',
);

export interface ExtractedDescription {
  description: string;
  code: string | null;
}

/** Removes the code, the tax flags and any unit price from a row whose line total has been removed. */
export function extractDescription(text: string): ExtractedDescription {
  const textWithoutPrices = text.replace(UNIT_PRICE, ' ').trim();
  const code = CODE.exec(textWithoutPrices)?.slice(1).find(Boolean) ?? null;
  const description = ` ${textWithoutPrices.replace(CODE, '  ').trim().replace(LEADING_MARKS, '')}`
    .replace(TRAILING_FLAGS, '')
    .replace(/ +/g, ' ')
    .trim();
  return { description, code };
}
