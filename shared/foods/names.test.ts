import fc from 'fast-check';
import {
  coversIngredient,
  foldName,
  foods,
  getCoveredNames,
  isStaple,
  normalizeName,
} from './index.ts';

const PROPERTY_OPTIONS = { seed: 42, numRuns: 1000 };
const words = foods.flatMap(food => food.name.split(' '));
const arbitraryName = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.stringMatching(/^[a-z]{1,8}s$/),
  fc.array(fc.constantFrom(...words), { minLength: 1, maxLength: 4 }).map(parts => parts.join(' ')),
);

describe('foldName', () => {
  it('folds case, accents, punctuation and spaces', () => {
    expect(foldName('  Crème-Fraîche,  LIGHT ')).toBe('creme fraiche light');
  });

  it('keeps letters of other scripts', () => {
    expect(foldName('豆腐')).toBe('豆腐');
  });
});

describe('normalizeName', () => {
  it('returns the name of a known food', () => {
    expect(normalizeName('Aubergines')).toBe('eggplant');
  });

  it('returns the folded singular of an unknown name', () => {
    expect(normalizeName('Grandma’s Cookies')).toBe('grandmas cookie');
  });

  it('keeps a plural whose singular is another food', () => {
    expect(normalizeName('Stuffed Peppers')).toBe('stuffed peppers');
  });

  it('keeps names without letters distinct', () => {
    expect(normalizeName('???')).not.toBe(normalizeName('!!!'));
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(arbitraryName, name => {
        expect(normalizeName(normalizeName(name))).toBe(normalizeName(name));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getCoveredNames', () => {
  it('lists a food, then each more general one', () => {
    expect(getCoveredNames('basmati rice')).toEqual(['basmati rice', 'white rice', 'rice']);
  });

  it('lists only the name itself for an unknown food', () => {
    expect(getCoveredNames('moon dust')).toEqual(['moon dust']);
  });
});

describe('coversIngredient', () => {
  const varieties = [
    ['basmati rice', 'rice'],
    ['cheddar', 'cheese'],
    ['frozen spinach', 'spinach'],
    ['lemons', 'lemon juice'],
  ];

  it.each(varieties)('lets %s cover %s', (variety, generalFood) => {
    expect(coversIngredient(variety, generalFood)).toBe(true);
  });

  it.each(varieties)('does not let %s be covered by %s', (variety, generalFood) => {
    expect(coversIngredient(generalFood, variety)).toBe(false);
  });

  it.each([
    ['Chilies', 'chili'],
    ['Courgette', 'zucchini'],
    ['Moon Rocks', 'moon rock'],
  ])('treats %s and %s as one food', (stockName, ingredientName) => {
    expect(coversIngredient(stockName, ingredientName)).toBe(true);
  });

  it.each([
    ['coconut milk', 'milk'],
    ['peach', 'pear'],
    ['cream cheese', 'cheese'],
    ['almond flour', 'flour'],
    ['sweet potato', 'potatoes'],
    ['spring onions', 'onions'],
    ['peanut butter', 'butter'],
    ['strawberry yogurt', 'yogurt'],
    ['gammon', 'ham'],
    ['cooked rice', 'rice'],
    ['rotisserie chicken', 'chicken'],
    ['canned lentils', 'lentils'],
    ['fish stock', 'stock'],
    ['cayenne', 'chili powder'],
  ])('does not let %s cover %s', (stockName, ingredientName) => {
    expect(coversIngredient(stockName, ingredientName)).toBe(false);
  });

  it('lets any name cover itself', () => {
    fc.assert(
      fc.property(arbitraryName, name => {
        expect(coversIngredient(name, name)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('isStaple', () => {
  it.each([
    'salt',
    'sea salt',
    'pepper',
    'freshly ground black pepper',
    'white pepper',
    'cold water',
    'vegetable oil',
    'extra-virgin olive oil',
  ])('accepts %s', name => {
    expect(isStaple(name)).toBe(true);
  });

  it.each([
    'bell pepper',
    'peppers',
    'red pepper',
    'large pepper',
    'cayenne pepper',
    'sesame oil',
    'peanut oil',
    'coconut water',
    'garlic salt',
  ])('rejects %s', name => {
    expect(isStaple(name)).toBe(false);
  });
});
