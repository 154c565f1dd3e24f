import type { RecipeDefinition } from '../../definition.ts';

export const lunch: RecipeDefinition[] = [
  {
    id: 'miso-soup-with-tofu',
    title: 'Miso soup with tofu',
    minutes: 10,
    servings: 2,
    artwork: 'steaming-bowl',
    required: [
      ['miso', 40, 'g'],
      ['tofu', 150, 'g', 'in small cubes'],
      ['water', 550, 'ml'],
    ],
    optional: [
      ['spinach', 40, 'g'],
      ['spring onions', 15, 'g', 'sliced'],
    ],
    steps: [
      'Bring the water to a simmer. Add the tofu and any spinach and heat for 2 minutes.',
      'Take off the heat. Loosen the miso in a ladleful of the liquid and stir it in. Do not boil again, or it loses its fragrance.',
      'Pour into bowls and top with any spring onions.',
    ],
  },
  {
    id: 'tuna-mayo-rice-balls',
    title: 'Tuna mayo rice balls',
    minutes: 40,
    servings: 2,
    artwork: 'rice-ball',
    required: [
      ['short-grain rice', 180, 'g', 'rinsed'],
      ['canned tuna', 100, 'g', 'drained'],
      ['mayonnaise', 30, 'g', '2 tbsp'],
      ['water', 250, 'ml'],
      ['salt'],
    ],
    optional: [['soy sauce', 1, 'tsp']],
    steps: [
      'Bring the rice and water to the boil. Cover and cook on the lowest heat for 13 minutes.',
      'Leave covered off the heat for 10 minutes, then spread out until cool enough to handle.',
      'Mix the tuna with the mayonnaise and any soy sauce.',
      'Wet your hands and rub them with salt. Close handfuls of rice around a spoonful of filling and press into triangles.',
    ],
  },
  {
    id: 'japanese-potato-salad',
    title: 'Japanese potato salad',
    minutes: 35,
    servings: 3,
    artwork: 'grain-bowl',
    required: [
      ['potatoes', 500, 'g', 'peeled, in chunks'],
      ['carrots', 80, 'g', '1 medium, thinly sliced'],
      ['cucumber', 0.5, 'pcs', 'thinly sliced'],
      ['mayonnaise', 70, 'g', '5 tbsp'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [
      ['ham', 60, 'g', 'in strips'],
      ['vinegar', 2, 'tsp'],
    ],
    steps: [
      'Boil the potatoes in salted water for 13 minutes, adding the carrot near the end.',
      'Meanwhile, sprinkle the cucumber with salt, leave for 10 minutes and squeeze dry.',
      'Drain the pan and half-mash the potatoes with any vinegar. Cool for 10 minutes.',
      'Fold in the cucumber, mayonnaise, pepper and any ham.',
    ],
  },
];
