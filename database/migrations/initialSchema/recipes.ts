export const RECIPE_SCHEMA: string[] = [];
