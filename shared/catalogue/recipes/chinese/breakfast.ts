import type { RecipeDefinition } from '../../definition.ts';

export const breakfast: RecipeDefinition[] = [
  {
    id: 'silky-steamed-eggs',
    title: 'Silky steamed eggs',
    minutes: 20,
    servings: 2,
    artwork: 'custard',
    required: [['eggs', 3, 'pcs'], ['water', 240, 'ml', 'warm'], ['soy sauce', 2, 'tsp'], ['salt']],
    optional: [
      ['sesame oil', 1, 'tsp'],
      ['spring onions', 15, 'g', 'sliced'],
    ],
    steps: [
      'Beat the eggs with the water and a pinch of salt. Strain into a shallow heatproof bowl and cover with a plate.',
      'Steam over a gentle simmer for 12 minutes, until set with a slight wobble. A hard boil makes the surface pitted.',
      'Score the top and spoon on the soy sauce, with sesame oil and spring onions if you have them.',
    ],
  },
  {
    id: 'chicken-and-ginger-congee',
    title: 'Chicken and ginger congee',
    minutes: 75,
    servings: 4,
    artwork: 'steaming-bowl',
    seasons: ['autumn', 'winter'],
    isBatchFriendly: true,
    required: [
      ['rice', 180, 'g', 'rinsed; brown takes longer'],
      ['chicken', 400, 'g', 'thighs if possible'],
      ['ginger', 25, 'g', 'in matchsticks'],
      ['water', 1800, 'ml'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [
      ['soy sauce', 2, 'tbsp'],
      ['spring onions', 30, 'g', 'sliced'],
    ],
    steps: [
      'Bring the rice, chicken, water and half the ginger to the boil in a big pan. Skim off the foam.',
      'Simmer on low, partly covered, for 30 minutes. Lift out the chicken once it is 74°C (165°F) inside.',
      'Simmer for another 30 minutes, stirring often, until the grains have burst and the pot is creamy.',
      'Shred the chicken, discard any bones and stir it back in. Season well with salt and pepper.',
      'Top with the remaining ginger and any soy sauce and spring onions. Chill leftovers promptly.',
    ],
  },
];
