import { describe, expect, it } from 'vitest';
import { parseItemList } from '../../../../shared/itemList/index.js';
import { isIncludedByDefault } from '../../../../shared/parsedLine.js';
import { rateLines } from './confidence.js';
import { listSpokenFoods } from './grammar/spoken-foods.js';
import { createTranscript } from './transcript.js';

const spokenFoods = listSpokenFoods();

/** Says for each food, heard with the given acoustic score, whether its line starts checked. */
function listChecks(foodScores: [string, number][]): boolean[] {
  const phrases = foodScores.map(([text, acousticScore], index) => ({
    text,
    acousticScore,
    startSeconds: index,
    endSeconds: index + 0.4,
  }));
  const transcript = createTranscript(phrases, spokenFoods);
  const lines = parseItemList(transcript.text, { today: '2027-01-10' });
  return rateLines(lines, transcript, spokenFoods).map(isIncludedByDefault);
}

describe('rateLines', () => {
  it('unchecks only the mention that fits the audio badly', () => {
    expect(
      listChecks([
        ['milk', -0.3],
        ['milk', -0.7],
      ]),
    ).toEqual([true, false]);
  });

  it('needs a better fit for a rare food than for a common one', () => {
    expect(
      listChecks([
        ['ham', -0.47],
        ['haggis', -0.47],
      ]),
    ).toEqual([true, false]);
  });
});
