import type { RecipeDefinition } from '../../definition.ts';

export const snack: RecipeDefinition[] = [
  {
    id: 'mango-chow',
    title: 'Mango chow',
    minutes: 15,
    servings: 2,
    artwork: 'mango',
    seasons: ['summer'],
    required: [
      ['mangoes', 1, 'pcs', 'firm, in strips'],
      ['limes', 1, 'pcs'],
      ['coriander', 5, 'g', 'chopped'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [
      ['garlic', 3, 'g', 'half a clove, grated'],
      ['hot sauce', 0.5, 'tsp'],
    ],
    steps: [
      'Put the mango in a lidded tub with the lime juice, coriander, salt, pepper and any garlic and hot sauce.',
      'Shake hard, then leave for 8 minutes, until it sits in its own spicy juice.',
    ],
  },
];
