import fc from 'fast-check';
import { findFood, foods } from './index.ts';

const PROPERTY_OPTIONS = { seed: 42, numRuns: 500 };

describe('findFood', () => {
  it.each([
    ['  JALAPEÑOS ', 'jalapeños'],
    ['creme\u00a0fraiche', 'crème fraîche'],
    ['Za’atar', "za'atar"],
    ['corn starch', 'cornstarch'],
    ['mac & cheese', 'macaroni and cheese'],
  ])('ignores case, accents, spaces and punctuation in %s', (name, expected) => {
    expect(findFood(name)?.name).toBe(expected);
  });

  it.each([
    ['courgette', 'zucchini'],
    ['capsicum', 'bell peppers'],
    ['beef mince', 'ground beef'],
    ['Greek yoghurt', 'greek yogurt'],
    ['tinned tuna', 'canned tuna'],
  ])('resolves the regional name %s', (name, expected) => {
    expect(findFood(name)?.name).toBe(expected);
  });

  it.each([
    ['tomato', 'tomatoes'],
    ['chilli', 'chilies'],
    ['cookie', 'cookies'],
    ['bay leaf', 'bay leaves'],
    ['rutabagas', 'rutabaga'],
  ])('accepts %s in either grammatical number', (name, expected) => {
    expect(findFood(name)?.name).toBe(expected);
  });

  it.each([
    ['organic baby spinach', 'baby spinach'],
    ['large free-range eggs', 'eggs'],
    ['boneless, skinless chicken thighs', 'chicken thighs'],
    ['basmati rice 1kg', 'basmati rice'],
    ['purple carrots', 'carrots'],
    ['loin of lamb', 'lamb'],
    ['Hill Top® bacon', 'bacon'],
    ['plain flour, plus extra for dusting', 'all-purpose flour'],
    ['chickpeas, drained and rinsed', 'chickpeas'],
    ['5% fat beef mince', 'ground beef'],
  ])('ignores the descriptors in %s', (name, expected) => {
    expect(findFood(name)?.name).toBe(expected);
  });

  it.each([
    ['frozen chopped spinach', 'frozen spinach'],
    ['organic ground ginger', 'ground ginger'],
    ['sliced smoked salmon', 'smoked salmon'],
    ['tomatoes, canned', 'canned tomatoes'],
    ['tin of tomatoes', 'canned tomatoes'],
  ])('keeps the form in %s', (name, expected) => {
    expect(findFood(name)?.name).toBe(expected);
  });

  it('reads alternative descriptors as the general food', () => {
    expect(findFood('fresh or frozen blueberries')?.name).toBe('blueberries');
  });

  it('reads a qualifier that follows the food', () => {
    expect(findFood('milk (oat)')?.name).toBe('oat milk');
  });

  it('reads a variety that is followed by its kind', () => {
    expect(findFood('arborio risotto rice')?.name).toBe('risotto rice');
  });

  it('does not read fresh food as canned food', () => {
    expect(findFood('fresh chopped tomatoes')?.name).toBe('tomatoes');
  });

  it.each([
    'dried strawberries',
    'buttered peas',
    'fig leaves',
    'mushroom risotto',
    'banana split',
    'large apple crisp',
    'Oreo® ice cream',
    'chicken or vegetable stock',
    'sugar and cinnamon',
    'mozerella',
    'organic',
    'constructor',
    '',
  ])('does not resolve "%s" to another food', name => {
    expect(findFood(name)).toBeNull();
  });

  it('resolves every food with a neutral descriptor to itself', () => {
    const descriptors = fc.constantFrom('organic', 'premium', 'Tesco', '500g');
    fc.assert(
      fc.property(fc.constantFrom(...foods), descriptors, (food, descriptor) => {
        expect(findFood(`${descriptor} ${food.name}`)?.name).toBe(food.name);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
