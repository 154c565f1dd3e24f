import type { RecipeDefinition } from '../../definition.ts';

export const breakfast: RecipeDefinition[] = [
  {
    id: 'shakshuka',
    title: 'Shakshuka',
    minutes: 30,
    servings: 2,
    artwork: 'shallow-pan-of-food',
    required: [
      ['eggs', 4, 'pcs'],
      ['canned tomatoes', 400, 'g'],
      ['bell peppers', 1, 'pcs', 'sliced'],
      ['onions', 1, 'pcs', 'sliced'],
      ['olive oil', 2, 'tbsp'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [
      ['cumin', 1, 'tsp'],
      ['paprika', 1, 'tsp'],
    ],
    steps: [
      'Soften the onion and bell pepper in the olive oil over medium heat for 8 minutes. Stir in any cumin and paprika.',
      'Add the tomatoes, salt and pepper. Simmer for 8 minutes, until thick enough to hold a dent.',
      'Make a hollow for each egg and crack them in. Cover and cook on low for 6 minutes, until the whites set.',
    ],
  },
  {
    id: 'turkish-poached-eggs-on-yogurt',
    title: 'Turkish poached eggs on yogurt',
    minutes: 15,
    servings: 2,
    artwork: 'egg',
    required: [
      ['eggs', 4, 'pcs'],
      ['yogurt', 250, 'g', 'thick, not fridge-cold'],
      ['olive oil', 2, 'tbsp'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [
      ['garlic', 3, 'g', 'half a clove, grated'],
      ['paprika', 1, 'tsp'],
    ],
    steps: [
      'Beat the yogurt with salt and any garlic. Spread it in shallow bowls.',
      'Crack the eggs one by one into a cup and slip into barely simmering water. Poach for 3 minutes, until the whites set.',
      'Warm the olive oil with pepper and any paprika over low heat until fragrant.',
      'Drain the eggs, settle them on the yogurt and pour the olive oil over.',
    ],
  },
  {
    id: 'potatoes-and-eggs-levantine-style',
    title: 'Potatoes and eggs, Levantine style',
    minutes: 20,
    servings: 2,
    artwork: 'cooking',
    required: [
      ['potatoes', 400, 'g', 'in small dice'],
      ['eggs', 4, 'pcs'],
      ['olive oil', 3, 'tbsp'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [['parsley', 5, 'g', 'chopped']],
    steps: [
      'Rinse and dry the potatoes. Fry in the olive oil over medium-high heat for 12 minutes, until crisp outside and soft within.',
      'Season well with salt and pepper, turn the heat to low and crack in the eggs.',
      'Let them start to set, then fold gently for 2 minutes, leaving streaks of white and gold. Add any parsley.',
    ],
  },
];
