import { findFood, findStoredFood } from './index.ts';

describe('findStoredFood', () => {
  it.each([
    'cooked quinoa',
    'leftover pizza',
    'hard-boiled eggs',
    'baked sweet potatoes',
    'homemade chicken stock',
    'homemade mayonnaise',
    'fresh pesto',
    'fresh tomato soup',
  ])('keeps %s in the fridge for four days', name => {
    expect(findStoredFood(name)).toMatchObject({
      location: 'fridge',
      shelfLifeDays: { pantry: null, fridge: 4 },
    });
  });

  it.each([
    'quinoa',
    'roasted almonds',
    'frozen cooked prawns',
    'boiled sweets',
    'homemade jam',
    'fresh garlic',
  ])('leaves the storage of %s unchanged', name => {
    expect(findStoredFood(name)).toBe(findFood(name));
  });

  it.each([
    ['kids yoghurts', 'yogurt'],
    ['Hill Farm butcher’s chicken thighs', 'chicken thighs'],
  ])('stores the unknown %s like %s', (name, kind) => {
    expect(findStoredFood(name)).toBe(findFood(kind));
  });

  it('does not store an unknown preserved food like a fresh one', () => {
    expect(findStoredFood('Hill Farm dried beef')).toBeNull();
  });

  it('returns null for an unknown food', () => {
    expect(findStoredFood('cooked moon dust')).toBeNull();
  });
});
