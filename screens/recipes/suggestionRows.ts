import type { RankedRecipe } from '../../domain/matching/ranking';
import type { Suggestions } from '../../domain/matching/suggestions';
import { formatCount } from '../../utils/text';

export type SectionName = keyof Suggestions;

export type SuggestionRow = { key: string } & (
  | { type: 'heading'; title: string; detail: string }
  | { type: 'recipe'; ranked: RankedRecipe; isHero: boolean }
  | { type: 'nothingReady' }
  | { type: 'expander'; sectionName: SectionName; label: string }
);

const SECTIONS = [
  { sectionName: 'cookNow', title: 'Cook now' },
  { sectionName: 'almost', title: 'Almost' },
] as const;

// A well-stocked kitchen has dozens of recipes to cook now, which would bury "Almost".
const COLLAPSED_RECIPE_COUNT = 6;

/** Flattens the sections for a virtualized list. Returns no rows when both are empty. */
export function buildSuggestionRows(
  suggestions: Suggestions,
  expandedSectionNames: readonly SectionName[],
): SuggestionRow[] {
  const bestRecipe = suggestions.cookNow.recipes[0] ?? suggestions.almost.recipes[0];
  if (!bestRecipe) return [];

  return SECTIONS.flatMap(({ sectionName, title }) => {
    const { recipes, hiddenCount } = suggestions[sectionName];
    if (recipes.length === 0 && sectionName === 'almost') return [];

    const hiddenText = hiddenCount > 0 ? ` · ${hiddenCount} filtered out` : '';
    const detail = formatCount(recipes.length, 'recipe') + hiddenText;
    const rows: SuggestionRow[] = [
      { key: `heading:${sectionName}`, type: 'heading', title, detail },
    ];
    if (recipes.length === 0) rows.push({ key: 'nothingReady', type: 'nothingReady' });

    // The expander takes about as much room as the single card that it would hide.
    const isCollapsed =
      recipes.length > COLLAPSED_RECIPE_COUNT + 1 && !expandedSectionNames.includes(sectionName);
    for (const ranked of isCollapsed ? recipes.slice(0, COLLAPSED_RECIPE_COUNT) : recipes) {
      const key = `recipe:${ranked.recipe.id}`;
      rows.push({ key, type: 'recipe', ranked, isHero: ranked === bestRecipe });
    }
    if (isCollapsed) {
      const label = `Show ${recipes.length - COLLAPSED_RECIPE_COUNT} more`;
      rows.push({ key: `expander:${sectionName}`, type: 'expander', sectionName, label });
    }
    return rows;
  });
}
