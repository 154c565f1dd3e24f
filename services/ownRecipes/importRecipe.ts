import type { ImportFailure } from '../../domain/ownRecipes/importFailure';
import {
  MAX_INGREDIENT_COUNT,
  MAX_PASTED_TEXT_LENGTH,
  MAX_STEP_COUNT,
} from '../../domain/ownRecipes/limits';
import {
  findLink,
  parseRecipePage,
  parseRecipeText,
  type ImportedRecipe,
} from '../../domain/recipeImport';
import type { AppServices } from '../appServices';
import { fetchPage } from './fetchPage';

export interface ImportRequest {
  kind: 'link' | 'text';
  text: string;
  /** Aborting it stops the download. */
  controller?: AbortController;
}

export type ImportResult = { recipe: ImportedRecipe } | { failure: ImportFailure };

type Services = Pick<AppServices, 'isOnline'>;

function checkLength(recipe: ImportedRecipe): ImportResult {
  const isTooLong =
    recipe.ingredients.length > MAX_INGREDIENT_COUNT || recipe.steps.length > MAX_STEP_COUNT;
  return isTooLong ? { failure: 'recipeTooLong' } : { recipe };
}

async function importLink(
  { isOnline }: Services,
  { text, controller }: ImportRequest,
): Promise<ImportResult> {
  const sourceUrl = findLink(text);
  if (sourceUrl === null) return { failure: 'invalidLink' };

  // The request is tried regardless, since "offline" can also mean that only our server is down.
  const page = await fetchPage(sourceUrl, controller);
  if ('failure' in page) {
    return page.failure === 'unreachable' && !isOnline.getState() ? { failure: 'offline' } : page;
  }
  const recipe = parseRecipePage(page.html);
  return recipe ? checkLength({ ...recipe, sourceUrl }) : { failure: 'noRecipeInPage' };
}

/** Reads a recipe for the editor, and stores nothing. Pasted text that is only a link is fetched. */
export async function importRecipe(
  services: Services,
  request: ImportRequest,
): Promise<ImportResult> {
  const { kind, text } = request;
  if (text.length > MAX_PASTED_TEXT_LENGTH) return { failure: 'textTooLong' };
  if (kind === 'link' || /^https?:\/\/\S+$/i.test(text.trim()))
    return importLink(services, request);

  const recipe = parseRecipePage(text) ?? parseRecipeText(text);
  return recipe ? checkLength(recipe) : { failure: 'noRecipeInText' };
}
