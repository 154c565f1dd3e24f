import type { RecipeDefinition } from '../../definition.ts';

export const dessert: RecipeDefinition[] = [
  {
    id: 'avocado-shake',
    title: 'Avocado shake',
    minutes: 5,
    servings: 2,
    artwork: 'smoothie',
    required: [
      ['avocados', 1, 'pcs', 'ripe'],
      ['milk', 320, 'ml', 'very cold'],
      ['sugar', 30, 'g'],
      ['salt'],
    ],
    steps: [
      'Scoop the avocado into a blender with the milk, sugar and a small pinch of salt.',
      'Blend for 1 minute, until thick enough to eat with a spoon. Serve before it darkens.',
    ],
  },
];
