import type { RecipeDefinition } from '../../definition.ts';

export const dessert: RecipeDefinition[] = [
  {
    id: 'affogato',
    title: 'Affogato',
    minutes: 5,
    servings: 2,
    artwork: 'ice-cream',
    required: [
      ['ice cream', 200, 'ml', 'vanilla'],
      ['coffee', 16, 'g', 'ground, or a third as much instant'],
      ['water', 100, 'ml'],
    ],
    optional: [['chocolate', 10, 'g']],
    steps: [
      'Scoop the ice cream into small glasses and put them in the freezer.',
      'Brew the coffee with the water, just off the boil, for 3 minutes. Strain it; it should be very strong.',
      'Pour it over the ice cream at the table and grate on the chocolate, if using.',
    ],
  },
  {
    id: 'stovetop-rice-pudding-with-lemon',
    title: 'Stovetop rice pudding with lemon',
    minutes: 40,
    servings: 4,
    artwork: 'porridge-bowl',
    required: [
      ['rice', 120, 'g', 'short-grain if possible'],
      ['milk', 900, 'ml'],
      ['sugar', 60, 'g'],
      ['lemons', 1, 'pcs'],
      ['salt'],
    ],
    optional: [['butter', 15, 'g']],
    steps: [
      'Pare wide strips of zest from the lemon and put them in a heavy pan with the milk, rice and a pinch of salt.',
      'Simmer on low for 30 minutes, stirring often and scraping the base, until the grains are completely soft.',
      'Lift out the zest. Stir in the sugar and any butter. Serve while still loose, as it firms on cooling.',
    ],
  },
  {
    id: 'frozen-berries-with-hot-chocolate-sauce',
    title: 'Frozen berries with hot chocolate sauce',
    minutes: 10,
    servings: 2,
    artwork: 'blueberries',
    required: [
      ['berries', 200, 'g', 'frozen or very cold'],
      ['chocolate', 80, 'g', 'white or dark, chopped'],
      ['milk', 60, 'ml'],
    ],
    steps: [
      'Spread the berries on plates. If frozen, let them lose their hardest chill for 5 minutes, and check that the pack allows eating them raw.',
      'Heat the milk over medium heat until steaming, pour it over the chocolate and leave for 1 minute.',
      'Stir from the middle until smooth, and pour over the fruit at the table.',
    ],
  },
];
