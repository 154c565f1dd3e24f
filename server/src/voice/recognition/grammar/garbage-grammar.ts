import {
  addEntryState,
  connectStates,
  FINAL_STATE,
  START_STATE,
  type Transition,
} from './transitions.js';

const FREQUENT_WORDS = [
  'about after again all also any are at back be because been before but buy by call came can come',
  'could day did do does done down enough even first for found from get give go going gonna good',
  'got had has have he hello her here him his home house how i if in into is it its just keep kind',
  'know large last later let light like little long look lot made make many market me medium might',
  'morning much my need never new next not nothing now off old on only open or other our out over',
  'paper people really room said same say school see she shop shopping should shot something start',
  'still store stuff take talk tell than that the their them there these they thing think this',
  'those through time to today tomorrow tonight try turn under up us very walk want was way we week',
  'went were what when where which who why will with work would yeah yes yesterday you your',
];

/** Marks a phrase that is decoded only to keep other talk from being heard as food. */
export const GARBAGE_MARKER = '~';

const GARBAGE_PHRASES = FREQUENT_WORDS.join(' ')
  .split(' ')
  .map(word => `${word}${GARBAGE_MARKER}`);

/** A garbage model: a loop over frequent English words, which matches speech that is not part of a list. */
export const GARBAGE_TRANSITIONS: readonly Transition[] = [
  connectStates(START_STATE, 'garbage', 0.04),
  connectStates('afterFood', 'garbage', 0.005),
  connectStates('amountOnly', 'garbage', 0.2),
  addEntryState('garbageWords', connectStates('garbage', 'afterGarbage', 1, GARBAGE_PHRASES)),
  connectStates('afterGarbage', 'garbage', 0.7),
  connectStates('afterGarbage', 'item', 0.2),
  connectStates('afterGarbage', 'noAmount', 0.1),
  connectStates('afterGarbage', 'item', 0.03, 'and'),
  connectStates('afterGarbage', FINAL_STATE, 0.1),
].flat();
