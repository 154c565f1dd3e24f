import { describe, expect, it } from 'vitest';
import { findFood, getAllergens } from '../../../../../shared/foods/index.js';
import { isIncludedByDefault } from '../../../../../shared/parsedLine.js';
import { parseProduct, parseText } from '../../../../test/receipts/parse-text.js';

function expectCheckedFood(description: string, foodName: string): void {
  const line = parseProduct(description);
  expect(findFood(line?.name ?? '')?.name).toBe(findFood(foodName)?.name ?? foodName);
  expect(line && isIncludedByDefault(line)).toBe(true);
}

describe('food names', () => {
  it.each([
    ['BNLS SKNLS CHKN BRST', 'chicken breast'],
    ['GRND BF 80/20', 'ground beef'],
    ['HVY WHP CRM', 'heavy cream'],
    ['JS S/SKIM MLK', 'semi skimmed milk'],
    ['KS ORG EVOO', 'olive oil'],
    ['SWT POT', 'sweet potatoes'],
    ['PLAIN BRD CRMBS', 'breadcrumbs'],
    ['S/R FLOUR', 'self-raising flour'],
    ['OJ', 'orange juice'],
  ])('expands the abbreviations in "%s"', expectCheckedFood);

  it.each([
    ['CAULIFLO', 'cauliflower'],
    ['UNSALTED BUTT', 'unsalted butter'],
    ['TRMRC', 'turmeric'],
    ['RDSHS', 'radishes'],
    ['G/NUT OIL', 'peanut oil'],
    ['S/BERRIES', 'strawberries'],
  ])('completes the shortened word in "%s"', expectCheckedFood);

  it.each([
    ['BR0CC0LI', 'broccoli'],
    ['SPINAGH', 'spinach'],
    ['GREENONIONS', 'green onions'],
    ['BAN ANAS', 'bananas'],
    ['CORN FLAKES', 'cornflakes'],
  ])('repairs the misreading in "%s"', expectCheckedFood);

  it.each([
    ['GREAT VALUE SOUR CREAM', 'sour cream'],
    ['BIRDS EYE FISH FINGERS', 'fish fingers'],
    ['ZORVEX PEANUT BUTTER', 'peanut butter'],
  ])('drops the brand from "%s"', expectCheckedFood);

  it.each([
    ['MULTIGRAIN CHEERIOS', 'cereal'],
    ['DORITOS NACHO CHEESE', 'cheese tortilla chips'],
  ])('knows the product behind the brand in "%s"', expectCheckedFood);

  it.each([
    ['ONIONS RED', 'red onions'],
    ['PEPPERS GREEN BELL', 'green bell peppers'],
  ])('reads the reversed name "%s"', expectCheckedFood);

  it.each([
    ['CRACKERS ROSEMARY', 'crackers'],
    ['LEMON GARLIC SHRIMP', 'shrimp'],
    ['CAULIFLOWER ORANGE', 'cauliflower'],
    ['GRND BEEF ROLL', 'ground beef'],
    ['HAMBURGER ROLLS', 'bread rolls'],
    ['SARDINES IN OLIVE OIL', 'sardines'],
  ])('tells the product from its flavour in "%s"', expectCheckedFood);

  it.each([
    ['COCONUT MILK', 'coconut milk'],
    ['FRZ PEAS', 'frozen peas'],
    ['TINNED TOMATOES', 'canned tomatoes'],
    ['CHOC MILK', 'chocolate milk'],
    ['MILK CHOC 1%', 'chocolate milk'],
    ['REDUCED FAT CHOCOLATE MILK', 'chocolate milk'],
    ['VEGAN SAUSAGES', 'vegetarian sausages'],
    ['MILK CHOC', 'milk chocolate'],
  ])('keeps the qualifier in "%s"', expectCheckedFood);

  it.each([
    ['HOT DOG BUNS', 'hot dog buns'],
    ['TEA BAGS', 'tea'],
    ['BAG SPINACH', 'spinach'],
    ['GARLIC BULB', 'garlic'],
    ['POLISH SAUSAGE', 'sausages'],
    ['OPEN NATURE BACON', 'bacon'],
  ])('finds the food in "%s" despite a non-food word', expectCheckedFood);

  it.each([
    ['BNLS THIGHS', 'chicken thighs'],
    ['ORG 2%', 'milk'],
    ['PINK LADY', 'apples'],
  ])('infers the food that "%s" leaves out', expectCheckedFood);

  it('does not read an English word as an abbreviation', () => {
    expect(parseProduct('CHAMP')?.confidence).toBeLessThan(0.6);
  });

  it.each(['FRENCH VANILLA', 'LEMON LIME', 'STRAWBERRY BANANA'])(
    'leaves the flavour "%s" unchecked',
    description => {
      expect(parseProduct(description)?.confidence).toBeLessThan(0.6);
    },
  );

  it.each(['7UP 2L', 'V8', "M&M'S"])('returns a line for the short name "%s"', description => {
    expect(parseProduct(description)?.price).toBe(2.49);
  });

  it.each(['SATAY CHICKEN', 'SNICKERS', 'REESES', 'NUTTER BUTTER'])(
    'gives "%s" a name that shows its peanuts',
    description => {
      expect(getAllergens(parseProduct(description)?.name ?? '')).toContain('peanut');
    },
  );

  it.each([
    ['SESAME CHICKEN', 'sesame'],
    ['KUNG PAO CHICKEN', 'peanut'],
    ['GARLIC BUTTER SHRIMP', 'milk'],
    ['LAYS SR CRM ONION', 'milk'],
    ['HONEY NUT CHEERIOS', 'tree_nut'],
    ['SHRIMP FRIED RICE', 'crustacean'],
  ])('keeps the allergen of "%s" in the name', (description, allergen) => {
    expect(getAllergens(parseProduct(description)?.name ?? '')).toContain(allergen);
  });

  it('names the product last when its flavour is kept', () => {
    expect(parseProduct('CHOC CHIP MUFFIN')?.name).toBe('Chocolate chip muffins');
  });

  it('adds no allergen that the print denies', () => {
    expect(parseProduct('PEANUT FREE COOKIES')?.name).toBe('Cookies');
  });

  it('spells out an abbreviated alias', () => {
    expect(parseProduct('TOM PUREE')?.name).toBe('Tomato puree');
  });

  it('reads the size after an abbreviation that ends in a point', () => {
    expect(parseProduct('RUSSET POT.2KG')).toMatchObject({ quantity: 2, unit: 'kg' });
  });

  it.each([
    ['PB CRACKERS', 'Peanut butter crackers'],
    ['PEANUT GRANOLA', 'Peanut granola'],
    ['WALNUT BREAD', 'Walnut bread'],
  ])('keeps the nut in "%s"', (description, name) => {
    expect(parseProduct(description)?.name).toBe(name);
  });

  it('names a food as frozen once', () => {
    expect(parseProduct('FRZ YASSO FRZ YGRT BAR')?.name).toBe('Frozen yogurt');
  });

  it('writes the name in sentence case', () => {
    expect(parseProduct('PEANUT BUTTER')?.name).toBe('Peanut butter');
  });

  it('keeps an unknown name, unchecked', () => {
    expect(parseProduct('ZORVEX QUUX')).toMatchObject({ name: 'Zorvex quux', confidence: 0.2 });
  });
});

describe('non-foods', () => {
  it.each([
    'BAG FEE',
    'CARRIER BAG',
    'BOTTLE DEPOSIT',
    'CHICKEN DOG FOOD',
    'LEMON CLEANER',
    'SHEA BUTTER',
    'COCONUT SHMP',
    'PPR TWLS',
    'FRISKIES SALMON',
    'VANILLA CANDLE',
    'EGG TIMER',
  ])('recognizes "%s"', description => {
    expect(parseProduct(description)?.isFood).toBe(false);
  });

  it('takes an unknown product in a household department for one', () => {
    expect(parseText('HOUSEHOLD', 'ZORVEX  2.00', 'TOTAL  2.00').lines[0]?.isFood).toBe(false);
  });
});

describe('location', () => {
  it('is the freezer for a food printed as frozen', () => {
    expect(parseProduct('FROZEN SALMON')?.location).toBe('freezer');
  });

  it('is the freezer in the frozen department only', () => {
    const { lines } = parseText('FROZEN', 'PEAS  2.00', 'DAIRY', 'MILK  1.00');
    expect(lines.map(line => line.location)).toEqual(['freezer', null]);
  });
});
