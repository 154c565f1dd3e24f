import type { RecipeDefinition } from '../../definition.ts';

export const dessert: RecipeDefinition[] = [
  {
    id: 'toffee-bananas',
    title: 'Toffee bananas',
    minutes: 12,
    servings: 2,
    artwork: 'banana',
    required: [
      ['bananas', 2, 'pcs', 'firm, in thick chunks'],
      ['sugar', 50, 'g'],
      ['oil', 1, 'tbsp'],
      ['water', 2, 'tbsp'],
    ],
    optional: [['sesame seeds', 5, 'g']],
    steps: [
      'Fry the bananas in the oil over high heat for 2 minutes, just to colour the cut sides. Lift onto baking paper.',
      'Wipe the pan and add the sugar and water. Bubble over medium heat for 4 minutes, swirling, until amber.',
      'Off the heat, turn the bananas in the caramel with two forks and return them to the paper. Scatter with any sesame seeds.',
      'Leave for 3 minutes to harden. The coating is scalding until it does.',
    ],
  },
];
