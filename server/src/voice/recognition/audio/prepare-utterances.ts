import { selectSpeechFrames, splitUtterances } from './find-speech.js';
import type { IsolatedVoice } from './isolate-voice.js';
import { normalizeContrast } from './normalize-contrast.js';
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
  const modulus = 2 ** 31 - 1;
  let randomState = 1;
  let noise = 0;
  return samples.map(sample => {
    randomState = (randomState * 48_271) % modulus;
    noise = COMFORT_NOISE_SMOOTHING * noise + randomState / modulus - 0.5;
    return gain * sample + noiseGain * noise;
  });
}

/** Returns the speech in `voice` as utterances for the engine; none for silence or noise. */
export function prepareUtterances(voice: IsolatedVoice): Float32Array[] {
  const frames = suppressBackground(toFrames(voice.samples), voice.noisiness);
  const speechFrames = selectSpeechFrames(frames, voice.voiceProbabilities);
  if (speechFrames.length === 0) return [];
  return splitUtterances(normalizeContrast(speechFrames, voice.noisiness))
    .map(toSamples)
    .map(levelSamples);
}
