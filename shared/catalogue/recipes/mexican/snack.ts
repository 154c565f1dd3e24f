import type { RecipeDefinition } from '../../definition.ts';

export const snack: RecipeDefinition[] = [
  {
    id: 'guacamole',
    title: 'Guacamole',
    minutes: 10,
    servings: 3,
    artwork: 'avocado',
    required: [
      ['avocados', 2, 'pcs', 'ripe'],
      ['limes', 1, 'pcs'],
      ['onions', 0.5, 'pcs', 'small, very finely chopped'],
      ['salt'],
    ],
    optional: [
      ['coriander', 10, 'g', 'chopped'],
      ['chillies', 1, 'pcs', 'chopped'],
    ],
    steps: [
      'Crush the onion and any chilli with a big pinch of salt and half the lime juice, until wet and pulpy.',
      'Add the avocados and mash, leaving some lumps.',
      'Stir in any coriander. Taste, and add more lime juice until it is bright.',
    ],
  },
  {
    id: 'pico-de-gallo',
    title: 'Pico de gallo',
    minutes: 15,
    servings: 4,
    artwork: 'tomato',
    seasons: ['summer'],
    required: [
      ['tomatoes', 480, 'g', '4 medium, ripe, finely diced'],
      ['onions', 0.5, 'pcs', 'finely diced'],
      ['limes', 1, 'pcs'],
      ['coriander', 15, 'g', 'chopped'],
      ['salt'],
    ],
    optional: [
      ['chillies', 1, 'pcs', 'chopped'],
      ['tortilla chips', 120, 'g'],
    ],
    steps: [
      'Toss the tomatoes with a good pinch of salt and drain in a sieve for 8 minutes.',
      'Mix with the onion, coriander, lime juice and any chilli.',
      'Taste for seasoning and serve the same day, with tortilla chips if you have them.',
    ],
  },
  {
    id: 'loaded-nachos',
    title: 'Loaded nachos',
    minutes: 20,
    servings: 3,
    artwork: 'snack-bag',
    required: [
      ['tortilla chips', 180, 'g'],
      ['cheese', 150, 'g', 'grated'],
      ['canned beans', 400, 'g', '1 can, drained'],
    ],
    optional: [
      ['salsa', 120, 'g'],
      ['sour cream', 60, 'g'],
    ],
    steps: [
      'Heat the oven to 220°C (425°F). Spread half the tortilla chips on a lined tray and scatter with half the beans and cheese.',
      'Repeat the layers. Bake for 6 minutes, until melted and toasted at the tips.',
      'Add any salsa and sour cream only after baking, so that the chips stay crisp.',
    ],
  },
  {
    id: 'street-corn-cups',
    title: 'Street-corn cups',
    minutes: 10,
    servings: 2,
    artwork: 'ear-of-corn',
    seasons: ['summer'],
    required: [
      ['sweetcorn', 300, 'g', 'drained'],
      ['mayonnaise', 30, 'g', '2 tbsp'],
      ['limes', 0.5, 'pcs'],
      ['oil', 2, 'tsp'],
      ['salt'],
    ],
    optional: [
      ['feta', 30, 'g', 'crumbled'],
      ['chilli powder', 0.5, 'tsp'],
    ],
    steps: [
      'Dry the sweetcorn. Fry in the oil over high heat for 6 minutes, stirring seldom, until well charred.',
      'Off the heat, stir in the mayonnaise, lime juice and a pinch of salt.',
      'Spoon into cups and top with feta and chilli powder, if you have them.',
    ],
  },
];
