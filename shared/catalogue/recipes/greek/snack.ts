import type { RecipeDefinition } from '../../definition.ts';

export const snack: RecipeDefinition[] = [
  {
    id: 'tzatziki',
    title: 'Tzatziki',
    minutes: 15,
    servings: 4,
    artwork: 'yogurt-pot',
    seasons: ['spring', 'summer'],
    required: [
      ['yogurt', 350, 'g', 'thick'],
      ['cucumber', 0.5, 'pcs'],
      ['garlic', 5, 'g', '1 clove, grated'],
      ['olive oil', 1, 'tbsp'],
      ['salt'],
    ],
    optional: [['dill', 5, 'g', 'chopped']],
    steps: [
      'Grate the cucumber, toss with salt and drain for 8 minutes.',
      'Wring it out in a clean cloth, as dry as you can.',
      'Stir into the yogurt with the garlic, olive oil and any dill.',
    ],
  },
  {
    id: 'watermelon-and-feta-salad',
    title: 'Watermelon and feta salad',
    minutes: 8,
    servings: 4,
    artwork: 'watermelon',
    seasons: ['summer'],
    required: [
      ['watermelon', 0.5, 'pcs', 'small, chilled'],
      ['feta', 140, 'g'],
      ['olive oil', 2, 'tbsp'],
      ['black pepper'],
    ],
    optional: [
      ['mint', 10, 'g'],
      ['limes', 1, 'pcs'],
    ],
    steps: [
      'Cut the rind from the watermelon and the flesh into chunks. Let them drain briefly.',
      'Spread on a platter and crumble the feta over, without tossing.',
      'Finish with the olive oil, pepper and any mint and lime juice.',
    ],
  },
];
