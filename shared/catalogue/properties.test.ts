import { deriveRecipeProperties } from './properties.ts';

const deriveFromNames = (...names) => deriveRecipeProperties(names.map(name => ({ name })));

describe('deriveRecipeProperties', () => {
  it('lists each allergen once, whatever the ingredient order', () => {
    expect(deriveFromNames('pasta', 'butter', 'milk').allergens).toEqual(['milk', 'gluten']);
  });

  it('finds an allergen in a name that the lexicon lacks', () => {
    expect(deriveFromNames('grandma’s peanut crunch').allergens).toContain('peanut');
  });

  it('tags a vegan recipe with the diets that it implies', () => {
    expect(deriveFromNames('rice', 'onions').tags).toEqual(
      expect.arrayContaining(['vegan', 'vegetarian', 'pescatarian']),
    );
  });

  it('drops a diet that a single ingredient breaks', () => {
    expect(deriveFromNames('rice', 'onions', 'fish sauce').tags).not.toContain('vegetarian');
  });
});
