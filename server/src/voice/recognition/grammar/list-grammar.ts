import { AMOUNT_TRANSITIONS } from './amount-grammar.js';
import { GARBAGE_TRANSITIONS } from './garbage-grammar.js';
import { DETAIL_TRANSITIONS } from './detail-grammar.js';
import { createFoodTransitions } from './food-grammar.js';
import type { SpokenFood } from './spoken-foods.js';
import { connectStates, FINAL_STATE, START_STATE, type Transition } from './transitions.js';

const USUAL_OPENINGS = 'add, i bought, i got, i have, we have, put';
const OTHER_OPENINGS =
  "we got, we bought, i've got, we've got, i just bought, i just got, i picked up, we picked up, i also got, i also have, we also have, i've bought, i also bought, " +
  "there's, there is, there are, please add, can you add, can i get, can i have, i'd like, i need, we need, get me, give me, bought, got";

const OPENINGS = [
  connectStates(START_STATE, 'item', 0.6),
  connectStates(START_STATE, 'item', 0.2, USUAL_OPENINGS),
  connectStates(START_STATE, 'item', 0.08, OTHER_OPENINGS),
  connectStates(START_STATE, START_STATE, 0.08, 'okay, so, um, uh'),
  connectStates(START_STATE, START_STATE, 0.02, "alright, right, well, let's see, today, and"),
  connectStates(START_STATE, FINAL_STATE, 0.01),
];

const ITEMS = [
  connectStates('item', 'noAmount', 0.2),
  connectStates('item', 'noAmount', 0.05, 'some'),
  connectStates('item', 'noAmount', 0.01, 'the, more, some more, a bit of, a little, a lot of'),
  connectStates('item', 'item', 0.02, 'um, uh'),
  connectStates('item', 'item', 0.005, 'about, like, also, maybe'),
];

const CONTINUATIONS = [
  connectStates('afterFood', 'item', 0.3, 'and'),
  connectStates('afterFood', 'item', 0.35),
  connectStates('afterFood', 'item', 0.02, 'and then, and also, plus, then, with, oh and'),
  connectStates('afterFood', START_STATE, 0.01),
  connectStates('afterFood', 'correction', 0.03),
  connectStates(
    'afterFood',
    'afterFood',
    0.005,
    "please, as well, thanks, left, that's all, scratch that",
  ),
  connectStates('afterFood', FINAL_STATE, 0.3),

  connectStates('amountOnly', 'correction', 0.5),
  connectStates('amountOnly', 'item', 0.1, ['and']),
  connectStates('amountOnly', 'item', 0.02),
  connectStates('amountOnly', FINAL_STATE, 0.2),

  connectStates('correction', 'correction', 0.3, 'no, sorry, actually, wait'),
  connectStates('correction', 'item', 0.7, 'no, sorry, actually, make that, make it, i mean'),
];

/** Returns a grammar of spoken food lists, in wording that `parseItemList` understands. */
export function createListGrammar(spokenFoods: readonly SpokenFood[]): Transition[] {
  return [
    ...[...OPENINGS, ...ITEMS, ...CONTINUATIONS].flat(),
    ...AMOUNT_TRANSITIONS,
    ...GARBAGE_TRANSITIONS,
    ...DETAIL_TRANSITIONS,
    ...createFoodTransitions(spokenFoods),
  ];
}
