import type { RecipeDefinition } from '../../definition.ts';

export const snack: RecipeDefinition[] = [
  {
    id: 'iced-yogurt-coffee',
    title: 'Iced yogurt coffee',
    minutes: 12,
    servings: 2,
    artwork: 'cup-with-straw',
    seasons: ['summer'],
    required: [
      ['coffee', 20, 'g', 'ground, or a third as much instant'],
      ['yogurt', 250, 'g', 'very cold'],
      ['sugar', 30, 'g'],
      ['water', 120, 'ml'],
    ],
    steps: [
      'Brew the coffee with the water, just off the boil, for 4 minutes. Strain into a wide bowl.',
      'Chill it in the freezer for 5 minutes.',
      'Whisk the yogurt with the sugar until pourable. Divide between glasses and pour the coffee over, stirring as you drink.',
    ],
  },
];
