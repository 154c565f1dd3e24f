import type { RecipeDefinition } from '../../definition.ts';

export const breakfast: RecipeDefinition[] = [
  {
    id: 'tomato-bread',
    title: 'Tomato bread',
    minutes: 8,
    servings: 2,
    artwork: 'toast',
    seasons: ['summer'],
    required: [
      ['bread', 160, 'g', '4 slices'],
      ['tomatoes', 240, 'g', '2 medium, very ripe'],
      ['olive oil', 2, 'tbsp'],
      ['salt'],
    ],
    optional: [['garlic', 5, 'g', '1 clove']],
    steps: [
      'Halve the tomatoes and grate the cut sides into a bowl, leaving the skins. Season with salt.',
      'Toast the bread until hard enough to rasp, and rub it with the garlic, if using.',
      'Spoon on the pulp and pour over the olive oil.',
    ],
  },
];
