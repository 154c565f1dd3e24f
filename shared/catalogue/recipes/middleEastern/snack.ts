import type { RecipeDefinition } from '../../definition.ts';

export const snack: RecipeDefinition[] = [
  {
    id: 'hummus',
    title: 'Hummus',
    minutes: 10,
    servings: 4,
    artwork: 'beans',
    isBatchFriendly: true,
    required: [
      ['chickpeas', 400, 'g', '1 can, drained'],
      ['tahini', 70, 'g'],
      ['lemons', 1, 'pcs'],
      ['garlic', 5, 'g', '1 clove'],
      ['water', 60, 'ml', 'very cold'],
      ['olive oil', 1, 'tbsp'],
      ['salt'],
    ],
    steps: [
      'Blend the tahini, garlic, most of the lemon juice and a big pinch of salt to a stiff paste.',
      'Add the chickpeas and blend for 3 minutes, trickling in the water, until pale and fluffy.',
      'Taste, adding the remaining lemon juice if it needs it. Swirl onto a plate and pool the olive oil in the middle.',
    ],
  },
  {
    id: 'chopped-cucumber-and-tomato-salad',
    title: 'Chopped cucumber and tomato salad',
    minutes: 10,
    servings: 2,
    artwork: 'cucumber',
    seasons: ['summer'],
    required: [
      ['cucumber', 1, 'pcs'],
      ['tomatoes', 360, 'g', '3 medium'],
      ['olive oil', 2, 'tbsp'],
      ['salt'],
      ['black pepper'],
    ],
    optional: [
      ['lemons', 0.5, 'pcs'],
      ['fresh herbs', 10, 'g', 'chopped'],
    ],
    steps: [
      'Dice the cucumber and tomatoes as small and evenly as you can, keeping the juices.',
      'Toss with the olive oil, salt, pepper and any lemon juice and herbs.',
      'Leave for 3 minutes and eat with a spoon.',
    ],
  },
  {
    id: 'crunchy-roasted-chickpeas',
    title: 'Crunchy roasted chickpeas',
    minutes: 40,
    servings: 2,
    artwork: 'beans',
    required: [['chickpeas', 400, 'g', '1 can, drained'], ['olive oil', 1, 'tbsp'], ['salt']],
    optional: [['smoked paprika', 1, 'tsp']],
    steps: [
      'Heat the oven to 200°C (400°F). Rub the chickpeas very dry in a towel and discard loose skins.',
      'Toss with the olive oil and roast for 30 minutes, shaking twice, until they rattle.',
      'Toss while hot with salt and any paprika. Eat the same day.',
    ],
  },
];
