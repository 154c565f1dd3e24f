import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { foldName, foods } from '../../../../../shared/foods/index.js';
import { listSpokenFoods } from '../grammar/spoken-foods.js';
import { loadPronouncer } from '../sound-swallower-engine.js';
import type { Pronouncer } from './pronouncer.js';

const PHONE = '(A[AEHOWY]|E[HRY]|I[HY]|O[WY]|U[HW]|[CDHJSTZ]H|NG|[BDFGKLMNPRSTVWYZ])';
const PRONUNCIATION = new RegExp(`^${PHONE}( ${PHONE})*$`);

describe('Pronouncer', () => {
  let pronouncer: Pronouncer;
  beforeAll(async () => {
    pronouncer = await loadPronouncer();
  });

  function isPronounceable(phrase: string): boolean {
    const pronunciations = pronouncer.pronouncePhrase(phrase);
    return pronunciations.length > 0 && pronunciations.every(phones => PRONUNCIATION.test(phones));
  }

  it('has a pronunciation for every food of the lexicon', () => {
    const spokenFoods = listSpokenFoods();
    const unspokenNames = foods
      .map(food => foldName(food.name))
      .filter(name => !spokenFoods.has(name) || !isPronounceable(name));
    expect(unspokenNames).toEqual([]);
  });

  it('has a pronunciation for any spelling', () => {
    const property = fc.property(fc.stringMatching(/^[a-z]{1,12}$/), word => {
      expect(isPronounceable(word)).toBe(true);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  it.each([
    ['tomato', 'T AH M AA T OW'],
    ['thyme', 'T AY M'],
    ['litres', 'L IY T ER Z'],
    ['tinned', 'T IH N D'],
    ['butternut', 'B AH T ER N AH T'],
    ['harissa', 'HH AA R IH S AH'],
  ])('pronounces %s as %s', (word, phones) => {
    expect(pronouncer.pronouncePhrase(word)).toContain(phones);
  });
});
