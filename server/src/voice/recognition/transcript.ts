import { COMPOUND_HEADS } from '../../../../shared/itemList/phraseWords.js';
import { toSingular } from '../../../../shared/foods/words.js';
import { GARBAGE_MARKER } from './grammar/garbage-grammar.js';
import type { SpokenFoods } from './grammar/spoken-foods.js';
import type { RecognizedPhrase } from './speech-engine.js';

/** Stands for speech that is not part of a list. `parseItemList` reads it as a hesitation. */
const OMISSION = '...';
const MIN_PAUSE_SECONDS = 0.15;

interface TranscribedPhrase extends RecognizedPhrase {
  /** The offset of the phrase in the transcript. */
  offset: number;
}

export interface Transcript {
  text: string;
  phrases: TranscribedPhrase[];
}

function isGarbage(phrase: RecognizedPhrase): boolean {
  return phrase.text.endsWith(GARBAGE_MARKER);
}

/** A food ends its item before a pause, and before another food unless the two are one name. */
function isItemEnd(
  phrase: RecognizedPhrase,
  next: RecognizedPhrase,
  spokenFoods: SpokenFoods,
): boolean {
  if (!spokenFoods.has(phrase.text) || isGarbage(next) || /^and\b/.test(next.text)) return false;
  // Times restart with each utterance, so a negative gap is a pause too.
  const isBeforePause = Math.abs(next.startSeconds - phrase.endSeconds) >= MIN_PAUSE_SECONDS;
  return (
    isBeforePause || (spokenFoods.has(next.text) && !COMPOUND_HEADS.has(toSingular(next.text)))
  );
}

/** Writes `phrases` as a punctuated list, which the user can correct and parse again. */
export function createTranscript(
  phrases: readonly RecognizedPhrase[],
  spokenFoods: SpokenFoods,
): Transcript {
  let text = '';
  const transcribedPhrases = phrases.map((phrase, index) => {
    const offset = text.length;
    const next = phrases[index + 1];
    if (!isGarbage(phrase)) {
      text += `${phrase.text}${next && isItemEnd(phrase, next, spokenFoods) ? ',' : ''} `;
    } else if (!text.endsWith(`${OMISSION} `)) {
      text += `${OMISSION} `;
    }
    return { ...phrase, offset };
  });
  return { text: text.trimEnd().replace(/\bi\b/g, 'I'), phrases: transcribedPhrases };
}
