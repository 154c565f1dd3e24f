import type { RecipeDefinition } from '../../definition.ts';

export const lunch: RecipeDefinition[] = [
  {
    id: 'cheese-quesadillas',
    title: 'Cheese quesadillas',
    minutes: 10,
    servings: 2,
    artwork: 'flatbread',
    required: [
      ['tortillas', 2, 'pcs', 'large'],
      ['cheese', 120, 'g', 'grated'],
      ['oil', 1, 'tsp'],
    ],
    optional: [['salsa', 80, 'g']],
    steps: [
      'Cover half of each tortilla with cheese and fold it over.',
      'Wipe a pan with the oil and cook them over medium heat for 5 minutes, turning once, until spotted brown and molten.',
      'Let any escaped cheese crisp at the edges. Cut into wedges and serve with salsa, if you have it.',
    ],
  },
  {
    id: 'black-bean-soup',
    title: 'Black bean soup',
    minutes: 25,
    servings: 4,
    artwork: 'soup-bowl',
    seasons: ['autumn', 'winter'],
    isBatchFriendly: true,
    required: [
      ['black beans', 800, 'g', '2 cans'],
      ['onions', 1, 'pcs', 'chopped'],
      ['garlic', 15, 'g', '3 cloves, chopped'],
      ['cumin', 2, 'tsp'],
      ['oil', 2, 'tbsp'],
      ['water', 500, 'ml'],
      ['salt'],
    ],
    optional: [
      ['limes', 1, 'pcs'],
      ['avocados', 1, 'pcs', 'diced'],
    ],
    steps: [
      'Fry the onion in the oil over medium heat for 6 minutes. Stir in the garlic and cumin until fragrant.',
      'Add the beans with their liquid and the water. Simmer for 12 minutes.',
      'Mash or blend about half. Season with salt, and finish with lime juice and avocado if you have them.',
    ],
  },
  {
    id: 'sweetcorn-and-bean-salad',
    title: 'Sweetcorn and bean salad',
    minutes: 10,
    servings: 2,
    artwork: 'grain-bowl',
    seasons: ['summer'],
    isBatchFriendly: true,
    required: [
      ['sweetcorn', 200, 'g', 'drained'],
      ['canned beans', 400, 'g', '1 can, rinsed'],
      ['bell peppers', 1, 'pcs', 'diced'],
      ['limes', 1, 'pcs'],
      ['olive oil', 2, 'tbsp'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [['coriander', 10, 'g', 'chopped']],
    steps: [
      'Dry the sweetcorn and char it in a little of the olive oil over high heat for 4 minutes. Have a lid ready, as it can jump.',
      'Whisk the lime juice with the remaining olive oil, salt and pepper.',
      'Toss with the hot sweetcorn, the beans, bell pepper and any coriander.',
    ],
  },
];
