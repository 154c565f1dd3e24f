import type { RecipeDefinition } from '../../definition.ts';

export const breakfast: RecipeDefinition[] = [
  {
    id: 'fried-egg-banh-mi',
    title: 'Fried egg banh mi',
    minutes: 15,
    servings: 2,
    artwork: 'baguette-bread',
    required: [
      ['bread', 200, 'g', 'baguette or crusty rolls'],
      ['eggs', 4, 'pcs'],
      ['carrots', 80, 'g', '1 medium, grated'],
      ['vinegar', 1.5, 'tbsp'],
      ['soy sauce', 2, 'tsp'],
      ['oil', 1, 'tbsp'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [
      ['cucumber', 0.5, 'pcs', 'sliced'],
      ['coriander', 5, 'g'],
    ],
    steps: [
      'Toss the carrot with the vinegar and a pinch of salt and leave for 8 minutes.',
      'Meanwhile, fry the eggs in the oil over medium-high heat for 3 minutes, until the whites are set and crisp.',
      'Split and warm the bread. Fill with the eggs, soy sauce, pepper, the squeezed carrot and any cucumber and coriander.',
    ],
  },
];
