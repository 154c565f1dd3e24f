import type { RecipeDefinition } from '../../definition.ts';

export const dessert: RecipeDefinition[] = [
  {
    id: 'candied-sweet-potatoes',
    title: 'Candied sweet potatoes',
    minutes: 20,
    servings: 2,
    artwork: 'roasted-sweet-potato',
    seasons: ['autumn', 'winter'],
    required: [
      ['sweet potatoes', 350, 'g', 'in bite-sized pieces'],
      ['sugar', 35, 'g'],
      ['oil', 2, 'tbsp'],
      ['water', 2, 'tbsp'],
      ['salt'],
    ],
    optional: [['sesame seeds', 5, 'g']],
    steps: [
      'Dry the sweet potatoes. Fry in the oil, covered, over medium-low heat for 12 minutes, turning, until tender and golden.',
      'Blot the pan. Add the sugar, water and a pinch of salt and bubble on medium for 2 minutes, tossing, until glassy.',
      'Tip onto baking paper, sprinkle with any sesame seeds and let them cool a little.',
    ],
  },
];
