import { getMean } from '../statistics.js';

export interface RecognizedText {
  text: string;
  /** The mean probability of the characters, from 0 to 1. */
  confidence: number;
}

/** The recognizer under-predicts spaces, so a small probability on a blank step counts as one. */
const MIN_SPACE_PROBABILITY = 0.05;
const BLANK_CLASS = 0;

/**
 * Greedy CTC decoding of `probabilities`, which holds one value per character for each step.
 * Only `candidateClasses` are considered.
 */
export function decodeCharacters(
  probabilities: Float32Array,
  characters: readonly string[],
  candidateClasses: readonly number[],
): RecognizedText {
  let text = '';
  const characterProbabilities: number[] = [];
  let previousClass = BLANK_CLASS;
  for (let offset = 0; offset < probabilities.length; offset += characters.length) {
    const step = probabilities.subarray(offset, offset + characters.length);
    const bestClass = candidateClasses.reduce(
      (best, candidate) => ((step[candidate] ?? 0) > (step[best] ?? 0) ? candidate : best),
      BLANK_CLASS,
    );
    if (bestClass === BLANK_CLASS) {
      if ((step.at(-1) ?? 0) > MIN_SPACE_PROBABILITY) text += ' ';
    } else if (bestClass !== previousClass) {
      text += characters[bestClass] ?? '';
      if (characters[bestClass] !== ' ') characterProbabilities.push(step[bestClass] ?? 0);
    }
    previousClass = bestClass;
  }
  return {
    text: text.normalize('NFKC').replace(/ +/g, ' ').trim(),
    confidence: getMean(characterProbabilities),
  };
}
