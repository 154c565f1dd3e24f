import fc from 'fast-check';
import { normalizeName } from '../foods/index.ts';
import { analyzeStep } from './steps.ts';

const createIngredients = names =>
  names.map(name => ({
    name,
    normalizedName: normalizeName(name),
    quantity: null,
    unit: null,
    optional: false,
    note: null,
  }));

const listMentionedNames = (step, names) =>
  analyzeStep(step, createIngredients(names)).ingredientIndexes.map(index => names[index]);

describe('ingredient mentions', () => {
  it('splits the step around each mention', () => {
    const ingredients = createIngredients(['basmati rice', 'vegetable stock']);
    expect(analyzeStep('Stir in the rice and stock.', ingredients).segments).toEqual([
      { text: 'Stir in the ', isIngredient: false },
      { text: 'rice', isIngredient: true },
      { text: ' and ', isIngredient: false },
      { text: 'stock', isIngredient: true },
      { text: '.', isIngredient: false },
    ]);
  });

  it('lists each ingredient once, in order of first mention', () => {
    expect(listMentionedNames('Whisk the milk, eggs and more milk.', ['eggs', 'milk'])).toEqual([
      'milk',
      'eggs',
    ]);
  });

  it('lists every line of a food that appears twice', () => {
    const ingredients = createIngredients(['butter', 'flour', 'butter']);
    expect(analyzeStep('Melt the butter.', ingredients).ingredientIndexes).toEqual([0, 2]);
  });

  it.each([
    ['the singular of a plural', 'Slice the onion.', 'onions'],
    ['the plural of a singular', 'Halve the tomatoes.', 'tomato'],
    ['an alias', 'Grate the courgette.', 'zucchini'],
    ['another case and no accent', 'Add the JALAPENOS.', 'jalapeños'],
    ['a head word', 'Brown the beef.', 'ground beef'],
    ['a more general food', 'Sear the chicken.', 'chicken thighs'],
    ['a more specific food', 'Heat the olive oil.', 'oil'],
    ['a part of the food', 'Add the lemon juice.', 'lemons'],
    ['the food of a listed part', 'Squeeze in the lemon.', 'lemon juice'],
    ['a prepared form', 'Add the chopped tomatoes.', 'tomatoes'],
    ['a name that the lexicon lacks', 'Fold in the moon beans.', 'moon bean'],
  ])('recognizes %s', (_, step, name) => {
    expect(listMentionedNames(step, [name])).toEqual([name]);
  });

  it.each([
    ['Save some pasta water.', ['pasta', 'water']],
    ['Boil in salted water.', ['water']],
    ['Add a splash of hot water.', ['water']],
    ['Slice the bell pepper.', ['black pepper']],
    ['Roast the peppers.', ['pepper']],
    ['Season with pepper.', ['bell peppers']],
    ['Spread the peanut butter.', ['peanuts', 'butter']],
    ['Pour in the coconut milk.', ['milk']],
    ['Slice the eggplant.', ['eggs']],
    ['Simmer until the sauce thickens.', ['soy sauce']],
    ['Add the sugar.', ['brown sugar', 'caster sugar']],
    ['Toast the spices.', ['bread']],
    ['Add the chicken stock.', ['chicken thighs']],
  ])('finds no mention in "%s" of %j', (step, names) => {
    expect(listMentionedNames(step, names)).toEqual([]);
  });

  it('reads "salt and pepper" as two ingredients', () => {
    expect(listMentionedNames('Add salt and pepper.', ['salt', 'black pepper'])).toHaveLength(2);
  });

  it('prefers a full name to a head word', () => {
    expect(listMentionedNames('Heat the oil.', ['sesame oil', 'oil'])).toEqual(['oil']);
  });

  it('does not join words across punctuation', () => {
    expect(listMentionedNames('Add the peanut, butter and jam.', ['peanuts', 'butter'])).toEqual([
      'peanuts',
      'butter',
    ]);
  });

  it('preserves any text in its segments', () => {
    const ingredients = createIngredients(['eggs', 'olive oil', '???']);
    const fragment = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom(' egg ', 'olive oil'),
    );
    fc.assert(
      fc.property(fc.array(fragment), fragments => {
        const step = fragments.join('');
        const { segments } = analyzeStep(step, ingredients);
        return segments.map(segment => segment.text).join('') === step;
      }),
      { seed: 1 },
    );
  });
});

describe('timers', () => {
  it.each([
    ['Simmer for 12 minutes.', 720],
    ['Stir for 30 seconds.', 30],
    ['Stir for 30 sec.', 30],
    ['Give it a 30-second stir.', 30],
    ['Bake 25min.', 1500],
    ['Boil for 8–10 minutes.', 480],
    ['Boil for 8 to 10 mins.', 480],
    ['Boil for two or three minutes.', 120],
    ['Stir for 30 seconds to 1 minute.', 30],
    ['Cook for 5 more minutes.', 300],
    ['Give it a 10-minute rest.', 600],
    ['Fry for a minute.', 60],
    ['Chill for half an hour.', 1800],
    ['Braise for an hour and a half.', 5400],
    ['Braise for 1½ hours.', 5400],
    ['Braise for 1-1/2 hours.', 5400],
    ['Braise for 1,5 hours.', 5400],
    ['Roast for 1 hour 15 minutes.', 4500],
    ['Roast for 1h30min.', 5400],
    ['Bake at 200°C (400°F) for 20 minutes.', 1200],
    ['Fry for 3 minutes, then simmer for 20 minutes.', 180],
  ])('reads "%s" as %d seconds', (step, expectedSeconds) => {
    expect(analyzeStep(step, []).timerSeconds).toBe(expectedSeconds);
  });

  it.each([
    'Season and serve.',
    'Heat a second pan.',
    'Add 2 minced cloves.',
    'Cut into 2 halves.',
    'Wait a few minutes.',
    'It keeps for 3 days.',
    'Rest for 0 minutes.',
    'Put in an H-shaped rack.',
  ])('finds no timer in "%s"', step => {
    expect(analyzeStep(step, []).timerSeconds).toBeNull();
  });
});
