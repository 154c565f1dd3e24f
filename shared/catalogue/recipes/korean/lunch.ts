import type { RecipeDefinition } from '../../definition.ts';

export const lunch: RecipeDefinition[] = [
  {
    id: 'soy-braised-potatoes',
    title: 'Soy-braised potatoes',
    minutes: 25,
    servings: 2,
    artwork: 'potato',
    required: [
      ['potatoes', 450, 'g', 'in bite-sized cubes'],
      ['soy sauce', 2.5, 'tbsp'],
      ['sugar', 18, 'g'],
      ['oil', 1, 'tbsp'],
      ['water', 200, 'ml'],
    ],
    optional: [['sesame seeds', 5, 'g']],
    steps: [
      'Rinse and dry the potatoes. Fry in the oil over medium heat for 4 minutes, until the edges turn translucent.',
      'Add the water, soy sauce and sugar. Cover and simmer for 9 minutes.',
      'Uncover and cook for 5 minutes, rolling them, until tender and lacquered. Sprinkle with any sesame seeds.',
    ],
  },
  {
    id: 'ramyeon-with-a-poached-egg',
    title: 'Ramyeon with a poached egg',
    minutes: 10,
    servings: 2,
    artwork: 'steaming-bowl',
    required: [
      ['instant noodles', 170, 'g', '2 packs, with their seasoning'],
      ['eggs', 2, 'pcs'],
      ['water', 900, 'ml'],
    ],
    optional: [
      ['cheese', 40, 'g', 'sliced'],
      ['spring onions', 15, 'g', 'sliced'],
    ],
    steps: [
      'Boil the water with the seasoning from the packs. Add the noodles and cook for 1 minute, loosening them.',
      'Crack in the eggs, cover and simmer without stirring for 3 minutes, until the whites set.',
      'Ladle into bowls. Lay on any cheese to melt, and add any spring onions.',
    ],
  },
];
