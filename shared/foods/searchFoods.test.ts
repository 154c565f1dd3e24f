import { searchFoods } from './index.ts';

function searchNames(query, limit = 8) {
  return searchFoods(query, limit).map(({ name }) => name);
}

describe('searchFoods', () => {
  it('lists a common food first', () => {
    expect(searchNames('tom')[0]).toBe('tomatoes');
  });

  it('lists an exact match before common foods', () => {
    expect(searchNames('chia')[0]).toBe('chia');
  });

  it('matches the start of a later word', () => {
    expect(searchNames('thigh')).toContain('chicken thighs');
  });

  it('does not match inside a word', () => {
    expect(searchNames('ppl')).toEqual([]);
  });

  it('returns the alias that matched, with its food', () => {
    expect(searchFoods('Courg', 1)).toMatchObject([
      { name: 'courgette', food: { name: 'zucchini' } },
    ]);
  });

  it('ignores accents', () => {
    expect(searchNames('jalapen')).toContain('jalapeños');
  });

  it('suggests each food once', () => {
    const foodNames = searchFoods('ch', 50).map(({ food }) => food.name);
    expect(new Set(foodNames).size).toBe(foodNames.length);
  });

  it('stops at the limit', () => {
    expect(searchNames('c', 3)).toHaveLength(3);
  });

  it('suggests nothing for a blank query', () => {
    expect(searchNames('  ')).toEqual([]);
  });
});
