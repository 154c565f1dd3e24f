import type { RecipeDefinition } from '../../definition.ts';

export const dessert: RecipeDefinition[] = [
  {
    id: 'banana-fritters',
    title: 'Banana fritters',
    minutes: 15,
    servings: 3,
    artwork: 'fritters',
    required: [
      ['bananas', 3, 'pcs', 'overripe'],
      ['flour', 90, 'g'],
      ['sugar', 20, 'g'],
      ['oil', 4, 'tbsp'],
      ['salt'],
    ],
    optional: [['cinnamon', 0.5, 'tsp']],
    steps: [
      'Mash the bananas with most of the sugar, a pinch of salt and any cinnamon. Stir in the flour to make a soft batter.',
      'Heat the oil over medium heat. Fry flattened spoonfuls for 5 minutes, turning once, until dark gold and set inside.',
      'Drain on kitchen paper and sprinkle with the remaining sugar.',
    ],
  },
];
