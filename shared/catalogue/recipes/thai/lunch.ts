import type { RecipeDefinition } from '../../definition.ts';

export const lunch: RecipeDefinition[] = [
  {
    id: 'coconut-and-mushroom-soup',
    title: 'Coconut and mushroom soup',
    minutes: 20,
    servings: 2,
    artwork: 'soup-bowl',
    required: [
      ['coconut milk', 400, 'ml'],
      ['mushrooms', 250, 'g', 'quartered'],
      ['ginger', 30, 'g', 'sliced'],
      ['limes', 1, 'pcs'],
      ['water', 300, 'ml'],
      ['salt'],
    ],
    optional: [
      ['chillies', 1, 'pcs', 'split'],
      ['coriander', 5, 'g'],
    ],
    steps: [
      'Simmer the ginger, a strip of lime zest and any chilli in the water over medium heat for 6 minutes.',
      'Add the coconut milk and mushrooms and simmer gently for 7 minutes, until tender.',
      'Off the heat, add lime juice and salt until it tastes as sharp as it is rich. Top with any coriander.',
    ],
  },
  {
    id: 'thai-omelette-over-rice',
    title: 'Thai omelette over rice',
    minutes: 20,
    servings: 2,
    artwork: 'omelette',
    required: [
      ['eggs', 4, 'pcs'],
      ['rice', 150, 'g', 'brown takes longer'],
      ['fish sauce', 2, 'tsp'],
      ['oil', 4, 'tbsp'],
    ],
    optional: [['hot sauce', 2, 'tsp']],
    steps: [
      'Boil the rice for 11 minutes, until tender, and drain.',
      'Meanwhile, beat the eggs with the fish sauce for 1 minute, until very frothy.',
      'Heat the oil in a wok over high heat until it shimmers. Pour in the eggs and fry for 2 minutes, turning once, until puffed and brown.',
      'Drain and serve on the rice, with hot sauce if you like.',
    ],
  },
  {
    id: 'pounded-carrot-and-peanut-salad',
    title: 'Pounded carrot and peanut salad',
    minutes: 12,
    servings: 2,
    artwork: 'carrot',
    required: [
      ['carrots', 240, 'g', '3 medium, in long shreds'],
      ['peanuts', 40, 'g'],
      ['limes', 1, 'pcs'],
      ['garlic', 5, 'g', '1 clove'],
      ['sugar', 12, 'g'],
      ['salt'],
    ],
    optional: [
      ['cherry tomatoes', 100, 'g', 'halved'],
      ['chillies', 1, 'pcs'],
    ],
    steps: [
      'Pound the garlic, sugar, any chilli and a big pinch of salt to a paste. Stir in the lime juice.',
      'Add the carrots and any tomatoes and bruise them with the end of a rolling pin for 1 minute, until juicy.',
      'Crush the peanuts and toss them through.',
    ],
  },
];
