import type { RecipeDefinition } from '../../definition.ts';

export const dessert: RecipeDefinition[] = [
  {
    id: 'apple-crumble',
    title: 'Apple crumble',
    minutes: 55,
    servings: 6,
    artwork: 'pie',
    seasons: ['autumn', 'winter'],
    required: [
      ['apples', 6, 'pcs', 'peeled and sliced'],
      ['flour', 180, 'g'],
      ['butter', 110, 'g', 'cold, diced'],
      ['sugar', 120, 'g'],
      ['salt'],
    ],
    optional: [
      ['oats', 40, 'g'],
      ['cinnamon', 1, 'tsp'],
    ],
    steps: [
      'Heat the oven to 190°C (375°F). Toss the apples in a dish with a quarter of the sugar, any cinnamon and a splash of water.',
      'Rub the butter into the flour with a pinch of salt. Stir in the remaining sugar and any oats, and squeeze into clumps.',
      'Scatter over the fruit without pressing. Bake for 38 minutes, until golden with juice bubbling through.',
    ],
  },
  {
    id: 'bread-and-butter-pudding',
    title: 'Bread and butter pudding',
    minutes: 65,
    servings: 4,
    artwork: 'casserole-dish',
    seasons: ['autumn', 'winter'],
    required: [
      ['bread', 220, 'g', '6 slices, stale'],
      ['butter', 40, 'g', 'soft'],
      ['milk', 500, 'ml'],
      ['eggs', 3, 'pcs'],
      ['sugar', 60, 'g'],
    ],
    optional: [['raisins', 50, 'g']],
    steps: [
      'Heat the oven to 170°C (340°F). Spread the bread with the butter, cut into triangles and overlap in a dish, with any raisins underneath.',
      'Whisk the milk, eggs and most of the sugar. Pour over and soak for 15 minutes.',
      'Sprinkle with the remaining sugar. Bake for 35 minutes, until just set with crisp golden points.',
    ],
  },
  {
    id: 'berry-fool',
    title: 'Berry fool',
    minutes: 25,
    servings: 4,
    artwork: 'strawberry',
    seasons: ['summer'],
    required: [
      ['berries', 300, 'g'],
      ['whipping cream', 200, 'ml', 'cold'],
      ['yogurt', 150, 'g'],
      ['sugar', 45, 'g'],
    ],
    steps: [
      'Cook the berries and sugar over medium-high heat for 5 minutes, until jammy. Stand the pan in cold water to cool.',
      'Whip the cream until it just holds a soft peak, then fold in the yogurt.',
      'Ripple the fruit through with a few strokes and spoon into glasses.',
    ],
  },
  {
    id: 'baked-apples-with-raisins',
    title: 'Baked apples with raisins',
    minutes: 45,
    servings: 4,
    artwork: 'red-apple',
    seasons: ['autumn', 'winter'],
    required: [
      ['apples', 4, 'pcs'],
      ['raisins', 60, 'g'],
      ['sugar', 30, 'g'],
      ['water', 100, 'ml'],
    ],
    optional: [['cinnamon', 1, 'tsp']],
    steps: [
      'Heat the oven to 180°C (350°F). Core the apples and score the skin around their middles, so that they do not burst.',
      'Stand them in a snug dish. Pack with the raisins, sugar and any cinnamon, and pour the water around.',
      'Bake for 35 minutes, basting once, until soft right through. Serve with the syrup from the dish.',
    ],
  },
];
