import type { ArtworkName } from '../shared/artwork';
import type { Category } from '../shared/enums';
import { findFood } from '../shared/foods';

const CATEGORY_ARTWORK: Record<Category, ArtworkName> = {
  produce: 'seedling',
  dairy: 'milk-carton',
  meat: 'cut-of-meat',
  fish: 'fish',
  grain: 'sheaf-of-rice',
  canned: 'canned-food',
  spice: 'spice-jar',
  frozen: 'ice',
  other: 'basket',
};

/** Returns the picture of the food called `name`, or that of `category` for an unknown food. */
export function getFoodArtwork(name: string, category: Category = 'other'): ArtworkName {
  return findFood(name)?.artwork ?? CATEGORY_ARTWORK[category];
}
