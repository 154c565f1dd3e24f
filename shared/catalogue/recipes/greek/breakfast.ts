import type { RecipeDefinition } from '../../definition.ts';

export const breakfast: RecipeDefinition[] = [
  {
    id: 'yogurt-with-honey-and-toasted-nuts',
    title: 'Yogurt with honey and toasted nuts',
    minutes: 7,
    servings: 2,
    artwork: 'yogurt-pot',
    required: [
      ['yogurt', 350, 'g', 'thick'],
      ['honey', 40, 'g'],
      ['nuts', 40, 'g', 'walnuts if possible'],
      ['salt'],
    ],
    steps: [
      'Break the nuts into a dry pan and toast over medium heat for 3 minutes, until fragrant.',
      'Off the heat, stir in the honey and a pinch of salt, so that it turns runny.',
      'Spoon warm over the cold yogurt.',
    ],
  },
];
