import type { RecipeDefinition } from '../../definition.ts';

export const dessert: RecipeDefinition[] = [
  {
    id: 'carrot-halwa',
    title: 'Carrot halwa',
    minutes: 55,
    servings: 4,
    artwork: 'carrot',
    seasons: ['winter'],
    required: [
      ['carrots', 400, 'g', '5 medium, finely grated'],
      ['milk', 600, 'ml'],
      ['sugar', 80, 'g'],
      ['butter', 40, 'g'],
    ],
    optional: [
      ['nuts', 30, 'g', 'chopped'],
      ['cardamom', 0.5, 'tsp'],
    ],
    steps: [
      'Fry the carrots in half the butter in a wide pan over medium heat for 5 minutes.',
      'Add the milk and simmer for 30 minutes, stirring often, until it has all but gone.',
      'Add the sugar, remaining butter and any cardamom. Stir for 10 minutes, until glossy and leaving the sides.',
      'Serve warm, with nuts if you have them.',
    ],
  },
];
