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
