import type { RecipeDefinition } from '../../definition.ts';

export const dessert: RecipeDefinition[] = [
  {
    id: 'cinnamon-tortilla-crisps',
    title: 'Cinnamon tortilla crisps',
    minutes: 20,
    servings: 2,
    artwork: 'crackers',
    required: [
      ['tortillas', 2, 'pcs'],
      ['sugar', 20, 'g'],
      ['cinnamon', 1, 'tsp'],
      ['oil', 1, 'tbsp'],
    ],
    steps: [
      'Heat the oven to 190°C (375°F). Brush both sides of the tortillas with the oil.',
      'Mix the sugar and cinnamon, sprinkle over and cut into wedges.',
      'Bake on a lined tray for 8 minutes, until golden. They crisp as they cool.',
    ],
  },
];
