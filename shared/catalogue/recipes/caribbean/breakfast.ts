import type { RecipeDefinition } from '../../definition.ts';

export const breakfast: RecipeDefinition[] = [
  {
    id: 'cornmeal-porridge',
    title: 'Cornmeal porridge',
    minutes: 20,
    servings: 3,
    artwork: 'porridge-bowl',
    seasons: ['autumn', 'winter'],
    required: [
      ['cornmeal', 110, 'g', 'fine'],
      ['milk', 450, 'ml'],
      ['sugar', 35, 'g'],
      ['water', 400, 'ml'],
      ['salt'],
    ],
    optional: [
      ['cinnamon', 0.5, 'tsp'],
      ['nutmeg', 0.25, 'tsp'],
    ],
    steps: [
      'Whisk the cornmeal into the cold water with a pinch of salt, so that no lumps can form.',
      'Add most of the milk and whisk over medium heat until it thickens. Cover and cook on low for 12 minutes, stirring often.',
      'Stir in the sugar, remaining milk and any cinnamon and nutmeg.',
    ],
  },
];
