import { passesFilters, type RecipeFilters } from '../recipes/filters';
import type { RankedRecipe } from './ranking';

export interface SuggestionSection {
  recipes: RankedRecipe[];
  /** The recipes that belong in the section but that the filters hide. */
  hiddenCount: number;
}

export interface Suggestions {
  cookNow: SuggestionSection;
  almost: SuggestionSection;
}

export function groupSuggestions(
  rankedRecipes: readonly RankedRecipe[],
  filters: RecipeFilters,
): Suggestions {
  const suggestions: Suggestions = {
    cookNow: { recipes: [], hiddenCount: 0 },
    almost: { recipes: [], hiddenCount: 0 },
  };
  for (const ranked of rankedRecipes) {
    if (ranked.readiness === 'other') continue;
    const section = suggestions[ranked.readiness];
    if (passesFilters(ranked.recipe, filters)) section.recipes.push(ranked);
    else section.hiddenCount += 1;
  }
  return suggestions;
}
