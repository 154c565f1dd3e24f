import { expect, it } from 'vitest';
import { resample } from './resample.js';

it.each([8000, 44_100, 96_000])(
  'keeps a tone to the end of a minute at %i Hz',
  async sampleRate => {
    const samples = new Float32Array(60 * sampleRate).map((_, index) =>
      Math.sin((2 * Math.PI * 100 * index) / sampleRate),
    );
    const lastPeriod = (await resample({ samples, sampleRate }, 48_000)).subarray(
      60 * 48_000 - 480,
    );
    expect([Math.min(...lastPeriod), Math.max(...lastPeriod)]).toEqual([
      expect.closeTo(-1, 1),
      expect.closeTo(1, 1),
    ]);
  },
);
