import type { ParsedLine } from '../../../../shared/parsedLine.js';
import type { SpokenFoods } from './grammar/spoken-foods.js';
import type { RecognizedPhrase } from './speech-engine.js';
import type { Transcript } from './transcript.js';

/**
 * A logistic regression on whether a food is the one that was said, fitted to synthesized and
 * human speech, with the clean lists weighted as much as all other clips. It must be fitted again
 * when the model, the audio filters or the search settings change. `logFoodSeconds` is held below
 * its best fit, which unchecks short names such as "eggs".
 */
const COEFFICIENTS = {
  intercept: 13.18,
  foodScore: 11.76,
  recordingScore: 8.87,
  logFoodWeight: 0.65,
  logFoodSeconds: 1.25,
};

const getDurationSeconds = (phrase: RecognizedPhrase) => phrase.endSeconds - phrase.startSeconds;

function getMeanScore(phrases: readonly RecognizedPhrase[]): number {
  const total = phrases.reduce(
    (sum, phrase) => sum + phrase.acousticScore * getDurationSeconds(phrase),
    0,
  );
  return total / phrases.reduce((sum, phrase) => sum + getDurationSeconds(phrase), 0);
}

function estimateProbability(
  food: RecognizedPhrase,
  weight: number,
  recordingScore: number,
): number {
  const logOdds =
    COEFFICIENTS.intercept +
    COEFFICIENTS.foodScore * food.acousticScore +
    COEFFICIENTS.recordingScore * recordingScore +
    COEFFICIENTS.logFoodWeight * Math.log(weight) +
    COEFFICIENTS.logFoodSeconds * Math.log(getDurationSeconds(food));
  return Math.round(100 / (1 + Math.exp(-logOdds))) / 100;
}

/** Lowers the confidence of each of `lines` to the probability that its food was heard right. */
export function rateLines(
  lines: readonly ParsedLine[],
  { text, phrases }: Transcript,
  spokenFoods: SpokenFoods,
): ParsedLine[] {
  const recordingScore = getMeanScore(phrases);
  let endOffset = 0;
  return lines.map(line => {
    const startOffset = text.indexOf(line.rawText, endOffset);
    endOffset = startOffset + line.rawText.length;
    const food = phrases.findLast(
      phrase =>
        phrase.offset >= startOffset && phrase.offset < endOffset && spokenFoods.has(phrase.text),
    );
    const weight = food && spokenFoods.get(food.text)?.weight;
    const probability = weight ? estimateProbability(food, weight, recordingScore) : 0;
    return { ...line, confidence: Math.min(line.confidence, probability) };
  });
}
