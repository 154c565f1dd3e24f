import type { RecipeDefinition } from '../../definition.ts';

export const snack: RecipeDefinition[] = [
  {
    id: 'spring-onion-pancake',
    title: 'Spring onion pancake',
    minutes: 15,
    servings: 2,
    artwork: 'fritters',
    seasons: ['spring'],
    required: [
      ['spring onions', 100, 'g', 'in long pieces'],
      ['flour', 100, 'g'],
      ['water', 140, 'ml', 'very cold'],
      ['oil', 3, 'tbsp'],
      ['soy sauce', 1, 'tbsp'],
      ['salt'],
    ],
    optional: [['vinegar', 1, 'tbsp']],
    steps: [
      'Stir the flour, water and a pinch of salt to a thin batter. Fold in the spring onions.',
      'Heat most of the oil over medium-high heat. Spread the mixture thinly and fry for 4 minutes, until crisp.',
      'Flip, trickle the remaining oil round the edge and press for 3 minutes.',
      'Cut into squares and dip in the soy sauce, mixed with any vinegar.',
    ],
  },
  {
    id: 'crisp-potato-pancakes',
    title: 'Crisp potato pancakes',
    minutes: 25,
    servings: 2,
    artwork: 'fritters',
    required: [['potatoes', 500, 'g', 'peeled'], ['oil', 3, 'tbsp'], ['salt']],
    optional: [
      ['onions', 0.5, 'pcs'],
      ['soy sauce', 1, 'tbsp'],
    ],
    steps: [
      'Finely grate the potatoes and any onion into a sieve over a bowl. Press, and let the liquid stand for 5 minutes.',
      'Pour it away, keeping the white starch at the bottom. Mix that with the pulp and a good pinch of salt.',
      'Fry thin rounds in the oil over medium heat for 8 minutes, turning once, until crisp outside and chewy within.',
      'Serve with soy sauce for dipping, if you like.',
    ],
  },
  {
    id: 'broccoli-namul',
    title: 'Broccoli namul',
    minutes: 10,
    servings: 2,
    artwork: 'broccoli',
    required: [['broccoli', 300, 'g', 'in small florets'], ['sesame oil', 1, 'tbsp'], ['salt']],
    optional: [
      ['garlic', 3, 'g', 'half a clove, grated'],
      ['sesame seeds', 5, 'g'],
    ],
    steps: [
      'Boil the broccoli in well-salted water for 2 minutes, until bright and still crisp.',
      'Cool under the tap and shake very dry.',
      'Toss by hand with the sesame oil, a pinch of salt and any garlic and sesame seeds.',
    ],
  },
];
