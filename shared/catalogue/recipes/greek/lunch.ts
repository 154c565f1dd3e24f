import type { RecipeDefinition } from '../../definition.ts';

export const lunch: RecipeDefinition[] = [
  {
    id: 'greek-village-salad',
    title: 'Greek village salad',
    minutes: 10,
    servings: 2,
    artwork: 'green-salad',
    seasons: ['summer'],
    required: [
      ['tomatoes', 360, 'g', '3 medium, in wedges'],
      ['cucumber', 0.5, 'pcs', 'in thick half-moons'],
      ['feta', 120, 'g'],
      ['olives', 50, 'g'],
      ['olive oil', 3, 'tbsp'],
      ['salt'],
    ],
    optional: [
      ['red onions', 0.5, 'pcs', 'sliced'],
      ['dried oregano', 1, 'tsp'],
    ],
    steps: [
      'Toss the tomatoes with a pinch of salt and leave for 5 minutes, so that their juice runs.',
      'Add the cucumber, olives and any red onion.',
      'Lay the feta on top in a slab. Pour over the olive oil and sprinkle with any oregano.',
    ],
  },
  {
    id: 'white-bean-soup',
    title: 'White bean soup',
    minutes: 35,
    servings: 4,
    artwork: 'soup-bowl',
    seasons: ['autumn', 'winter'],
    isBatchFriendly: true,
    required: [
      ['canned beans', 800, 'g', '2 cans, white if possible, drained'],
      ['carrots', 240, 'g', '3 medium, sliced'],
      ['onions', 1, 'pcs', 'chopped'],
      ['olive oil', 6, 'tbsp'],
      ['water', 900, 'ml'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [
      ['tomato paste', 30, 'g'],
      ['celery', 80, 'g', '2 sticks, sliced'],
    ],
    steps: [
      'Cook the onion, carrots and any celery in half the olive oil over medium heat for 7 minutes. Stir in any tomato paste.',
      'Add the beans, water and plenty of salt. Simmer for 17 minutes.',
      'Add the remaining olive oil and boil briskly for 4 minutes, which turns the broth creamy. Season with pepper.',
    ],
  },
  {
    id: 'courgette-and-feta-fritters',
    title: 'Courgette and feta fritters',
    minutes: 25,
    servings: 2,
    artwork: 'fritters',
    seasons: ['summer'],
    required: [
      ['courgettes', 2, 'pcs', 'grated'],
      ['feta', 80, 'g', 'crumbled'],
      ['eggs', 1, 'pcs'],
      ['flour', 45, 'g'],
      ['olive oil', 3, 'tbsp'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [['fresh herbs', 15, 'g', 'dill or mint, chopped']],
    steps: [
      'Toss the courgettes with salt, leave for 8 minutes and wring dry in a cloth.',
      'Mix with the feta, egg, flour, pepper and any herbs.',
      'Fry flattened spoonfuls in the olive oil over medium heat for 7 minutes, turning once, until crisp and set inside.',
    ],
  },
];
