import { defineFoods } from '../defineFoods.ts';

const PANTRY = { category: 'other', location: 'pantry' } as const;

const flours = defineFoods(
  { ...PANTRY, category: 'grain', days: [270, 365, 730], pack: '500 g', art: 'flour-bag' },
  [
    {
      names: 'flour, wheat flour',
      pack: '1.5 kg',
      contains: ['gluten'],
      varieties: [
        'all-purpose flour, plain flour, white flour, ap flour, all-purpose white flour',
        'self-raising flour, self-rising flour',
        'bread flour, strong flour, strong white flour, strong white bread flour, 00 flour, pizza flour',
        'cake flour, pastry flour',
        {
          names:
            'whole wheat flour, wholemeal flour, atta, chapati flour, white whole wheat flour, whole wheat pastry flour',
          days: [135, 365, 730],
        },
        'spelt flour',
        {
          names: 'gluten-free flour, gluten-free flour blend, gluten-free all-purpose flour',
          contains: [],
        },
      ],
    },
    { names: 'rye flour', contains: ['gluten'] },
    { names: 'oat flour', contains: ['gluten'] },
    { names: 'semolina, semolina flour, durum flour', contains: ['gluten'] },
    { names: 'vital wheat gluten, wheat gluten', contains: ['gluten'] },
    {
      names: 'almond flour, ground almonds, almond meal',
      days: [120, 240, 300],
      pack: '200 g',
      contains: ['tree_nut'],
    },
    { names: 'soy flour', contains: ['soy'] },
    { names: 'lupin flour', contains: ['lupin'] },
    'rice flour, white rice flour, brown rice flour, glutinous rice flour, sweet rice flour',
    'chickpea flour, gram flour, besan, garbanzo bean flour',
    'coconut flour',
    { names: 'barley flour', contains: ['gluten'] },
    { names: 'wheat starch', contains: ['gluten'] },
    'carob powder, carob',
    'buckwheat flour',
    'sorghum flour',
    'millet flour',
    'teff flour',
    'cassava flour',
    'masa harina, masa',
    {
      names: 'cornstarch, cornflour',
      days: [630, null, null],
      pack: '400 g',
      varieties: [
        { names: 'potato starch, potato flour', contains: ['nightshade'] },
        'tapioca starch, tapioca flour',
        'arrowroot, arrowroot powder, arrowroot starch',
      ],
    },
    'tapioca, tapioca pearls, sago, pearl tapioca',
  ],
);

const sweeteners = defineFoods(
  { ...PANTRY, days: [730, null, null], pack: '500 g', art: 'sugar-bowl' },
  [
    {
      names: 'sugar, cane sugar',
      pack: '1 kg',
      varieties: [
        'white sugar, granulated sugar, white granulated sugar, granulated white sugar, jam sugar, preserving sugar, sugar cubes',
        "caster sugar, superfine sugar, castor sugar, golden caster sugar, baker's sugar",
        {
          names: 'brown sugar, light brown sugar, golden brown sugar',
          pack: '500 g',
          varieties: [
            'dark brown sugar, muscovado sugar, muscovado, dark muscovado sugar, molasses sugar',
            'demerara sugar, demerara, raw sugar, turbinado sugar, turbinado',
            'coconut sugar, coconut palm sugar',
            'palm sugar, jaggery',
          ],
        },
      ],
    },
    "powdered sugar, icing sugar, confectioners' sugar, confectioner sugar, confectioners powdered sugar",
    { names: 'vanilla sugar', pack: '50 g' },
    { names: 'cinnamon sugar', pack: '100 g' },
    {
      names:
        'sweetener, sugar substitute, stevia, splenda, erythritol, xylitol, monk fruit sweetener, artificial sweetener, sucralose, saccharin, aspartame, sucralose sweetener, stevia powder, allulose, liquid stevia, liquid sweetener',
      pack: '100 g',
    },
    {
      names:
        'honey, runny honey, clear honey, set honey, manuka honey, liquid honey, clover honey, wildflower honey, orange blossom honey, acacia honey, heather honey, blossom honey, lavender honey, buckwheat honey',
      pack: '340 g',
      art: 'honey-pot',
      contains: ['animal_product'],
    },
    { names: 'maple syrup', pack: '250 ml', art: 'honey-pot' },
    {
      names: 'hot honey',
      pack: '340 g',
      art: 'honey-pot',
      contains: ['animal_product', 'nightshade'],
    },
    {
      names:
        'syrup, pancake syrup, sugar syrup, simple syrup, cane syrup, sorghum syrup, maple-flavored syrup, stock syrup, ginger syrup, vanilla syrup, rose syrup',
      pack: '450 g',
      art: 'honey-pot',
      varieties: [
        'golden syrup',
        'corn syrup, dark corn syrup, glucose syrup, liquid glucose, glucose, white corn syrup',
        'agave syrup, agave, agave nectar',
        'rice syrup, brown rice syrup, rice malt syrup',
        'date syrup',
      ],
    },
    {
      names:
        'molasses, treacle, black treacle, blackstrap molasses, unsulphured molasses, dark molasses',
      days: [540, null, null],
      art: 'jar',
    },
    { names: 'malt extract, barley malt syrup', art: 'jar', contains: ['gluten'] },
    {
      names: 'chocolate syrup, chocolate sauce, hot fudge sauce',
      art: 'dark-sauce-bottle',
      contains: ['milk'],
    },
    {
      names:
        'caramel sauce, caramel, dulce de leche, toffee sauce, salted caramel, caramel topping, caramel syrup, butterscotch sauce, caramel ice cream topping',
      days: [365, 21, null],
      art: 'jar',
      contains: ['milk'],
    },
  ],
);

const chocolates = defineFoods(
  {
    ...PANTRY,
    days: [365, null, null],
    pack: '100 g',
    art: 'chocolate-bar',
    contains: ['milk', 'soy'],
  },
  [
    {
      names: 'chocolate, chocolate bars, cooking chocolate',
      varieties: [
        {
          names:
            'dark chocolate, plain chocolate, bittersweet chocolate, semisweet chocolate, baking chocolate, unsweetened chocolate, semisweet baking chocolate, bitter chocolate, couverture, couverture chocolate, bittersweet baking chocolate',
          days: [540, null, null],
        },
        'milk chocolate',
        {
          names:
            'chocolate chips, chocolate chunks, semisweet chocolate chips, dark chocolate chips, milk chocolate chips, bittersweet chocolate chips, chocolate buttons, chocolate morsels, chocolate shavings, milk chocolate buttons, plain chocolate chips, semisweet chocolate morsels',
          pack: '250 g',
        },
        {
          names:
            'vegan chocolate, dairy-free chocolate, vegan chocolate chips, dairy-free chocolate chips',
          contains: ['soy'],
        },
      ],
    },
    'white chocolate, white chocolate chips, candy melts, white baking chocolate, white chocolate buttons, white chocolate bar',
    'butterscotch chips, toffee bits',
    {
      names:
        'cocoa powder, cocoa, cacao powder, cacao, dutch-process cocoa, dutch-process cocoa powder, baking cocoa, dark cocoa powder, dutch-processed cocoa, dutch-processed cocoa powder',
      days: [730, null, null],
      pack: '250 g',
      contains: [],
    },
    { names: 'cacao nibs, cocoa nibs', contains: [] },
    { names: 'cocoa butter, cacao butter', contains: [] },
  ],
);

const bakingAids = defineFoods(
  { ...PANTRY, days: [730, null, null], pack: '100 g', art: 'spice-jar' },
  [
    {
      names: 'baking powder, double-acting baking powder',
      recipePack: '40 tsp',
      days: [360, null, null],
      pack: '170 g',
    },
    {
      names: 'baking soda, bicarbonate of soda, bicarb, bicarb soda, sodium bicarbonate',
      recipePack: '40 tsp',
      pack: '200 g',
    },
    {
      names:
        "yeast, active dry yeast, active yeast, fast-action yeast, rapid-rise yeast, baker's yeast, bread machine yeast, easy bake yeast, rapid-rising yeast, quick-rise yeast, easy-blend yeast, quick-rising yeast, dried active yeast",
      pack: '56 g',
      varieties: [
        {
          names: 'fresh yeast, cake yeast, compressed yeast',
          location: 'fridge',
          days: [null, 14, 90],
        },
      ],
    },
    'cream of tartar',
    'xanthan gum',
    'guar gum',
    'gum arabic',
    'gum tragacanth, tylose powder',
    'tartaric acid',
    'ascorbic acid',
    'pectin, fruit pectin, liquid pectin',
    'agar, agar agar, agar powder',
    'citric acid',
    'psyllium husk, psyllium, psyllium husk powder',
    {
      names: 'gelatin, gelatine, gelatin powder, gelatin sheets, gelatine leaves, leaf gelatine',
      pack: '30 g',
      contains: ['pork'],
    },
    {
      names:
        'jello, jelly crystals, jelly cubes, gelatin dessert, strawberry gelatin, flavored gelatin, gelatin mix, strawberry jello, lemon gelatin, lime gelatin, orange gelatin, cherry gelatin, raspberry gelatin, lime jello, lemon jello',
      contains: ['pork'],
    },
    {
      names:
        'vanilla extract, vanilla, vanilla essence, vanilla flavoring, imitation vanilla, imitation vanilla extract, vanilla bean extract',
      pack: '60 ml',
      art: 'dark-sauce-bottle',
      varieties: [
        'vanilla bean paste, vanilla paste',
        {
          names:
            'vanilla beans, vanilla pods, vanilla seeds, vanilla bean seeds, vanilla bean pods',
          pack: '2 pcs',
        },
      ],
    },
    { names: 'almond extract, almond essence', pack: '60 ml', contains: ['tree_nut'] },
    {
      names: 'flavoring extract, strawberry extract, raspberry extract',
      pack: '60 ml',
      varieties: [
        'peppermint extract, mint extract',
        'lemon extract',
        'coffee extract',
        'anise extract',
        'banana extract',
        'orange extract',
        'coconut extract',
        'maple extract',
        'rum extract',
        'rose water',
        'orange blossom water, orange flower water',
      ],
    },
    {
      names:
        'food coloring, food color, red food coloring, green food coloring, yellow food coloring, blue food coloring, gel food coloring, black food coloring, pink food coloring, orange food coloring, food coloring paste, food dye, purple food coloring, brown food coloring, food coloring gel',
      pack: '30 ml',
    },
    'sprinkles, hundreds and thousands, rainbow sprinkles, sanding sugar, decorating sugar, colored sugar, pearl sugar, sparkling sugar, candy sprinkles, nonpareils',
    {
      names:
        'frosting, icing, buttercream, vanilla frosting, chocolate frosting, cream cheese frosting, white frosting, buttercream icing, buttercream frosting, decorating icing',
      days: [330, 21, null],
      pack: '400 g',
      art: 'cupcake',
      contains: ['milk', 'soy'],
    },
    { names: 'fondant, fondant icing, sugar paste', pack: '500 g' },
    { names: 'royal icing', pack: '500 g', contains: ['egg'] },
    { names: 'meringue powder, egg white powder', contains: ['egg'] },
    'gold leaf, edible glitter, edible gold',
    {
      names: 'marzipan, almond paste',
      days: [365, null, null],
      pack: '450 g',
      art: 'almonds',
      contains: ['tree_nut'],
    },
    { names: 'mincemeat, fruit mince', pack: '410 g', art: 'jar', contains: ['sulphite', 'meat'] },
    { names: 'custard powder', pack: '300 g' },
    'pudding mix, vanilla pudding mix, chocolate pudding mix, lemon pudding mix, butterscotch pudding mix, banana pudding mix',
    {
      names:
        "cake mix, brownie mix, muffin mix, yellow cake mix, white cake mix, chocolate cake mix, cornbread mix, devil's food cake mix, lemon cake mix, spice cake mix, corn muffin mix",
      days: [450, null, null],
      pack: '430 g',
      art: 'flour-bag',
      contains: ['gluten', 'milk'],
    },
    {
      names:
        'pancake mix, baking mix, bisquick, biscuit mix, waffle mix, biscuit baking mix, all-purpose baking mix, buttermilk baking mix',
      days: [270, null, null],
      pack: '500 g',
      art: 'flour-bag',
      contains: ['gluten', 'milk', 'egg'],
    },
    {
      names: 'protein powder, whey protein, whey protein powder, vanilla protein powder',
      pack: '900 g',
      contains: ['milk', 'soy'],
      varieties: [
        {
          names: 'pea protein powder, pea protein, hemp protein powder, rice protein powder',
          contains: [],
        },
      ],
    },
  ],
);

const fats = defineFoods({ ...PANTRY, days: [365, 540, null], pack: '250 ml', art: 'oil-bottle' }, [
  {
    names: 'sesame oil, toasted sesame oil, dark sesame oil, sesame seed oil',
    contains: ['sesame'],
  },
  { names: 'peanut oil, groundnut oil, arachis oil', pack: '500 ml', contains: ['peanut'] },
  {
    names: 'nut oil',
    days: [270, 540, null],
    contains: ['tree_nut'],
    varieties: ['walnut oil', 'almond oil', 'hazelnut oil', 'macadamia oil'],
  },
  { names: 'soybean oil, soy oil', pack: '1 l', contains: ['soy'] },
  { names: 'mustard oil', contains: ['mustard'] },
  { names: 'chili oil, hot chili oil', contains: ['nightshade'] },
  { names: 'garlic oil, garlic-infused oil, garlic-infused olive oil', contains: ['allium'] },
  { names: 'coconut oil', days: [730, null, null], pack: '400 ml', art: 'coconut' },
  'avocado oil',
  'lemon oil, lemon-infused olive oil, lemon olive oil',
  'basil oil, herb oil',
  'pumpkin seed oil',
  'hemp oil',
  'truffle oil, white truffle oil',
  'flaxseed oil, linseed oil',
  'palm oil',
  {
    names:
      'shortening, vegetable shortening, crisco, copha, vegetable fat, white vegetable fat, butter-flavored shortening, solid vegetable shortening',
    pack: '450 g',
    art: 'butter',
  },
  {
    names: 'lard, bacon fat, bacon grease, bacon drippings, pork fat',
    location: 'fridge',
    days: [null, 180, 360],
    pack: '250 g',
    art: 'butter',
    contains: ['pork'],
  },
  {
    names: 'duck fat, goose fat, chicken fat, schmaltz',
    location: 'fridge',
    days: [null, 30, 360],
    pack: '250 g',
    art: 'jar',
    contains: ['meat'],
  },
  {
    names: 'beef dripping, dripping, tallow, pan drippings, meat drippings',
    location: 'fridge',
    days: [null, 180, 360],
    pack: '250 g',
    art: 'butter',
    contains: ['meat'],
  },
  {
    names: 'suet, beef suet',
    pack: '200 g',
    art: 'butter',
    contains: ['meat', 'gluten'],
    varieties: [{ names: 'vegetable suet, vegetarian suet', contains: ['gluten'] }],
  },
]);

export const baking = [...flours, ...sweeteners, ...chocolates, ...bakingAids, ...fats];
