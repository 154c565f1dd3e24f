import type { RecipeDefinition } from '../../definition.ts';

export const snack: RecipeDefinition[] = [
  {
    id: 'patatas-bravas',
    title: 'Patatas bravas',
    minutes: 45,
    servings: 4,
    artwork: 'potato',
    required: [
      ['potatoes', 800, 'g', 'in bite-sized chunks'],
      ['canned tomatoes', 200, 'g'],
      ['smoked paprika', 2, 'tsp'],
      ['garlic', 10, 'g', '2 cloves, chopped'],
      ['olive oil', 5, 'tbsp'],
      ['salt'],
    ],
    optional: [['chilli flakes', 0.5, 'tsp']],
    steps: [
      'Heat the oven to 220°C (425°F). Toss the potatoes with most of the olive oil and some salt. Roast for 35 minutes, until crunchy.',
      'Meanwhile, fry the garlic in the remaining olive oil. Add the paprika, any chilli flakes and the tomatoes and simmer for 10 minutes.',
      'Blend or mash the sauce, season with salt and spoon it over at the last moment.',
    ],
  },
  {
    id: 'sizzling-garlic-prawns',
    title: 'Sizzling garlic prawns',
    minutes: 10,
    servings: 2,
    artwork: 'fried-shrimp',
    required: [
      ['prawns', 250, 'g', 'raw, peeled'],
      ['garlic', 20, 'g', '4 cloves, sliced'],
      ['olive oil', 5, 'tbsp'],
      ['salt'],
    ],
    optional: [
      ['chilli flakes', 0.5, 'tsp'],
      ['bread', 100, 'g', '3 slices'],
    ],
    steps: [
      'Dry the prawns and sprinkle with salt.',
      'Warm the garlic and any chilli flakes in the olive oil over medium heat for 2 minutes, until just turning gold.',
      'Add the prawns and cook for 3 minutes, turning once, until pink and opaque right through.',
      'Serve still sizzling, with bread for the juices if you have it.',
    ],
  },
  {
    id: 'orange-and-olive-salad',
    title: 'Orange and olive salad',
    minutes: 10,
    servings: 2,
    artwork: 'tangerine',
    seasons: ['winter'],
    required: [
      ['oranges', 3, 'pcs'],
      ['olives', 50, 'g'],
      ['olive oil', 2, 'tbsp'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [['red onions', 0.5, 'pcs', 'very thinly sliced']],
    steps: [
      'Cut the peel and pith from the oranges and slice them into rounds, catching the juice.',
      'Lay on a plate and scatter with the olives and any red onion.',
      'Mix the juice with the olive oil, salt and pepper and spoon it over.',
    ],
  },
];
