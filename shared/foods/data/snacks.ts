import { defineFoods } from '../defineFoods.ts';

const PANTRY = { category: 'other', location: 'pantry' } as const;

const savorySnacks = defineFoods(
  { ...PANTRY, days: [60, null, null], pack: '150 g', art: 'snack-bag' },
  [
    {
      names:
        'potato chips, crisps, chips, potato crisps, kettle chips, ready salted crisps, salt and vinegar crisps, salt and vinegar chips',
      contains: ['nightshade'],
      varieties: [
        {
          names: 'cheese and onion crisps, sour cream and onion chips',
          contains: ['nightshade', 'milk', 'allium'],
        },
        { names: 'pringles', contains: ['nightshade', 'gluten'] },
      ],
    },
    {
      names:
        'tortilla chips, corn chips, nacho chips, corn tortilla chips, tortilla strips, fritos',
      pack: '200 g',
      varieties: [
        { names: 'cheese tortilla chips, doritos', contains: ['milk', 'allium', 'nightshade'] },
      ],
    },
    { names: 'cheese puffs, cheetos, wotsits, twisties', contains: ['milk'] },
    'vegetable chips, veggie chips, vegetable crisps, veggie straws',
    'plantain chips',
    { names: 'pita chips, bagel chips', contains: ['gluten'] },
    {
      names: 'pretzels, pretzel sticks',
      days: [195, null, null],
      art: 'pretzel',
      contains: ['gluten'],
    },
    {
      names: 'popcorn, popped popcorn',
      art: 'popcorn',
      varieties: [
        { names: 'microwave popcorn, butter popcorn', days: [270, null, null], contains: ['milk'] },
        { names: 'popcorn kernels, popping corn', days: [730, null, null], pack: '500 g' },
      ],
    },
    { names: 'pork rinds, pork scratchings, pork crackling, chicharrones', contains: ['pork'] },
    { names: 'prawn crackers, shrimp chips', contains: ['crustacean'] },
    'poppadoms, papadums, pappadums',
    {
      names: 'trail mix, fruit and nut mix',
      days: [180, null, null],
      art: 'almonds',
      contains: ['peanut', 'tree_nut', 'milk', 'soy'],
    },
    { names: 'bombay mix', contains: ['peanut', 'nightshade'] },
    { names: 'seaweed snacks', pack: '20 g', contains: ['sesame'] },
    {
      names: 'crackers',
      days: [240, null, null],
      pack: '250 g',
      art: 'crackers',
      contains: ['gluten'],
      varieties: [
        'saltines, saltine crackers, cream crackers, water crackers, soda crackers, oyster crackers, wheat crackers, matzo',
        {
          names: 'butter crackers, ritz crackers, buttery crackers',
          contains: ['gluten', 'milk', 'soy'],
        },
        { names: 'cheese crackers, goldfish crackers, cheez-its', contains: ['gluten', 'milk'] },
        'crispbread, ryvita',
        'oatcakes',
        'breadsticks, grissini',
        { names: 'rice crackers', contains: ['soy'] },
      ],
    },
    { names: 'rice cakes, corn cakes', days: [240, null, null], art: 'crackers' },
  ],
);

const sweetSnacks = defineFoods(
  {
    ...PANTRY,
    days: [150, null, 300],
    pack: '250 g',
    art: 'cookie',
    contains: ['gluten', 'milk', 'egg'],
  },
  [
    {
      names: 'cookies, biscuits',
      varieties: [
        { names: 'chocolate chip cookies', contains: ['gluten', 'milk', 'egg', 'soy'] },
        {
          names:
            'chocolate biscuits, tim tams, chocolate digestives, chocolate cookies, chocolate wafers',
          contains: ['gluten', 'milk', 'soy'],
        },
        {
          names:
            'sandwich cookies, oreos, oreo cookies, chocolate sandwich cookies, custard creams, bourbon biscuits, creme-filled cookies',
          contains: ['gluten', 'milk', 'soy'],
        },
        {
          names: 'digestive biscuits, digestives, rich tea biscuits, marie biscuits',
          contains: ['gluten', 'milk'],
        },
        { names: 'graham crackers, graham cracker crumbs', contains: ['gluten', 'animal_product'] },
        { names: 'shortbread, shortbread cookies', contains: ['gluten', 'milk'] },
        'oatmeal cookies, oat biscuits, anzac biscuits, hobnobs',
        'gingersnaps, ginger nuts, ginger biscuits, gingerbread, gingersnap cookies',
        'wafers, vanilla wafers',
        'sugar cookies, butter cookies',
        'jaffa cakes',
        'fig rolls, fig bars',
        { names: 'biscotti, cantucci', contains: ['gluten', 'egg', 'tree_nut'] },
        { names: 'amaretti, amaretti cookies, macarons', contains: ['egg', 'tree_nut'] },
      ],
    },
    {
      names: 'ladyfingers, sponge fingers, savoiardi, boudoir biscuits, trifle sponges',
      contains: ['gluten', 'egg'],
    },
    {
      names: 'granola bars, cereal bars, muesli bars, snack bars, flapjacks, breakfast bars',
      days: [270, null, null],
      pack: '6 pcs',
      art: 'chocolate-bar',
      contains: ['gluten', 'milk', 'soy', 'tree_nut', 'peanut'],
    },
    {
      names: 'protein bars, energy bars',
      days: [270, null, null],
      pack: '1 pcs',
      art: 'chocolate-bar',
      contains: ['milk', 'soy', 'tree_nut', 'peanut'],
    },
    {
      names: 'toaster pastries, pop-tarts',
      days: [270, null, null],
      pack: '8 pcs',
      contains: ['gluten', 'soy', 'pork'],
    },
    {
      names: 'ice cream cones, waffle cones',
      pack: '12 pcs',
      art: 'ice-cream',
      contains: ['gluten', 'soy'],
    },
  ],
);

const confectionery = defineFoods(
  { ...PANTRY, days: [270, null, null], pack: '150 g', art: 'candy' },
  [
    'candy, sweets, lollies, lollipops, hard candy, boiled sweets, jelly beans, candy canes, peppermint candies, candy corn, gumdrops, sweeties',
    'mints, breath mints',
    'chewing gum, gum',
    'fruit snacks, fruit leather',
    'turkish delight',
    {
      names: 'gummy candy, gummies, gummy bears, wine gums, jelly babies, haribo',
      contains: ['pork'],
    },
    { names: 'marshmallows, miniature marshmallows', days: [365, null, null], contains: ['pork'] },
    { names: 'licorice, liquorice', contains: ['gluten'] },
    { names: 'toffee, fudge, caramels, butterscotch', contains: ['milk'] },
    { names: 'nougat', contains: ['egg', 'tree_nut'] },
    { names: 'halva, halvah', contains: ['sesame'] },
    {
      names: 'chocolates, chocolate truffles, pralines',
      art: 'chocolate-bar',
      contains: ['milk', 'soy', 'tree_nut'],
    },
    {
      names:
        "chocolate candy, m&m's, smarties, mini eggs, easter eggs, chocolate eggs, milk chocolate candies, chocolate kisses, candy-coated chocolate",
      art: 'chocolate-bar',
      contains: ['milk', 'soy'],
    },
    {
      names: 'candy bars, kit kat, twix, mars bars, maltesers',
      pack: '50 g',
      art: 'chocolate-bar',
      contains: ['milk', 'soy', 'gluten', 'egg'],
    },
    {
      names: 'peanut butter cups, peanut butter chips',
      art: 'chocolate-bar',
      contains: ['milk', 'soy', 'peanut'],
    },
  ],
);

export const snacks = [...savorySnacks, ...sweetSnacks, ...confectionery];
