import type { RecipeDefinition } from '../../definition.ts';

export const snack: RecipeDefinition[] = [
  {
    id: 'cucumber-raita',
    title: 'Cucumber raita',
    minutes: 8,
    servings: 3,
    artwork: 'yogurt-pot',
    seasons: ['spring', 'summer'],
    required: [['yogurt', 300, 'g'], ['cucumber', 0.5, 'pcs'], ['salt']],
    optional: [
      ['cumin', 0.5, 'tsp'],
      ['mint', 5, 'g', 'chopped'],
    ],
    steps: [
      'Grate the cucumber and squeeze it lightly.',
      'If using cumin, toast it in a dry pan over medium heat for 30 seconds.',
      'Whisk the yogurt with salt until smooth. Stir in the cucumber and any mint, and sprinkle the cumin on top.',
    ],
  },
  {
    id: 'onion-bhajis',
    title: 'Onion bhajis',
    minutes: 25,
    servings: 4,
    artwork: 'fritters',
    required: [
      ['onions', 2, 'pcs', 'thinly sliced'],
      ['chickpea flour', 110, 'g'],
      ['curry powder', 2, 'tsp'],
      ['oil', 120, 'ml', 'for shallow frying'],
      ['salt'],
    ],
    optional: [['coriander', 10, 'g', 'chopped']],
    steps: [
      'Scrunch the onions with plenty of salt and leave for 10 minutes, until wet.',
      'Mix in the chickpea flour, curry powder and any coriander, with just a splash of water to make it cling.',
      'Heat the oil over medium-high heat until a strand sizzles. Fry loose spoonfuls for 5 minutes, turning once, until deep gold.',
      'Drain on a rack and eat hot.',
    ],
  },
  {
    id: 'yogurt-flatbreads',
    title: 'Yogurt flatbreads',
    minutes: 25,
    servings: 4,
    artwork: 'flatbread',
    required: [['flour', 250, 'g'], ['yogurt', 220, 'g'], ['baking powder', 2, 'tsp'], ['salt']],
    optional: [['butter', 20, 'g', 'melted']],
    steps: [
      'Mix most of the flour with the baking powder, yogurt and a big pinch of salt. Knead until smooth and rest for 8 minutes.',
      'Divide into egg-sized pieces and roll out thinly, dusting with the remaining flour.',
      'Cook each in a dry pan over high heat for 2 minutes, turning once, until puffed and spotted.',
      'Brush with any butter and wrap in a cloth.',
    ],
  },
  {
    id: 'mango-lassi',
    title: 'Mango lassi',
    minutes: 5,
    servings: 2,
    artwork: 'tropical-drink',
    seasons: ['summer'],
    required: [
      ['mangoes', 1, 'pcs', 'ripe, peeled and chopped'],
      ['yogurt', 250, 'g'],
      ['milk', 120, 'ml', 'cold'],
      ['salt'],
    ],
    optional: [['sugar', 15, 'g']],
    steps: [
      'Blend the mango and yogurt for 1 minute, until perfectly smooth.',
      'Thin with the milk and add a tiny pinch of salt. Taste before adding any sugar.',
    ],
  },
];
