import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import createModule, { type Config, type Decoder, type Segment } from 'soundswallower';
import {
  BUNDLED_MODEL_DIRECTORY,
  FEATURE_PARAMETERS,
  WIDEBAND_MODEL_DIRECTORY,
} from './acoustic-model.js';
import type { Transition } from './grammar/transitions.js';
import { Pronouncer } from './pronunciation/pronouncer.js';
import { SAMPLE_RATE, type RecognizedPhrase, type SpeechEngine } from './speech-engine.js';
import { formatDictionary, formatGrammar, toPhrase } from './sphinx-files.js';

const SEARCH_SETTINGS: Config = {
  // The language weight, and the probabilities of inserting a word and a pause.
  lw: 9,
  wip: 0.2,
  silprob: 0.05,
  // The pruning thresholds of states, phones and words.
  beam: 1e-68,
  pbeam: 1e-64,
  wbeam: 1e-54,
  // The number of Gaussians scored for a state.
  topn: 4,
  bestpath: false,
};

/** The decoder prunes harder above this many active phones. Noise keeps far more of them active. */
const CLEAN_PHONE_LIMIT = 2200;
const NOISY_PHONE_LIMIT = 1400;

/** The decoder prints probabilities with three decimals. */
const MIN_PROBABILITY = 0.0005;

async function createDecoder(config: Config): Promise<Decoder> {
  const soundSwallower = await createModule();
  const decoder = new soundSwallower.Decoder({ loglevel: 'FATAL', ...config });
  await decoder.initialize();
  return decoder;
}

/** Returns a pronouncer over the CMU dictionary, which lists variants as `word(2)`. */
export async function loadPronouncer(): Promise<Pronouncer> {
  const decoder = await createDecoder({ hmm: BUNDLED_MODEL_DIRECTORY });
  return new Pronouncer(word =>
    ['', '(2)', '(3)', '(4)'].map(suffix => decoder.lookup_word(word + suffix)).filter(Boolean),
  );
}

/** Weighted grammars load only from a file: the decoder ignores `lw` for one given as a string. */
async function createGrammarDecoder(grammar: readonly Transition[]): Promise<Decoder> {
  const directory = await mkdtemp(path.join(tmpdir(), 'stillgood-grammar-'));
  try {
    const fsg = path.join(directory, 'list.fsg');
    const dict = path.join(directory, 'list.dict');
    const featparams = path.join(directory, 'features.json');
    await writeFile(featparams, JSON.stringify(FEATURE_PARAMETERS));
    await writeFile(fsg, formatGrammar(grammar));
    await writeFile(dict, formatDictionary(grammar, await loadPronouncer()));
    return await createDecoder({
      hmm: WIDEBAND_MODEL_DIRECTORY,
      fdict: path.join(WIDEBAND_MODEL_DIRECTORY, 'noisedict'),
      featparams,
      fsg,
      dict,
      samprate: SAMPLE_RATE,
      ...SEARCH_SETTINGS,
    });
  } finally {
    await rm(directory, { recursive: true });
  }
}

function toRecognizedPhrase({ t: word, b: start, d: duration, p }: Segment): RecognizedPhrase {
  return {
    text: toPhrase(word),
    startSeconds: start,
    endSeconds: start + duration,
    acousticScore: Math.log(Math.max(p, MIN_PROBABILITY)) / duration,
  };
}

/** Loads CMU Sphinx's English model, limited to the sentences of `grammar`. */
export async function loadSoundSwallowerEngine(
  grammar: readonly Transition[],
): Promise<SpeechEngine> {
  const decoder = await createGrammarDecoder(grammar);
  return {
    recognize(samples, noisiness) {
      const phoneLimit = CLEAN_PHONE_LIMIT + noisiness * (NOISY_PHONE_LIMIT - CLEAN_PHONE_LIMIT);
      decoder.set_config('maxhmmpf', Math.round(phoneLimit));
      decoder.start();
      // As a full utterance, the audio is normalized by its own cepstral mean.
      decoder.process_audio(samples, false, true);
      const partialSegments = decoder.get_alignment().w ?? [];
      decoder.stop();
      // There is no final result when the speaker is cut off in the middle of an item.
      const finalSegments = decoder.get_alignment().w ?? [];
      const segments = finalSegments.length > 0 ? finalSegments : partialSegments;
      return segments.filter(segment => /^[a-z]/.test(segment.t)).map(toRecognizedPhrase);
    },
  };
}
