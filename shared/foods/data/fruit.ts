import { CANNED, defineFoods, FROZEN } from '../defineFoods.ts';

const freshFruit = defineFoods(
  { category: 'produce', location: 'pantry', days: [4, 7, 240], pack: '1 pcs', art: 'peach' },
  [
    {
      names: 'apples, eating apples, dessert apples',
      pack: '4 pcs',
      pieceGrams: 180,
      days: [21, 35, 240],
      art: 'red-apple',
      varieties: [
        'red apples, gala apples, royal gala apples, fuji apples, honeycrisp apples, pink lady apples, braeburn apples, red delicious apples, mcintosh apples, jazz apples, cox apples',
        {
          names:
            'green apples, granny smith apples, granny smiths, golden delicious apples, tart apples',
          art: 'green-apple',
        },
        { names: 'cooking apples, bramley apples, baking apples', art: 'green-apple' },
      ],
    },
    {
      names: 'pears, conference pears, bartlett pears, bosc pears, anjou pears, packham pears',
      pack: '4 pcs',
      pieceGrams: 180,
      days: [5, 10, 60],
      art: 'pear',
      varieties: ['asian pears, nashi pears', { names: 'canned pears', ...CANNED }],
    },
    {
      names: 'bananas, cavendish bananas',
      pack: '5 pcs',
      pieceGrams: 160,
      days: [5, 7, 75],
      art: 'banana',
    },
    { names: 'plantains, green plantains', days: [7, 5, 300], art: 'banana' },
    { names: 'avocados, hass avocados, avocado pears, avos', pieceGrams: 170, art: 'avocado' },
    {
      names: 'lemon juice, juice of lemon, juice of a lemon, meyer lemon juice',
      category: 'other',
      days: [450, 60, 360],
      pack: '250 ml',
      art: 'lemon',
      varieties: [
        {
          names:
            'lemons, lemon zest, zest of lemon, zest and juice of lemon, juice and zest of lemon, lemon zest and juice, lemon juice and zest, lemon rind, lemon peel',
          pieceGrams: 100,
          category: 'produce',
          location: 'fridge',
          pack: '1 pcs',
          days: [10, 21, 90],
        },
      ],
    },
    {
      names: 'lime juice, juice of lime, juice of a lime, key lime juice',
      category: 'other',
      days: [450, 60, 360],
      pack: '250 ml',
      art: 'lime',
      varieties: [
        {
          names:
            'limes, lime zest, zest of lime, zest and juice of lime, juice and zest of lime, lime zest and juice, lime juice and zest, lime rind, lime peel, key limes, key lime zest',
          pieceGrams: 65,
          category: 'produce',
          location: 'fridge',
          pack: '1 pcs',
          days: [10, 21, 90],
        },
      ],
    },
    {
      names:
        'oranges, navel oranges, valencia oranges, orange zest, zest of orange, zest and juice of orange, juice and zest of orange, orange zest and juice, orange juice and zest, orange rind, orange peel, orange segments',
      pack: '4 pcs',
      pieceGrams: 180,
      days: [10, 21, null],
      art: 'tangerine',
      varieties: [
        'blood oranges, blood orange zest',
        {
          names:
            'mandarins, mandarin oranges, clementines, satsumas, tangerines, easy peelers, tangelos, mandarin zest, clementine zest, tangerine zest',
          varieties: [{ names: 'canned mandarins, canned mandarin oranges', ...CANNED }],
        },
      ],
    },
    {
      names:
        'grapefruit, pink grapefruit, red grapefruit, ruby grapefruit, grapefruit zest, grapefruit peel',
      days: [10, 21, null],
      art: 'tangerine',
    },
    { names: 'pomelo', days: [10, 21, null], art: 'tangerine' },
    { names: 'yuzu', art: 'lemon' },
    { names: 'bergamot', art: 'lemon' },
    { names: 'kumquats', days: [4, 21, null], pack: '200 g', art: 'tangerine' },
    {
      names:
        'peaches, white peaches, yellow peaches, flat peaches, doughnut peaches, donut peaches',
      varieties: [
        'nectarines',
        { names: 'canned peaches', ...CANNED },
        { names: 'frozen peaches', ...FROZEN, pack: '450 g' },
      ],
    },
    {
      names: 'plums, damsons, greengages, red plums, black plums',
      pack: '6 pcs',
      pieceGrams: 70,
      art: 'plum',
    },
    { names: 'apricots', varieties: [{ names: 'canned apricots', ...CANNED }] },
    {
      names: 'mangoes, mangos',
      pieceGrams: 330,
      art: 'mango',
      varieties: [{ names: 'frozen mango', ...FROZEN, pack: '500 g' }],
    },
    {
      names: 'pineapple, pineapple rings',
      recipePack: '900 g',
      pieceGrams: 900,
      days: [2, 6, 300],
      art: 'pineapple',
      varieties: [
        { names: 'canned pineapple, crushed pineapple, pineapple tidbits', ...CANNED },
        { names: 'frozen pineapple', ...FROZEN, pack: '500 g' },
      ],
    },
    { names: 'kiwis, kiwifruit', days: [5, 14, null], art: 'kiwi-fruit' },
    {
      names: 'melon',
      days: [4, 10, 30],
      art: 'melon',
      varieties: [
        'cantaloupe, cantaloupe melon, rockmelon',
        'honeydew melon, honeydew, galia melon, crenshaw melon, casaba melon, canary melon',
        { names: 'watermelon', art: 'watermelon' },
      ],
    },
    { names: 'papaya, pawpaw, green papaya', art: 'mango' },
    {
      names: 'pomegranate',
      days: [7, 60, 300],
      art: 'red-apple',
      varieties: [
        {
          names: 'pomegranate seeds, pomegranate arils',
          location: 'fridge',
          days: [null, 4, 300],
          pack: '150 g',
        },
      ],
    },
    { names: 'figs, black figs', location: 'fridge', days: [1, 4, 300], art: 'plum' },
    { names: 'passion fruit', art: 'plum' },
    { names: 'quince', days: [10, 21, 240], art: 'pear' },
    { names: 'coconut', days: [7, 18, 180], art: 'coconut' },
    'persimmons, sharon fruit, kaki',
    'guavas',
    'breadfruit',
    'dragon fruit, pitaya',
    'star fruit, carambola',
    'feijoas',
    'custard apples, cherimoya',
    'prickly pears',
  ],
);

const softFruit = defineFoods(
  { category: 'produce', location: 'fridge', days: [1, 4, 300], pack: '200 g', art: 'raspberries' },
  [
    {
      names: 'berries, mixed berries, summer fruits, forest fruits, berry medley',
      art: 'blueberries',
      varieties: [
        {
          names: 'strawberries',
          pack: '400 g',
          art: 'strawberry',
          varieties: [{ names: 'frozen strawberries', ...FROZEN }],
        },
        {
          names: 'blueberries',
          days: [2, 10, 300],
          varieties: [{ names: 'frozen blueberries', ...FROZEN, pack: '400 g' }],
        },
        {
          names: 'raspberries, red raspberries',
          days: [1, 3, 300],
          art: 'raspberries',
          varieties: [{ names: 'frozen raspberries', ...FROZEN, pack: '350 g' }],
        },
        { names: 'blackberries, boysenberries, mulberries', art: 'raspberries' },
        {
          names: 'frozen berries, frozen mixed berries, frozen fruit, frozen summer fruits',
          ...FROZEN,
          pack: '500 g',
        },
      ],
    },
    { names: 'cranberries', days: [3, 30, 360], pack: '340 g' },
    'redcurrants',
    'blackcurrants',
    'gooseberries',
    'elderberries',
    'huckleberries',
    'lingonberries',
    'loganberries',
    'loquats',
    'rambutans',
    { names: 'açaí, açaí purée', ...FROZEN },
    'lychees',
    {
      names: 'cherries, sweet cherries, sour cherries, black cherries, tart cherries',
      pack: '400 g',
      art: 'cherries',
      varieties: [{ names: 'frozen cherries', ...FROZEN }],
    },
    {
      names: 'grapes',
      days: [1, 7, 30],
      pack: '500 g',
      art: 'grapes',
      varieties: ['red grapes, black grapes', 'green grapes, white grapes'],
    },
    { names: 'rhubarb', days: [1, 5, 300], pack: '400 g', art: 'celery' },
    { names: 'fruit salad, fruit, fruit cup, fruit pot', pack: '400 g', art: 'watermelon' },
  ],
);

const driedFruit = defineFoods(
  {
    category: 'other',
    location: 'pantry',
    days: [180, 360, null],
    pack: '250 g',
    art: 'raisins',
    contains: ['sulphite'],
  },
  [
    {
      names: 'dried fruit, mixed dried fruit, dried mixed fruit',
      varieties: [
        {
          names: 'raisins, dark raisins',
          pack: '500 g',
          contains: [],
          varieties: [
            { names: 'sultanas, golden raisins', contains: ['sulphite'] },
            'currants, zante currants',
          ],
        },
        { names: 'dates, medjool dates', contains: [] },
        { names: 'prunes, dried plums', contains: [] },
        { names: 'dried cranberries, craisins, sweetened dried cranberries', contains: [] },
        { names: 'dried cherries, dried tart cherries', contains: [] },
        { names: 'dried blueberries', contains: [] },
        { names: 'dried figs', contains: [] },
        'dried apricots',
        'dried mango',
        'dried apples',
        'dried pineapple',
        'goji berries',
        'barberries',
      ],
    },
    'candied peel, mixed peel, candied orange peel, candied fruit, candied lemon peel, candied citrus peel, candied citron',
    'glacé cherries, candied cherries, maraschino cherries, cocktail cherries',
    'crystallized ginger, crystallised ginger, candied ginger, stem ginger',
    { names: 'banana chips', contains: [] },
    {
      names:
        'desiccated coconut, shredded coconut, coconut flakes, flaked coconut, dried coconut, sweetened coconut, sweetened shredded coconut, sweetened flaked coconut, sweetened coconut flakes, coconut chips, coconut shavings',
      days: [365, 365, 365],
      art: 'coconut',
      contains: [],
    },
  ],
);

export const fruit = [...freshFruit, ...softFruit, ...driedFruit];
