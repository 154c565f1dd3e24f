import type { ImportFailure } from '../../domain/ownRecipes/importFailure';
import {
  MAX_INGREDIENT_COUNT,
  MAX_PAGE_MEGABYTES,
  MAX_STEP_COUNT,
} from '../../domain/ownRecipes/limits';

interface FailureMessage {
  message: string;
  /** Set where the page is at fault and not the input, so that pasting its text can help. */
  title?: string;
}

export const FAILURE_MESSAGES: Record<ImportFailure, FailureMessage> = {
  invalidLink: { message: 'Enter a web address, such as example.com/pancakes' },
  textTooLong: { message: 'That’s too much text. Paste just the title, ingredients and steps.' },
  noRecipeInText: {
    message: 'We couldn’t find any ingredients. Put each on its own line, such as “200 g rice”.',
  },
  recipeTooLong: {
    message: `A recipe can have up to ${MAX_INGREDIENT_COUNT} ingredients and ${MAX_STEP_COUNT} steps.`,
  },
  offline: {
    title: 'You’re offline',
    message: 'A link needs a connection. Pasted text works without one.',
  },
  unreachable: {
    title: 'We couldn’t reach that site',
    message: 'Check the link and your connection, or paste the recipe’s text.',
  },
  timeout: {
    title: 'That page is taking too long',
    message: 'Try again in a moment, or paste its text.',
  },
  notFound: {
    title: 'That page wasn’t found',
    message: 'Check that you copied the whole link, or paste the recipe’s text.',
  },
  refused: {
    title: 'That site didn’t let us in',
    message: 'Open the recipe in your browser, copy its text and paste it here.',
  },
  pageTooLarge: {
    title: 'That page is too large',
    message: `We read pages of up to ${MAX_PAGE_MEGABYTES} MB. Copy the recipe’s text and paste it here.`,
  },
  noRecipeInPage: {
    title: 'No recipe on that page',
    message: 'If you can see one in your browser, copy its text and paste it here.',
  },
};
