import { findFood } from '../../shared/foods';
import { splitRows } from '../../shared/itemList/rows';
import { expandFractions } from '../../shared/numbers';
import { resolveAmount, type BracketedAmount } from './ingredientAmount';
import { splitName } from './ingredientName';
import { readMeasure, type Measure } from './measure';
import type { ImportedIngredient } from './types';

/** A longer line is kept whole as the name, which bounds the time that any line takes. */
const MAX_LINE_LENGTH = 300;

const BRACKETS = /[([]+([^()[\]]*)[)\]]*/g;
const OPTIONAL = /\b(?:optional(?:ly)?|if (?:desired|using|liked|you like|you wish))\b:?/gi;
const CITRUS_PART =
  /^((?:(?:the|finely|freshly|grated|squeezed|pared|juice|zest|rind|peel|seeds|and|&),? )+)(?:of|from) (.+)/i;
const LEADING_PURPOSE = /^((?:for|to) [a-z ]+): (.+)/i;
const TRAILING_MEASURE_START = /[\s,:;=–—-]+(?=x? ?\d)/gi;
const SUBHEADING = /^(?:#|(?:for|to make) the [^,:]+$|to (?:serve|garnish|finish)$)|:$/i;

function cleanLine(text: string): string {
  return expandFractions(text.replace(/[®™]/g, ''))
    .replace(/\s+/g, ' ')
    .replace(/^[^\w(.À-\u1fff\u3040-\ud7ff]+|\*/g, '')
    .replace(/(\d) ?\/ ?(\d)/g, '$1/$2')
    .replace(/(?<![\d/])(\d+)(?: ?- ?| and | & )(\d\/\d)/g, '$1 $2')
    .replace(/(\d) ?["”″]/g, '$1 inch')
    .replace(/, (\d[^,()]* each)\b/, ' ($1)')
    .trim();
}

/** Reads the measure of "Flour: 200 g" and "eggs x2". */
function readTrailingMeasure(text: string): Measure | null {
  for (const { index, 0: separator } of text.matchAll(TRAILING_MEASURE_START)) {
    // "Each" keeps a final noun, as in "garlic 2 cloves", from being read as the food.
    const measure = readMeasure(`${text.slice(index + separator.length)} each`);
    const name = text.slice(0, index);
    const hasUnit = measure?.amount ?? measure?.noun;
    if (measure && !name.includes(',') && (measure.rest === '' || hasUnit)) {
      return { ...measure, rest: `${name}, ${measure.rest.replace(/ ?each$/, '')}` };
    }
  }
  return null;
}

function readBracketedAmount(line: string, match: RegExpExecArray): BracketedAmount | null {
  const text = match[1] ?? '';
  const measure = readMeasure(text);
  if (!measure?.amount || measure.count !== null || !/^(in )?(total)?$/i.test(measure.rest)) {
    return null;
  }
  const leadingMeasure = readMeasure(line.slice(0, match.index));
  const followsCount = leadingMeasure?.rest === '' && leadingMeasure.amount === null;
  return { amount: measure.amount, text, followsCount };
}

function joinRemarks(remarks: readonly string[]): string | null {
  const cleanRemarks = remarks.map(remark => remark.replace(/^[\s,;]+|[\s,;.]+$/g, ''));
  return cleanRemarks.filter(remark => remark !== '').join(', ') || null;
}

/** Parses one line of an ingredient list. A quantity is in terms of what is bought and deducted. */
export function parseIngredientLine(text: string): ImportedIngredient {
  const unparsed = { name: text.trim(), quantity: null, unit: null, optional: false, note: null };
  if (text.length > MAX_LINE_LENGTH) return unparsed;

  const fullLine = cleanLine(text).replace(LEADING_PURPOSE, '$2, $1');
  const line = fullLine.replace(OPTIONAL, '');
  const brackets = [...line.matchAll(BRACKETS)];
  const bracketed = brackets.map(match => readBracketedAmount(line, match)).find(Boolean) ?? null;
  const body = cleanLine(line.replace(BRACKETS, ' ').replace(/[)\]]/g, ' ')).replace(/ ,/g, ',');
  const [, citrusPart = '', measuredText = body] = CITRUS_PART.exec(body) ?? [];

  const measure = readMeasure(measuredText) ?? readTrailingMeasure(measuredText);
  const isCounted = measure?.amount === null && measure.noun === null;
  const described = splitName(measure?.rest ?? measuredText, isCounted);
  if (described.name === '') return unparsed;

  const { name, amount, remark } = resolveAmount(described.name, measure, bracketed);
  // An equivalent amount is dropped, since a note would not scale with the servings.
  const asides = brackets.map(match => match[1] ?? '').filter(aside => aside !== bracketed?.text);
  return {
    name,
    quantity: amount?.quantity ?? null,
    unit: amount?.unit ?? null,
    optional: line !== fullLine,
    note: joinRemarks([remark, citrusPart.toLowerCase(), ...described.remarks, ...asides]),
  };
}

/** True for "For the sauce:", which groups ingredients and is none itself. */
export function isSubheading(text: string): boolean {
  return SUBHEADING.test(text) && !/^\d/.test(text);
}

export function isLikelyIngredient({ name, quantity }: ImportedIngredient): boolean {
  return quantity !== null || findFood(name) !== null;
}

/** Parses one ingredient a line, without bullets and subheadings. */
export function parseIngredientList(text: string): ImportedIngredient[] {
  return splitRows(text)
    .filter(row => !isSubheading(row.text))
    .map(row => parseIngredientLine(row.text));
}
