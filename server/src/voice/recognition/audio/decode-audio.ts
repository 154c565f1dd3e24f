import decode from '@audio/decode';
import {
  createDamagedError,
  createTooLongError,
  inspectAudio,
  MAX_DURATION_SECONDS,
} from './inspect-audio.js';
import type { MonoAudio } from './resample.js';

/** Encoder delay and padding make the decoded audio this much shorter than declared, at most. */
const MAX_MISSING_SECONDS = 0.5;

function mixToMono(channels: readonly Float32Array[]): Float32Array {
  const mono = new Float32Array(channels[0]?.length ?? 0);
  for (const channel of channels) {
    channel.forEach((sample, index) => {
      // A floating-point WAV can hold NaN and infinities.
      const finiteSample = Math.max(-1, Math.min(1, sample || 0));
      mono[index] = (mono[index] ?? 0) + finiteSample / channels.length;
    });
  }
  return mono;
}

/** Decodes a recording in memory, or throws `MediaError`. */
export async function decodeAudio(file: Uint8Array): Promise<MonoAudio> {
  const declaredSeconds = await inspectAudio(file);
  const { channelData, sampleRate } = await decode(file).catch(() => {
    throw createDamagedError();
  });

  const sampleCount = channelData[0]?.length ?? 0;
  if (sampleCount === 0 || sampleCount / sampleRate < declaredSeconds - MAX_MISSING_SECONDS) {
    throw createDamagedError();
  }
  if (sampleCount / sampleRate > MAX_DURATION_SECONDS) throw createTooLongError();
  return { samples: mixToMono(channelData), sampleRate };
}
