import { findFood, isStaple } from '../../shared/foods';
import { groupTerms, isDescriptor } from '../../shared/foods/descriptors';
import { splitWords } from '../../shared/foods/words';
import { PREPARATION_WORDS, SIZE_WORDS } from './ingredientWords';

export interface DescribedName {
  name: string;
  /** What the line says besides the name, in its order. */
  remarks: string[];
}

const CLAUSE_SEPARATOR = /[,;:] ?| [-–—] /;
const REMARK_START =
  / (?=(?:for|to|plus|such as|like|preferably|at|as|if|from|about|or more|or less|or to|or as|in|mixed with|with|into|each|that|which|dissolved|soaked)\b)/i;

function isDescription(text: string): boolean {
  return groupTerms(splitWords(text)).every(isDescriptor) && findFood(text) === null;
}

/** Splits at commas, except in "boneless, skinless chicken". */
function splitClauses(text: string): DescribedName {
  const clauses = text.split(CLAUSE_SEPARATOR).filter(clause => clause.trim() !== '');
  const nameEnd =
    Math.max(
      0,
      clauses.findIndex(clause => !isDescription(clause)),
    ) + 1;
  return { name: clauses.slice(0, nameEnd).join(' '), remarks: clauses.slice(nameEnd) };
}

/** Splits "oil for frying" and "onion finely chopped". */
function splitTrailingRemark(text: string): DescribedName {
  const words = text.split(' ');
  const end = words.findIndex((word, index) => {
    const startsRemark =
      PREPARATION_WORDS.has(word.toLowerCase()) ||
      ` ${words.slice(index, index + 2).join(' ')}`.search(REMARK_START) === 0;
    if (index === 0 || !startsRemark) return false;
    const name = words.slice(0, index).join(' ');
    if (/\b(and|or|bone)$/i.test(name) || isDescription(name)) return false;
    // The words stay together in "tuna in brine" and "chipotles in adobo".
    const food = findFood(text);
    return food === null || food === findFood(name);
  });
  if (end === -1) return { name: text, remarks: [] };
  return { name: words.slice(0, end).join(' '), remarks: [words.slice(end).join(' ')] };
}

/** Takes the first of "butter or oil", and reads "chicken or beef stock" as chicken stock. */
function splitAlternative(text: string): DescribedName {
  const [first = '', ...others] = text.split(/ (?:and\/)?or /i);
  const lastWords = others[others.length - 1]?.split(' ');
  if (!lastWords || findFood(text)) return { name: text, remarks: [] };
  const sharedWords = /^\d/.test(lastWords[0] ?? '') ? [] : lastWords.slice(1);
  const sharedNouns = sharedWords.map((_, index) => sharedWords.slice(index).join(' '));
  const name = [...sharedNouns.map(noun => `${first} ${noun}`), first].find(findFood);
  return name ? { name, remarks: [`or ${others.join(' or ')}`] } : { name: text, remarks: [] };
}

/** "Sea salt and black pepper" is no one food, but as the first of them it needs no stock. */
function splitStaples(text: string): DescribedName {
  const [first = '', ...others] = text.split(/ (?:and|&) /i);
  const isList = others.length > 0 && findFood(text) === null && [first, ...others].every(isStaple);
  return isList
    ? { name: first, remarks: [`and ${others.join(' and ')}`] }
    : { name: text, remarks: [] };
}

function isPreparationOrSize(word: string): boolean {
  return word
    .toLowerCase()
    .split('-')
    .every(part => PREPARATION_WORDS.has(part) || [...SIZE_WORDS, 'and', 'extra'].includes(part));
}

/** True for the adverb in "freshly ground". */
function isAdverb(word: string): boolean {
  return word.endsWith('ly');
}

/** Splits "finely chopped onion", but not "minced beef", which is another food than beef. */
function splitLeadingRemark(text: string, isCounted: boolean): DescribedName {
  const words = text.split(' ');
  const food = findFood(text);
  // Two chopped tomatoes are fresh ones, although a weight of them is canned.
  const keepsFood = (name: string) =>
    food === null || findFood(name) === food || (isCounted && food.category === 'canned');
  let start = 0;
  while (
    start < words.length - 1 &&
    (isPreparationOrSize(words[start] ?? '') || isAdverb(words[start - 1] ?? '')) &&
    keepsFood(words.slice(start + 1).join(' '))
  ) {
    start += 1;
  }
  while (/^(extra|and|[a-z]+ly)$/i.test(words[start - 1] ?? '')) start -= 1;
  return { name: words.slice(start).join(' '), remarks: [words.slice(0, start).join(' ')] };
}

/** Separates the food in `text` from its preparation, purpose and alternatives. */
export function splitName(text: string, isCounted: boolean): DescribedName {
  const clauses = splitClauses(text);
  const trailing = splitTrailingRemark(clauses.name);
  const staples = splitStaples(trailing.name);
  const alternative = splitAlternative(staples.name);
  const leading = splitLeadingRemark(alternative.name, isCounted);
  return {
    name: leading.name.replace(/[.!\s]+$/, ''),
    remarks: [leading, alternative, staples, trailing, clauses].flatMap(({ remarks }) => remarks),
  };
}
