import { VOICE_FRAMES_PER_SECOND } from './isolate-voice.js';
import { FRAMES_PER_SECOND, getSpeechPower, type Frame } from './spectrogram.js';
import { getMean } from './statistics.js';

const MIN_VOICE_PROBABILITY = 0.9;
const MIN_VOICE_SECONDS = 0.08;
/** Kept on both sides of a voice, for unvoiced consonants. */
const MARGIN_SECONDS = 0.2;

/** The decoder's memory grows with the length of an utterance. */
const MIN_UTTERANCE_FRAMES = 8 * FRAMES_PER_SECOND;
const MAX_UTTERANCE_FRAMES = 15 * FRAMES_PER_SECOND;
const PAUSE_FRAMES = Math.round(0.3 * FRAMES_PER_SECOND);

/** Drops the frames in which nobody speaks, which shortens every long pause. */
export function selectSpeechFrames(
  frames: readonly Frame[],
  voiceProbabilities: readonly number[],
): Frame[] {
  const isSpeech = frames.map(() => false);
  const toFrameIndex = (seconds: number) => Math.max(0, Math.round(seconds * FRAMES_PER_SECOND));
  let voiceStartSeconds = 0;
  voiceProbabilities.forEach((probability, index) => {
    const endSeconds = (index + 1) / VOICE_FRAMES_PER_SECOND;
    if (probability < MIN_VOICE_PROBABILITY) voiceStartSeconds = endSeconds;
    if (endSeconds - voiceStartSeconds < MIN_VOICE_SECONDS) return;
    isSpeech.fill(
      true,
      toFrameIndex(voiceStartSeconds - MARGIN_SECONDS),
      toFrameIndex(endSeconds + MARGIN_SECONDS),
    );
  });
  return frames.filter((_, index) => isSpeech[index]);
}

function findPauseIndex(frames: readonly Frame[]): number {
  const powers = frames.slice(MIN_UTTERANCE_FRAMES, MAX_UTTERANCE_FRAMES).map(getSpeechPower);
  const pausePowers = powers
    .slice(0, -PAUSE_FRAMES)
    .map((_, start) => getMean(powers.slice(start, start + PAUSE_FRAMES)));
  const pauseStart = pausePowers.indexOf(Math.min(...pausePowers));
  return MIN_UTTERANCE_FRAMES + pauseStart + Math.round(PAUSE_FRAMES / 2);
}

/** Splits long speech at its quietest moments. */
export function splitUtterances(frames: readonly Frame[]): (readonly Frame[])[] {
  if (frames.length <= MAX_UTTERANCE_FRAMES + MIN_UTTERANCE_FRAMES / 2) return [frames];
  const pauseIndex = findPauseIndex(frames);
  return [frames.slice(0, pauseIndex), ...splitUtterances(frames.slice(pauseIndex))];
}
