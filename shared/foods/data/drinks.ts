import { defineFoods } from '../defineFoods.ts';

const PANTRY = { category: 'other', location: 'pantry' } as const;

const hotDrinks = defineFoods(
  { ...PANTRY, days: [730, null, null], pack: '125 g', art: 'teacup-without-handle' },
  [
    {
      names:
        'coffee, ground coffee, brewed coffee, black coffee, espresso, filter coffee, brewed espresso, hot coffee, hot espresso',
      days: [180, null, 540],
      pack: '250 g',
      art: 'hot-beverage',
      varieties: [
        'coffee beans, espresso beans',
        {
          names:
            'instant coffee, coffee granules, espresso powder, instant espresso, coffee powder',
          days: [365, null, null],
          pack: '100 g',
        },
        { names: 'coffee pods, coffee capsules, k-cups', pack: '10 pcs' },
      ],
    },
    {
      names: 'tea, tea bags, loose leaf tea, tea leaves',
      varieties: [
        'black tea, english breakfast tea, earl grey, earl grey tea, darjeeling tea, assam tea, ceylon tea, lapsang souchong',
        'green tea, jasmine tea',
        'herbal tea, peppermint tea, mint tea, chamomile tea, rooibos, rooibos tea, fruit tea, ginger tea',
        'chai, chai tea',
      ],
    },
    { names: 'matcha, matcha powder, green tea powder', pack: '40 g' },
    {
      names: 'hot chocolate, drinking chocolate, hot cocoa mix, hot cocoa',
      pack: '400 g',
      art: 'hot-beverage',
      contains: ['milk'],
    },
    {
      names: 'malted drink, malted milk, malted milk powder, ovaltine, horlicks, milo',
      pack: '400 g',
      art: 'hot-beverage',
      contains: ['milk', 'gluten'],
    },
  ],
);

const juices = defineFoods(
  { category: 'other', location: 'fridge', days: [21, 10, 300], pack: '1 l', art: 'beverage-box' },
  [
    {
      names: 'juice, fruit juice, juice boxes',
      varieties: [
        'orange juice, oj, juice of orange, orange juice concentrate, blood orange juice, tangerine juice, clementine juice, mandarin juice',
        'apple juice, apple cider, sparkling apple cider, sparkling cider',
        'cranberry juice, cranberry juice cocktail',
        'pineapple juice',
        'grape juice, white grape juice',
        'grapefruit juice',
        'mango juice, mango nectar',
        'pomegranate juice',
        'cherry juice',
        'prune juice',
        'pear juice, pear nectar',
        'peach juice, peach nectar',
        'apricot juice, apricot nectar',
        'guava juice, guava nectar',
        'passion fruit juice',
      ],
    },
    { names: 'tomato juice', contains: ['nightshade'] },
    { names: 'vegetable juice, v8', contains: ['nightshade', 'celery'] },
    'carrot juice',
    'beet juice, beetroot juice',
    'ginger juice, ginger shots',
    'yuzu juice',
    { names: 'smoothie, fruit smoothie', days: [null, 5, 90], pack: '750 ml', art: 'smoothie' },
    {
      names: 'iced coffee, latte, cappuccino, flat white, mocha',
      pack: '330 ml',
      art: 'cup-with-straw',
      contains: ['milk'],
    },
    { names: 'cold brew, cold brew coffee', art: 'cup-with-straw' },
    { names: 'kombucha', days: [null, 60, null], pack: '450 ml', art: 'cup-with-straw' },
    {
      names: 'protein shake, protein drink',
      days: [180, 180, null],
      pack: '330 ml',
      art: 'cup-with-straw',
      contains: ['milk', 'soy'],
    },
  ],
);

const softDrinks = defineFoods(
  { ...PANTRY, days: [270, 270, null], pack: '1.5 l', art: 'cup-with-straw' },
  [
    {
      names:
        'sparkling water, soda water, club soda, seltzer, seltzer water, carbonated water, sparkling mineral water, fizzy water, carbonated mineral water',
      art: 'water-bottle',
    },
    {
      names: 'soft drinks, soda, pop, fizzy drinks, soda pop, diet soda',
      varieties: [
        'cola, coke, coca-cola, pepsi, diet coke, coke zero, diet cola, pepsi max, dr pepper',
        'lemon-lime soda, sprite, 7up',
        'orange soda, fanta',
        'ginger ale',
        'ginger beer',
        'root beer',
        'cream soda',
      ],
    },
    'lemonade, pink lemonade, limeade, lemonade concentrate, limeade concentrate',
    'tonic water, tonic',
    'iced tea, ice tea, sweet tea',
    'flavored water',
    { names: 'coconut water', days: [360, 3, null], pack: '1 l', art: 'coconut' },
    {
      names:
        'cordial, orange squash, fruit squash, elderflower cordial, lime cordial, ribena, grenadine, grenadine syrup',
      pack: '750 ml',
    },
    { names: 'energy drinks, red bull', pack: '250 ml' },
    { names: 'sports drinks, gatorade, powerade, lucozade', pack: '600 ml' },
  ],
);

const alcohol = defineFoods(
  { ...PANTRY, days: [1825, null, null], pack: '700 ml', art: 'tumbler-glass' },
  [
    {
      names: 'wine, cooking wine',
      days: [540, 540, null],
      pack: '750 ml',
      art: 'wine-glass',
      contains: ['sulphite'],
      varieties: [
        'red wine, merlot, cabernet sauvignon, cabernet, pinot noir, shiraz, malbec, rioja, chianti, zinfandel, burgundy wine, red cooking wine, full-bodied red wine, red burgundy',
        'white wine, chardonnay, sauvignon blanc, pinot grigio, pinot gris, riesling, white cooking wine, sweet white wine, muscadet, soave, albariño, white burgundy',
        'rosé wine, rosé',
        {
          names: 'sparkling wine, champagne, prosecco, cava, brut champagne, sparkling white wine',
          art: 'bottle-with-popping-cork',
        },
      ],
    },
    {
      names: 'fortified wine, dessert wine, sweet wine, vin santo, muscat wine, ginger wine',
      pack: '750 ml',
      art: 'wine-glass',
      contains: ['sulphite'],
      varieties: [
        'sherry, cooking sherry, sherry wine, cream sherry, fino sherry, amontillado sherry, oloroso sherry, sweet sherry, pedro ximénez',
        'port, port wine, ruby port, tawny port',
        'marsala, marsala wine',
        'madeira, madeira wine',
        'vermouth, sweet vermouth, white vermouth, red vermouth, lillet blanc',
      ],
    },
    {
      names: 'beer',
      days: [180, 180, null],
      pack: '2 l',
      art: 'beer-mug',
      contains: ['gluten'],
      varieties: [
        'lager, pilsner, lager beer',
        'ale, pale ale, ipa, brown ale, amber ale, india pale ale',
        'stout, guinness, porter, dark beer, stout beer',
      ],
    },
    {
      names: 'cider, hard cider',
      days: [270, 270, null],
      pack: '500 ml',
      art: 'beer-mug',
      contains: ['sulphite'],
    },
    { names: 'hard seltzer', days: [270, 270, null], pack: '355 ml' },
    'sake',
    { names: 'plum wine, umeshu', contains: ['sulphite'] },
    'soju, shochu',
    'aquavit',
    'vodka',
    'gin, london dry gin',
    'rum, dark rum, white rum, spiced rum, gold rum, golden rum, coconut rum, cachaça, amber rum, overproof rum',
    'whiskey, whisky, bourbon, scotch, bourbon whiskey, rye whiskey, scotch whisky',
    'brandy, cognac, calvados, apple brandy, armagnac, eau de vie, grappa, pisco, pear brandy, apricot brandy, cherry brandy, applejack',
    'tequila, mezcal, silver tequila, blanco tequila',
    {
      names: 'liqueur',
      varieties: [
        'orange liqueur, triple sec, cointreau, grand marnier, curaçao, orange-flavored liqueur, orange curaçao, blue curaçao',
        'coffee liqueur, kahlúa',
        'kirsch',
        'limoncello',
        'chartreuse',
        'bénédictine',
        'absinthe',
        'maraschino liqueur',
        'elderflower liqueur, st-germain',
        'raspberry liqueur, framboise, chambord',
        'cherry liqueur',
        'schnapps, peach schnapps, peppermint schnapps, apple schnapps, butterscotch schnapps',
        'amaro, fernet, cynar',
        'sloe gin',
        "pimm's",
        'drambuie',
        'melon liqueur, midori',
        'campari, aperol',
        'pernod, pastis, ouzo, sambuca',
        'crème de cassis',
        'crème de menthe',
        'crème de cacao',
        {
          names: 'amaretto, almond liqueur, amaretto liqueur, frangelico, hazelnut liqueur',
          contains: ['tree_nut'],
        },
        {
          names: 'irish cream, baileys, cream liqueur, irish cream liqueur',
          days: [210, 210, null],
          contains: ['milk'],
        },
      ],
    },
    {
      names:
        "bitters, angostura bitters, orange bitters, aromatic bitters, peychaud's bitters, cocktail bitters, angostura",
      pack: '200 ml',
    },
  ],
);

export const drinks = [...hotDrinks, ...juices, ...softDrinks, ...alcohol];
