import type { RecipeDefinition } from '../../definition.ts';

export const dessert: RecipeDefinition[] = [
  {
    id: 'muhallabia-milk-pudding',
    title: 'Muhallabia milk pudding',
    minutes: 135,
    servings: 4,
    artwork: 'custard',
    required: [
      ['milk', 600, 'ml'],
      ['cornflour', 45, 'g'],
      ['sugar', 55, 'g'],
    ],
    optional: [
      ['nuts', 30, 'g', 'pistachios if possible, chopped'],
      ['honey', 20, 'g'],
    ],
    steps: [
      'Whisk the cornflour and sugar with a little of the cold milk until smooth, then add the rest.',
      'Whisk over medium heat for 8 minutes, until it boils and is thick.',
      'Pour into glasses and chill for 2 hours. Top with nuts and honey, if you have them.',
    ],
  },
];
