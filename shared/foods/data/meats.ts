import { CANNED, defineFoods, FROZEN } from '../defineFoods.ts';

const MEAT = { category: 'meat', location: 'fridge', contains: ['meat'] } as const;
const COOKED = { days: [null, 4, 120] } as const;

const poultry = defineFoods({ ...MEAT, days: [null, 2, 270], pack: '600 g', art: 'poultry-leg' }, [
  {
    names: 'chicken, chicken meat, chicken parts, dark meat chicken, white meat chicken',
    varieties: [
      {
        names: 'chicken breasts, chicken fillets, chicken cutlets, chicken breast meat',
        pieceGrams: 200,
        art: 'chicken-breast',
        varieties: [
          { names: 'chicken tenders, chicken tenderloins, chicken mini fillets', pieceGrams: 50 },
          {
            names: 'frozen chicken breasts',
            ...FROZEN,
            days: [null, 2, 270],
            pack: '1 kg',
          },
        ],
      },
      { names: 'chicken thighs, chicken thigh cutlets', pieceGrams: 120 },
      'chicken drumsticks, drumsticks',
      'chicken legs, chicken leg quarters, chicken marylands',
      {
        names: 'whole chicken, roasting chicken, fryer chicken, broiler chicken, chook',
        days: [null, 2, 360],
        pack: '1.6 kg',
      },
      {
        names: 'frozen chicken, frozen whole chicken',
        ...FROZEN,
        days: [null, 2, 270],
        pack: '1.5 kg',
      },
    ],
  },
  {
    names:
      'cooked chicken, rotisserie chicken, roast chicken, roasted chicken, leftover chicken, cooked chicken breast, cooked chicken meat, rotisserie chicken meat',
    ...COOKED,
    varieties: [{ names: 'canned chicken', ...CANNED, pack: '280 g' }],
  },
  { names: 'chicken wings, wings, chicken drumettes', pack: '1 kg' },
  {
    names: 'turkey, turkey meat',
    varieties: [
      {
        names: 'turkey breast, turkey steaks, turkey cutlets, turkey crown',
        art: 'chicken-breast',
      },
      'turkey thighs, turkey legs, turkey drumsticks',
      { names: 'whole turkey', pack: '5 kg' },
    ],
  },
  { names: 'cooked turkey, leftover turkey, roast turkey', ...COOKED },
  { names: 'duck, duckling', days: [null, 2, 180], varieties: ['duck breasts', 'duck legs'] },
  'goose',
  { names: 'duck confit, confit duck, confit duck legs', days: [null, 7, 180] },
  'quail',
  'pheasant',
  'guinea fowl',
  'partridge',
  'pigeon, squab, wood pigeon',
  'grouse',
  'capon',
  'cornish hens, poussin, cornish game hens, rock cornish hens',
  'rabbit',
]);

const redMeats = defineFoods({ ...MEAT, days: [null, 4, 240], pack: '500 g', art: 'cut-of-meat' }, [
  {
    names: 'beef',
    varieties: [
      {
        names: 'steak, beef steak, frying steak, minute steak, cube steak',
        varieties: [
          'sirloin steak, sirloin, top sirloin, beef sirloin, top sirloin steak, beef sirloin steak, strip steak, new york strip, new york strip steak, porterhouse steak',
          'ribeye steak, ribeye, scotch fillet',
          'fillet steak, beef fillet, beef tenderloin, filet mignon, eye fillet, tenderloin steak',
          'rump steak, round steak, top round steak',
          'flank steak, skirt steak, bavette, hanger steak, flat iron steak',
          't-bone steak, t-bone',
        ],
      },
      'stewing beef, stew meat, beef stew meat, stew beef, braising steak, stewing steak, chuck steak, beef chuck, gravy beef, beef shin, beef shank, beef cheeks',
      {
        names:
          'beef roast, chuck roast, beef chuck roast, pot roast, beef joint, topside, silverside, rump roast, rib roast, prime rib, tri-tip, eye of round, top round, bottom round, round roast, standing rib roast, london broil',
        pack: '1.2 kg',
      },
      { names: 'brisket, beef brisket', pack: '1.2 kg' },
    ],
  },
  { names: 'beef short ribs, short ribs, beef ribs', art: 'meat-on-bone' },
  { names: 'oxtail', art: 'meat-on-bone' },
  {
    names: 'soup bones, beef bones, marrow bones, bone marrow, beef marrow bones',
    art: 'meat-on-bone',
  },
  {
    names: 'pork',
    contains: ['pork'],
    varieties: [
      'pork chops, pork loin chops, pork steaks, pork loin steaks, pork cutlets',
      'pork tenderloin, pork fillet, pork medallions',
      { names: 'pork loin, pork roast, pork loin roast, pork joint, pork leg', pack: '1.2 kg' },
      {
        names:
          'pork shoulder, pork butt, boston butt, pork shoulder roast, pork butt roast, picnic shoulder, pork shoulder butt',
        pack: '1.5 kg',
      },
      'pork belly',
    ],
  },
  {
    names:
      'pork ribs, ribs, spare ribs, baby back ribs, back ribs, pork spare ribs, pork back ribs, country-style ribs, st louis ribs, pork baby back ribs',
    pack: '1 kg',
    art: 'meat-on-bone',
    contains: ['pork'],
  },
  {
    names: 'lamb, mutton',
    varieties: [
      'lamb chops, lamb cutlets, lamb loin chops, lamb steaks, rack of lamb',
      { names: 'leg of lamb, lamb leg', pack: '1.8 kg', art: 'meat-on-bone' },
      'lamb shoulder, shoulder of lamb, lamb neck, stewing lamb',
      { names: 'lamb shanks', art: 'meat-on-bone' },
    ],
  },
  'veal, veal cutlets, veal chops, veal shanks',
  'venison, venison steak',
  'goat, goat meat',
  'bison',
  'kangaroo',
  {
    names: 'liver',
    days: [null, 2, 105],
    pack: '400 g',
    varieties: ['chicken livers', "beef liver, calf's liver", "lamb's liver, lamb liver"],
  },
  {
    names:
      'offal, giblets, kidneys, tripe, chicken giblets, turkey giblets, lamb kidneys, veal kidneys, ox kidney, chicken hearts',
    days: [null, 2, 105],
  },
]);

const groundMeats = defineFoods(
  { ...MEAT, days: [null, 2, 105], pack: '500 g', art: 'minced-meat' },
  [
    {
      names: 'ground meat, mince, minced meat',
      varieties: [
        'ground beef, beef mince, minced beef, ground chuck, ground sirloin, ground round, steak mince, hamburger meat, hamburger, ground beef chuck, ground steak, mince beef',
        { names: 'ground pork, pork mince, minced pork', contains: ['pork'] },
        { names: 'beef and pork mince, pork and beef mince, meatloaf mix', contains: ['pork'] },
        'ground lamb, lamb mince, minced lamb',
        'ground turkey, turkey mince, minced turkey, ground turkey breast',
        'ground chicken, chicken mince, minced chicken',
        'ground veal, veal mince',
        'ground bison',
        'ground venison, venison mince',
      ],
    },
    {
      names: 'beef burgers, burgers, burger patties, hamburger patties, beef patties, rissoles',
      art: 'hamburger',
      contains: ['meat', 'gluten', 'sulphite', 'allium'],
    },
    { names: 'meatballs, beef meatballs', contains: ['pork', 'gluten', 'egg', 'milk', 'allium'] },
    {
      names: 'sausages, bangers, snags, sausage links',
      days: [null, 2, 45],
      pack: '450 g',
      art: 'sausages',
      contains: ['pork', 'gluten', 'sulphite'],
      varieties: [
        'pork sausages, chipolatas, cumberland sausages, lincolnshire sausages, breakfast sausages, cocktail sausages, pork sausage links',
        'sausage meat, ground sausage, bulk sausage, bulk pork sausage, ground pork sausage',
        'bratwurst, brats',
        {
          names:
            'italian sausages, sweet italian sausages, hot italian sausages, spicy italian sausages',
          contains: ['pork', 'allium', 'nightshade'],
        },
        {
          names: 'smoked sausage, kielbasa, polish sausage, andouille, andouille sausage, kabanos',
          days: [null, 7, 45],
          contains: ['pork', 'allium', 'nightshade'],
        },
        { names: 'chicken sausages, turkey sausages', contains: ['meat', 'gluten', 'sulphite'] },
        { names: 'beef sausages', contains: ['meat', 'gluten', 'sulphite'] },
        { names: 'merguez, lamb sausages', contains: ['meat', 'allium', 'nightshade'] },

        {
          names: 'vegetarian sausages, veggie sausages, vegan sausages, plant-based sausages',
          category: 'other',
          contains: ['soy', 'gluten', 'allium'],
        },
      ],
    },
    {
      names: 'hot dogs, frankfurters, franks, wieners',
      days: [null, 14, 45],
      pack: '450 g',
      art: 'hot-dog',
      contains: ['pork', 'allium', 'nightshade'],
    },
    {
      names: 'black pudding, blood sausage, white pudding',
      days: [null, 10, 60],
      pack: '230 g',
      art: 'sausages',
      contains: ['pork', 'gluten', 'allium'],
    },
    { names: 'haggis', contains: ['meat', 'gluten', 'allium'] },
  ],
);

const curedMeats = defineFoods(
  { ...MEAT, days: [null, 7, 45], pack: '150 g', art: 'sliced-ham', contains: ['pork'] },
  [
    {
      names:
        'bacon, streaky bacon, back bacon, bacon rashers, rashers, rashers bacon, middle bacon, applewood smoked bacon',
      days: [null, 7, 30],
      pack: '300 g',
      art: 'bacon',
      varieties: [
        'pancetta',
        'lardons, bacon lardons',
        'guanciale',
        'canadian bacon',

        { names: 'turkey bacon', contains: ['meat'] },
      ],
    },
    { names: 'salt pork, fatback', days: [null, 30, 120], art: 'bacon' },
    { names: 'bacon bits', location: 'pantry', days: [180, 42, null], pack: '80 g', art: 'bacon' },
    {
      names: 'ham, leg ham, black forest ham, ham steak, country ham, virginia ham',
      pack: '200 g',
      varieties: [
        'honey ham, honey roast ham',

        {
          names: 'prosciutto, parma ham, serrano ham, prosciutto di parma, jamón, speck',
          days: [null, 30, 30],
          pack: '85 g',
        },
      ],
    },
    // Gammon is sold raw, so it cannot stand in for ham.
    {
      names:
        'gammon, gammon steaks, gammon joint, ham hocks, ham joint, ham bone, ham shank, ham knuckle',
      pack: '750 g',
      art: 'meat-on-bone',
    },
    {
      names: 'salami, genoa salami, soppressata, saucisson',
      days: [null, 18, 45],
      contains: ['pork', 'allium'],
    },
    { names: 'pepperoni', days: [null, 18, 45], contains: ['pork', 'allium', 'nightshade'] },
    {
      names: 'chorizo, chorizo sausage, cooking chorizo',
      days: [null, 14, 45],
      pack: '225 g',
      art: 'sausages',
      contains: ['pork', 'allium', 'nightshade'],
    },
    { names: "'nduja", days: [null, 30, 90], contains: ['pork', 'nightshade'] },
    'capicola, coppa, capocollo',
    { names: 'mortadella', contains: ['pork', 'tree_nut'] },
    {
      names: 'chinese sausage, lap cheong',
      days: [null, 90, 180],
      art: 'sausages',
      contains: ['pork', 'soy', 'gluten'],
    },
    'deli meat, lunch meat, cold cuts, bologna, baloney, devon, charcuterie',
    { names: 'deli turkey, sliced turkey, smoked turkey, turkey slices', contains: ['meat'] },
    { names: 'roast beef', days: [null, 4, 45], contains: ['meat'] },
    { names: 'pastrami, bresaola', contains: ['meat'] },
    { names: 'corned beef, salt beef', pack: '340 g', contains: ['meat'] },
    { names: 'pulled pork', ...COOKED, pack: '400 g', contains: ['pork', 'allium', 'nightshade'] },
    {
      names: 'pâté, liver pâté, chicken liver pâté, liverwurst',
      contains: ['pork', 'milk', 'egg', 'allium'],
    },
    { names: 'luncheon meat, spam, canned ham', ...CANNED, pack: '340 g' },
    {
      names: 'beef jerky, jerky, biltong',
      category: 'other',
      location: 'pantry',
      days: [360, null, null],
      pack: '80 g',
      art: 'snack-bag',
      contains: ['meat', 'soy', 'gluten'],
    },
  ],
);

const meatAlternatives = defineFoods(
  {
    category: 'other',
    location: 'fridge',
    days: [null, 7, 150],
    pack: '400 g',
    art: 'tofu',
    contains: ['soy'],
  },
  [
    { names: 'tofu, bean curd, firm tofu', varieties: ['smoked tofu', 'tofu puffs, fried tofu'] },
    'silken tofu, soft tofu',
    { names: 'tempeh', pack: '200 g' },
    { names: 'seitan', pack: '225 g', contains: ['gluten', 'soy'] },
    { names: 'quorn, quorn mince, mycoprotein', pack: '300 g', contains: ['egg', 'gluten'] },
    {
      names:
        'plant-based mince, plant-based meat, vegan mince, veggie mince, vegetarian mince, soy mince, meatless crumbles, soy crumbles',
      art: 'minced-meat',
    },
    {
      names: 'textured vegetable protein, tvp, soy curls, soy chunks',
      location: 'pantry',
      days: [730, null, null],
    },
    {
      names: 'veggie burgers, vegan burgers, bean burgers, plant-based burgers, black bean burgers',
      pack: '225 g',
      art: 'hamburger',
      contains: ['soy', 'gluten', 'allium'],
    },
    { names: 'falafel', pack: '200 g', art: 'falafel', contains: ['allium'] },
  ],
);

export const meats = [...poultry, ...redMeats, ...groundMeats, ...curedMeats, ...meatAlternatives];
