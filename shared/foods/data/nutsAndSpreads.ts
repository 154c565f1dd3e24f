import { defineFoods } from '../defineFoods.ts';

const PANTRY = { category: 'other', location: 'pantry' } as const;

const nutsAndSeeds = defineFoods(
  { ...PANTRY, days: [180, 300, 540], pack: '200 g', art: 'almonds' },
  [
    {
      names: 'nuts, mixed nuts, ground nuts',
      contains: ['tree_nut', 'peanut'],
      varieties: [
        {
          names: 'peanuts, monkey nuts',
          art: 'peanuts',
          contains: ['peanut'],
          varieties: [{ names: 'honey roasted peanuts', contains: ['peanut', 'animal_product'] }],
        },
        {
          names: 'tree nuts',
          contains: ['tree_nut'],
          varieties: [
            'almonds, almond flakes, marcona almonds',
            'walnuts, black walnuts',
            'cashews, cashew nuts',
            'pecans, pecan nuts',
            'hazelnuts, filberts, cobnuts',
            'pistachios, pistachio nuts, pistachio kernels',
            'macadamias, macadamia nuts',
            'brazil nuts',
            { names: 'pine nuts, pine kernels, pignoli', days: [60, 90, 270], pack: '100 g' },
          ],
        },
      ],
    },
    {
      names: 'candied nuts, candied pecans, candied walnuts, sugared almonds',
      contains: ['tree_nut'],
    },
    { names: 'chestnuts, chestnut purée', art: 'chestnut', contains: ['tree_nut'] },
    {
      names: 'seeds, mixed seeds, seed mix',
      art: 'lentils',
      varieties: [
        'pumpkin seeds, pepitas, pumpkin seed kernels',
        'sunflower seeds, sunflower kernels, sunflower seed kernels',
        'hemp seeds, hemp hearts',
      ],
    },
    {
      names:
        'sesame seeds, sesame, white sesame seeds, black sesame seeds, white sesame, black sesame',
      days: [730, null, null],
      pack: '100 g',
      art: 'lentils',
      contains: ['sesame'],
    },
    { names: 'chia seeds, chia', days: [540, null, null], art: 'lentils' },
    {
      names: 'flaxseed, linseed, flax, flaxseed meal, flax meal, flax eggs',
      days: [365, 365, 365],
      art: 'lentils',
    },
    { names: 'poppy seeds', pack: '50 g', art: 'spice-jar' },
  ],
);

const spreads = defineFoods({ ...PANTRY, days: [365, 180, null], pack: '340 g', art: 'jam-jar' }, [
  {
    names: 'nut butter',
    art: 'nut-butter-jar',
    contains: ['tree_nut', 'peanut'],
    varieties: [
      { names: 'peanut butter, creamy peanut butter, peanut paste, pb', contains: ['peanut'] },
      { names: 'almond butter, creamy almond butter', contains: ['tree_nut'] },
      { names: 'cashew butter', contains: ['tree_nut'] },
      { names: 'sunflower seed butter, sunflower butter, sunbutter, seed butter', contains: [] },
    ],
  },
  {
    names: 'tahini, tahina, sesame paste, tahini paste, sesame butter',
    pack: '300 g',
    art: 'nut-butter-jar',
    contains: ['sesame'],
  },
  {
    names: 'chocolate hazelnut spread, nutella, chocolate spread, hazelnut spread',
    art: 'nut-butter-jar',
    contains: ['tree_nut', 'milk', 'soy'],
  },
  {
    names: 'cookie butter, biscoff spread, speculoos spread',
    art: 'nut-butter-jar',
    contains: ['gluten', 'soy'],
  },
  { names: 'coconut butter', art: 'coconut' },
  {
    names: 'jam, jelly, preserves, fruit spread, conserve, fruit preserves',
    varieties: [
      'strawberry jam, strawberry preserves, strawberry jelly',
      'raspberry jam, raspberry preserves',
      'apricot jam, apricot preserves',
      'blackcurrant jam',
      'blackberry jam',
      'blueberry jam',
      'cherry jam, cherry preserves',
      'peach jam, peach preserves',
      'fig jam',
      'grape jelly',
      'apple jelly',
      'plum jam, plum preserves',
      'quince jelly',
      'guava jelly, guava paste',
      'redcurrant jelly, currant jelly',
      'marmalade, orange marmalade',
    ],
  },
  'apple butter',
  'quince paste, membrillo',
  { names: 'lemon curd, lemon butter', contains: ['egg', 'milk'] },
  {
    names: 'yeast extract, marmite, vegemite',
    pack: '250 g',
    art: 'jar',
    contains: ['gluten', 'celery'],
  },
  {
    names: 'marshmallow fluff, marshmallow creme, marshmallow cream',
    days: [105, null, null],
    art: 'jar',
    contains: ['egg'],
  },
]);

const dips = defineFoods(
  {
    category: 'other',
    location: 'fridge',
    days: [null, 7, null],
    pack: '200 g',
    art: 'bowl-with-spoon',
    contains: ['allium'],
  },
  [
    { names: 'hummus, houmous, hommus, humous', contains: ['sesame', 'allium'] },
    {
      names: 'baba ganoush, baba ghanoush, moutabal',
      contains: ['sesame', 'allium', 'nightshade'],
    },
    {
      names: 'guacamole, guac',
      days: [null, 4, 105],
      art: 'avocado',
      contains: ['allium', 'nightshade'],
    },
    { names: 'tzatziki, tzatziki sauce, raita', contains: ['milk', 'allium'] },
    { names: 'taramasalata', contains: ['fish', 'gluten', 'allium'] },
    {
      names: 'dip, sour cream dip, onion dip, french onion dip, spinach dip',
      days: [null, 14, null],
      contains: ['milk', 'egg', 'allium'],
    },
    { names: 'cheese dip, queso, nacho cheese, pimento cheese', contains: ['milk', 'nightshade'] },
    {
      names: 'tapenade, olive tapenade',
      days: [270, 14, null],
      art: 'olive',
      contains: ['fish', 'allium'],
    },
    {
      names: 'salsa, tomato salsa, picante sauce, taco sauce',
      location: 'pantry',
      days: [365, 30, 60],
      pack: '300 g',
      art: 'jar',
      contains: ['allium', 'nightshade'],
      varieties: [
        'salsa verde, green salsa, tomatillo salsa',
        { names: 'pico de gallo, fresh salsa', location: 'fridge', days: [null, 6, null] },
      ],
    },
  ],
);

export const nutsAndSpreads = [...nutsAndSeeds, ...spreads, ...dips];
