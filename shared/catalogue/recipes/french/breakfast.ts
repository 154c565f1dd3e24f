import type { RecipeDefinition } from '../../definition.ts';

export const breakfast: RecipeDefinition[] = [
  {
    id: 'cheese-omelette',
    title: 'Cheese omelette',
    minutes: 8,
    servings: 1,
    artwork: 'omelette',
    required: [
      ['eggs', 3, 'pcs'],
      ['cheese', 30, 'g', 'finely grated'],
      ['oil', 2, 'tsp'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [['chives', 3, 'g', 'snipped']],
    steps: [
      'Beat the eggs with salt and pepper until no streaks remain.',
      'Heat the oil in a small non-stick pan over medium heat. Add the eggs and stir fast for 40 seconds, until like wet curds.',
      'Smooth the top, add the cheese and leave for 30 seconds to set.',
      'Tilt the pan and roll the omelette onto a plate. Scatter with any chives.',
    ],
  },
  {
    id: 'crepes',
    title: 'Crêpes',
    minutes: 35,
    servings: 4,
    artwork: 'pancakes',
    required: [
      ['flour', 150, 'g'],
      ['milk', 380, 'ml'],
      ['eggs', 3, 'pcs'],
      ['butter', 30, 'g', 'melted'],
      ['salt'],
    ],
    optional: [
      ['lemons', 1, 'pcs'],
      ['sugar', 30, 'g'],
    ],
    steps: [
      'Whisk the flour, eggs, a pinch of salt and a little of the milk to a smooth paste. Whisk in the rest and half the butter.',
      'Rest the batter for 10 minutes.',
      'Wipe a pan with butter over medium-high heat. Swirl in a thin layer and cook for 1 minute, until the edge lifts.',
      'Flip and cook for 20 seconds. Repeat, stacking as you go. Serve with lemon juice and sugar, if you like.',
    ],
  },
  {
    id: 'baked-eggs-with-spinach',
    title: 'Baked eggs with spinach',
    minutes: 25,
    servings: 2,
    artwork: 'egg',
    required: [
      ['eggs', 4, 'pcs'],
      ['spinach', 150, 'g'],
      ['cream', 60, 'ml'],
      ['butter', 10, 'g'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [['cheese', 30, 'g', 'grated']],
    steps: [
      'Heat the oven to 190°C (375°F). Wilt the spinach in the butter over medium heat for 2 minutes and press out the liquid.',
      'Season with salt and pepper and divide between small ovenproof dishes. Crack in the eggs.',
      'Spoon over the cream and any cheese. Bake for 11 minutes, until the whites are set and the yolks still tremble.',
    ],
  },
];
