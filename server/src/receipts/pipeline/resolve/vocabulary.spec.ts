import { describe, expect, it } from 'vitest';
import { TERMS_BY_FIRST_WORD, type Term } from './vocabulary.js';

const terms = [...TERMS_BY_FIRST_WORD.values()].flat();

describe('the vocabulary', () => {
  it('has no empty term', () => {
    expect(terms.filter(term => term.words.length === 0)).toEqual([]);
  });

  it('lists no food, food brand or hint as a non-food', () => {
    const getKey = ({ words, lastWord }: Term) => [...words, lastWord].join(' ');
    const foodKeys = new Set(terms.filter(term => term.food).map(getKey));
    const conflicts = terms.filter(term => term.kind === 'non_food' && foodKeys.has(getKey(term)));
    expect(conflicts.map(term => term.name)).toEqual([]);
  });

  it('maps every brand and hint to a food in the lexicon', () => {
    const unresolvedTerms = terms.filter(
      ({ kind, food }) => ['product_brand', 'hint'].includes(kind) && !food,
    );
    expect([...new Set(unresolvedTerms.map(term => term.name))]).toEqual([]);
  });
});
