import { CANNED, defineFoods } from '../defineFoods.ts';

const DRIED = {
  category: 'grain',
  location: 'pantry',
  days: [540, null, null],
  pack: '500 g',
} as const;

const pulses = defineFoods({ ...CANNED, days: [1095, 4, 60], art: 'beans' }, [
  {
    names: 'canned beans, beans, mixed beans, bean mix',
    varieties: [
      'black beans, turtle beans, canned black beans',
      'kidney beans, red kidney beans, red beans, dark red kidney beans',
      {
        names: 'white beans',
        varieties: [
          'cannellini beans, cannellini, white kidney beans',
          'navy beans, haricot beans, great northern beans',
          'butter beans, lima beans',
          'flageolet beans',
        ],
      },
      'pinto beans',
      'borlotti beans, cranberry beans',
      'black-eyed peas, black-eyed beans',
      'adzuki beans, aduki beans',
      'pigeon peas, gungo peas',
    ],
  },
  'chickpeas, garbanzo beans, garbanzos, chana',
  { names: 'baked beans, beans in tomato sauce', contains: ['nightshade'] },
  { names: 'pork and beans', contains: ['pork', 'nightshade'] },
  { names: 'chili beans', contains: ['nightshade', 'allium'] },
  { names: 'refried beans', contains: ['allium'] },
  { names: 'lupini beans, lupin beans', contains: ['lupin'] },
  'mushy peas',
  {
    names: 'lentils',
    ...DRIED,
    days: [365, null, null],
    art: 'lentils',
    varieties: [
      'red lentils, masoor dal',
      'green lentils, brown lentils, puy lentils, french lentils, black lentils, beluga lentils',
      'dal, dhal, toor dal, moong dal, urad dal, chana dal, yellow lentils',
    ],
  },
  { names: 'canned lentils, cooked lentils', art: 'lentils' },
  {
    names: 'split peas, yellow split peas, green split peas, dried peas',
    ...DRIED,
    art: 'lentils',
  },
  {
    names: 'dried beans, dry beans',
    ...DRIED,
    varieties: [
      'dried black beans',
      'dried kidney beans',
      'dried pinto beans',
      'dried white beans, dried navy beans, dried cannellini beans',
      'mung beans',
    ],
  },
  { names: 'dried chickpeas', ...DRIED },
]);

const tomatoes = defineFoods({ ...CANNED, days: [450, 5, 60], contains: ['nightshade'] }, [
  {
    names:
      'canned tomatoes, tinned tomatoes, chopped tomatoes, diced tomatoes, crushed tomatoes, peeled tomatoes, stewed tomatoes, canned plum tomatoes, peeled plum tomatoes, san marzano tomatoes, petite diced tomatoes, fire-roasted tomatoes, diced tomatoes with green chilies, diced tomatoes and green chilies, rotel, canned cherry tomatoes, chopped toms, canned toms, tinned toms',
    varieties: [
      {
        names: 'passata, tomato passata, strained tomatoes, sieved tomatoes',
        pack: '500 g',
        art: 'jar',
      },
    ],
  },
  {
    names:
      'tomato paste, tomato purée, tomato concentrate, sun-dried tomato paste, sun-dried tomato purée, tom puree',
    days: [730, 7, 75],
    pack: '150 g',
  },
  {
    names:
      'pasta sauce, tomato sauce, marinara sauce, marinara, spaghetti sauce, tomato pasta sauce, tomato and basil sauce, arrabbiata sauce, napoletana sauce',
    days: [540, 5, 120],
    pack: '500 g',
    art: 'jar',
    contains: ['nightshade', 'allium'],
    varieties: [
      'pizza sauce',
      { names: 'vodka sauce', contains: ['nightshade', 'allium', 'milk'] },
      {
        names: 'bolognese sauce, meat sauce, ragù',
        contains: ['nightshade', 'allium', 'meat', 'celery'],
      },
    ],
  },
  {
    names:
      'sun-dried tomatoes, dried tomatoes, semi-dried tomatoes, sun-blushed tomatoes, sunblush tomatoes, oil-packed sun-dried tomatoes',
    days: [365, 180, null],
    pack: '280 g',
    art: 'jar',
    contains: ['nightshade', 'sulphite'],
  },
]);

const stocksAndSoups = defineFoods(
  { ...CANNED, days: [365, 4, 75], art: 'soup-bowl', contains: ['celery', 'allium'] },
  [
    {
      names: 'stock, broth, hot stock',
      pack: '1 l',
      varieties: [
        {
          names:
            'vegetable stock, vegetable broth, veg stock, veggie stock, mushroom stock, hot vegetable stock',
          varieties: [
            {
              names:
                'vegetable stock cubes, vegetable bouillon, vegetable bouillon cubes, vegetable stock powder, vegetable bouillon base, vegetable base, vegetable bouillon powder',
              pack: '10 pcs',
            },
          ],
        },
        {
          names:
            'chicken stock, chicken broth, turkey stock, hot chicken stock, chicken bone broth, brown chicken stock',
          contains: ['meat', 'celery', 'allium'],
          varieties: [
            {
              names:
                'chicken stock cubes, chicken bouillon, chicken bouillon cubes, chicken bouillon granules, chicken stock powder, chicken base, chicken bouillon powder, chicken soup base',
              pack: '10 pcs',
              contains: ['meat', 'celery', 'allium', 'gluten'],
            },
          ],
        },
        {
          names:
            'beef stock, beef broth, bone broth, veal stock, lamb stock, beef consommé, hot beef stock, brown stock, meat stock, game stock',
          contains: ['meat', 'celery', 'allium'],
          varieties: [
            {
              names:
                'beef stock cubes, beef bouillon, beef bouillon cubes, beef bouillon granules, oxo cubes',
              pack: '10 pcs',
              contains: ['meat', 'celery', 'allium', 'gluten'],
            },
          ],
        },

        {
          names: 'stock cubes, bouillon, bouillon cubes, stock pots, stock powder, bouillon powder',
          pack: '10 pcs',
          contains: ['celery', 'allium', 'gluten'],
        },
      ],
    },
    {
      names: 'fish stock, fumet, fish fumet',
      pack: '1 l',
      contains: ['fish', 'celery', 'allium'],
      varieties: [
        {
          names: 'seafood stock, shellfish stock',
          contains: ['fish', 'crustacean', 'mollusc', 'celery', 'allium'],
        },
      ],
    },
    { names: 'dashi, dashi stock, dashi powder', pack: '50 g', contains: ['fish'] },
    { names: 'clam juice', pack: '240 ml', contains: ['mollusc'] },
    {
      names: 'soup',
      days: [730, 4, 75],
      varieties: [
        {
          names: 'tomato soup, cream of tomato soup, condensed tomato soup',
          contains: ['nightshade', 'allium', 'milk', 'gluten'],
        },
        { names: 'french onion soup, onion soup', contains: ['allium', 'meat', 'gluten', 'milk'] },
        { names: 'miso soup', contains: ['soy', 'fish', 'allium'] },
        { names: 'vegetable soup, lentil soup', contains: ['celery', 'allium', 'nightshade'] },
        {
          names: 'minestrone, minestrone soup',
          contains: ['celery', 'allium', 'nightshade', 'gluten'],
        },
        {
          names: 'chicken soup, chicken noodle soup',
          contains: ['meat', 'celery', 'allium', 'gluten', 'egg'],
        },
        {
          names: 'mushroom soup, cream of mushroom soup, condensed cream of mushroom soup',
          contains: ['milk', 'gluten', 'allium'],
        },
        {
          names: 'cream of chicken soup, condensed cream of chicken soup',
          contains: ['meat', 'milk', 'gluten', 'allium'],
        },
        {
          names: 'cream of celery soup, condensed cream of celery soup',
          contains: ['celery', 'milk', 'gluten', 'allium'],
        },
        {
          names: 'potato soup, cream of potato soup, leek and potato soup',
          contains: ['milk', 'gluten', 'allium', 'nightshade'],
        },
        { names: 'pumpkin soup, butternut squash soup', contains: ['milk', 'celery', 'allium'] },
        {
          names: 'clam chowder',
          contains: ['mollusc', 'milk', 'gluten', 'celery', 'allium', 'nightshade', 'pork'],
        },
        {
          names:
            'cheese soup, cheddar cheese soup, condensed cheddar cheese soup, broccoli cheddar soup',
          contains: ['milk', 'gluten', 'allium'],
        },
      ],
    },
    {
      names: 'onion soup mix, french onion soup mix',
      pack: '55 g',
      contains: ['allium', 'gluten', 'soy'],
    },
    {
      names:
        'gravy, gravy granules, gravy mix, gravy powder, brown gravy, chicken gravy, beef gravy, turkey gravy, brown gravy mix, chicken gravy mix, au jus',
      pack: '190 g',
      contains: ['gluten', 'soy', 'meat', 'allium'],
    },
  ],
);

const otherCannedFoods = defineFoods(CANNED, [
  {
    names: 'coconut milk',
    pack: '400 ml',
    art: 'coconut',
    varieties: ['coconut cream, creamed coconut'],
  },
  { names: 'cream of coconut, coconut condensed milk, condensed coconut milk', art: 'coconut' },
  'pumpkin purée, canned pumpkin, solid pack pumpkin',
  'creamed corn, cream-style corn',
  'hominy',
  'hearts of palm',
  'jackfruit',
  {
    names:
      'artichoke hearts, canned artichokes, marinated artichokes, marinated artichoke hearts, artichoke bottoms',
    art: 'jar',
  },
  { names: 'water chestnuts', pack: '225 g' },
  { names: 'bamboo shoots', pack: '225 g' },
  'fruit cocktail, canned fruit',
  { names: 'applesauce, apple purée', days: [450, 10, 300], art: 'jar' },
  {
    names: 'fruit purée, coulis, fruit compote, compote',
    art: 'jar',
    varieties: [
      'raspberry purée, raspberry coulis, raspberry sauce',
      'strawberry purée, strawberry coulis, strawberry sauce',
      'mango purée, mango pulp',
    ],
  },
  'pie filling, cherry pie filling, apple pie filling, pumpkin pie filling, blueberry pie filling',
  { names: 'canned spaghetti, spaghetti hoops', contains: ['gluten', 'nightshade'] },
]);

const pickles = defineFoods({ ...CANNED, days: [365, 60, null], pack: '340 g', art: 'jar' }, [
  {
    names: 'olives, stuffed olives, marinated olives',
    art: 'olive',
    varieties: [
      'black olives, kalamata olives, kalamatas, niçoise olives, gaeta olives',
      'green olives, castelvetrano olives, pimento-stuffed olives, manzanilla olives, cerignola olives, queen olives',
    ],
  },
  { names: 'capers, caperberries', pack: '100 g' },
  {
    names:
      'pickles, gherkins, dill pickles, cornichons, pickled cucumbers, sweet pickles, bread and butter pickles',
    art: 'cucumber',
    contains: ['mustard'],
  },
  {
    names: 'pickled onions, cocktail onions, pickled red onions',
    contains: ['allium', 'sulphite'],
  },
  'pickled beets, pickled beetroot',
  'pickled ginger, sushi ginger',
  'preserved lemons',
  'pickled vegetables',
  'pickled red cabbage, pickled cabbage',
  'pickled radish, pickled daikon',
  'umeboshi',
  { names: 'pickle brine, pickle juice, dill pickle juice', contains: ['mustard'] },
  { names: 'pickled walnuts', contains: ['tree_nut', 'gluten'] },
  { names: 'black garlic', contains: ['allium'] },
  'vine leaves, grape leaves',
  {
    names:
      'pickled jalapeños, jarred jalapeños, pickled chilies, pickled jalapeño peppers, jalapeño rings, nacho jalapeños',
    contains: ['nightshade'],
  },
  {
    names: 'pepperoncini, banana peppers, pickled peppers, peperoncini',
    contains: ['nightshade', 'sulphite'],
  },
  {
    names:
      'roasted red peppers, roasted peppers, roasted red bell peppers, piquillo peppers, pimentos, pimientos',
    days: [365, 14, null],
    contains: ['nightshade'],
  },
  {
    names: 'canned green chilies, diced green chilies',
    days: [730, 4, 60],
    pack: '115 g',
    contains: ['nightshade'],
  },
  {
    names:
      'chipotles in adobo, chipotle paste, chipotles, chipotle peppers, chipotle chilies, chipotle peppers in adobo, chipotle peppers in adobo sauce, chipotle chilies in adobo, chipotle chilies in adobo sauce, adobo sauce',
    pack: '200 g',
    contains: ['nightshade', 'allium'],
  },
  { names: 'sauerkraut', art: 'cabbage' },
  {
    names: 'kimchi',
    category: 'other',
    location: 'fridge',
    days: [null, 180, null],
    contains: ['fish', 'crustacean', 'allium', 'nightshade'],
  },
]);

export const cannedFoods = [
  ...pulses,
  ...tomatoes,
  ...stocksAndSoups,
  ...otherCannedFoods,
  ...pickles,
];
