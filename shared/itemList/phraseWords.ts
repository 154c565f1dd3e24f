import type { Location } from '../enums.ts';

function splitPhrases(phrases: string): readonly string[] {
  return phrases.split(', ');
}

export const LOCATION_WORDS: ReadonlyMap<string, Location> = new Map([
  ['fridge', 'fridge'],
  ['refrigerator', 'fridge'],
  ['freezer', 'freezer'],
  ['pantry', 'pantry'],
  ['cupboard', 'pantry'],
  ['larder', 'pantry'],
]);

export const CONJUNCTIONS = splitPhrases('and, or, but, comma, plus, with, also, then, as well as');

export const HESITATIONS = splitPhrases(
  'um, umm, uh, uhh, er, erm, ah, hmm, oh, like, you know, ...',
);

/** Words that carry nothing about an item. Apostrophes are omitted, as in tokens. */
export const FILLERS = splitPhrases(
  'i, ive, id, im, we, weve, you, me, us, my, our, it, its, they, them, there, theres, that, thats, those, these, this, is, are, was, were, ' +
    'have, has, had, got, get, bought, buy, picked up, grabbed, add, i added, we added, put, need, want, would, can i, can you, could you, may i, give me, make me, ' +
    'please, thanks, thank you, okay, ok, alright, all right, right, so, well, yeah, yes, hey, hi, lets, let me, see, think, just, now, today, yesterday, this morning, i guess, ' +
    'some, the, another, more, about, around, roughly, approx, maybe, a bit of, a little bit of, a little, a thing of, a lot of, lots of, plenty of, ' +
    'too, as well, left, each, go, goes, to, thats all, everything, full stop, period, finally, at the store, from the store, from the shop, from the market',
);

export const CORRECTIONS = splitPhrases(
  'sorry, i mean, i meant, make that, make it, actually, or rather, correction, wait, oops',
);

export const NEGATIONS = splitPhrases(
  'didnt, did not, dont, do not, havent, have not, couldnt find, could not find, forgot, out of, ran out of, run out of, no more',
);

export const RETRACTIONS = splitPhrases('scratch that, cancel that, forget that, never mind');

/** Foods that are named after a flavour or ingredient, as in "strawberry yogurt". */
export const COMPOUND_HEADS: ReadonlySet<string> = new Set(
  splitPhrases(
    'broth, burger, cake, chutney, curry, dip, dressing, ice cream, jam, jelly, juice, muffin, paste, pie, powder, sauce, smoothie, sorbet, soup, stock, syrup, yoghurt, yogurt',
  ),
);
