import type { ArtworkName } from '../../shared/artwork';
import type { Recipe } from '../../shared/catalogue/types';
import { findFood, isStaple } from '../../shared/foods';
import type { ColorScheme } from '../../theme/colors';

type Tint = Record<ColorScheme, readonly [start: string, end: string]>;

const TINTS: readonly [Tint, ...Tint[]] = [
  { light: ['#E4F0D3', '#C6DFAC'], dark: ['#34452A', '#24321D'] },
  { light: ['#FCDCCE', '#F6B79F'], dark: ['#583224', '#3F2218'] },
  { light: ['#FDEFC8', '#F8D78A'], dark: ['#54421A', '#3B2D10'] },
  { light: ['#DCEEEA', '#B4D9D2'], dark: ['#26443F', '#1A302D'] },
  { light: ['#FBE0E2', '#F2BAC1'], dark: ['#532B31', '#3B1D22'] },
  { light: ['#E9E2F3', '#CFC2E6'], dark: ['#3D3352', '#2A233B'] },
  { light: ['#FDE6CC', '#F7C691'], dark: ['#57391B', '#3E2811'] },
];

/** The same recipe always gets the same tint, and neighbours in a list usually differ. */
export function getCoverTint(recipeId: string): Tint {
  let hash = 0;
  for (const character of recipeId) hash = (hash * 31 + character.charCodeAt(0)) % 1_000_003;
  return TINTS[hash % TINTS.length] ?? TINTS[0];
}

/** Returns the distinct pictures of the main ingredients: fresh food first, then in recipe order. */
export function getCoverAccents(recipe: Pick<Recipe, 'artwork' | 'ingredients'>): ArtworkName[] {
  const foods = recipe.ingredients
    .filter(({ normalizedName }) => !isStaple(normalizedName))
    .flatMap(({ normalizedName }) => findFood(normalizedName) ?? []);
  const freshFoods = foods.filter(({ category }) => ['produce', 'meat', 'fish'].includes(category));
  const artworkNames = new Set([...freshFoods, ...foods].map(({ artwork }) => artwork));
  artworkNames.delete(recipe.artwork);
  return [...artworkNames];
}
