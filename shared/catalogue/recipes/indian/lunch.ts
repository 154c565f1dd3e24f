import type { RecipeDefinition } from '../../definition.ts';

export const lunch: RecipeDefinition[] = [
  {
    id: 'lemon-rice-with-peanuts',
    title: 'Lemon rice with peanuts',
    minutes: 25,
    servings: 2,
    artwork: 'cooked-rice',
    required: [
      ['rice', 170, 'g', 'brown takes longer'],
      ['peanuts', 45, 'g'],
      ['lemons', 1, 'pcs'],
      ['turmeric', 0.5, 'tsp'],
      ['oil', 2, 'tbsp'],
      ['salt'],
    ],
    optional: [['chillies', 1, 'pcs', 'slit']],
    steps: [
      'Boil the rice in salted water for 10 minutes, until just tender. Drain and spread out to dry.',
      'Fry the peanuts and any chilli in the oil over medium heat for 3 minutes, until golden. Stir in the turmeric.',
      'Off the heat, fold in the rice and lemon juice until evenly yellow. Add salt and cover for 3 minutes.',
    ],
  },
  {
    id: 'curd-rice',
    title: 'Curd rice',
    minutes: 35,
    servings: 2,
    artwork: 'cooked-rice',
    seasons: ['summer'],
    required: [
      ['rice', 130, 'g', 'brown takes longer'],
      ['yogurt', 300, 'g'],
      ['milk', 80, 'ml'],
      ['oil', 1, 'tbsp'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [
      ['cucumber', 0.5, 'pcs', 'grated'],
      ['mustard seeds', 1, 'tsp'],
      ['ginger', 5, 'g', 'grated'],
    ],
    steps: [
      'Boil the rice for 16 minutes, until very soft. Drain and mash lightly with the milk.',
      'Spread it out for 8 minutes to cool, then stir in the yogurt, a good pinch of salt and any cucumber.',
      'Heat the oil over medium heat with coarse pepper and any mustard seeds and ginger, until they crackle. Pour over and serve, or chill at once.',
    ],
  },
  {
    id: 'green-herb-chutney-sandwiches',
    title: 'Green herb chutney sandwiches',
    minutes: 12,
    servings: 2,
    artwork: 'sandwich',
    seasons: ['summer'],
    required: [
      ['fresh herbs', 50, 'g', 'coriander and mint are best'],
      ['bread', 150, 'g', '4 slices'],
      ['cucumber', 0.5, 'pcs', 'thinly sliced'],
      ['peanuts', 25, 'g'],
      ['limes', 0.5, 'pcs'],
      ['salt'],
    ],
    optional: [['chillies', 1, 'pcs']],
    steps: [
      'Blend the herbs, tender stalks and all, with the peanuts, lime juice, salt and any chilli.',
      'Add a spoonful of water if the blades stick, but keep it thick enough to spread.',
      'Spread on all the bread, layer with the cucumber and press together.',
    ],
  },
];
