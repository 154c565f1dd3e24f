import { getTotalMinutes, parseMinutes, parseServings } from './details';
import { findLink } from './link';
import type { ImportedRecipe } from './types';

const MAX_DETAIL_ROW_LENGTH = 160;

const PART_TIME_LABEL = 'prep|preparation|cook|cooking|bake|baking|rest|resting|chill|chilling';
const SERVINGS = /\b(?:serves|servings?|yields?|makes|portions?|feeds)\b:? ?([^|·•,;]*)/i;
const TOTAL_TIME =
  /(?:^|[|·•,;.] ?|\b(?=total|ready|takes))(?:total time|total|ready in|takes|time):? ?([^|·•;]*)/i;
const PART_TIME = new RegExp(
  `\\b(?:${PART_TIME_LABEL})(?: time)?:? ?(\\d(?:(?!${PART_TIME_LABEL})[^|·•,;:])*)`,
  'gi',
);
const DETAIL_ROW = new RegExp(
  '^(?:(?:serves|servings?|yields?|makes|portions?|feeds|total time|total|ready in|takes|time)\\b:? ?(?:about |approx\\.? )?(?:\\d|[a-z]+$)' +
    `|(?:${PART_TIME_LABEL})(?: time\\b|: ?\\d)|prep \\d|\\d+(?: ?(?:-|–|to) ?\\d+)? (?:servings|portions)$)`,
  'i',
);
const LINK_ROW = /^(?:(?:source|from|link|recipe from):? )?<?(?:https?:\/\/|www\.)\S+$/i;

/** True for a row that states the servings, a time or the source. */
export function isDetailRow(text: string): boolean {
  return LINK_ROW.test(text) || (text.length <= MAX_DETAIL_ROW_LENGTH && DETAIL_ROW.test(text));
}

/** True for "Prep time:", whose value is on the next row. */
export function isDetailLabel(text: string): boolean {
  return /^(?:serves|servings|yield|makes|[a-z]+ time):?$/i.test(text);
}

export function readDetails(
  rowTexts: readonly string[],
): Pick<ImportedRecipe, 'baseServings' | 'totalMinutes' | 'sourceUrl'> {
  const text = rowTexts.filter(rowText => !LINK_ROW.test(rowText)).join(' | ');
  const servingsText =
    /\d[^|·•,;a-z]* (?:servings|portions)(?!:)/i.exec(text) ?? SERVINGS.exec(text);
  return {
    baseServings: parseServings(servingsText?.[0] ?? ''),
    totalMinutes: getTotalMinutes(
      parseMinutes(TOTAL_TIME.exec(text)?.[1] ?? ''),
      [...text.matchAll(PART_TIME)].map(match => parseMinutes(match[1] ?? '')),
    ),
    sourceUrl: findLink(rowTexts.find(rowText => LINK_ROW.test(rowText)) ?? ''),
  };
}
