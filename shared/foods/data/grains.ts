import { defineFoods } from '../defineFoods.ts';

const GRAIN = { category: 'grain', location: 'pantry', pack: '500 g' } as const;
const FRESH = { location: 'fridge', days: [null, 3, 60] } as const;

const wholeGrains = defineFoods({ ...GRAIN, days: [365, null, null], art: 'sheaf-of-rice' }, [
  {
    names: 'rice',
    days: [730, null, null],
    pack: '1 kg',
    art: 'cooked-rice',
    varieties: [
      {
        names: 'white rice',
        varieties: [
          'basmati rice, basmati, white basmati rice',
          'jasmine rice, fragrant rice',
          'long-grain rice, long-grain white rice, parboiled rice, converted rice',
        ],
      },
      {
        names:
          'brown rice, wholegrain rice, brown basmati rice, long-grain brown rice, short-grain brown rice',
        days: [365, null, null],
      },
      {
        names:
          'short-grain rice, medium-grain rice, short-grain white rice, pudding rice, calrose rice, medium-grain white rice',
        varieties: [
          'risotto rice, arborio rice, arborio, carnaroli rice',
          'paella rice, bomba rice',
          'sushi rice',
        ],
      },
      'sticky rice, glutinous rice, sweet rice',
      { names: 'instant rice, minute rice', days: [365, null, null], pack: '400 g' },
    ],
  },
  {
    names:
      'cooked rice, leftover rice, cooked white rice, cooked brown rice, cooked basmati rice, cooked jasmine rice, cooked long-grain rice, steamed rice, boiled rice',
    location: 'fridge',
    days: [null, 4, 180],
    pack: '400 g',
    art: 'cooked-rice',
    varieties: [
      {
        names:
          'microwave rice, ready rice, microwave basmati rice, microwave brown rice, microwave long-grain rice',
        location: 'pantry',
        days: [365, 3, null],
        pack: '250 g',
      },
    ],
  },
  'wild rice, wild rice blend',
  'black rice, red rice',
  { names: 'quinoa, white quinoa, red quinoa, tricolor quinoa', days: [730, null, null] },
  {
    names: 'couscous',
    contains: ['gluten'],
    varieties: ['pearl couscous, giant couscous, israeli couscous, fregola'],
  },
  {
    names: 'bulgur, bulgar, bulgur wheat, bulghur, bulgar wheat, burghul, cracked wheat',
    days: [270, null, null],
    contains: ['gluten'],
  },
  {
    names: 'barley, pearl barley, pearled barley, pot barley',
    days: [180, null, 360],
    contains: ['gluten'],
  },
  {
    names: 'farro, spelt, wheat berries, freekeh, rye berries, spelt berries, farro perlato',
    days: [180, null, 360],
    contains: ['gluten'],
  },
  { names: 'wheat bran, bran, wheat germ, oat bran', days: [180, null, 360], contains: ['gluten'] },
  'buckwheat, buckwheat groats, kasha',
  'millet',
  'amaranth',
  'sorghum',
  'teff',
  {
    names:
      'cornmeal, polenta, yellow cornmeal, white cornmeal, maize meal, grits, corn grits, blue cornmeal, hominy grits',
    days: [270, null, null],
    art: 'ear-of-corn',
  },
  {
    names: 'oats, rolled oats, porridge oats, oatmeal, porridge, oat flakes, oat groats',
    pack: '1 kg',
    art: 'porridge-bowl',
    contains: ['gluten'],
    varieties: [{ names: 'gluten-free oats, gluten-free rolled oats', contains: [] }],
  },
  {
    names: 'steel-cut oats, pinhead oatmeal, irish oats',
    art: 'porridge-bowl',
    contains: ['gluten'],
  },
]);

const cereals = defineFoods(
  { ...GRAIN, days: [270, null, null], art: 'cereal-box', contains: ['gluten'] },
  [
    {
      names: 'cereal, breakfast cereal',
      varieties: [
        'cornflakes, frosted flakes, frosties, cornflakes cereal, cornflake crumbs',
        'bran flakes, all-bran, raisin bran, bran cereal, special k',
        'wheat biscuits, weetabix, weet-bix, shredded wheat, shreddies',
        'puffed rice cereal, rice krispies, rice bubbles, crispy rice cereal, rice cereal, coco pops, puffed rice',
        'oat cereal, cheerios, toasted oat cereal',
        'chex, chex cereal, rice chex, corn chex',
      ],
    },
    {
      names: 'granola',
      days: [225, null, null],
      contains: ['gluten', 'tree_nut', 'animal_product'],
    },
    { names: 'muesli', contains: ['gluten', 'tree_nut'] },
    'cream of wheat, farina',
  ],
);

const pastaAndNoodles = defineFoods(
  { ...GRAIN, days: [730, null, null], art: 'dry-pasta', contains: ['gluten'] },
  [
    {
      names: 'pasta, pasta shapes',
      varieties: [
        {
          names: 'spaghetti, spaghetti pasta, spaghetti noodles, spaghettini',
          art: 'spaghetti',
          varieties: [
            'linguine, linguini, linguine pasta',
            'bucatini',
            'angel hair pasta, angel hair, capellini, vermicelli',
          ],
        },
        {
          names: 'tagliatelle, fettuccine, fettuccini, fettuccine pasta, pappardelle, egg pasta',
          contains: ['gluten', 'egg'],
        },
        'penne, penne pasta, penne rigate',
        'rigatoni, rigatoni pasta',
        'ziti, ziti pasta',
        'fusilli, rotini, fusilli pasta, rotini pasta, pasta spirals, spiral pasta, pasta twists',
        'macaroni, elbow macaroni, macaroni elbows, elbow pasta, macaroni pasta, cavatappi',
        'farfalle, bow tie pasta, pasta bows, farfalle pasta',
        'pasta shells, conchiglie, shell pasta, seashell pasta',
        'orecchiette',
        'orzo, orzo pasta, risoni',
        'ditalini, ditalini pasta, soup pasta, pastina',
        'gemelli',
        'casarecce',
        {
          names:
            'gluten-free pasta, gluten-free spaghetti, gluten-free penne, gluten-free fusilli, rice pasta, brown rice pasta, corn pasta, chickpea pasta, lentil pasta, red lentil pasta, gf pasta',
          contains: [],
        },
        { names: 'fresh pasta, fresh egg pasta', ...FRESH, contains: ['gluten', 'egg'] },
      ],
    },
    {
      names: 'cooked pasta, leftover pasta, cooked spaghetti, cooked macaroni, cooked penne',
      ...FRESH,
    },
    'lasagna sheets, lasagne sheets, lasagna noodles, lasagne noodles, no-boil lasagna noodles, no-cook lasagna noodles',
    'cannelloni, manicotti, cannelloni tubes',
    {
      names: 'filled pasta, stuffed pasta',
      ...FRESH,
      days: [null, 7, 60],
      pack: '300 g',
      contains: ['gluten', 'egg', 'milk'],
      varieties: ['tortellini, tortelloni, cheese tortellini', 'ravioli, cheese ravioli'],
    },
    { names: 'gnocchi, potato gnocchi', days: [90, 30, 60], contains: ['gluten', 'nightshade'] },
    {
      names: 'noodles, wheat noodles, stir-fry noodles',
      pack: '250 g',
      art: 'steaming-bowl',
      varieties: [
        {
          names:
            'egg noodles, wide egg noodles, chow mein noodles, lo mein noodles, hokkien noodles',
          contains: ['gluten', 'egg'],
        },
        {
          names:
            'rice noodles, rice vermicelli, vermicelli noodles, rice sticks, rice stick noodles, pad thai noodles, flat rice noodles, rice vermicelli noodles',
          contains: [],
        },
        {
          names: 'glass noodles, cellophane noodles, bean thread noodles, sweet potato noodles',
          contains: [],
        },
        {
          names:
            'instant noodles, ramen, instant ramen, two-minute noodles, 2-minute noodles, cup noodles, pot noodle',
          days: [270, null, null],
          pack: '85 g',
          contains: ['gluten', 'soy'],
        },
        {
          names: 'fresh noodles, fresh egg noodles, straight-to-wok noodles',
          ...FRESH,
          contains: ['gluten', 'egg'],
        },
        'ramen noodles',
        'udon noodles, udon',
        'soba noodles, soba, buckwheat noodles',
        'somen noodles, somen',
      ],
    },
    {
      names: 'shirataki noodles, konjac noodles',
      pack: '200 g',
      art: 'steaming-bowl',
      contains: [],
    },
    {
      names: 'rice paper, rice paper wrappers, rice paper sheets',
      pack: '200 g',
      art: 'flatbread',
      contains: [],
    },
    {
      names:
        'dumpling wrappers, wonton wrappers, gyoza wrappers, egg roll wrappers, spring roll wrappers, wonton skins',
      ...FRESH,
      days: [null, 7, 180],
      pack: '250 g',
      art: 'dumpling',
      contains: ['gluten', 'egg'],
    },
  ],
);

export const grains = [...wholeGrains, ...cereals, ...pastaAndNoodles];
