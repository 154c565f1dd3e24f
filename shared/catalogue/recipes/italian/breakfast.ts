import type { RecipeDefinition } from '../../definition.ts';

export const breakfast: RecipeDefinition[] = [
  {
    id: 'eggs-in-purgatory',
    title: 'Eggs in purgatory',
    minutes: 15,
    servings: 2,
    artwork: 'shallow-pan-of-food',
    required: [
      ['eggs', 4, 'pcs'],
      ['pasta sauce', 400, 'g'],
      ['chilli flakes', 0.5, 'tsp'],
      ['olive oil', 1, 'tbsp'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [['bread', 120, 'g', '3 slices, toasted']],
    steps: [
      'Bring the pasta sauce, olive oil and chilli flakes to a simmer in a small frying pan. Thin it if it is very thick.',
      'Make a hollow for each egg and crack them in. Sprinkle with salt and pepper.',
      'Cover and cook on medium-low for 6 minutes, until the whites are set.',
      'Eat from the pan, with the bread for mopping if you have it.',
    ],
  },
];
