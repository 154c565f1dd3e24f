import { defineFoods } from '../defineFoods.ts';

const ENRICHED = ['gluten', 'milk', 'egg'] as const;

const breads = defineFoods(
  {
    category: 'grain',
    location: 'pantry',
    days: [5, 10, 90],
    pack: '1 pcs',
    art: 'bread',
    contains: ['gluten'],
  },
  [
    {
      names:
        'bread, loaf, loaf of bread, bread loaf, loaf bread, sandwich bread, toast, toastie bread, country loaf, peasant bread, tin loaf, pullman loaf, texas toast',
      recipePack: '700 g',
      pieceGrams: 700,
      varieties: [
        'white bread, white loaf, white sandwich bread, bloomer',
        'whole wheat bread, wholemeal bread, brown bread, wheat bread, wholemeal loaf, wholegrain bread, multigrain bread, granary bread, seeded bread, seeded loaf, seven-grain bread, oat bread',
        'sourdough, sourdough bread, sourdough loaf',
        'rye bread, pumpernickel, pumpernickel bread',
        {
          names:
            'baguette, french bread, french stick, crusty bread, country bread, italian bread, rustic bread, baguette bread',
          recipePack: '300 g',
          pieceGrams: 300,
          days: [2, null, 90],
          art: 'baguette-bread',
        },
        {
          names: 'ciabatta, ciabatta bread, ciabatta rolls',
          recipePack: '300 g',
          pieceGrams: 300,
          days: [3, null, 90],
          art: 'baguette-bread',
        },
        { names: 'focaccia, focaccia bread', recipePack: '300 g', pieceGrams: 300 },
        { names: 'soda bread', contains: ['gluten', 'milk'] },
        { names: 'brioche, brioche bread, brioche loaf', contains: ENRICHED },
        { names: 'challah, challah bread, egg bread', contains: ['gluten', 'egg'] },
        { names: 'gluten-free bread, gluten-free loaf, gf bread', contains: ['egg'] },
      ],
    },
    {
      names:
        'bread rolls, rolls, buns, baps, dinner rolls, sandwich rolls, hoagie rolls, sub rolls, kaiser rolls, crusty rolls, white rolls, bread buns, submarine rolls',
      pack: '6 pcs',
      varieties: [
        { names: 'burger buns, hamburger buns, slider buns', contains: ['gluten', 'sesame'] },
        'hot dog buns, hot dog rolls',
        { names: 'brioche buns, brioche burger buns, brioche rolls', contains: ENRICHED },
        {
          names: 'potato rolls, potato buns, hawaiian rolls',
          contains: [...ENRICHED, 'nightshade'],
        },
      ],
    },
    {
      names: 'bagels',
      pack: '5 pcs',
      art: 'bagel',
      varieties: [{ names: 'sesame bagels, everything bagels', contains: ['gluten', 'sesame'] }],
    },
    {
      names: 'english muffins, breakfast muffins',
      days: [7, 14, 90],
      pack: '6 pcs',
      contains: ['gluten', 'milk'],
    },
    { names: 'crumpets', pack: '6 pcs', art: 'pancakes' },
    {
      names: 'tortillas, wraps, tortilla wraps, soft tacos',
      days: [21, 45, 180],
      pack: '8 pcs',
      art: 'flatbread',
      varieties: [
        'flour tortillas, wheat tortillas',
        {
          names: 'corn tortillas, white corn tortillas, yellow corn tortillas',
          pack: '12 pcs',
          contains: [],
        },
        { names: 'gluten-free tortillas, gluten-free wraps', contains: [] },
      ],
    },
    {
      names: 'taco shells, tostadas, tostada shells, hard taco shells',
      days: [180, null, null],
      pack: '12 pcs',
      art: 'taco',
      contains: [],
    },
    {
      names: 'flatbreads',
      pack: '4 pcs',
      art: 'flatbread',
      varieties: [
        {
          names: 'pita, pitta, pita bread, pitta bread, pita pockets, lebanese bread',
          pack: '6 pcs',
        },
        { names: 'naan, naan bread', pack: '2 pcs', contains: ['gluten', 'milk'] },
        'chapatis, roti, chapattis',
        { names: 'parathas', contains: ['gluten', 'milk'] },
        'lavash',
        'turkish bread, pide',
      ],
    },
    {
      names: 'garlic bread',
      location: 'fridge',
      days: [null, 5, 90],
      art: 'baguette-bread',
      contains: ['gluten', 'milk', 'allium'],
    },
    { names: 'cornbread', contains: ENRICHED },
    {
      names: 'raisin bread, fruit loaf, malt loaf, cinnamon raisin bread',
      contains: ['gluten', 'milk'],
    },
    { names: 'pizza bases, pizza crust', days: [30, 30, 90], pack: '2 pcs', art: 'pizza' },
    {
      names: 'breadcrumbs, white breadcrumbs, cracker meal, brown breadcrumbs',
      days: [180, null, 360],
      pack: '225 g',
      varieties: [
        'panko, panko breadcrumbs, panko crumbs',
        'matzo meal, matzo farfel, matzo cake meal',
        {
          names: 'seasoned breadcrumbs, italian breadcrumbs',
          contains: ['gluten', 'milk', 'allium'],
        },
        { names: 'fresh breadcrumbs, fresh white breadcrumbs', days: [3, 7, 90] },
      ],
    },
    { names: 'croutons', days: [165, null, null], pack: '140 g', contains: ['gluten', 'milk'] },
    {
      names:
        'stuffing, stuffing mix, cornbread stuffing mix, cornbread stuffing, bread stuffing, sage and onion stuffing',
      days: [315, null, null],
      pack: '170 g',
      contains: ['gluten', 'allium', 'celery'],
    },
  ],
);

const cakes = defineFoods(
  {
    category: 'grain',
    location: 'pantry',
    days: [4, 7, 120],
    pack: '1 pcs',
    art: 'shortcake',
    contains: ENRICHED,
  },
  [
    {
      names: 'cake, birthday cake',
      varieties: [
        'sponge cake, victoria sponge, pound cake, madeira cake',
        { names: 'chocolate cake', contains: [...ENRICHED, 'soy'] },
        { names: 'carrot cake', contains: [...ENRICHED, 'tree_nut'] },
        {
          names: 'fruit cake, christmas cake, christmas pudding, panettone',
          days: [90, 180, 360],
          contains: [...ENRICHED, 'tree_nut', 'sulphite'],
        },
        'banana bread',
        'lamingtons',
        'swiss roll',
      ],
    },
    { names: 'angel food cake', contains: ['gluten', 'egg'] },
    { names: 'cheesecake', location: 'fridge', days: [null, 5, 135] },
    { names: 'tiramisu', location: 'fridge', days: [null, 3, 90] },
    { names: 'trifle', location: 'fridge', days: [null, 3, null] },
    { names: 'éclairs, profiteroles, cream puffs', location: 'fridge', days: [null, 2, 90] },
    { names: 'muffins, blueberry muffins, chocolate muffins', pack: '4 pcs', art: 'cupcake' },
    { names: 'cupcakes, fairy cakes', pack: '6 pcs', art: 'cupcake' },
    { names: 'brownies', pack: '6 pcs', art: 'chocolate-bar' },
    { names: 'doughnuts, donuts', days: [2, 4, 90], art: 'doughnut' },
    { names: 'croissants, butter croissants', days: [3, 7, 60], pack: '4 pcs', art: 'croissant' },
    {
      names:
        'pastries, danish pastries, pains au chocolat, pain au chocolat, cinnamon rolls, cinnamon buns',
      art: 'croissant',
    },
    { names: 'scones, buttermilk biscuits', pack: '6 pcs' },
    { names: 'hot cross buns, teacakes', pack: '6 pcs', art: 'bread' },
    { names: 'pancakes, crêpes, pikelets', pack: '6 pcs', art: 'pancakes' },
    { names: 'french toast, eggy bread', location: 'fridge', days: [null, 3, 60], art: 'toast' },
    { names: 'waffles', pack: '8 pcs', art: 'waffle' },
    {
      names: 'fruit pie, apple pie, cherry pie, apple crumble',
      days: [2, 4, 240],
      art: 'pie',
    },
    { names: 'pumpkin pie', location: 'fridge', days: [null, 4, 45], art: 'pie' },
    {
      names: 'mince pies',
      days: [21, null, 240],
      pack: '6 pcs',
      art: 'pie',
      contains: [...ENRICHED, 'sulphite'],
    },
    {
      names: 'pecan pie',
      location: 'fridge',
      days: [null, 4, 45],
      art: 'pie',
      contains: [...ENRICHED, 'tree_nut'],
    },
    {
      names: 'meringues, meringue nests, pavlova',
      days: [90, null, null],
      pack: '8 pcs',
      contains: ['egg'],
    },
  ],
);

const doughs = defineFoods(
  {
    category: 'grain',
    location: 'fridge',
    days: [null, 10, 180],
    pack: '320 g',
    art: 'pie',
    contains: ['gluten', 'milk'],
  },
  [
    'puff pastry, puff pastry sheets, sheets puff pastry, all-butter puff pastry, butter puff pastry, rough puff pastry, puff pastry shells, puff pastry dough',
    'shortcrust pastry, pie crust, pie dough, pie shell, pastry, pastry case, pastry shell, tart shell, unbaked pie crust, unbaked pie shell, refrigerated pie crust, sweet pastry, sweet shortcrust pastry, dessert pastry, pastry dough, tart dough, pâte brisée, pie pastry, deep-dish pie crust, all-butter shortcrust pastry',
    'graham cracker crust, graham cracker pie crust',
    {
      names:
        'filo pastry, phyllo, filo, phyllo dough, phyllo pastry, filo dough, phyllo sheets, filo sheets',
      contains: ['gluten'],
    },
    {
      names: 'pizza dough, bread dough',
      days: [null, 4, 90],
      pack: '400 g',
      art: 'pizza',
      contains: ['gluten'],
    },
    'crescent rolls, crescent roll dough, biscuit dough, refrigerated biscuits, refrigerated crescent rolls, crescent dinner rolls',
    { names: 'cookie dough', art: 'cookie', contains: ENRICHED },
    {
      names: 'sourdough starter, levain, starter, mother starter',
      art: 'jar',
      contains: ['gluten'],
    },
  ],
);

export const bakery = [...breads, ...cakes, ...doughs];
