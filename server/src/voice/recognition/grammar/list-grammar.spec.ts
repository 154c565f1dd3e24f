import { describe, expect, it } from 'vitest';
import { findFood } from '../../../../../shared/foods/index.js';
import { parseItemList } from '../../../../../shared/itemList/index.js';
import { AMOUNT_TRANSITIONS } from './amount-grammar.js';
import { EVERYDAY_PHRASES } from './everyday-phrases.js';
import { createListGrammar } from './list-grammar.js';
import { listSpokenFoods } from './spoken-foods.js';
import { FINAL_STATE, START_STATE } from './transitions.js';

const spokenFoods = listSpokenFoods();
const grammar = createListGrammar([...spokenFoods.values()]);
const parseNames = (text: string) =>
  parseItemList(text, { today: '2027-01-10' }).map(line => line.name);

describe('createListGrammar', () => {
  it('has no dead end and no state without an entry', () => {
    const sources = new Set([FINAL_STATE, ...grammar.map(({ from }) => from)]);
    expect(new Set([START_STATE, ...grammar.map(({ to }) => to)])).toEqual(sources);
  });

  it('has only probabilities that the decoder accepts', () => {
    expect(grammar.filter(({ probability }) => !(probability > 0 && probability <= 1))).toEqual([]);
  });

  it('has no wording between items that the parser takes for a name', () => {
    const phrases = grammar
      .filter(
        transition => !AMOUNT_TRANSITIONS.includes(transition) && transition.from !== 'noAmount',
      )
      .filter(
        ({ phrase, to }) =>
          phrase !== '' && [START_STATE, 'item', 'noAmount', 'correction'].includes(to),
      )
      .map(({ phrase }) => phrase);
    expect(phrases.filter(phrase => parseNames(`${phrase} two eggs`).join() !== 'Eggs')).toEqual(
      [],
    );
  });

  it('weights a common food above a rare one', () => {
    expect(spokenFoods.get('ham')?.weight).toBeGreaterThan(spokenFoods.get('haggis')?.weight ?? 1);
  });

  it('lists only everyday phrases that the lexicon has', () => {
    expect([...EVERYDAY_PHRASES].filter(phrase => !findFood(phrase))).toEqual([]);
  });
});
