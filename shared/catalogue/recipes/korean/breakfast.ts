import type { RecipeDefinition } from '../../definition.ts';

export const breakfast: RecipeDefinition[] = [
  {
    id: 'street-toast',
    title: 'Street toast',
    minutes: 15,
    servings: 2,
    artwork: 'sandwich',
    required: [
      ['bread', 150, 'g', '4 slices'],
      ['eggs', 3, 'pcs'],
      ['cabbage', 100, 'g', 'a small wedge, finely shredded'],
      ['carrots', 40, 'g', '1 small, grated'],
      ['oil', 1.5, 'tbsp'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [
      ['ketchup', 35, 'g', '2 tbsp'],
      ['cheese', 40, 'g', 'sliced'],
    ],
    steps: [
      'Beat the eggs with salt and pepper and mix in the cabbage and carrot.',
      'Toast the bread in a little of the oil in a wide pan over medium heat. Set aside.',
      'Fry the mixture in the remaining oil as squares that fit the slices, for 6 minutes, turning once, until set.',
      'Sandwich while hot, with ketchup and cheese if you like.',
    ],
  },
];
