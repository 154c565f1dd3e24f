import type { RecipeDefinition } from '../../definition.ts';

export const dessert: RecipeDefinition[] = [
  {
    id: 'bananas-in-warm-coconut-milk',
    title: 'Bananas in warm coconut milk',
    minutes: 10,
    servings: 3,
    artwork: 'coconut',
    required: [
      ['bananas', 3, 'pcs', 'barely ripe, in chunks'],
      ['coconut milk', 300, 'ml'],
      ['sugar', 30, 'g'],
      ['water', 80, 'ml'],
      ['salt'],
    ],
    steps: [
      'Warm the coconut milk, water and sugar over medium heat, with enough salt that you can just taste it.',
      'Add the bananas and simmer for 3 minutes, until tender but holding their shape.',
      'Ladle into bowls and eat warm.',
    ],
  },
  {
    id: 'coconut-rice-with-mango',
    title: 'Coconut rice with mango',
    minutes: 40,
    servings: 4,
    artwork: 'mango',
    seasons: ['spring', 'summer'],
    required: [
      ['rice', 180, 'g', 'sticky or short-grain, rinsed'],
      ['coconut milk', 300, 'ml'],
      ['mangoes', 2, 'pcs', 'ripe, sliced'],
      ['sugar', 55, 'g'],
      ['water', 270, 'ml'],
      ['salt'],
    ],
    steps: [
      'Bring the rice and water to the boil. Cover and cook on the lowest heat for 14 minutes.',
      'Warm the coconut milk with the sugar and a big pinch of salt until dissolved.',
      'Stir two thirds of it into the hot rice. Cover for 15 minutes, until absorbed.',
      'Serve with the mangoes, spooning the remaining coconut milk over.',
    ],
  },
];
