import type { RecipeDefinition } from '../../definition.ts';

export const breakfast: RecipeDefinition[] = [
  {
    id: 'rolled-omelette',
    title: 'Rolled omelette',
    minutes: 12,
    servings: 2,
    artwork: 'omelette',
    required: [
      ['eggs', 4, 'pcs'],
      ['soy sauce', 1, 'tsp'],
      ['oil', 2, 'tsp'],
      ['water', 2, 'tbsp'],
      ['salt'],
    ],
    optional: [['sugar', 8, 'g']],
    steps: [
      'Beat the eggs with the soy sauce, water, any sugar and a pinch of salt.',
      'Wipe a small non-stick pan with oil over medium heat. Add a thin layer and cook for 40 seconds, then roll it to one side.',
      'Oil the pan again and add another layer, letting it run under the roll. Roll back over it, and repeat until all is used.',
      'Rest for 2 minutes and slice thickly.',
    ],
  },
];
