import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { encodeWave, readFixture } from '../../../../test/voice/recordings.js';
import { MediaError } from '../../../media/media-error.js';
import { decodeAudio } from './decode-audio.js';

const FILE_NAMES = ['wav', 'm4a', 'mp4', 'webm'].map(extension => `shopping-list.${extension}`);

describe('decodeAudio', () => {
  it.each(FILE_NAMES)('decodes all of %s', async fileName => {
    const { samples, sampleRate } = await decodeAudio(readFixture(fileName));
    expect(samples.length / sampleRate).toBeCloseTo(4.9, 0);
  });

  it.each(FILE_NAMES)('refuses the first half of %s', async fileName => {
    const file = readFixture(fileName);
    await expect(decodeAudio(file.subarray(0, file.length / 2))).rejects.toThrow('incomplete');
  });

  it('refuses an empty file', async () => {
    await expect(decodeAudio(new Uint8Array())).rejects.toThrow('empty');
  });

  it('refuses a recording with no samples', async () => {
    await expect(decodeAudio(encodeWave(new Float32Array()))).rejects.toThrow('empty');
  });

  it('refuses a file that is not audio', async () => {
    await expect(decodeAudio(Buffer.from('two litres of milk'))).rejects.toThrow('not an M4A');
  });

  it('refuses an unusual sample rate', async () => {
    await expect(decodeAudio(encodeWave(new Float32Array(100), 50))).rejects.toThrow('8 to 96 kHz');
  });

  it('accepts a recording that runs over the limit by under a second', async () => {
    const { samples } = await decodeAudio(encodeWave(new Float32Array(60.5 * 8000), 8000));
    expect(samples).toHaveLength(60.5 * 8000);
  });

  it('refuses a recording of 62 seconds', async () => {
    await expect(decodeAudio(readFixture('long-silence.m4a'))).rejects.toMatchObject({
      reason: 'too_large',
      message: expect.stringContaining('longer than 60 seconds'),
    });
  });

  it.each(FILE_NAMES)('throws only MediaError for a corrupted %s', async fileName => {
    const original = readFixture(fileName);
    const offset = fc.integer({ min: -1200, max: 1200 });
    const edits = fc.array(fc.tuple(offset, fc.nat(255)), { minLength: 1, maxLength: 8 });
    const property = fc.asyncProperty(edits, async byteEdits => {
      const file = Buffer.from(original);
      for (const [index, byte] of byteEdits) file[(index + file.length) % file.length] = byte;
      const outcome = await decodeAudio(file).then(
        () => 'decoded',
        (error: unknown) => (error instanceof MediaError ? 'refused' : error),
      );
      expect(outcome).toBeOneOf(['decoded', 'refused']);
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
