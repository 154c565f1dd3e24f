import FFT from 'fft.js';
import { SAMPLE_RATE } from '../speech-engine.js';
import { getMean } from './statistics.js';

const WINDOW_LENGTH = 512;
const HOP_LENGTH = 128;
export const FRAMES_PER_SECOND = SAMPLE_RATE / HOP_LENGTH;
export const BIN_COUNT = WINDOW_LENGTH / 2 + 1;
export const HERTZ_PER_BIN = SAMPLE_RATE / WINDOW_LENGTH;
const MIN_SPEECH_HERTZ = 130;
const MAX_SPEECH_HERTZ = 3700;

const fft = new FFT(WINDOW_LENGTH);
const hannWindow = Float32Array.from(
  { length: WINDOW_LENGTH },
  (_, index) => Math.sin((Math.PI * index) / WINDOW_LENGTH) ** 2,
);
/** The sum of the squared Hann windows that overlap at any sample. */
const OVERLAP_GAIN = (3 / 8) * (WINDOW_LENGTH / HOP_LENGTH);

export interface Frame {
  /** Real and imaginary parts, interleaved, for `BIN_COUNT` bins. */
  spectrum: Float32Array;
  power: Float32Array;
}

/** Returns the short-time Fourier transform. Frame `n` starts at sample `n * HOP_LENGTH`. */
export function toFrames(samples: Float32Array): Frame[] {
  const frames: Frame[] = [];
  const input = new Float64Array(WINDOW_LENGTH);
  const output = new Float64Array(2 * WINDOW_LENGTH);
  for (let start = 0; start + WINDOW_LENGTH <= samples.length; start += HOP_LENGTH) {
    for (let index = 0; index < WINDOW_LENGTH; index++) {
      input[index] = (samples[start + index] ?? 0) * (hannWindow[index] ?? 0);
    }
    fft.realTransform(output, input);
    const power = new Float32Array(BIN_COUNT);
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      power[bin] = (output[2 * bin] ?? 0) ** 2 + (output[2 * bin + 1] ?? 0) ** 2;
    }
    frames.push({ spectrum: new Float32Array(output.subarray(0, 2 * BIN_COUNT)), power });
  }
  return frames;
}

/** The inverse of `toFrames`. */
export function toSamples(frames: readonly Frame[]): Float32Array {
  const samples = new Float32Array(frames.length * HOP_LENGTH + WINDOW_LENGTH);
  const input = new Float64Array(2 * WINDOW_LENGTH);
  const output = new Float64Array(2 * WINDOW_LENGTH);
  for (const [frameIndex, { spectrum }] of frames.entries()) {
    input.set(spectrum);
    fft.completeSpectrum(input);
    fft.inverseTransform(output, input);
    for (let index = 0; index < WINDOW_LENGTH; index++) {
      const position = frameIndex * HOP_LENGTH + index;
      const windowed = (output[2 * index] ?? 0) * (hannWindow[index] ?? 0);
      samples[position] = (samples[position] ?? 0) + windowed / OVERLAP_GAIN;
    }
  }
  return samples;
}

/** Returns the mean power of `frame` in the band that holds most of a voice's energy. */
export function getSpeechPower({ power }: Frame): number {
  return getMean(
    power.subarray(MIN_SPEECH_HERTZ / HERTZ_PER_BIN, MAX_SPEECH_HERTZ / HERTZ_PER_BIN),
  );
}

/** Returns `frame` with the amplitude of each bin multiplied by its gain. */
export function applyGains({ spectrum, power }: Frame, gains: Float32Array): Frame {
  const scaled = { spectrum: spectrum.slice(), power: power.slice() };
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const gain = gains[bin] ?? 0;
    scaled.spectrum[2 * bin] = (spectrum[2 * bin] ?? 0) * gain;
    scaled.spectrum[2 * bin + 1] = (spectrum[2 * bin + 1] ?? 0) * gain;
    scaled.power[bin] = (power[bin] ?? 0) * gain * gain;
  }
  return scaled;
}
