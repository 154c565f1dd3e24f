import type { RecipeDefinition } from '../../definition.ts';

export const snack: RecipeDefinition[] = [
  {
    id: 'smashed-cucumber-salad',
    title: 'Smashed cucumber salad',
    minutes: 15,
    servings: 2,
    artwork: 'cucumber',
    seasons: ['spring', 'summer'],
    required: [
      ['cucumber', 1, 'pcs'],
      ['garlic', 5, 'g', '1 clove, crushed'],
      ['vinegar', 1, 'tbsp'],
      ['soy sauce', 1, 'tbsp'],
      ['salt'],
    ],
    optional: [
      ['sesame oil', 1, 'tsp'],
      ['chilli flakes', 0.5, 'tsp'],
    ],
    steps: [
      'Whack the cucumber with a rolling pin until it splits, then cut it into rough bites.',
      'Toss with a big pinch of salt and drain in a sieve for 10 minutes.',
      'Shake dry and toss with the garlic, vinegar and soy sauce, plus sesame oil and chilli flakes if you have them. Eat while crunchy.',
    ],
  },
];
