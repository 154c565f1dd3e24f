import { defineFoods } from '../defineFoods.ts';

const PANTRY = { category: 'other', location: 'pantry' } as const;
const SPICY = ['nightshade', 'allium'] as const;
const SOY_SAUCE = ['soy', 'gluten'] as const;

const vinegars = defineFoods(
  { ...PANTRY, days: [730, null, null], pack: '500 ml', art: 'oil-bottle' },
  [
    {
      names: 'vinegar',
      varieties: [
        'white vinegar, distilled vinegar, distilled white vinegar, white distilled vinegar, spirit vinegar, pickling vinegar',
        { names: 'apple cider vinegar, cider vinegar, apple vinegar', contains: ['sulphite'] },
        {
          names: 'wine vinegar, fruit vinegar, raspberry vinegar',
          contains: ['sulphite'],
          varieties: [
            'red wine vinegar',
            'white wine vinegar, champagne vinegar, tarragon vinegar',
            'sherry vinegar',
            {
              names: 'balsamic vinegar, balsamic, white balsamic vinegar',
              art: 'dark-sauce-bottle',
            },
          ],
        },
        'rice vinegar, rice wine vinegar, seasoned rice vinegar, sushi vinegar',
        { names: 'malt vinegar', contains: ['gluten'] },
        { names: 'black vinegar, chinkiang vinegar', contains: ['gluten'] },
      ],
    },
    {
      names: 'balsamic glaze, balsamic reduction',
      pack: '250 ml',
      art: 'dark-sauce-bottle',
      contains: ['sulphite'],
    },
    { names: 'pomegranate molasses', pack: '250 ml', art: 'dark-sauce-bottle' },
  ],
);

const tableSauces = defineFoods(
  { ...PANTRY, days: [365, 180, null], pack: '400 g', art: 'red-sauce-bottle' },
  [
    { names: 'ketchup, tomato ketchup, catsup', pack: '500 g', contains: [...SPICY, 'celery'] },
    {
      names: 'mayonnaise, mayo, egg mayonnaise, kewpie mayonnaise, kewpie',
      days: [135, 60, null],
      art: 'jar',
      contains: ['egg', 'mustard'],
      varieties: [
        { names: 'vegan mayonnaise, egg-free mayonnaise, vegenaise', contains: ['mustard'] },
        { names: 'aioli, garlic mayonnaise, garlic aioli', contains: ['egg', 'mustard', 'allium'] },
        'salad cream, miracle whip',
      ],
    },
    {
      names: 'mustard',
      days: [540, 365, null],
      pack: '200 g',
      art: 'jar',
      contains: ['mustard'],
      varieties: [
        { names: 'dijon mustard, dijon', contains: ['mustard', 'sulphite'] },
        'wholegrain mustard, grainy mustard, seeded mustard, stone-ground mustard, coarse-grain mustard',
        'yellow mustard',
        'brown mustard, spicy brown mustard, spicy mustard, creole mustard',
        {
          names: 'english mustard, hot mustard, hot english mustard',
          contains: ['mustard', 'gluten'],
        },
        { names: 'honey mustard', contains: ['mustard', 'egg'] },
      ],
    },
    {
      names: 'barbecue sauce, bbq sauce',
      art: 'dark-sauce-bottle',
      contains: [...SPICY, 'mustard'],
    },
    {
      names: 'brown sauce, hp sauce, steak sauce',
      art: 'dark-sauce-bottle',
      contains: [...SPICY, 'gluten'],
    },
    {
      names: 'worcestershire sauce, worcestershire, worcester sauce',
      pack: '150 ml',
      art: 'dark-sauce-bottle',
      contains: ['fish', 'gluten', 'allium'],
    },
    {
      names:
        'hot sauce, chili sauce, hot pepper sauce, pepper sauce, hot chili sauce, red pepper sauce, louisiana hot sauce, red hot sauce, tabasco pepper sauce, habanero sauce',
      pack: '150 ml',
      contains: SPICY,
      varieties: [
        'tabasco, tabasco sauce',
        'sriracha, sriracha sauce, sriracha hot sauce',
        'peri-peri sauce, piri-piri sauce',
        'buffalo sauce, buffalo wing sauce',
        'sambal oelek, sambal, chili garlic sauce, chili paste, chili garlic paste, garlic chili sauce, red chili paste, calabrian chili paste',
      ],
    },
    { names: 'sweet chili sauce', pack: '300 ml', contains: SPICY },
    {
      names: 'tartar sauce, tartare sauce, remoulade',
      pack: '200 g',
      art: 'jar',
      contains: ['egg', 'mustard'],
    },
    { names: 'burger sauce, fry sauce, marie rose sauce', contains: [...SPICY, 'egg', 'mustard'] },
    { names: 'cocktail sauce', contains: SPICY },
    { names: 'horseradish, horseradish root', pack: '150 g', art: 'jar' },
    {
      names: 'horseradish sauce, creamed horseradish, horseradish cream',
      pack: '180 g',
      art: 'jar',
      contains: ['egg', 'milk', 'mustard'],
    },
    { names: 'wasabi, wasabi paste', pack: '45 g', contains: ['mustard'] },
    { names: 'mint sauce, mint jelly', pack: '180 g', art: 'jar' },
    { names: 'cranberry sauce, cranberry jelly', days: [730, 14, null], art: 'jam-jar' },
    {
      names: 'chutney',
      pack: '300 g',
      art: 'jar',
      contains: ['allium'],
      varieties: [
        'mango chutney',
        'onion chutney, caramelized onion chutney, onion jam',
        { names: 'tomato chutney, tomato relish, chili jam', contains: SPICY },
        { names: 'branston pickle, sandwich pickle', contains: ['allium', 'gluten', 'sulphite'] },
      ],
    },
    {
      names: 'relish, pickle relish, sweet relish, sweet pickle relish, dill relish',
      pack: '300 g',
      art: 'jar',
      contains: ['mustard'],
    },
    { names: 'piccalilli', art: 'jar', contains: ['mustard', 'gluten', 'allium'] },
    { names: 'lime pickle, mango pickle', art: 'jar', contains: ['mustard', 'nightshade'] },
    {
      names: 'salad dressing, dressing',
      days: [270, 60, null],
      pack: '350 ml',
      art: 'oil-bottle',
      contains: ['mustard', 'allium'],
      varieties: [
        {
          names:
            'vinaigrette, french dressing, italian dressing, italian salad dressing, balsamic vinaigrette, balsamic dressing, vinaigrette dressing, oil and vinegar dressing, red wine vinaigrette, greek dressing, lemon vinaigrette',
          contains: ['mustard', 'allium', 'sulphite'],
        },
        {
          names: 'ranch dressing, ranch, ranch salad dressing',
          contains: ['milk', 'egg', 'allium'],
        },
        {
          names: 'caesar dressing, caesar salad dressing',
          contains: ['milk', 'egg', 'fish', 'mustard', 'allium'],
        },
        { names: 'blue cheese dressing', contains: ['milk', 'egg'] },
        {
          names: 'thousand island dressing, thousand island, russian dressing',
          contains: [...SPICY, 'egg', 'mustard'],
        },
      ],
    },
  ],
);

const asianSauces = defineFoods(
  { ...PANTRY, days: [630, 180, null], pack: '250 ml', art: 'dark-sauce-bottle' },
  [
    {
      names: 'soy sauce, soya sauce, shoyu, light soy sauce, nama shoyu, all-purpose soy sauce',
      days: [1095, 365, null],
      contains: SOY_SAUCE,
      varieties: [
        'dark soy sauce',
        {
          names: 'tamari, gluten-free soy sauce, tamari sauce, tamari soy sauce, liquid aminos',
          contains: ['soy'],
        },
        { names: 'coconut aminos', contains: [] },
      ],
    },
    { names: 'kecap manis, sweet soy sauce, ketjap manis', contains: SOY_SAUCE },
    { names: 'fish sauce, nam pla, nuoc mam', contains: ['fish'] },
    { names: 'oyster sauce', contains: [...SOY_SAUCE, 'mollusc'] },
    { names: 'hoisin sauce, hoisin', contains: [...SOY_SAUCE, ...SPICY, 'sesame'] },
    { names: 'teriyaki sauce, teriyaki, teriyaki marinade', contains: [...SOY_SAUCE, 'allium'] },
    { names: 'stir-fry sauce', contains: [...SOY_SAUCE, 'allium', 'sesame'] },
    {
      names: 'black bean sauce, black bean paste, black bean garlic sauce, fermented black beans',
      contains: [...SOY_SAUCE, 'allium'],
    },
    { names: 'ponzu, ponzu sauce', contains: [...SOY_SAUCE, 'fish'] },
    { names: 'tonkatsu sauce, katsu sauce, okonomiyaki sauce', contains: [...SOY_SAUCE, ...SPICY] },
    { names: 'sweet and sour sauce', contains: SPICY },
    { names: 'plum sauce, duck sauce', contains: ['allium'] },
    { names: 'satay sauce, peanut sauce', contains: [...SOY_SAUCE, ...SPICY, 'peanut'] },
    { names: 'xo sauce', contains: [...SPICY, 'crustacean', 'mollusc', 'pork'] },
    'mirin, sweet rice wine',
    { names: 'browning sauce, gravy browning', pack: '150 ml' },
    {
      names: 'shaoxing wine, chinese cooking wine, rice wine, shaoxing rice wine',
      contains: ['gluten'],
    },
  ],
);

const cookingSauces = defineFoods(
  { ...PANTRY, days: [540, 14, 90], pack: '200 g', art: 'jar', contains: SPICY },
  [
    {
      names:
        'miso, miso paste, white miso, red miso, white miso paste, yellow miso, soybean paste, doenjang',
      location: 'fridge',
      days: [null, 365, null],
      pack: '300 g',
      contains: ['soy', 'gluten'],
    },
    {
      names: 'gochujang, gochujang paste, korean chili paste',
      days: [540, 365, null],
      contains: [...SOY_SAUCE, ...SPICY],
    },
    {
      names: 'doubanjiang, chili bean paste, chili bean sauce',
      contains: [...SOY_SAUCE, 'nightshade'],
    },
    {
      names: 'chili crisp, crispy chili oil, chili crunch',
      contains: [...SPICY, 'soy', 'sesame', 'peanut'],
    },
    { names: 'shrimp paste, belacan', contains: ['crustacean'] },
    {
      names: 'tamarind paste, tamarind, tamarind concentrate, tamarind pulp',
      days: [270, 180, 365],
      contains: [],
    },
    { names: 'ginger garlic paste, garlic ginger paste', contains: ['allium'] },
    {
      names: 'curry paste',
      contains: [...SPICY, 'mustard'],
      varieties: [
        {
          names: 'thai curry paste',
          contains: [...SPICY, 'crustacean'],
          varieties: [
            'red curry paste, thai red curry paste',
            'green curry paste, thai green curry paste',
            'yellow curry paste, massaman curry paste, panang curry paste',
            'laksa paste, tom yum paste',
          ],
        },
        'tikka paste, tikka masala paste, tandoori paste, madras paste, korma paste, rogan josh paste',
      ],
    },
    {
      names: 'curry sauce, simmer sauce, tikka masala sauce, butter chicken sauce',
      days: [540, 4, 90],
      pack: '450 g',
      contains: [...SPICY, 'milk', 'mustard'],
      varieties: [{ names: 'korma sauce', contains: [...SPICY, 'milk', 'tree_nut'] }],
    },
    { names: 'curry roux, japanese curry', contains: [...SOY_SAUCE, ...SPICY, 'milk'] },
    'harissa, harissa paste, rose harissa, rose harissa paste',
    'jerk paste, jerk marinade',
    'chimichurri',
    { names: 'marinade', contains: [...SOY_SAUCE, ...SPICY] },
    'ajvar, red pepper paste',
    {
      names: 'demi-glace, veal demi-glace, chicken demi-glace, beef demi-glace, glace de viande',
      contains: ['meat', 'celery', 'allium'],
    },
    'sofrito',
    { names: 'enchilada sauce, red enchilada sauce, green enchilada sauce', pack: '400 g' },
    {
      names: 'mole, mole sauce, mole paste',
      contains: [...SPICY, 'peanut', 'tree_nut', 'sesame', 'gluten'],
    },
    { names: 'romesco, romesco sauce', contains: [...SPICY, 'tree_nut', 'gluten'] },
    {
      names: 'pesto, basil pesto, green pesto, pesto sauce, pesto genovese',
      days: [365, 7, 30],
      pack: '190 g',
      contains: ['tree_nut', 'milk', 'allium'],
      varieties: [
        { names: 'red pesto, sun-dried tomato pesto', contains: [...SPICY, 'tree_nut', 'milk'] },
      ],
    },
    {
      names: 'alfredo sauce, alfredo',
      days: [365, 4, 90],
      pack: '425 g',
      contains: ['milk', 'egg', 'allium'],
    },
    {
      names: 'white sauce, béchamel, béchamel sauce, cheese sauce',
      days: [365, 4, 90],
      pack: '450 g',
      contains: ['milk', 'gluten'],
    },
    {
      names: 'hollandaise sauce, hollandaise, béarnaise sauce, béarnaise',
      days: [365, 3, null],
      contains: ['milk', 'egg'],
    },
  ],
);

export const sauces = [...vinegars, ...tableSauces, ...asianSauces, ...cookingSauces];
