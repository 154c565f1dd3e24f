import createRnnoise, { type RnnoiseModule } from '@echogarden/rnnoise-wasm';
import { SAMPLE_RATE } from '../speech-engine.js';
import { resample, type MonoAudio } from './resample.js';
import { getMeanSquare, getQuantile } from './statistics.js';

const RNNOISE_SAMPLE_RATE = 48_000;
const FRAME_LENGTH = 480;
export const VOICE_FRAMES_PER_SECOND = RNNOISE_SAMPLE_RATE / FRAME_LENGTH;

/** RNNoise depends on the level, and takes samples on the scale of 16-bit PCM. */
const LOUD_SAMPLE_LEVEL = 8000;
const MIN_LOUD_SAMPLE = 0.002;
/** RNNoise also removes weak consonants, which the remaining share of the original restores. */
const MAX_DENOISED_SHARE = 0.7;

/** Ratios of loud to quiet frames. Filtering a clean recording only distorts it. */
const NOISY_DECIBELS = 28;
const CLEAN_DECIBELS = 40;

export interface IsolatedVoice {
  /** At `SAMPLE_RATE`. */
  samples: Float32Array;
  /** `VOICE_FRAMES_PER_SECOND` values a second. */
  voiceProbabilities: number[];
  /** From 0 for a clean recording to 1 for a noisy one. */
  noisiness: number;
}

let rnnoisePromise: Promise<RnnoiseModule> | undefined;

function measureNoisiness(samples: Float32Array): number {
  const powers = Array.from({ length: samples.length / FRAME_LENGTH }, (_, index) =>
    getMeanSquare(samples.subarray(index * FRAME_LENGTH, (index + 1) * FRAME_LENGTH)),
  );
  const quietPower = getQuantile(powers, 0.1) + Number.EPSILON;
  const decibels = 10 * Math.log10(getQuantile(powers, 0.95) / quietPower);
  return Math.min(1, Math.max(0, (CLEAN_DECIBELS - decibels) / (CLEAN_DECIBELS - NOISY_DECIBELS)));
}

/** Filters `samples` in place, and returns the voice probability of each frame. */
function denoiseSamples(
  rnnoise: RnnoiseModule,
  samples: Float32Array,
  denoisedShare: number,
): number[] {
  const state = rnnoise._rnnoise_create(0);
  const pointer = rnnoise._malloc(FRAME_LENGTH * Float32Array.BYTES_PER_ELEMENT);
  const buffer = new Float32Array(rnnoise.HEAPF32.buffer, pointer, FRAME_LENGTH);
  const voiceProbabilities: number[] = [];
  for (let start = 0; start + FRAME_LENGTH <= samples.length; start += FRAME_LENGTH) {
    buffer.set(samples.subarray(start, start + FRAME_LENGTH));
    voiceProbabilities.push(rnnoise._rnnoise_process_frame(state, pointer, pointer));
    // The output lags the input by one frame.
    const previousFrame = samples.subarray(Math.max(0, start - FRAME_LENGTH), start);
    for (let index = 0; index < previousFrame.length; index++) {
      previousFrame[index] =
        (1 - denoisedShare) * (previousFrame[index] ?? 0) + denoisedShare * (buffer[index] ?? 0);
    }
  }
  rnnoise._free(pointer);
  rnnoise._rnnoise_destroy(state);
  return voiceProbabilities;
}

/** Attenuates sounds that are not a voice, clatter included, with the RNNoise network. */
export async function isolateVoice(audio: MonoAudio): Promise<IsolatedVoice> {
  rnnoisePromise ??= createRnnoise();
  const loudSample = Math.max(getQuantile(audio.samples.map(Math.abs), 0.99), MIN_LOUD_SAMPLE);
  const leveledSamples = audio.samples.map(sample => (sample * LOUD_SAMPLE_LEVEL) / loudSample);
  const samples = await resample({ ...audio, samples: leveledSamples }, RNNOISE_SAMPLE_RATE);
  const noisiness = measureNoisiness(samples);
  const voiceProbabilities = denoiseSamples(
    await rnnoisePromise,
    samples,
    noisiness * MAX_DENOISED_SHARE,
  );
  return {
    samples: await resample({ samples, sampleRate: RNNOISE_SAMPLE_RATE }, SAMPLE_RATE),
    voiceProbabilities,
    noisiness,
  };
}
