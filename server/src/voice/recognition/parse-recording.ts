import type { CalendarDate } from '../../../../shared/dates.js';
import { parseItemList } from '../../../../shared/itemList/index.js';
import type { ParsedRecording } from '../../../../shared/parsedLine.js';
import { decodeAudio } from './audio/decode-audio.js';
import { isolateVoice } from './audio/isolate-voice.js';
import { prepareUtterances } from './audio/prepare-utterances.js';
import { rateLines } from './confidence.js';
import { createListGrammar } from './grammar/list-grammar.js';
import { listSpokenFoods, type SpokenFoods } from './grammar/spoken-foods.js';
import { loadSoundSwallowerEngine } from './sound-swallower-engine.js';
import type { SpeechEngine } from './speech-engine.js';
import { createTranscript } from './transcript.js';

interface Recognizer {
  engine: SpeechEngine;
  spokenFoods: SpokenFoods;
}

let recognizerPromise: Promise<Recognizer> | undefined;

async function loadRecognizer(): Promise<Recognizer> {
  const spokenFoods = listSpokenFoods();
  const engine = await loadSoundSwallowerEngine(createListGrammar([...spokenFoods.values()]));
  return { engine, spokenFoods };
}

function getRecognizer(): Promise<Recognizer> {
  recognizerPromise ??= loadRecognizer();
  return recognizerPromise;
}

/** Loads the engine ahead of the first recording. */
export async function warmUpEngine(): Promise<void> {
  await getRecognizer();
}

/** Recognizes the foods that `audio` lists. Throws `MediaError` for a file that is unusable. */
export async function parseRecording(
  audio: Uint8Array,
  today: CalendarDate,
  region?: string,
): Promise<ParsedRecording> {
  const voice = await isolateVoice(await decodeAudio(audio));
  const { engine, spokenFoods } = await getRecognizer();
  const phrases = prepareUtterances(voice).flatMap(utterance =>
    engine.recognize(utterance, voice.noisiness),
  );
  const transcript = createTranscript(phrases, spokenFoods);
  const lines = rateLines(
    parseItemList(transcript.text, { today, region }),
    transcript,
    spokenFoods,
  );
  return { transcript: lines.length > 0 ? transcript.text : '', lines };
}
