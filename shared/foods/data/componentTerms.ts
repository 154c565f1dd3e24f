import type { Component } from '../components.ts';

interface TermGroup {
  contains: readonly Component[];
  /** Rows of terms separated by ", ". */
  terms: readonly string[];
}

/** Words that reveal an allergen or a trait in an unknown name, and are not foods of the lexicon. */
export const componentTerms: readonly TermGroup[] = [
  { contains: ['milk'], terms: ['dairy, buttered, creamed, cheesy, whey, casein'] },
];
