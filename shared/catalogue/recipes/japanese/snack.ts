import type { RecipeDefinition } from '../../definition.ts';

export const snack: RecipeDefinition[] = [
  {
    id: 'spinach-with-sesame-dressing',
    title: 'Spinach with sesame dressing',
    minutes: 10,
    servings: 2,
    artwork: 'leafy-green',
    required: [
      ['spinach', 250, 'g'],
      ['sesame seeds', 20, 'g'],
      ['soy sauce', 1, 'tbsp'],
      ['sugar', 6, 'g'],
    ],
    steps: [
      'Toast the sesame seeds over medium heat for 2 minutes. Crush about half, then mix all with the soy sauce and sugar.',
      'Boil the spinach for 40 seconds. Cool it under the tap and squeeze hard.',
      'Cut into short lengths, loosen the clumps and toss in the dressing.',
    ],
  },
];
