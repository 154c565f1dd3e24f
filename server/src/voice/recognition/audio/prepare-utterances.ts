import { selectSpeechFrames, splitUtterances } from './find-speech.js';
import type { IsolatedVoice } from './isolate-voice.js';
import { normalizeCepstralVariance } from './normalize-cepstral-variance.js';
import { createRandom } from './random.js';
import { toFrames, toSamples } from './spectrogram.js';
import { getMeanSquare } from './statistics.js';
import { suppressBackground } from './suppress-background.js';

const SPEECH_RMS = 0.05;
/** The acoustic model was trained on recordings that are never wholly silent. */
const COMFORT_NOISE_RMS = 0.001;
const COMFORT_NOISE_SMOOTHING = 0.9;

/** Sets the level of `samples` and adds faint low-pass noise, the same on every call. */
function levelSamples(samples: Float32Array): Float32Array {
  const gain = SPEECH_RMS / Math.sqrt(getMeanSquare(samples));
  const noiseGain = COMFORT_NOISE_RMS * Math.sqrt(12 * (1 - COMFORT_NOISE_SMOOTHING ** 2));
  const random = createRandom(1);
  let noise = 0;
  return samples.map(sample => {
    noise = COMFORT_NOISE_SMOOTHING * noise + random() - 0.5;
    return gain * sample + noiseGain * noise;
  });
}

/** Returns the speech in `voice` as utterances for the engine; none for silence or noise. */
export function prepareUtterances(voice: IsolatedVoice): Float32Array[] {
  const frames = suppressBackground(toFrames(voice.samples), voice.noisiness);
  const speechFrames = selectSpeechFrames(frames, voice.voiceProbabilities);
  if (speechFrames.length === 0) return [];
  return splitUtterances(normalizeCepstralVariance(speechFrames, voice.noisiness))
    .map(toSamples)
    .map(levelSamples);
}
