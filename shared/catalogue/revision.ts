/**
 * Increases by one with every released change to the recipes or the lexicon. A phone then updates
 * its stored recipes and normalized names. Phones and servers never go back to a lower revision.
 */
export const CATALOGUE_REVISION = 1;
