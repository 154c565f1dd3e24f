import createSpeex, { type SpeexModule } from '@echogarden/speex-resampler-wasm';

export interface MonoAudio {
  samples: Float32Array;
  sampleRate: number;
}

/** Speex's setting for voice, on its scale from 0 to 10. */
const QUALITY = 3;
/** The size of a sample and of a length. */
const WORD_BYTES = 4;

let speexPromise: Promise<SpeexModule> | undefined;

export async function resample(audio: MonoAudio, sampleRate: number): Promise<Float32Array> {
  if (audio.sampleRate === sampleRate) return audio.samples;
  speexPromise ??= createSpeex();
  const speex = await speexPromise;
  const inputLength = audio.samples.length;
  const outputLength = Math.floor((inputLength * sampleRate) / audio.sampleRate);

  const state = speex._speex_resampler_init(1, audio.sampleRate, sampleRate, QUALITY, 0);
  const lengths = speex._malloc(2 * WORD_BYTES);
  const input = speex._malloc(inputLength * WORD_BYTES);
  const output = speex._malloc(outputLength * WORD_BYTES);
  speex.HEAPU32.set([inputLength, outputLength], lengths / WORD_BYTES);
  speex.HEAPF32.set(audio.samples, input / WORD_BYTES);
  speex._speex_resampler_process_interleaved_float(
    state,
    input,
    lengths,
    output,
    lengths + WORD_BYTES,
  );
  const samples = new Float32Array(speex.HEAPF32.buffer, output, outputLength).slice();

  for (const pointer of [lengths, input, output]) speex._free(pointer);
  speex._speex_resampler_destroy(state);
  return samples;
}
