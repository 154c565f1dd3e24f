import { CANNED, defineFoods, FROZEN } from '../defineFoods.ts';

const PRODUCE = { category: 'produce', location: 'fridge' } as const;

const alliums = defineFoods(
  { ...PRODUCE, days: [2, 10, 300], pack: '1 pcs', art: 'onion', contains: ['allium'] },
  [
    {
      names: 'onions',
      pack: '3 pcs',
      pieceGrams: 150,
      location: 'pantry',
      days: [30, 60, 300],
      varieties: [
        'yellow onions, brown onions, spanish onions, cooking onions',
        'red onions, purple onions',
        'white onions',
        'sweet onions, vidalia onions',
        { names: 'shallots, eschalots, banana shallots, echalion shallots', pieceGrams: 40 },
        { names: 'pearl onions, cipollini onions, button onions', pack: '300 g' },
        { names: 'frozen onions', ...FROZEN, pack: '500 g' },
      ],
    },
    {
      names:
        'spring onions, scallions, green onions, salad onions, green shallots, scallion greens, green onion tops, spring onion tops, bunching onions, scallion whites, scallion tops',
      days: [2, 7, 300],
      pack: '100 g',
      art: 'spring-onion',
    },
    {
      names:
        'garlic, garlic cloves, cloves garlic, cloves of garlic, garlic bulbs, bulb of garlic, bulb garlic, roasted garlic, elephant garlic',
      recipePack: '50 g',
      pieceGrams: 50,
      location: 'pantry',
      days: [30, 14, 30],
      art: 'garlic',
      varieties: [
        {
          names: 'garlic paste, garlic puree, jarred garlic',
          location: 'fridge',
          days: [300, 60, 180],
          pack: '100 g',
        },
      ],
    },
    { names: 'leeks', pieceGrams: 200, art: 'spring-onion' },
    {
      names: 'wild garlic, ramps, ramsons, garlic scapes',
      days: [1, 4, 180],
      pack: '50 g',
      art: 'herb',
    },
  ],
);

const roots = defineFoods(
  { ...PRODUCE, days: [5, 14, 300], pack: '500 g', art: 'root-vegetable' },
  [
    {
      names: 'potatoes, spuds, white potatoes, brushed potatoes, taters',
      pieceGrams: 200,
      location: 'pantry',
      days: [30, 14, 300],
      pack: '2 kg',
      art: 'potato',
      contains: ['nightshade'],
      varieties: [
        'baking potatoes, russet potatoes, russets, jacket potatoes, idaho potatoes, floury potatoes, starchy potatoes, maris piper potatoes, maris piper, king edward potatoes, roasting potatoes',
        {
          names:
            'new potatoes, baby potatoes, salad potatoes, waxy potatoes, fingerling potatoes, chat potatoes, charlotte potatoes, jersey royals, kipfler potatoes',
          days: [14, 14, 300],
          pack: '1 kg',
        },
        'red potatoes, desiree potatoes, red skinned potatoes',
        'yellow potatoes, gold potatoes, yukon gold potatoes, yukon golds, yukon potatoes',
      ],
    },
    { names: 'canned potatoes', ...CANNED, contains: ['nightshade'] },
    {
      names: 'sweet potatoes, yams, kumara, sweet pots',
      pieceGrams: 250,
      location: 'pantry',
      days: [18, 14, 300],
      pack: '1 kg',
      art: 'roasted-sweet-potato',
    },
    {
      names: 'carrots',
      pieceGrams: 80,
      days: [4, 21, 300],
      pack: '1 kg',
      art: 'carrot',
      varieties: [
        { names: 'baby carrots, carrot sticks, carrot batons, dutch carrots', pack: '450 g' },
        { names: 'frozen carrots', ...FROZEN },
      ],
    },
    { names: 'canned carrots', ...CANNED },
    { names: 'parsnips', days: [4, 18, 300], art: 'carrot' },
    {
      names: 'beets, beetroot, red beets, golden beets',
      varieties: [{ names: 'canned beets, canned beetroot', ...CANNED }],
    },
    'turnips',
    { names: 'rutabaga, swede, neeps', pack: '1 pcs' },
    { names: 'radishes, red radishes', days: [2, 12, null], pack: '200 g' },
    { names: 'daikon, mooli, daikon radish, white radish', pack: '1 pcs' },
    { names: 'celeriac, celery root', pack: '1 pcs', contains: ['celery'] },
    { names: 'kohlrabi', days: [2, 7, 300], pack: '1 pcs' },
    { names: 'jicama', pack: '1 pcs' },
    'jerusalem artichokes, sunchokes',
    { names: 'cassava, yuca, manioc', location: 'pantry', days: [7, 3, 45] },
    { names: 'taro, taro root, eddoes', location: 'pantry', days: [7, 3, null] },
    'lotus root',
    'salsify',
    'burdock root',
    'parsley root',
    {
      names: 'ginger, ginger root, root ginger, fresh ginger',
      days: [5, 21, 180],
      pack: '100 g',
      art: 'ginger-root',
      varieties: ['ginger paste, ginger puree'],
    },
    { names: 'galangal', pack: '100 g', art: 'ginger-root' },
    { names: 'fresh turmeric, turmeric root', pack: '100 g', art: 'ginger-root' },
  ],
);

const greens = defineFoods({ ...PRODUCE, days: [1, 5, null], pack: '200 g', art: 'leafy-green' }, [
  {
    names:
      'salad greens, salad, salad leaves, mixed greens, mixed leaves, mixed salad, green salad, salad mix, spring mix, mesclun, baby greens, leaf salad, baby leaf salad, bagged salad, garden salad, field greens, greens, leafy greens, lettuce mix, salad blend, lettuce blend, herb salad, rocket salad',
    art: 'green-salad',
    varieties: [
      {
        names: 'lettuce, lettuce leaves',
        days: [1, 7, null],
        pack: '1 pcs',
        art: 'leafy-green',
        varieties: [
          {
            names:
              'romaine lettuce, romaine, cos lettuce, cos, romaine hearts, hearts of romaine, romaine lettuce leaves',
            days: [1, 10, null],
          },
          { names: 'iceberg lettuce, iceberg', days: [1, 10, null] },
          'little gem lettuce, little gem, gem lettuce, baby gem',
          'butter lettuce, butterhead lettuce, bibb lettuce, boston lettuce, round lettuce, butterhead',
          'leaf lettuce, green leaf lettuce, red leaf lettuce, oak leaf lettuce',
        ],
      },
      { names: 'arugula, rocket, roquette, rocket leaves, arugula leaves', pack: '100 g' },
      { names: 'watercress', pack: '100 g' },
      { names: "lamb's lettuce, mâche, corn salad", pack: '100 g' },
      'frisée, curly endive',
    ],
  },
  {
    names: 'spinach, spinach leaves, leaf spinach',
    days: [1, 5, 300],
    pack: '250 g',
    varieties: [
      'baby spinach, baby spinach leaves, baby leaf spinach',
      { names: 'frozen spinach', ...FROZEN, pack: '500 g' },
    ],
  },
  {
    names: 'kale, curly kale, kale leaves',
    days: [1, 5, 300],
    varieties: ['cavolo nero, tuscan kale, lacinato kale, black kale, dinosaur kale'],
  },
  { names: 'chard, swiss chard, rainbow chard, silverbeet', days: [1, 7, 300] },
  { names: 'collard greens, collards, spring greens', days: [1, 4, 300] },
  { names: 'mustard greens', contains: ['mustard'] },
  'beet greens',
  'turnip greens',
  'dandelion greens',
  'escarole',
  'sorrel',
  'nettles',
  'purslane',
  'mizuna',
  'tatsoi',
  'amaranth greens, callaloo',
  {
    names:
      'edible flowers, nasturtiums, nasturtium flowers, violets, pansies, elderflowers, borage',
    pack: '20 g',
    art: 'herb',
  },
  {
    names: 'squash blossoms, zucchini flowers, courgette flowers, zucchini blossoms',
    pack: '50 g',
  },
  { names: 'soybean sprouts', contains: ['soy'] },
  'banana leaves',
  'nopales, cactus paddles',
  'fiddleheads, fiddlehead ferns',
  'water spinach, morning glory',
  { names: 'bok choy, pak choi, bok choi, pak choy, buk choy, choy sum', days: [1, 4, 300] },
  { names: 'endive, chicory, belgian endive, witlof', days: [1, 7, null], pack: '1 pcs' },
  { names: 'radicchio, treviso', days: [1, 14, null], pack: '1 pcs' },
  {
    names: 'cabbage, cabbage leaves',
    recipePack: '900 g',
    pieceGrams: 900,
    days: [3, 14, 300],
    pack: '1 pcs',
    art: 'cabbage',
    varieties: [
      'green cabbage, white cabbage',
      'red cabbage, purple cabbage',
      'savoy cabbage',
      'napa cabbage, chinese cabbage, chinese leaf, wombok',
      'pointed cabbage, sweetheart cabbage, hispi cabbage',
      {
        names: 'coleslaw mix, slaw mix, coleslaw blend, broccoli slaw, cabbage slaw',
        days: [null, 4, null],
        pack: '400 g',
      },
    ],
  },
  {
    names: 'brussels sprouts, brussel sprouts, sprouts',
    days: [1, 5, 300],
    pack: '500 g',
    art: 'cabbage',
    varieties: [{ names: 'frozen brussels sprouts', ...FROZEN }],
  },
  {
    names: 'bean sprouts, mung bean sprouts, bean shoots, sprouted beans, sprouted seeds',
    pack: '300 g',
    art: 'seedling',
  },
  {
    names:
      'microgreens, cress, salad cress, alfalfa sprouts, alfalfa, pea shoots, micro herbs, broccoli sprouts, radish sprouts, sunflower sprouts, pea tendrils, micro cress',
    pack: '50 g',
    art: 'seedling',
  },
]);

const nightshades = defineFoods(
  { ...PRODUCE, days: [3, 9, 210], pack: '1 pcs', art: 'bell-pepper', contains: ['nightshade'] },
  [
    {
      names: 'tomatoes, salad tomatoes, vine tomatoes, truss tomatoes, red tomatoes, toms',
      pieceGrams: 120,
      location: 'pantry',
      days: [7, 7, 60],
      pack: '500 g',
      art: 'tomato',
      varieties: [
        {
          names:
            'cherry tomatoes, grape tomatoes, baby plum tomatoes, cocktail tomatoes, cherry toms',
          days: [10, 7, 60],
          pack: '250 g',
        },
        'plum tomatoes, roma tomatoes',
        'beefsteak tomatoes, beef tomatoes',
      ],
    },
    { names: 'tomatillos, tomate verde, husk tomatoes', pack: '500 g', art: 'tomato' },
    {
      names:
        'bell peppers, peppers, capsicums, sweet peppers, sweet bell peppers, large pepper, medium pepper, small pepper, sliced pepper, diced pepper, chopped pepper',
      pieceGrams: 160,
      varieties: [
        'red bell peppers, red peppers, red capsicums, sweet red peppers, red sweet peppers, romano peppers, pointed peppers',
        'green bell peppers, green peppers, green capsicums, sweet green peppers',
        'yellow bell peppers, yellow peppers, yellow capsicums',
        'orange bell peppers, orange peppers',
        { names: 'frozen peppers, frozen bell peppers', ...FROZEN, pack: '500 g' },
      ],
    },
    {
      names: 'chilies, chillies, chili, chili peppers, hot peppers, hot chilies, hot chili peppers',
      days: [3, 10, 270],
      art: 'hot-pepper',
      varieties: [
        'red chilies, red chili peppers, fresno chilies, fresno peppers',
        'green chilies, green chili peppers',
        'jalapeños, jalapeño peppers, jalapeño chilies, jalapeño chili peppers',
        'serrano peppers, serranos, serrano chilies',
        "bird's eye chilies, thai chilies, bird chilies",
        'habaneros, habanero peppers, habanero chilies, scotch bonnets, scotch bonnet peppers, scotch bonnet chilies',
      ],
    },
    {
      names: 'poblano peppers, poblanos, poblano chilies, anaheim peppers, anaheim chilies',
      art: 'hot-pepper',
    },
    { names: 'padrón peppers, shishito peppers', pack: '150 g', art: 'hot-pepper' },
    { names: 'eggplant, aubergine, brinjal', pieceGrams: 350, days: [2, 6, 210], art: 'eggplant' },
  ],
);

const gourds = defineFoods({ ...PRODUCE, days: [3, 7, 300], pack: '1 pcs', art: 'cucumber' }, [
  {
    names:
      'cucumber, persian cucumber, lebanese cucumber, continental cucumber, kirby cucumber, hothouse cucumber, pickling cucumber, cukes',
    pieceGrams: 300,
    days: [2, 6, null],
  },
  {
    names: 'zucchini, courgette, zukes',
    pieceGrams: 200,
    varieties: ['summer squash, yellow squash, pattypan squash', 'marrow'],
  },
  {
    names: 'squash, winter squash',
    location: 'pantry',
    days: [28, 60, 300],
    art: 'pumpkin',
    varieties: [
      'butternut squash, butternut, butternut pumpkin',
      'pumpkin, sugar pumpkin, kent pumpkin',
      'acorn squash',
      'kabocha squash, kabocha',
      'delicata squash',
      'honeynut squash',
    ],
  },
  { names: 'spaghetti squash', location: 'pantry', days: [45, 14, 300], art: 'pumpkin' },
  'chayote, choko',
  'bitter melon, bitter gourd, karela',
]);

const mushrooms = defineFoods(
  { ...PRODUCE, days: [1, 5, 300], pack: '250 g', art: 'brown-mushroom' },
  [
    {
      names: 'mushrooms, mushroom caps, forest mushrooms, exotic mushrooms, shrooms',
      varieties: [
        'button mushrooms, white mushrooms, white button mushrooms, closed cup mushrooms, cup mushrooms',
        'chestnut mushrooms, cremini mushrooms, crimini mushrooms, cremini, baby bella mushrooms, brown mushrooms, swiss brown mushrooms',
        'portobello mushrooms, portobellos, portabella mushrooms, flat mushrooms, field mushrooms, portobello mushroom caps',
        'shiitake mushrooms, shiitakes, shiitake mushroom caps',
        'oyster mushrooms, king oyster mushrooms',
        'enoki mushrooms, enoki',
        'chanterelles, chanterelle mushrooms, girolles',
        'morels, morel mushrooms',
        'maitake mushrooms, maitake',
        { names: 'canned mushrooms', ...CANNED },
        { names: 'frozen mushrooms', ...FROZEN },
      ],
    },
    {
      names:
        'dried mushrooms, dried shiitake mushrooms, porcini, porcini mushrooms, wood ear mushrooms, ceps, cep mushrooms, black mushrooms, porcini powder, mushroom powder, dried morels, dried chanterelles',
      category: 'other',
      location: 'pantry',
      days: [540, null, null],
      pack: '30 g',
    },
    { names: 'truffles, black truffles, white truffles', days: [null, 7, 180], pack: '20 g' },
  ],
);

const otherVegetables = defineFoods(
  { ...PRODUCE, days: [1, 5, 300], pack: '250 g', art: 'pea-pod' },
  [
    {
      names: 'broccoli, broccoli crowns, calabrese',
      pieceGrams: 400,
      pack: '400 g',
      art: 'broccoli',
      varieties: [
        {
          names:
            'broccolini, tenderstem broccoli, tenderstem, purple sprouting broccoli, chinese broccoli, gai lan',
          pack: '200 g',
        },
        { names: 'frozen broccoli', ...FROZEN, pack: '500 g' },
      ],
    },
    { names: 'broccoli rabe, rapini, broccoli raab', art: 'broccoli' },
    {
      names: 'cauliflower, cauliflower steaks, cauli',
      pieceGrams: 700,
      pack: '1 pcs',
      art: 'cauliflower',
      varieties: ['romanesco', { names: 'frozen cauliflower', ...FROZEN, pack: '500 g' }],
    },
    { names: 'cauliflower rice, riced cauliflower', art: 'cauliflower' },
    {
      names:
        'celery, celery ribs, ribs celery, ribs of celery, celery sticks, sticks celery, sticks of celery, celery hearts, celery leaves',
      days: [2, 12, 300],
      pack: '450 g',
      art: 'celery',
      contains: ['celery'],
    },
    {
      names: 'fennel, fennel bulbs, bulb fennel, fennel fronds',
      days: [2, 7, 300],
      pack: '1 pcs',
      art: 'celery',
    },
    {
      names: 'asparagus, asparagus tips, green asparagus, white asparagus',
      days: [1, 4, 150],
      art: 'asparagus',
    },
    { names: 'artichokes, globe artichokes', days: [2, 10, null], pack: '1 pcs', art: 'cabbage' },
    {
      names:
        'green beans, string beans, french beans, fine beans, haricots verts, haricot verts, snap beans, long beans',
      varieties: [
        'runner beans',
        'wax beans',
        { names: 'frozen green beans', ...FROZEN, pack: '500 g' },
        { names: 'canned green beans', ...CANNED },
      ],
    },
    {
      names: 'peas, green peas, garden peas, frozen peas, petits pois, sweet peas, petite peas',
      ...FROZEN,
      pack: '750 g',
      varieties: [
        { names: 'fresh peas', ...PRODUCE, days: [1, 4, 240], pack: '250 g' },
        { names: 'canned peas, marrowfat peas', ...CANNED },
      ],
    },
    {
      names: 'snow peas, mangetout, pea pods',
      varieties: ['sugar snap peas, snap peas, sugar snaps'],
    },
    'fava beans, broad beans',
    'shell beans',
    { names: 'edamame, edamame beans, soybeans', ...FROZEN, pack: '400 g', contains: ['soy'] },
    {
      names:
        'corn, sweetcorn, corn kernels, sweetcorn kernels, kernel corn, yellow corn, white corn',
      ...CANNED,
      pack: '325 g',
      art: 'ear-of-corn',
      varieties: [
        'canned corn, canned sweetcorn',
        { names: 'frozen corn, frozen sweetcorn, frozen corn kernels', ...FROZEN, pack: '500 g' },
        {
          names:
            'corn on the cob, corn cobs, ears of corn, ears corn, fresh corn, sweetcorn cobs, cobettes',
          ...PRODUCE,
          days: [1, 3, 240],
          pack: '1 pcs',
        },
      ],
    },
    { names: 'baby corn, baby sweetcorn, frozen baby corn', art: 'ear-of-corn' },
    { names: 'okra, bhindi', days: [1, 3, 300] },
    { names: 'samphire, sea beans, marsh samphire', pack: '100 g', art: 'asparagus' },
    {
      names:
        'mixed vegetables, vegetables, veggies, veg, vegetable medley, root vegetables, green vegetables, soup vegetables, crudités',
      pack: '500 g',
      art: 'broccoli',
      varieties: [
        'stir-fry vegetables, stir-fry mix, stir-fry veg, vegetable stir-fry',
        {
          names:
            'frozen vegetables, frozen mixed vegetables, frozen veg, frozen veggies, peas and carrots, frozen stir-fry vegetables',
          ...FROZEN,
          pack: '750 g',
        },
      ],
    },
  ],
);

export const vegetables = [
  ...alliums,
  ...roots,
  ...greens,
  ...nightshades,
  ...gourds,
  ...mushrooms,
  ...otherVegetables,
];
