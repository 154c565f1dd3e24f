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
  {
    id: 'scrambled-eggs-with-spinach',
    title: 'Scrambled eggs with spinach',
    minutes: 8,
    servings: 2,
    artwork: 'omelette',
    required: [
      ['eggs', 4, 'pcs'],
      ['spinach', 120, 'g'],
      ['olive oil', 1.5, 'tbsp'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [['garlic', 5, 'g', '1 clove, sliced']],
    steps: [
      'Warm the olive oil and any garlic over medium heat. Add the spinach and stir for 2 minutes, until wilted and dry.',
      'Crack the eggs straight into the pan and add salt and pepper.',
      'Turn the heat to low and fold for 2 minutes, until set in soft, marbled curds.',
    ],
  },
];
