import type { CalendarDate } from '../../../../shared/dates.js';
import { parseItemList } from '../../../../shared/itemList/index.js';
import type { ParsedRecording } from '../../../../shared/parsedLine.js';
import { decodeAudio } from './audio/decode-audio.js';
import { createListGrammar } from './grammar/list-grammar.js';
import { listSpokenFoods } from './grammar/spoken-foods.js';
import { loadSoundSwallowerEngine } from './sound-swallower-engine.js';
import type { SpeechEngine } from './speech-engine.js';

let enginePromise: Promise<SpeechEngine> | undefined;

function getEngine(): Promise<SpeechEngine> {
  enginePromise ??= loadSoundSwallowerEngine(createListGrammar([...listSpokenFoods().values()]));
  return enginePromise;
}

/** Loads the engine ahead of the first recording. */
export async function warmUpEngine(): Promise<void> {
  await getEngine();
}

/** Recognizes the foods that `audio` lists. Throws `MediaError` for a file that is unusable. */
export async function parseRecording(
  audio: Uint8Array,
  today: CalendarDate,
): Promise<ParsedRecording> {
  const samples = await decodeAudio(audio);
  const engine = await getEngine();
  const transcript = engine
    .recognize(samples)
    .map(phrase => phrase.text)
    .join(' ');
  return { transcript, lines: parseItemList(transcript, { today }) };
}
