export const PASTED_RECIPE = `Spinach and lemon rice
Serves 2
Total time: 25 minutes

Ingredients
- 200 g rice, rinsed
- 3 cloves garlic, crushed
- 1 1/2 tbsp butter
- Juice of 1 lemon
- 100 g spinach

Method
1. Fry the garlic in the butter for 2 minutes.
2. Add the rice and water, and simmer for 12 minutes.
3. Stir in the spinach and lemon juice.
`;

const RECIPE_NODE = {
  '@context': 'https://schema.org',
  '@type': 'Recipe',
  name: 'Chickpea and spinach curry',
  recipeYield: '4 servings',
  totalTime: 'PT35M',
  recipeCuisine: 'Indian',
  recipeIngredient: [
    '2 (400 g) cans chickpeas, drained',
    '1 large onion, finely chopped',
    '3 cloves garlic',
    '200 g spinach',
    '2 tsp Auntie’s house blend',
    '4 tbsp yogurt, to serve (optional)',
  ],
  recipeInstructions: [
    { '@type': 'HowToStep', text: 'Soften the onion and garlic in oil for 8 minutes.' },
    { '@type': 'HowToStep', text: 'Add the spices and chickpeas, and simmer for 15 minutes.' },
    { '@type': 'HowToStep', text: 'Stir in the spinach and serve with the yogurt.' },
  ],
};

export function buildPage(jsonLd: string): string {
  return `<!doctype html><html><head><script type="application/ld+json">${jsonLd}</script></head><body></body></html>`;
}

/** Returns a page whose recipe has one ingredient that the lexicon lacks. */
export function buildRecipePage(fields: object = {}): string {
  return buildPage(JSON.stringify({ ...RECIPE_NODE, ...fields }));
}
