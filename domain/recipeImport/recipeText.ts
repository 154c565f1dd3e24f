import { findFood } from '../../shared/foods';
import { splitRows, type Row } from '../../shared/itemList/rows';
import { findMealType } from './details';
import { isLikelyIngredient, isSubheading, parseIngredientLine } from './ingredientLine';
import { joinStepRows, splitSoleParagraph } from './steps';
import { isDetailRow, readDetails } from './textDetails';
import { splitRecipeRows } from './textRows';
import type { ImportedRecipe } from './types';

type Section = 'introduction' | 'ingredients' | 'steps' | 'notes';

function createHeadingPattern(titles: string): RegExp {
  return new RegExp(`^(?:the )?(?:${titles})(?: ?\\([^)]*\\))? ?(?:$|: ?(.*))`, 'i');
}

const HEADINGS: readonly [Section, RegExp][] = [
  [
    'ingredients',
    createHeadingPattern("ingredients?(?: list)?|(?:what )?you(?:['’]ll| will)? need"),
  ],
  [
    'steps',
    createHeadingPattern(
      'method|instructions|directions|steps|preparation|procedure|how to make(?: it)?|what to do',
    ),
  ],
  [
    'notes',
    createHeadingPattern(
      '(?:recipe )?notes|tips|nutrition(?:al)?(?: facts| information)?|equipment',
    ),
  ],
];
const COOKING_VERB =
  /^(?:step ?\d|(?:add|bake|beat|blend|boil|bring|chop|combine|cook|cut|drain|fry|grill|heat|melt|mix|place|pour|preheat|put|roast|rinse|season|serve|simmer|stir|toss|whisk|in a)\b(?! (?:in the bag|fry)))/i;
const MIN_SENTENCE_WORD_COUNT = 5;
const MIN_UNPUNCTUATED_WORD_COUNT = 7;
const MAX_INGREDIENT_WORD_COUNT = 12;

function findHeading(text: string): { section: Section; inlineText: string } | null {
  for (const [section, pattern] of HEADINGS) {
    const match = pattern.exec(text.replace(/^#+ ?/, ''));
    if (match) return { section, inlineText: match[1] ?? '' };
  }
  return null;
}

function isInstruction(text: string): boolean {
  if (COOKING_VERB.test(text)) return true;
  const minWordCount = /[.!]$/.test(text) ? MIN_SENTENCE_WORD_COUNT : MIN_UNPUNCTUATED_WORD_COUNT;
  const isSentence = text.split(' ').length >= minWordCount;
  return isSentence && !isLikelyIngredient(parseIngredientLine(text));
}

/** Splits "2 eggs, beaten, 100 g flour, salt" before each ingredient. */
function splitInlineIngredients(text: string): string {
  return text
    .split(/[,;] /)
    .map(part => (isLikelyIngredient(parseIngredientLine(part)) ? `\n${part}` : `, ${part}`))
    .join('')
    .replace(/^, /, '');
}

/** Puts what follows "Ingredients:" or "Method:" on rows of its own. */
function splitInlineSections(rows: readonly Row[]): Row[] {
  return rows.flatMap(row => {
    const heading = isDetailRow(row.text) ? null : findHeading(row.text);
    if (!heading?.inlineText) return [row];
    const { section, inlineText } = heading;
    const content = section === 'ingredients' ? splitInlineIngredients(inlineText) : inlineText;
    return [{ ...row, text: row.text.slice(0, -inlineText.length).trim() }, ...splitRows(content)];
  });
}

/** A title such as "Pancakes" or "15 minute noodles" also names a food or starts with a number. */
function isTitle(row: Row): boolean {
  const { name, unit } = parseIngredientLine(row.text);
  return !row.hasMarker && (unit === null || (unit === 'pcs' && findFood(name) === null));
}

function startsIngredientList(row: Row, isFirstRow: boolean): boolean {
  if (isFirstRow) return !isTitle(row);
  return !isInstruction(row.text) && row.text.split(' ').length <= MAX_INGREDIENT_WORD_COUNT;
}

/** Sorts rows by the heading above them, or by their content where the text lacks that heading. */
function groupRows(rows: readonly Row[]): Record<Section | 'details', Row[]> {
  const headedSections = new Set(rows.map(row => findHeading(row.text)?.section));
  const groups: Record<Section | 'details', Row[]> = {
    introduction: [],
    ingredients: [],
    steps: [],
    notes: [],
    details: [],
  };
  let section: Section = 'introduction';

  for (const row of rows) {
    const heading = findHeading(row.text);
    const isListedStep = section === 'steps' && row.hasMarker;
    // A heading can hold a detail too: "Ingredients (serves 4)".
    if (heading || (isDetailRow(row.text) && !isListedStep)) {
      groups.details.push(row);
      section = heading?.section ?? section;
      continue;
    }
    if (section === 'introduction' && !headedSections.has('ingredients')) {
      if (startsIngredientList(row, groups.introduction.length === 0)) section = 'ingredients';
    } else if (section === 'ingredients' && !headedSections.has('steps')) {
      if (isInstruction(row.text)) section = 'steps';
    }
    groups[section].push(row);
  }
  return groups;
}

/** Parses a recipe as people paste or type it, with or without headings. Null if it has no ingredient. */
export function parseRecipeText(text: string): ImportedRecipe | null {
  const groups = groupRows(splitInlineSections(splitRecipeRows(text)));
  const ingredients = groups.ingredients
    .filter(row => !isSubheading(row.text))
    .map(row => parseIngredientLine(row.text));
  if (!ingredients.some(isLikelyIngredient)) return null;

  const title = (groups.introduction[0]?.text ?? '').replace(/^#+ ?|^(?:title|recipe): ?|:$/gi, '');
  return {
    title,
    ...readDetails(groups.details.map(row => row.text)),
    ingredients,
    steps: splitSoleParagraph(joinStepRows(groups.steps)),
    cuisine: '',
    mealType: findMealType(title),
    imageUrl: null,
  };
}
