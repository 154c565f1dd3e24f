import { applyGains, BIN_COUNT, getSpeechPower, type Frame } from './spectrogram.js';
import { getQuantile } from './statistics.js';

/** The quietest frames are taken to hold only the steady background. */
const QUIET_FRAME_FRACTION = 0.2;

/** A room's late echo is modelled as a share of the smoothed power of earlier frames. */
const ECHO_DELAY_FRAMES = 6;
const ECHO_SMOOTHING = 0.7;
const ECHO_SHARE = 0.25;

/** The weight of the previous frame in the estimate of the speech power. */
const SPEECH_SMOOTHING = 0.9;
/** Deeper suppression leaves gaps that the acoustic model's training data lacks. */
const MIN_GAIN = 0.3;

function estimateNoisePower(frames: readonly Frame[]): Float32Array {
  const maxQuietPower = getQuantile(frames.map(getSpeechPower), QUIET_FRAME_FRACTION);
  const quietFrames = frames.filter(frame => Math.fround(getSpeechPower(frame)) <= maxQuietPower);
  return Float32Array.from(
    { length: BIN_COUNT },
    (_, bin) =>
      quietFrames.reduce((sum, { power }) => sum + (power[bin] ?? 0), 0) / quietFrames.length,
  );
}

/**
 * Attenuates steady noise and reverberation with a decision-directed Wiener filter.
 * `strength` is from 0, for no change, to 1.
 */
export function suppressBackground(frames: readonly Frame[], strength: number): Frame[] {
  const noisePower = estimateNoisePower(frames);
  const echoPower = new Float32Array(BIN_COUNT);
  const speechPower = new Float32Array(BIN_COUNT);
  const gains = new Float32Array(BIN_COUNT);
  const minGain = MIN_GAIN ** strength;

  return frames.map((frame, frameIndex) => {
    const earlierPower = frames[frameIndex - ECHO_DELAY_FRAMES]?.power;
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const power = frame.power[bin] ?? 0;
      const echo =
        ECHO_SMOOTHING * (echoPower[bin] ?? 0) + (1 - ECHO_SMOOTHING) * (earlierPower?.[bin] ?? 0);
      const background = (noisePower[bin] ?? 0) + ECHO_SHARE * echo + Number.EPSILON;
      const speech =
        SPEECH_SMOOTHING * (speechPower[bin] ?? 0) +
        (1 - SPEECH_SMOOTHING) * Math.max(power - background, 0);
      const powerGain = speech / (speech + background);
      echoPower[bin] = echo;
      speechPower[bin] = powerGain * power;
      gains[bin] = Math.max(Math.sqrt(powerGain), minGain);
    }
    return applyGains(frame, gains);
  });
}
