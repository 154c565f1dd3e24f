import { CEPSTRAL_DEVIATIONS, FEATURE_PARAMETERS } from '../acoustic-model.js';
import {
  applyGains,
  BIN_COUNT,
  FRAMES_PER_SECOND,
  getSpeechPower,
  HERTZ_PER_BIN,
  type Frame,
} from './spectrogram.js';
import { getMean, getMeanSquare, getQuantile } from './statistics.js';

const FILTER_COUNT = FEATURE_PARAMETERS.nfilt;
/** How far a deviation may be raised in a noisy recording. In a clean one it is only lowered. */
const MAX_EXPANSION = 0.5;
/** With this many frames of speech, half of the correction is applied. */
const PRIOR_FRAME_COUNT = 0.3 * FRAMES_PER_SECOND;
/** Frames further below the loud ones than this are silence. */
const MIN_RELATIVE_POWER = 1e-3;
/** Keeps the logarithm of an empty filter finite. */
const RELATIVE_FLOOR = 1e-5;

const toMel = (hertz: number) => Math.log(1 + hertz / 700);

/** The position of each bin among the filters, whose centres are at 0 to `FILTER_COUNT - 1`. */
const FILTER_POSITIONS = Array.from({ length: BIN_COUNT }, (_, bin) => {
  const [min, max] = [toMel(FEATURE_PARAMETERS.lowerf), toMel(FEATURE_PARAMETERS.upperf)];
  return ((toMel(bin * HERTZ_PER_BIN) - min) / (max - min)) * (FILTER_COUNT + 1) - 1;
});

function getCosineBasis(order: number, position: number): number {
  const phase = Math.min(1, Math.max(0, (position + 0.5) / FILTER_COUNT));
  return Math.sqrt(2 / FILTER_COUNT) * Math.cos(Math.PI * order * phase);
}

function toLogMelSpectrum({ power }: Frame, floor: number): Float32Array {
  const filterPowers = new Float32Array(FILTER_COUNT).fill(floor);
  FILTER_POSITIONS.forEach((position, bin) => {
    const lastFilter = Math.min(FILTER_COUNT - 1, Math.ceil(position));
    for (let filter = Math.max(0, Math.floor(position)); filter <= lastFilter; filter++) {
      const weight = 1 - Math.abs(position - filter);
      filterPowers[filter] = (filterPowers[filter] ?? 0) + weight * (power[bin] ?? 0);
    }
  });
  return filterPowers.map(Math.log);
}

/** Returns what to add to each of `values` to bring the deviation of speech to `modelDeviation`. */
function getCorrections(
  values: number[],
  isSpeech: boolean[],
  modelDeviation: number,
  maxScale: number,
): number[] {
  const speechValues = values.filter((_, index) => isSpeech[index]);
  const mean = getMean(speechValues);
  const deviation = Math.sqrt(getMeanSquare(speechValues.map(value => value - mean)));
  const sampleWeight = speechValues.length / (speechValues.length + PRIOR_FRAME_COUNT);
  const scale = Math.min((modelDeviation / deviation) ** sampleWeight, maxScale);
  return values.map(value => (scale - 1) * (value - mean));
}

/**
 * Normalizes the cepstral variance by filtering, since the decoder takes only audio. Noise
 * flattens the peaks of a spectrum, and some voices have sharper ones than the model's training data.
 */
export function normalizeCepstralVariance(frames: readonly Frame[], noisiness: number): Frame[] {
  const powers = frames.map(getSpeechPower);
  const loudPower = getQuantile(powers, 0.95);
  const minSpeechPower = Math.max(getQuantile(powers, 0.25), loudPower * MIN_RELATIVE_POWER);
  const isSpeech = powers.map(power => power >= minSpeechPower);
  const spectra = frames.map(frame => toLogMelSpectrum(frame, loudPower * RELATIVE_FLOOR));

  const coefficients = CEPSTRAL_DEVIATIONS.map((modelDeviation, index) => {
    const filterBasis = Array.from({ length: FILTER_COUNT }, (_, filter) =>
      getCosineBasis(index + 1, filter),
    );
    const values = spectra.map(spectrum =>
      spectrum.reduce((sum, logPower, filter) => sum + logPower * (filterBasis[filter] ?? 0), 0),
    );
    return {
      corrections: getCorrections(values, isSpeech, modelDeviation, 1 + noisiness * MAX_EXPANSION),
      binBasis: FILTER_POSITIONS.map(position => getCosineBasis(index + 1, position)),
    };
  });

  return frames.map((frame, frameIndex) => {
    const logPowerGains = new Float32Array(BIN_COUNT);
    for (const { corrections, binBasis } of coefficients) {
      const correction = corrections[frameIndex] ?? 0;
      for (let bin = 0; bin < BIN_COUNT; bin++) {
        logPowerGains[bin] = (logPowerGains[bin] ?? 0) + correction * (binBasis[bin] ?? 0);
      }
    }
    return applyGains(
      frame,
      logPowerGains.map(logPowerGain => Math.exp(logPowerGain / 2)),
    );
  });
}
