import { describe, expect, it } from 'vitest';
import { TERMS_BY_FIRST_WORD } from './vocabulary.js';

const terms = [...TERMS_BY_FIRST_WORD.values()].flat();

describe('the vocabulary', () => {
  it('has no empty term', () => {
    expect(terms.filter(term => term.words.length === 0)).toEqual([]);
  });

  it('maps every brand and hint to a food in the lexicon', () => {
    const unresolvedTerms = terms.filter(
      ({ kind, food }) => ['product_brand', 'hint'].includes(kind) && !food,
    );
    expect([...new Set(unresolvedTerms.map(term => term.name))]).toEqual([]);
  });
});
