import { scaleNote } from '../../domain/recipes/ingredientNote';
import { capitalize } from '../../shared/capitalize';
import type { RecipeIngredient } from '../../shared/catalogue/types';

/** The caption under an ingredient's name: "Optional · 3 cloves, sliced". Undefined if it has none. */
export function describeIngredient(
  { optional, note }: Pick<RecipeIngredient, 'optional' | 'note'>,
  baseServings: number,
  servings: number,
): string | undefined {
  const parts = [optional && 'optional', note && scaleNote(note, baseServings, servings)];
  return capitalize(parts.filter(Boolean).join(' · ')) || undefined;
}
