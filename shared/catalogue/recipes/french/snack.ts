import type { RecipeDefinition } from '../../definition.ts';

export const snack: RecipeDefinition[] = [
  {
    id: 'grated-carrot-salad',
    title: 'Grated carrot salad',
    minutes: 10,
    servings: 2,
    artwork: 'carrot',
    required: [
      ['carrots', 240, 'g', '3 medium'],
      ['lemons', 0.5, 'pcs'],
      ['olive oil', 2, 'tbsp'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [
      ['mustard', 5, 'g', '1 tsp'],
      ['parsley', 10, 'g', 'chopped'],
    ],
    steps: [
      'Grate the carrots as finely as your grater allows.',
      'Whisk the lemon juice with salt, pepper and any mustard, then whisk in the olive oil.',
      'Toss together, with parsley if you have it, and leave for 5 minutes to turn juicy.',
    ],
  },
];
