import { selectAllergens } from '../components.ts';
import { findExactFood } from '../findExactFood.ts';
import { findFood, foods, getAllergens, isStaple } from '../index.ts';
import { splitWords } from '../words.ts';
import { commonFoodNames } from './commonFoodNames.ts';
import { componentTerms } from './componentTerms.ts';

const terms = componentTerms.flatMap(({ terms: rows, contains }) =>
  rows.flatMap(row => row.split(', ')).map(term => ({ term, contains })),
);

function listFoodNames(predicate) {
  return foods.filter(predicate).map(food => food.name);
}

describe('foods', () => {
  it('has unique names', () => {
    expect(new Set(foods.map(food => food.name)).size).toBe(foods.length);
  });

  it('resolves every name and alias to its own food', () => {
    const ambiguousNames = foods.flatMap(food =>
      [food.name, ...food.aliases].filter(name => findFood(name) !== food),
    );
    expect(ambiguousNames).toEqual([]);
  });

  it('writes names in lower case', () => {
    expect(listFoodNames(food => food.name !== food.name.trim().toLowerCase())).toEqual([]);
  });

  it('defines a covered food before its varieties, which rules out a cycle', () => {
    const names = foods.map(food => food.name);
    expect(
      listFoodNames(
        (food, index) => food.covers !== null && !names.slice(0, index).includes(food.covers),
      ),
    ).toEqual([]);
  });

  it('has a shelf life for each default location', () => {
    expect(listFoodNames(food => !(food.shelfLifeDays[food.location] > 0))).toEqual([]);
  });

  it('keeps no meat or fish at room temperature by default, unless it is cured', () => {
    expect(
      listFoodNames(food => ['meat', 'fish'].includes(food.category) && food.location === 'pantry'),
    ).toEqual(['bacon bits']);
  });

  it('has a positive pack size for each food', () => {
    expect(listFoodNames(food => !(food.packSize.quantity > 0))).toEqual([]);
  });

  it('has no staple with an allergen', () => {
    expect(listFoodNames(food => isStaple(food.name) && food.allergens.length > 0)).toEqual([]);
  });
});

describe('commonFoodNames', () => {
  it('holds only food names', () => {
    expect([...commonFoodNames].filter(name => findFood(name)?.name !== name)).toEqual([]);
  });
});

describe('componentTerms', () => {
  it('repeats no name or alias of a food', () => {
    expect(terms.filter(({ term }) => findExactFood(splitWords(term)))).toEqual([]);
  });

  it('loses no allergen to descriptor removal', () => {
    const incompleteTerms = terms.filter(({ term, contains }) =>
      selectAllergens(contains).some(allergen => !getAllergens(term).includes(allergen)),
    );
    expect(incompleteTerms).toEqual([]);
  });
});
