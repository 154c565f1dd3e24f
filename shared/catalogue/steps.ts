import { findDurationSeconds } from './duration.ts';
import { findMentions } from './mentions.ts';
import type { RecipeIngredient } from './types.ts';

export interface StepSegment {
  text: string;
  isIngredient: boolean;
}

export interface StepAnalysis {
  /** Concatenated, the segments equal the step's text. */
  segments: StepSegment[];
  /** Indexes into `ingredients`, in order of first mention. */
  ingredientIndexes: number[];
  timerSeconds: number | null;
}

/** Derives what Cook Mode shows for `step` from its text alone, so it also serves imported recipes. */
export function analyzeStep(step: string, ingredients: readonly RecipeIngredient[]): StepAnalysis {
  const mentions = findMentions(step, ingredients);
  const segments: StepSegment[] = [];
  let offset = 0;
  for (const { start, end } of mentions) {
    segments.push(
      { text: step.slice(offset, start), isIngredient: false },
      { text: step.slice(start, end), isIngredient: true },
    );
    offset = end;
  }
  segments.push({ text: step.slice(offset), isIngredient: false });

  return {
    segments: segments.filter(segment => segment.text !== ''),
    ingredientIndexes: [...new Set(mentions.flatMap(mention => mention.ingredientIndexes))],
    timerSeconds: findDurationSeconds(step),
  };
}
