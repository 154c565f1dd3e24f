export type ImportFailure =
  | 'invalidLink'
  | 'offline'
  /** No response arrived. */
  | 'unreachable'
  | 'timeout'
  /** Status 404 or 410. */
  | 'notFound'
  /** Any other error status. */
  | 'refused'
  | 'pageTooLarge'
  | 'noRecipeInPage'
  | 'textTooLong'
  | 'noRecipeInText'
  /** More ingredients or steps than a recipe can hold. */
  | 'recipeTooLong';
