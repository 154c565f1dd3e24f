// These packages export C functions as Emscripten compiles them, and ship no types.

interface EmscriptenHeap {
  HEAPF32: Float32Array;
  HEAPU32: Uint32Array;
  _malloc(byteCount: number): number;
  _free(pointer: number): void;
}

declare module '@echogarden/rnnoise-wasm' {
  export interface RnnoiseModule extends EmscriptenHeap {
    _rnnoise_create(modelPointer: number): number;
    _rnnoise_destroy(state: number): void;
    /** Returns the probability that the frame holds a voice. */
    _rnnoise_process_frame(state: number, outputPointer: number, inputPointer: number): number;
  }

  export default function createRnnoise(): Promise<RnnoiseModule>;
}

declare module '@echogarden/speex-resampler-wasm' {
  export interface SpeexModule extends EmscriptenHeap {
    _speex_resampler_init(
      channelCount: number,
      inputRate: number,
      outputRate: number,
      quality: number,
      errorPointer: number,
    ): number;
    _speex_resampler_destroy(state: number): void;
    /** Overwrites both lengths with the numbers of samples read and written. */
    _speex_resampler_process_interleaved_float(
      state: number,
      inputPointer: number,
      inputLengthPointer: number,
      outputPointer: number,
      outputLengthPointer: number,
    ): number;
  }

  export default function createSpeex(): Promise<SpeexModule>;
}
