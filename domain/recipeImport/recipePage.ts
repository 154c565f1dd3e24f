import { collapseWhitespace } from '../whitespace';
import { findCuisine, findMealType, getTotalMinutes, parseMinutes, parseServings } from './details';
import { toPlainText } from './html';
import { isSubheading, parseIngredientLine } from './ingredientLine';
import { isJsonObject, listRecipeNodes, MAX_DEPTH, toList, type JsonObject } from './jsonLd';
import { splitSoleParagraph, splitSteps } from './steps';
import type { ImportedRecipe } from './types';

/** Bounds the time for a hostile page. It is far more than a recipe may hold, so none is cut short. */
const MAX_PARSED_LINE_COUNT = 1000;

/** Returns the plain text of each string or number in `value`, or of its `name` if it is an object. */
function listTexts(value: unknown): string[] {
  return toList(value)
    .map(entry => (isJsonObject(entry) ? (entry.name ?? entry.text ?? entry.value) : entry))
    .filter(entry => typeof entry === 'string' || typeof entry === 'number')
    .map(entry => toPlainText(String(entry)));
}

function listIngredientLines(node: JsonObject): string[] {
  const texts = listTexts(node.recipeIngredient ?? node.ingredients);
  const lines = texts.length === 1 ? texts.flatMap(text => text.split('\n')) : texts;
  return lines.map(collapseWhitespace).filter(line => line !== '' && !isSubheading(line));
}

/** Reads text, `HowToStep`s, and the `HowToSection`s and `ItemList`s that group them. */
function listSteps(value: unknown, depth: number): string[] {
  if (depth > MAX_DEPTH) return [];
  return toList(value).flatMap(entry => {
    if (typeof entry === 'string') return splitSteps(toPlainText(entry));
    if (!isJsonObject(entry)) return [];
    for (const field of [entry.itemListElement, entry.item, entry.text, entry.description]) {
      const steps = listSteps(field, depth + 1);
      if (steps.length > 0) return steps;
    }
    return listSteps(entry.name, depth + 1);
  });
}

function readMinutes(value: unknown): number | null {
  const [text = ''] = listTexts(isJsonObject(value) ? (value.maxValue ?? value.minValue) : value);
  return parseMinutes(text);
}

function readImageUrl(value: unknown): string | null {
  const [image] = toList(value);
  const url = isJsonObject(image) ? image.url : image;
  return typeof url === 'string' && /^https:\/\/\S{1,2000}$/.test(url) ? url : null;
}

function readRecipe(node: JsonObject): ImportedRecipe {
  const title = collapseWhitespace(listTexts(node.name ?? node.headline)[0] ?? '');
  return {
    title,
    baseServings: parseServings(listTexts(node.recipeYield).join(', ')),
    totalMinutes: getTotalMinutes(
      readMinutes(node.totalTime),
      [node.prepTime, node.cookTime].map(readMinutes),
    ),
    ingredients: listIngredientLines(node).slice(0, MAX_PARSED_LINE_COUNT).map(parseIngredientLine),
    steps: splitSoleParagraph(listSteps(node.recipeInstructions, 0)),
    cuisine: findCuisine(listTexts(node.recipeCuisine).join(' ')),
    mealType: findMealType(listTexts(node.recipeCategory).join(' ')) ?? findMealType(title),
    imageUrl: readImageUrl(node.image),
    sourceUrl: null,
  };
}

/** Returns the first schema.org JSON-LD recipe of a page that lists ingredients, or null. */
export function parseRecipePage(html: string): ImportedRecipe | null {
  const node = listRecipeNodes(html).find(recipe => listIngredientLines(recipe).length > 0);
  return node ? readRecipe(node) : null;
}
