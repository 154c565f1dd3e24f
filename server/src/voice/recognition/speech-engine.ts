export const SAMPLE_RATE = 16_000;

export interface RecognizedPhrase {
  /** One or more words, as the grammar lists them. */
  text: string;
  startSeconds: number;
  endSeconds: number;
  /** How well the audio fits the phrase: a log likelihood per second, 0 at best. */
  acousticScore: number;
}

export interface SpeechEngine {
  /**
   * Recognizes one utterance of mono audio at `SAMPLE_RATE`. Silence and noise are left out.
   * `noisiness` is from 0 for a clean recording to 1 for a noisy one.
   */
  recognize(samples: Float32Array, noisiness: number): RecognizedPhrase[];
}
