import type { RecipeDefinition } from '../../definition.ts';

export const dessert: RecipeDefinition[] = [
  {
    id: 'chocolate-toast-with-olive-oil-and-salt',
    title: 'Chocolate toast with olive oil and salt',
    minutes: 8,
    servings: 2,
    artwork: 'toast',
    required: [
      ['bread', 80, 'g', '2 slices'],
      ['chocolate', 50, 'g', 'dark'],
      ['olive oil', 2, 'tsp'],
      ['salt'],
    ],
    steps: [
      'Toast the bread under a hot grill (broiler), then turn the heat off.',
      'Lay the chocolate on top and return to the warmth for 2 minutes, until it softens but keeps its shape.',
      'Drizzle with the olive oil and finish with a pinch of salt, flaky if you have it.',
    ],
  },
  {
    id: 'caramel-flan',
    title: 'Caramel flan',
    minutes: 310,
    servings: 6,
    artwork: 'custard',
    required: [
      ['milk', 600, 'ml'],
      ['eggs', 5, 'pcs'],
      ['sugar', 180, 'g'],
    ],
    optional: [['vanilla extract', 1, 'tsp']],
    steps: [
      'Heat the oven to 150°C (300°F). Melt half the sugar in a dry pan over medium heat for 5 minutes, until amber. Pour into a loaf tin.',
      'Warm the milk. Stir it into the eggs with the remaining sugar and any vanilla, without making foam. Strain into the tin.',
      'Stand the tin in a dish of hot water and bake for 45 minutes, until set with a slight wobble.',
      'Cool, then chill, for 4 hours in all. Loosen the sides and turn out onto a rimmed plate.',
    ],
  },
];
