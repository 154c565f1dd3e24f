import { defineFoods } from '../defineFoods.ts';

const FRESH = {
  category: 'produce',
  location: 'fridge',
  days: [2, 10, 45],
  pack: '30 g',
  art: 'herb',
} as const;
const SPICE = {
  category: 'spice',
  location: 'pantry',
  pack: '45 g',
  recipePack: '20 tsp',
  art: 'spice-jar',
} as const;

const freshHerbs = defineFoods({ ...FRESH, days: [2, 7, 45] }, [
  {
    names: 'fresh herbs, herbs, soft herbs, fines herbes',
    varieties: [
      'parsley, flat-leaf parsley, curly parsley, parsley leaves, continental parsley, flat parsley, flat-leaf parsley leaves, leaf parsley',
      'cilantro, coriander, fresh coriander, coriander leaves, cilantro leaves, coriander root, coriander stems, coriander stalks, coriander sprigs, chinese parsley, fresh coriander leaves',
      {
        names: 'basil, basil leaves, sweet basil',
        days: [5, 7, 45],
        varieties: ['thai basil, thai basil leaves, holy basil'],
      },
      'mint, mint leaves, spearmint, peppermint',
      'dill, dill weed, dill fronds',
      { names: 'chives, garlic chives, chive flowers, chive blossoms', contains: ['allium'] },
      'tarragon, tarragon leaves',
      'chervil',
    ],
  },
  { names: 'lemongrass', days: [3, 10, 180], pack: '2 pcs' },
  'lime leaves, makrut lime leaves, kaffir lime leaves',
  'curry leaves',
  'lovage',
  'lemon balm',
  'lemon verbena',
  'epazote',
  'angelica',
  'shiso, shiso leaves, perilla leaves',
  'pandan leaves',
]);

/** A woody herb is dried unless its name says fresh. The fresh herb stands in for the dried one. */
const driedHerbs = defineFoods({ ...SPICE, days: [540, null, null], pack: '15 g' }, [
  {
    names: 'oregano, dried oregano, oregano leaves',
    varieties: [{ names: 'fresh oregano, fresh oregano leaves', ...FRESH }],
  },
  {
    names: 'thyme, dried thyme, thyme leaves',
    varieties: [
      {
        names: 'fresh thyme, fresh thyme leaves, thyme sprigs, sprigs thyme, lemon thyme',
        ...FRESH,
      },
    ],
  },
  {
    names: 'rosemary, dried rosemary, rosemary leaves',
    varieties: [
      {
        names: 'fresh rosemary, fresh rosemary leaves, rosemary sprigs, sprigs rosemary',
        ...FRESH,
      },
    ],
  },
  {
    names: 'sage, dried sage, rubbed sage',
    varieties: [{ names: 'fresh sage, sage leaves', ...FRESH }],
  },
  {
    names: 'mixed herbs, dried herbs, dried mixed herbs, herb seasoning, herb blend',
    varieties: [
      'italian seasoning, italian herbs, italian herb seasoning, italian seasoning blend',
      'herbes de provence, herbs de provence',
    ],
  },
  { names: 'bay leaves, bay', recipePack: '20 pcs' },
  'marjoram, marjoram leaves',
  'dried basil, dried basil leaves',
  'dried parsley, parsley flakes',
  'dried dill, dried dill weed',
  'dried mint',
  'dried tarragon',
  'dried chervil',
  { names: 'celery flakes, dried celery', contains: ['celery'] },
  'dried cilantro',
  'savory, summer savory',
  'lavender, lavender flowers, lavender buds',
  { names: 'bouquet garni', recipePack: '8 pcs' },
  'rose petals, rose buds',
  { names: 'hibiscus, hibiscus flowers', pack: '100 g' },
  'chamomile, chamomile flowers',
  { names: 'corn husks', pack: '170 g' },
  'filé powder, gumbo filé',
  'dried fenugreek leaves, kasuri methi, fenugreek leaves',
  { names: 'dried chives', contains: ['allium'] },
]);

const spices = defineFoods({ ...SPICE, days: [900, null, null] }, [
  { names: 'cumin, ground cumin, cumin powder', varieties: ['cumin seeds, jeera'] },
  { names: 'ground coriander, coriander powder, dried coriander', varieties: ['coriander seeds'] },
  'cinnamon, ground cinnamon, cinnamon powder',
  { names: 'cinnamon sticks, cinnamon quills, cassia bark, stick cinnamon', recipePack: '6 pcs' },
  'turmeric, turmeric powder, haldi',
  'ground ginger, ginger powder, dried ginger, powdered ginger',
  'nutmeg',
  'mace',
  'cloves, clove powder',
  'allspice, allspice berries',
  'cardamom, cardamom pods, green cardamom, green cardamom pods, cardamom seeds, cardamom powder, black cardamom',
  { names: 'star anise, star anise pods', recipePack: '10 pcs' },
  'aniseed, anise, anise seeds',
  'fennel seeds, ground fennel',
  'caraway seeds, caraway',
  'fenugreek, fenugreek seeds',
  'nigella seeds, kalonji',
  'dill seeds',
  'ajwain, carom seeds',
  'juniper berries',
  'sumac',
  'grains of paradise',
  { names: 'dried limes, black limes', recipePack: '6 pcs' },
  'mahlab',
  { names: 'licorice root', pack: '45 g' },
  'fennel pollen',
  'curing salt, pink curing salt',
  'meat tenderizer',
  'amchur, amchoor, mango powder',
  'annatto, achiote',
  'sichuan peppercorns, sichuan pepper, szechuan peppercorns, szechuan pepper',
  'pink peppercorns',
  'green peppercorns',
  {
    names: 'saffron, saffron threads, saffron strands, saffron powder, saffron filaments',
    pack: '1 g',
  },
  { names: 'asafoetida, hing, asafetida', contains: ['gluten'] },
  {
    names: 'mustard seeds, black mustard seeds, yellow mustard seeds, brown mustard seeds',
    contains: ['mustard'],
  },
  {
    names: 'mustard powder, dry mustard, ground mustard, dried mustard, mustard flour',
    contains: ['mustard'],
  },
  { names: 'celery seeds', contains: ['celery'] },
  { names: 'celery salt', contains: ['celery'] },
  {
    names:
      'garlic powder, granulated garlic, garlic granules, dried garlic, ground garlic, powdered garlic',
    contains: ['allium'],
  },
  { names: 'garlic salt, garlic pepper', contains: ['allium'] },
  {
    names: 'onion powder, onion granules, dried onion, onion flakes, granulated onion',
    contains: ['allium'],
  },
  { names: 'onion salt', contains: ['allium'] },
  'msg, monosodium glutamate',
  'smoked salt',
  'black salt, kala namak',
  'liquid smoke, liquid smoke flavoring, hickory liquid smoke',
]);

const chiliSpices = defineFoods({ ...SPICE, days: [730, null, null], contains: ['nightshade'] }, [
  {
    names: 'paprika, sweet paprika, hot paprika, hungarian paprika, paprika powder',
    varieties: ['smoked paprika, pimentón, sweet smoked paprika, smoked sweet paprika'],
  },
  {
    names:
      'chili powder, red chili powder, hot chili powder, ground chili, chili seasoning, chili seasoning mix, new mexico chili powder',
    varieties: [
      'chipotle powder, chipotle chili powder, ground chipotle',
      'ancho chili powder, ancho powder',
      'kashmiri chili powder',
    ],
  },
  // Several times hotter than chili powder, so it cannot replace it spoon for spoon.
  'cayenne pepper, cayenne, ground red pepper, cayenne powder',
  {
    names:
      'chili flakes, red pepper flakes, crushed red pepper, crushed chilies, red chili flakes, pepper flakes, hot pepper flakes, hot red pepper flakes, chili pepper flakes, red chili pepper flakes, crushed chili flakes',
    varieties: [
      'gochugaru, korean chili flakes',
      "aleppo pepper, pul biber, urfa pepper, urfa biber, espelette pepper, piment d'espelette, aleppo chili, aleppo chili flakes, aleppo pepper flakes",
    ],
  },
  {
    names:
      'dried chilies, dried red chilies, ancho chilies, guajillo chilies, chiles de árbol, pasilla chilies, dried chili peppers, new mexico chilies, árbol chilies, kashmiri chilies, morita chilies',
    pack: '45 g',
  },
]);

const blends = defineFoods({ ...SPICE, days: [540, null, null] }, [
  {
    names: 'curry powder, madras curry powder, yellow curry powder',
    contains: ['mustard', 'nightshade'],
  },
  'garam masala',
  'chaat masala',
  'five-spice, five-spice powder, 5-spice, 5-spice powder',
  'mixed spice, pumpkin pie spice, pumpkin spice, apple pie spice',
  'ras el hanout',
  'baharat, seven spice',
  'lemon pepper, lemon pepper seasoning',
  'poultry seasoning',
  'pickling spice',
  { names: "za'atar, zatar", contains: ['sesame'] },
  { names: 'dukkah', contains: ['sesame', 'tree_nut'] },
  { names: 'everything bagel seasoning, everything seasoning', contains: ['sesame', 'allium'] },
  { names: 'furikake', contains: ['sesame', 'fish', 'soy'] },
  { names: 'shichimi togarashi, togarashi', contains: ['sesame', 'nightshade'] },
  {
    names: 'old bay seasoning, old bay, seafood seasoning',
    contains: ['celery', 'mustard', 'nightshade'],
  },
  { names: 'italian dressing mix, salad dressing mix', contains: ['allium', 'nightshade'] },
  {
    names: 'ranch seasoning, ranch dressing mix, ranch seasoning mix',
    contains: ['milk', 'allium'],
  },
  {
    names:
      'seasoning, all-purpose seasoning, seasoning blend, seasoning mix, spice mix, spice rub, grill seasoning, montreal steak seasoning, greek seasoning, chicken seasoning, dry rub, blackening seasoning',
    contains: ['allium', 'nightshade'],
    varieties: [
      { names: 'taco seasoning, taco seasoning mix, fajita seasoning', pack: '30 g' },
      'cajun seasoning, creole seasoning, cajun spice',
      'jerk seasoning',
      'seasoned salt, seasoning salt, chicken salt',
      'steak seasoning, barbecue rub, barbecue seasoning',
      'adobo seasoning, sazón',
      'tandoori masala, tandoori spice',
      'berbere',
      'tajín',
    ],
  },
  { names: 'nutritional yeast, nutritional yeast flakes, nooch', pack: '125 g' },
  {
    names: 'seaweed, kombu, wakame, kelp, dulse, hijiki, arame',
    category: 'other',
    pack: '25 g',
    art: 'leafy-green',
    varieties: ['nori, nori sheets, seaweed sheets'],
  },
  { names: 'bonito flakes, katsuobushi', pack: '40 g', contains: ['fish'] },
  { names: 'dried shrimp', pack: '100 g', contains: ['crustacean'] },
  {
    names: 'crispy onions, fried onions, fried shallots, crispy shallots, crispy fried onions',
    pack: '100 g',
    contains: ['allium', 'gluten'],
  },
]);

export const seasonings = [...freshHerbs, ...driedHerbs, ...spices, ...chiliSpices, ...blends];
