import fc from 'fast-check';
import { foods, getAllergens, getTraits, normalizeName } from './index.ts';

const PROPERTY_OPTIONS = { seed: 42, numRuns: 500 };

describe('getAllergens', () => {
  it.each([
    ['soy sauce', ['gluten', 'soy']],
    ['Worcestershire sauce', ['gluten', 'fish']],
    ['pesto', ['tree_nut', 'milk']],
    ['tahini', ['sesame']],
    ['white wine', ['sulphite']],
  ])('finds the hidden allergens of %s', (name, expected) => {
    expect(getAllergens(name)).toEqual(expected);
  });

  it.each([
    'nutmeg',
    'butternut squash',
    'eggplant',
    'coconut milk',
    'buckwheat',
    'cream of tartar',
    'oyster mushrooms',
    'water chestnuts',
    'buttercup squash',
    'pickled plums',
    'dipping garnish',
  ])('finds none in %s', name => {
    expect(getAllergens(name)).toEqual([]);
  });

  it.each([
    ['buttered peas', ['milk']],
    ['breaded mushrooms', ['gluten']],
    ['honey roasted cashews', ['tree_nut']],
    ['reblochon', ['milk']],
    ['peanut butter smoothie', ['peanut']],
    ['fishballs', ['fish']],
    ['grilled cheese', ['milk', 'gluten']],
    ['pistachio butter', ['tree_nut']],
  ])('judges the unknown name %s by its words', (name, expected) => {
    expect(getAllergens(name)).toEqual(expected);
  });

  it.each([
    ['mozerella', ['milk']],
    ['wallnuts', ['tree_nut']],
    ['seasame', ['sesame']],
    ['spagetti', ['gluten']],
  ])('finds the allergens of the misspelled %s', (name, expected) => {
    expect(getAllergens(name)).toEqual(expected);
  });

  it.each([
    ['gluten-free crackers', []],
    ['vegan pesto', ['tree_nut']],
    ['lactose-free cream', ['milk']],
    ['tree nut free peanut bar', ['peanut']],
  ])('removes only what the claim in %s excludes', (name, expected) => {
    expect(getAllergens(name)).toEqual(expected);
  });

  it.each(['vegan butter or ghee', 'vegan crackers and brie', 'vegan patty, brie'])(
    'ends a claim with its clause in %s',
    name => {
      expect(getAllergens(name)).toContain('milk');
    },
  );

  it('ignores a negated claim', () => {
    expect(getAllergens('non-vegan pesto')).toContain('milk');
  });

  it('does not read "free range" as a claim', () => {
    expect(getAllergens('egg free range bites')).toEqual(['egg']);
  });

  it('keeps the allergens of a food inside an unknown name', () => {
    fc.assert(
      fc.property(fc.constantFrom(...foods), food => {
        const name = `grandma's ${food.name} surprise`;
        expect(getAllergens(name)).toEqual(expect.arrayContaining(food.allergens));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the allergens of a dish when its name is normalized', () => {
    const arbitraryFood = fc.constantFrom(...foods);
    fc.assert(
      fc.property(arbitraryFood, arbitraryFood, (first, second) => {
        const name = `${first.name} with ${second.name}`;
        expect(getAllergens(normalizeName(name))).toEqual(
          expect.arrayContaining(getAllergens(name)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getTraits', () => {
  it('derives the traits that pork implies', () => {
    expect(getTraits('bacon')).toEqual(['meat', 'pork', 'animal_product']);
  });

  it('finds no lactose in lactose-free milk', () => {
    expect(getTraits('lactose-free milk')).toEqual(['animal_product']);
  });

  it('judges an unknown name by its words', () => {
    expect(getTraits('tomato and onion bake')).toEqual(['allium', 'nightshade']);
  });
});
