import { DIETS } from '../enums.ts';
import { createRestrictionCheck, getDiets } from './index.ts';

const NO_RESTRICTIONS = { diets: [], allergens: [], intolerances: [], avoidedFoods: [] };

describe('getDiets', () => {
  it('returns every diet for plain plant foods', () => {
    expect(getDiets(['rice', 'black beans'])).toEqual(DIETS);
  });

  it('returns only the diets that all names satisfy', () => {
    expect(getDiets(['pasta', 'salmon', 'cream'])).toEqual(['pescatarian', 'pork_free']);
  });

  it.each(['honey', 'eggs', 'butter'])('does not count %s as vegan', name => {
    expect(getDiets([name])).not.toContain('vegan');
  });

  it.each(['gelatin', 'chicken stock', 'fish sauce'])('does not count %s as vegetarian', name => {
    expect(getDiets([name])).not.toContain('vegetarian');
  });
});

describe('createRestrictionCheck', () => {
  it.each([
    ['egg noodles', { allergens: ['egg'] }],
    ['chicken stock', { diets: ['vegan'] }],
    ['pancetta', { diets: ['pork_free'] }],
    ['leeks', { intolerances: ['alliums'] }],
    ['paprika', { intolerances: ['nightshades'] }],
    ['yogurt', { intolerances: ['lactose'] }],
  ])('rules out %s under %j', (name, restrictions) => {
    expect(createRestrictionCheck({ ...NO_RESTRICTIONS, ...restrictions })(name)).toBe(true);
  });

  it.each([
    ['peanuts', {}],
    ['rice noodles', { allergens: ['egg'] }],
    ['vegetable stock', { diets: ['vegan'] }],
    ['sweet potatoes', { intolerances: ['nightshades'] }],
    ['lactose-free milk', { intolerances: ['lactose'] }],
  ])('allows %s under %j', (name, restrictions) => {
    expect(createRestrictionCheck({ ...NO_RESTRICTIONS, ...restrictions })(name)).toBe(false);
  });

  it.each([
    ['Mushrooms', 'chestnut mushrooms'],
    ['mushrooms', 'mushroom soup'],
    ['mushrooms', 'shiitake risotto'],
    ['courgette', 'zucchini fritters'],
    ['tomatoes', 'passata'],
    ['blueberries', 'blueberry muffins'],
    ['pork', 'bacon'],
    ['shellfish', 'oyster sauce'],
    ['durian', 'durian cakes'],
  ])('avoiding %s rules out %s', (avoidedFood, name) => {
    expect(createRestrictionCheck({ ...NO_RESTRICTIONS, avoidedFoods: [avoidedFood] })(name)).toBe(
      true,
    );
  });

  it.each([
    ['milk', 'coconut milk'],
    ['butter', 'peanut butter'],
    ['peppers', 'black pepper'],
    ['eggs', 'eggplant'],
    ['beef', 'tuna steaks'],
    ['chestnut mushrooms', 'mushrooms'],
    ['olives', 'olive oil'],
    ['cloves', 'garlic cloves'],
    [' ', 'rice'],
  ])('avoiding "%s" allows %s', (avoidedFood, name) => {
    expect(createRestrictionCheck({ ...NO_RESTRICTIONS, avoidedFoods: [avoidedFood] })(name)).toBe(
      false,
    );
  });
});
