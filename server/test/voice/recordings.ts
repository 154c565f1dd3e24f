import { readFileSync } from 'node:fs';

export function readFixture(fileName: string): Buffer {
  return readFileSync(new URL(`../../src/voice/recognition/fixtures/${fileName}`, import.meta.url));
}

/** Encodes mono `samples`, from -1 to 1, as 16-bit WAV. */
export function encodeWave(samples: Float32Array, sampleRate = 16_000): Buffer {
  const data = Buffer.from(Int16Array.from(samples, sample => sample * 32_767).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF');
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(2 * sampleRate, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

/** Returns white noise from `-amplitude` to `amplitude`, the same on every call. */
export function createNoise(sampleCount: number, amplitude: number): Float32Array {
  let state = 7;
  return Float32Array.from({ length: sampleCount }, () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
    return (amplitude * state) / 2 ** 31;
  });
}
