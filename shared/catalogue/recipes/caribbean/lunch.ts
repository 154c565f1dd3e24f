import type { RecipeDefinition } from '../../definition.ts';

export const lunch: RecipeDefinition[] = [
  {
    id: 'steamed-cabbage-and-carrots',
    title: 'Steamed cabbage and carrots',
    minutes: 15,
    servings: 2,
    artwork: 'cabbage',
    required: [
      ['cabbage', 400, 'g', 'half a small head, shredded'],
      ['carrots', 80, 'g', '1 medium, in matchsticks'],
      ['onions', 1, 'pcs', 'sliced'],
      ['oil', 2, 'tbsp'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [
      ['bell peppers', 0.5, 'pcs', 'sliced'],
      ['dried thyme', 0.5, 'tsp'],
    ],
    steps: [
      'Soften the onion and any bell pepper and thyme in the oil over medium heat for 3 minutes.',
      'Add the cabbage, carrot, salt and a splash of water.',
      'Cover and cook for 7 minutes, stirring once, until tender but still bright. Add lots of pepper.',
    ],
  },
  {
    id: 'pressed-ham-and-pickle-sandwich',
    title: 'Pressed ham and pickle sandwich',
    minutes: 12,
    servings: 2,
    artwork: 'sandwich',
    required: [
      ['bread', 200, 'g', 'soft rolls or thick slices'],
      ['ham', 130, 'g'],
      ['cheese', 80, 'g', 'sliced'],
      ['pickles', 50, 'g', 'sliced'],
      ['mustard', 15, 'g', '1 tbsp'],
      ['oil', 2, 'tsp'],
    ],
    steps: [
      'Spread the bread with the mustard. Fill with the cheese, ham and pickles, and brush the outside with the oil.',
      'Put in a pan over medium-low heat and weigh down with another heavy pan.',
      'Cook for 7 minutes, turning once, until flat, crisp and melted. Cut on the diagonal.',
    ],
  },
  {
    id: 'rice-with-fried-egg-and-banana',
    title: 'Rice with fried egg and banana',
    minutes: 20,
    servings: 2,
    artwork: 'cooked-rice',
    required: [
      ['rice', 160, 'g', 'brown takes longer'],
      ['eggs', 2, 'pcs'],
      ['bananas', 2, 'pcs', 'firm, halved lengthways'],
      ['oil', 2, 'tbsp'],
      ['salt'],
    ],
    optional: [['pasta sauce', 150, 'g', 'warmed']],
    steps: [
      'Boil the rice in salted water for 12 minutes, until tender, and drain.',
      'Meanwhile, fry the bananas in half the oil over medium-high heat for 4 minutes, turning once, until caramelised.',
      'Fry the eggs in the remaining oil for 3 minutes, until the whites set. Sprinkle with salt.',
      'Mound the rice on plates with any pasta sauce. Put the eggs on top and the bananas alongside.',
    ],
  },
];
