/**
 * Increases by one with every released change to the recipes. Phones and servers never replace a
 * catalogue with one of a lower revision.
 */
export const CATALOGUE_REVISION = 1;
