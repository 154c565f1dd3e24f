import { defineFoods, FROZEN } from '../defineFoods.ts';

const SAVORY = ['allium', 'nightshade'] as const;
const PASTRY = ['gluten', 'milk', 'egg'] as const;

const chilledMeals = defineFoods(
  {
    category: 'other',
    location: 'fridge',
    days: [null, 4, 75],
    pack: '400 g',
    art: 'casserole-dish',
  },
  [
    { names: 'leftovers', art: 'takeout-box' },
    { names: 'ready meal, microwave meal, prepared meal', art: 'bento-box' },
    {
      names: 'lasagna, lasagne, beef lasagna, beef lasagne',
      contains: [...PASTRY, ...SAVORY, 'meat', 'celery'],
    },
    {
      names: 'macaroni and cheese, mac and cheese, macaroni cheese',
      art: 'pasta-bowl',
      contains: ['gluten', 'milk'],
    },
    {
      names: 'spaghetti bolognese',
      art: 'spaghetti',
      contains: [...SAVORY, 'gluten', 'meat', 'celery'],
    },
    {
      names: "cottage pie, shepherd's pie",
      contains: [...SAVORY, 'gluten', 'milk', 'meat', 'celery'],
    },
    { names: 'fish pie', contains: [...SAVORY, 'gluten', 'milk', 'fish', 'crustacean'] },
    { names: 'chili con carne', art: 'pot-of-food', contains: [...SAVORY, 'meat'] },
    {
      names: 'beef stew, stew, casserole',
      art: 'pot-of-food',
      contains: [...SAVORY, 'meat', 'gluten', 'celery'],
    },
    { names: 'curry', art: 'curry-rice', contains: [...SAVORY, 'mustard'] },
    { names: 'meatloaf', contains: [...PASTRY, ...SAVORY, 'meat'] },
    { names: 'spanish rice, mexican rice', art: 'cooked-rice', contains: SAVORY },
    { names: 'pilau rice, rice pilaf, pilaf', art: 'cooked-rice', contains: ['allium'] },
    {
      names: 'chicken curry, chicken tikka masala, butter chicken',
      art: 'curry-rice',
      contains: [...SAVORY, 'meat', 'milk', 'tree_nut'],
    },
    {
      names: 'fried rice, egg fried rice',
      art: 'cooked-rice',
      contains: ['egg', 'soy', 'gluten', 'allium', 'sesame'],
    },
    { names: 'mashed potatoes, mash', art: 'potato', contains: ['milk', 'nightshade'] },
    {
      names: 'instant potatoes, instant mashed potatoes, potato flakes, instant mash',
      location: 'pantry',
      days: [375, null, null],
      art: 'potato',
      contains: ['nightshade', 'sulphite', 'milk'],
    },
    { names: 'quiche, quiche lorraine', art: 'pie', contains: [...PASTRY, 'pork', 'allium'] },
    {
      names:
        'meat pies, steak pie, chicken pie, chicken pot pie, pot pies, pasties, cornish pasties',
      pack: '1 pcs',
      art: 'pie',
      contains: [...PASTRY, ...SAVORY, 'meat'],
    },
    { names: 'pork pies', pack: '1 pcs', art: 'pie', contains: ['gluten', 'egg', 'pork'] },
    { names: 'sausage rolls', pack: '4 pcs', art: 'pie', contains: [...PASTRY, 'pork', 'allium'] },
    { names: 'scotch eggs', pack: '2 pcs', art: 'egg', contains: ['gluten', 'egg', 'pork'] },
    { names: 'samosas', pack: '4 pcs', art: 'dumpling', contains: [...SAVORY, 'gluten'] },
    { names: 'onion bhajis, pakoras', pack: '4 pcs', art: 'fritters', contains: SAVORY },
    { names: 'fried chicken', art: 'poultry-leg', contains: [...PASTRY, 'meat'] },
    {
      names: 'chicken kiev, chicken schnitzel, schnitzel, breaded chicken',
      art: 'chicken-breast',
      contains: [...PASTRY, 'meat', 'allium'],
    },
    {
      names: 'sandwich',
      days: [null, 2, null],
      pack: '1 pcs',
      art: 'sandwich',
      contains: ['gluten'],
    },
    {
      names: 'sushi, sushi rolls',
      days: [null, 1, null],
      pack: '200 g',
      art: 'sushi',
      contains: ['fish', 'soy', 'gluten', 'sesame'],
    },
  ],
);

const salads = defineFoods(
  {
    category: 'other',
    location: 'fridge',
    days: [null, 4, null],
    pack: '300 g',
    art: 'green-salad',
  },
  [
    { names: 'coleslaw, slaw', contains: ['egg', 'mustard', 'allium'] },
    { names: 'potato salad', contains: [...SAVORY, 'egg', 'mustard'] },
    { names: 'pasta salad, macaroni salad', contains: [...SAVORY, 'gluten', 'egg', 'mustard'] },
    { names: 'egg salad', contains: ['egg', 'mustard'] },
    { names: 'tuna salad', contains: ['fish', 'egg', 'mustard', 'celery'] },
    { names: 'chicken salad', contains: ['meat', 'egg', 'mustard', 'celery'] },
    { names: 'caesar salad, caesar salad kit', contains: [...PASTRY, 'fish', 'mustard', 'allium'] },
    { names: 'greek salad', contains: [...SAVORY, 'milk'] },
    { names: 'tabbouleh, tabouli', contains: [...SAVORY, 'gluten'] },
  ],
);

const frozenMeals = defineFoods({ ...FROZEN, pack: '500 g', art: 'french-fries' }, [
  {
    names: 'pizza',
    pack: '1 pcs',
    art: 'pizza',
    contains: [...SAVORY, 'gluten', 'milk'],
    varieties: [
      'cheese pizza, margherita pizza, pizza margherita',
      { names: 'pepperoni pizza', contains: [...SAVORY, 'gluten', 'milk', 'pork'] },
    ],
  },
  {
    names: 'french fries, fries, oven chips, frozen chips, potato wedges, oven fries',
    pack: '900 g',
    contains: ['nightshade'],
  },
  'sweet potato fries',
  {
    names: 'hash browns, tater tots, hash brown potatoes, potato gems, potato waffles',
    pack: '700 g',
    contains: ['nightshade'],
  },
  { names: 'onion rings', contains: ['gluten', 'allium'] },
  {
    names:
      'chicken nuggets, nuggets, chicken goujons, chicken dippers, popcorn chicken, chicken burgers',
    days: [null, 2, 60],
    art: 'poultry-leg',
    contains: ['meat', 'gluten'],
  },
  {
    names: 'dumplings, gyoza, potstickers, wontons, dim sum, dim sims',
    art: 'dumpling',
    contains: ['gluten', 'soy', 'sesame', 'pork', 'allium'],
  },
  { names: 'pierogi, pierogies', art: 'dumpling', contains: [...PASTRY, ...SAVORY] },
  { names: 'spring rolls', art: 'burrito', contains: ['gluten', 'soy', 'sesame', 'allium'] },
  { names: 'egg rolls', art: 'burrito', contains: ['gluten', 'soy', 'egg', 'pork', 'allium'] },
  {
    names: 'burritos',
    pack: '1 pcs',
    art: 'burrito',
    contains: [...SAVORY, 'gluten', 'milk', 'meat'],
  },
  { names: 'mozzarella sticks', art: 'fritters', contains: PASTRY },
  { names: 'yorkshire puddings', pack: '12 pcs', art: 'pie', contains: PASTRY },
  {
    names: 'frozen meal, frozen dinner, tv dinner, frozen entrée',
    pack: '350 g',
    art: 'bento-box',
  },
  {
    names: 'frozen waffles, eggo waffles',
    days: [null, 4, 90],
    pack: '10 pcs',
    art: 'waffle',
    contains: PASTRY,
  },
]);

const frozenDesserts = defineFoods(
  { ...FROZEN, days: [null, null, 180], pack: '1 l', art: 'ice-cream' },
  [
    {
      names: 'ice cream, gelato',
      contains: ['milk', 'egg'],
      varieties: [
        'vanilla ice cream, vanilla bean ice cream',
        'chocolate ice cream',
        'strawberry ice cream',
        { names: 'frozen yogurt', contains: ['milk'] },
      ],
    },
    {
      names: 'ice cream bars, ice cream sandwiches, choc ices',
      pack: '4 pcs',
      contains: ['milk', 'soy', 'gluten'],
    },
    'sorbet, lemon sorbet, mango sorbet',
    { names: 'sherbet', contains: ['milk'] },
    { names: 'ice pops, popsicles, ice lollies, icy poles', pack: '6 pcs' },
    { names: 'ice, ice cubes', pack: '2 kg', art: 'ice' },
  ],
);

export const preparedFoods = [...chilledMeals, ...salads, ...frozenMeals, ...frozenDesserts];
