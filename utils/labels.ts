import type {
  Allergen,
  Category,
  Diet,
  Intolerance,
  Location,
  MealType,
  RecipeSeason,
} from '../shared/enums';
import type { InputUnit } from '../shared/units';

export const UNIT_LABELS: Record<InputUnit, string> = {
  g: 'g',
  kg: 'kg',
  ml: 'ml',
  // In the app's typeface "1 l" reads as 11.
  l: 'L',
  pcs: 'pcs',
  tbsp: 'tbsp',
  tsp: 'tsp',
  cup: 'cup',
  oz: 'oz',
  lb: 'lb',
  'fl oz': 'fl oz',
  pint: 'pint',
  quart: 'quart',
  gallon: 'gallon',
  dozen: 'dozen',
};

export const CATEGORY_LABELS: Record<Category, string> = {
  produce: 'Produce',
  dairy: 'Dairy',
  meat: 'Meat',
  fish: 'Fish',
  grain: 'Grains',
  canned: 'Canned',
  spice: 'Spices',
  frozen: 'Frozen',
  other: 'Other',
};

export const LOCATION_LABELS: Record<Location, string> = {
  pantry: 'Pantry',
  fridge: 'Fridge',
  freezer: 'Freezer',
};

export const ALLERGEN_LABELS: Record<Allergen, string> = {
  peanut: 'Peanuts',
  tree_nut: 'Tree nuts',
  milk: 'Milk',
  egg: 'Eggs',
  gluten: 'Gluten',
  soy: 'Soy',
  fish: 'Fish',
  crustacean: 'Crustaceans',
  mollusc: 'Molluscs',
  sesame: 'Sesame',
  celery: 'Celery',
  mustard: 'Mustard',
  lupin: 'Lupin',
  sulphite: 'Sulphites',
};

export const INTOLERANCE_LABELS: Record<Intolerance, string> = {
  lactose: 'Lactose',
  gluten: 'Gluten',
  alliums: 'Onion and garlic',
  nightshades: 'Nightshades',
};

export const DIET_LABELS: Record<Diet, string> = {
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  pescatarian: 'Pescatarian',
  gluten_free: 'Gluten-free',
  dairy_free: 'Dairy-free',
  pork_free: 'Pork-free',
};

export const MEAL_TYPE_LABELS: Record<MealType, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
  dessert: 'Dessert',
};

export const SEASON_LABELS: Record<RecipeSeason, string> = {
  spring: 'Spring',
  summer: 'Summer',
  autumn: 'Autumn',
  winter: 'Winter',
  all: 'All year',
};

export interface Option<Value> {
  value: Value;
  label: string;
}

export function toOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map(value => ({ value, label: labels[value] }));
}
