import { describe, expect, it } from 'vitest';
import { parseItemList } from '../../../../shared/itemList/index.js';
import { isIncludedByDefault } from '../../../../shared/parsedLine.js';
import { createNoise, encodeWave, readFixture } from '../../../test/voice/recordings.js';
import { decodeAudio } from './audio/decode-audio.js';
import { parseRecording } from './parse-recording.js';

const today = '2027-01-10';
const SHOPPING_LIST = ['2 l Milk', '12 pcs Eggs', '500 g Rice'];

async function listCheckedItems(file: Uint8Array): Promise<string[]> {
  const { lines } = await parseRecording(file, today);
  return lines
    .filter(isIncludedByDefault)
    .map(line => `${line.quantity} ${line.unit} ${line.name}`);
}

async function readSpeech(): Promise<Float32Array> {
  return (await decodeAudio(readFixture('shopping-list.wav'))).samples;
}

async function recordWithHiss(amplitude: number): Promise<Uint8Array> {
  const speech = await readSpeech();
  const noise = createNoise(speech.length, amplitude);
  return encodeWave(speech.map((sample, index) => sample + (noise[index] ?? 0)));
}

describe('parseRecording', () => {
  it.each(['wav', 'm4a', 'mp4', 'webm'])('recognizes a list in a .%s file', async extension => {
    expect(await listCheckedItems(readFixture(`shopping-list.${extension}`))).toEqual(
      SHOPPING_LIST,
    );
  });

  it('recognizes a list over hiss', async () => {
    expect(await listCheckedItems(await recordWithHiss(0.01))).toEqual(SHOPPING_LIST);
  });

  it('checks no misheard line in loud hiss', async () => {
    const items = await listCheckedItems(await recordWithHiss(0.04));
    expect(SHOPPING_LIST).toEqual(expect.arrayContaining(items));
  });

  it('recognizes a quiet recording', async () => {
    const quietSpeech = (await readSpeech()).map(sample => sample / 50);
    expect(await listCheckedItems(encodeWave(quietSpeech))).toEqual(SHOPPING_LIST);
  });

  it('recognizes a list that is split into several utterances', async () => {
    const speech = await readSpeech();
    const repeated = Float32Array.from(
      { length: 5 * speech.length },
      (_, index) => speech[index % speech.length] ?? 0,
    );
    expect(await listCheckedItems(encodeWave(repeated))).toEqual(
      Array.from({ length: 5 }, () => SHOPPING_LIST).flat(),
    );
  });

  it('keeps the finished items of a recording that is cut off', async () => {
    const speech = await readSpeech();
    const items = await listCheckedItems(encodeWave(speech.subarray(0, 0.7 * speech.length)));
    expect(items).toEqual(SHOPPING_LIST.slice(0, 2));
  });

  it('returns a transcript that parses to the same lines', async () => {
    const { transcript, lines } = await parseRecording(readFixture('shopping-list.wav'), today);
    expect(parseItemList(transcript, { today })).toEqual(
      lines.map(line => ({ ...line, confidence: 1 })),
    );
  });

  it.each([
    ['silence', new Float32Array(32_000)],
    ['noise', createNoise(48_000, 0.2)],
    ['a hundredth of a second', createNoise(160, 0.2)],
  ])('hears nothing in %s', async (_, samples) => {
    expect(await parseRecording(encodeWave(samples), today)).toEqual({ transcript: '', lines: [] });
  });

  it('checks no line for talk about something else', async () => {
    expect(await listCheckedItems(readFixture('small-talk.m4a'))).toEqual([]);
  });
});
