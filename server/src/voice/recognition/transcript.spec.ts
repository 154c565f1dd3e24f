import { describe, expect, it } from 'vitest';
import { listSpokenFoods } from './grammar/spoken-foods.js';
import { createTranscript } from './transcript.js';

const spokenFoods = listSpokenFoods();

/** Each word lasts a second, and `_` is a pause. */
function transcribe(words: string): string {
  const phrases = words
    .split(' ')
    .map((text, index) => ({ text, startSeconds: index, endSeconds: index + 1, acousticScore: 0 }))
    .filter(({ text }) => text !== '_');
  return createTranscript(phrases, spokenFoods).text;
}

describe('createTranscript', () => {
  it('puts a comma at a pause after a food', () => {
    expect(transcribe('milk _ two _ eggs')).toBe('milk, two eggs');
  });

  it('puts a comma between two foods', () => {
    expect(transcribe('bread cheese')).toBe('bread, cheese');
  });

  it('keeps a flavour with its food', () => {
    expect(transcribe('mango yogurt')).toBe('mango yogurt');
  });

  it('replaces other talk with one ellipsis', () => {
    expect(transcribe('i~ came~ home~ two eggs')).toBe('... two eggs');
  });
});
