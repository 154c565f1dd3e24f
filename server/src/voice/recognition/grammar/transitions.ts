/** An arc of a weighted finite-state grammar. An empty phrase consumes no audio. */
export interface Transition {
  from: string;
  to: string;
  phrase: string;
  probability: number;
}

export const START_STATE = 'start';
export const FINAL_STATE = 'final';

/** Connects two states by any one of `phrases`, which share `probability` equally. */
export function connectStates(
  from: string,
  to: string,
  probability: number,
  phrases: readonly string[] | string = '',
): Transition[] {
  const phraseList = typeof phrases === 'string' ? phrases.split(', ') : phrases;
  return phraseList.map(phrase => ({
    from,
    to,
    phrase,
    probability: probability / phraseList.length,
  }));
}

/** The share of a vocabulary's log probability that `addEntryState` moves to its entry. */
const ENTRY_SHARE = 0.7;

/**
 * Routes `transitions`, which leave one state, through `entryState`. The decoder applies the
 * probability of a phrase only at its last phone; an entry lets it drop unlikely phrases early.
 */
export function addEntryState(
  entryState: string,
  transitions: readonly Transition[],
): Transition[] {
  const [first] = transitions;
  if (!first) return [];
  const entryProbability =
    Math.max(...transitions.map(({ probability }) => probability)) ** ENTRY_SHARE;
  return [
    ...connectStates(first.from, entryState, entryProbability),
    ...transitions.map(transition => ({
      ...transition,
      from: entryState,
      probability: transition.probability / entryProbability,
    })),
  ];
}
