import type { RecipeDefinition } from '../../definition.ts';

export const breakfast: RecipeDefinition[] = [
  {
    id: 'egg-bhurji',
    title: 'Egg bhurji',
    minutes: 12,
    servings: 2,
    artwork: 'omelette',
    required: [
      ['eggs', 4, 'pcs'],
      ['onions', 1, 'pcs', 'small, finely chopped'],
      ['tomatoes', 120, 'g', '1 medium, chopped'],
      ['oil', 1.5, 'tbsp'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [
      ['chillies', 1, 'pcs', 'chopped'],
      ['turmeric', 0.25, 'tsp'],
      ['coriander', 5, 'g', 'chopped'],
    ],
    steps: [
      'Fry the onion and any chilli in the oil over medium-high heat for 4 minutes, until the edges brown.',
      'Add the tomato, salt and any turmeric and cook for 2 minutes, until pulpy.',
      'Crack in the eggs and stir hard for 2 minutes, to make small, firm curds. Finish with pepper and any coriander.',
    ],
  },
  {
    id: 'bread-upma',
    title: 'Bread upma',
    minutes: 15,
    servings: 2,
    artwork: 'stir-fry',
    required: [
      ['bread', 180, 'g', '5 slices, stale, cubed'],
      ['onions', 1, 'pcs', 'chopped'],
      ['tomatoes', 240, 'g', '2 medium, chopped'],
      ['curry powder', 1.5, 'tsp'],
      ['oil', 2, 'tbsp'],
      ['salt'],
    ],
    optional: [['peanuts', 25, 'g']],
    steps: [
      'Toast the bread and any peanuts in half the oil over medium heat for 4 minutes. Tip out.',
      'Fry the onion in the remaining oil for 3 minutes.',
      'Add the tomatoes, curry powder and some salt and cook for 3 minutes, until saucy.',
      'Toss the bread through, so that it is soft in places and crisp in others.',
    ],
  },
];
