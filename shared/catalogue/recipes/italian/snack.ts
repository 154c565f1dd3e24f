import type { RecipeDefinition } from '../../definition.ts';

export const snack: RecipeDefinition[] = [
  {
    id: 'tomato-bruschetta',
    title: 'Tomato bruschetta',
    minutes: 15,
    servings: 2,
    artwork: 'toast',
    seasons: ['summer'],
    required: [
      ['bread', 160, 'g', '4 thick slices'],
      ['tomatoes', 360, 'g', '3 medium, ripe, diced'],
      ['olive oil', 2, 'tbsp'],
      ['salt'],
    ],
    optional: [
      ['garlic', 5, 'g', '1 clove, halved'],
      ['basil', 5, 'g'],
    ],
    steps: [
      'Toss the tomatoes with half the olive oil and a good pinch of salt. Leave for 8 minutes to draw out their juices.',
      'Meanwhile, toast the bread until well browned. Rub it with the garlic, if using, and drizzle with the remaining olive oil.',
      'Spoon on the tomatoes at the last moment and tear over any basil.',
    ],
  },
];
