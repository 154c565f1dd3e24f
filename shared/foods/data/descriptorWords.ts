import type { Food } from '../types.ts';

/**
 * Words that describe a food without making it another one. None may add an allergen or a trait:
 * "buttered", "breaded" and "creamed" are not descriptors.
 */
export const neutralDescriptors = [
  // Quality and origin
  'organic freshly natural pure premium finest best good quality fine fancy select choice',
  'classic original traditional regular standard ordinary basic plain simple real homemade',
  'bought storebought prepared ready local seasonal farm farmhouse farmed wild caught pasture',
  'pastured raised grassfed outdoor bred reared fairtrade kosher halal grade value essential',
  'essentials everyday deli artisan style british english scottish irish welsh french italian',
  'spanish greek mexican american australian californian california atlantic pacific alaskan',
  'asian chinese japanese korean thai indian heirloom heritage vine ripened ripe overripe unripe',
  'unwaxed washed unwashed loose mixed assorted leftover stale unopened opened imported',
  'made readymade premade precooked parboiled favorite favourite authentic gourmet luxury top',
  'european mediterranean dutch german norwegian canadian cornish sicilian tuscan turkish',
  'moroccan persian vietnamese caribbean jamaican hawaiian florida oriental domestic commercial',
  'sustainable sustainably sourced live nonpareil your',
  // Size and amount
  'large small medium big little mini baby jumbo giant extra very super thick thin long short',
  'sized size bite bitesize whole half heaped heaping level scant generous about approx',
  'additional more some few several a an the of each per family',
  'miniature tiny petite colossal bigger larger smaller thicker slim wide narrow thumb cm mm',
  // Preparation
  'chopped diced sliced minced grated shredded crushed cubed halved quartered torn cut julienned',
  'peeled unpeeled seeded deseeded seedless pitted stoned cored stemmed hulled husked trimmed',
  'shelled deveined cleaned rinsed drained scrubbed sifted packed melted softened beaten whisked',
  'mashed crumbled cracked shaved snipped squeezed smashed finely thinly roughly coarsely thickly',
  'lightly firmly loosely well slivered flaked blanched toasted boneless skinless skinned boned',
  'raw uncooked cold chilled warm lukewarm boiling thawed defrosted divided optional coarse',
  'steamed boiled grilled soaked split rindless unsmoked uncured',
  'poached broiled charred chargrilled pressed pounded bruised scored butterflied filleted scaled',
  'gutted pinboned deboned debearded shucked podded picked plucked destemmed pared sieved',
  'strained pureed pulverized broken separated zested juiced segmented spiralized matchstick',
  'cooled heated warmed scalded iced refrigerated reserved rehydrated reconstituted tightly',
  'slightly fully hand oven pre unshelled unblanched untoasted unroasted unbaked uncut',
  // Composition
  'unsalted salted unsweetened unbleached bleached enriched refined unrefined filtered virgin',
  'pasteurized pasteurised homogenized homogenised uht lean light lite lowfat nonfat skim',
  'skimmed mild mature sharp aged vintage strong firm soft crisp crunchy smooth chunky tender',
  'young unflavored unseasoned wholegrain decaf decaffeinated instant quick',
  'unsulphured unsulfured unfiltered unpasteurized unpasteurised edible culinary concentrated',
  'undyed crusty juicy plump flaky flakey rich fatty nonalcoholic square oval',
  // Packaging and portions
  'pack packs packet packets package packaged pk multipack bag bags box boxes bottle bottles',
  'bottled boxed bagged jar jars carton cartons tub tubs punnet punnets bunch bunches head heads block blocks',
  'piece pieces slice slices chunk chunks strip strips wedge wedges halves quarters sprig sprigs',
  'stalk stalks floret florets spear spears fillet fillets portion portions pinch dash handful',
  'knob splash drizzle g kg ml l oz lb lbs ct count dozen pint pints quart gallon liter x inch',
  'shavings rounds cubes dice slivers shreds batons segments squares sheet sheets twist twists',
  'wheel wheels ribbons curls slab slabs lump lumps pat pats pouch sachet envelope container tray dollop',
  // Retailers
  'tesco sainsburys asda morrisons waitrose aldi lidl coop kroger kirkland costco walmart',
  'safeway publix wegmans coles woolworths heinz kraft kelloggs barilla hellmanns mccormick',
  'campbells swanson pillsbury nestle cadbury knorr goya dole quaker ghirardelli hersheys planters',
  'chobani fage tillamook sargento lurpak kerrygold anchor warburtons hovis kingsmill tyson perdue',
];

/** Descriptors of several words, whose single words would change or hide a food. */
export const descriptorPhrases = [
  'free range, cage free, grass fed, corn fed, line caught, store bought, shop bought',
  'low fat, reduced fat, full fat, fat free, non fat, half fat, part skim, low moisture',
  'low sodium, reduced sodium, lower sodium, less sodium, low salt, reduced salt, no salt added',
  'no added salt, no added sugar, no sugar added, sugar free, low sugar, reduced sugar',
  'bone in, skin on, shell on, tail on, on the vine, room temperature, at room temperature',
  'whole grain, long life, cold pressed, stone ground, day old, hard boiled',
  'soft boiled, to taste, to serve, for serving, for garnish, for frying, for dusting',
  'for greasing, for drizzling, as needed, to eat, to cook, easy cook, quick cooking, food grade',
  'in water, in brine, in juice, in syrup, in oil, in olive oil, with juice, great value',
  'trader joes, old fashioned, high quality, all natural, dry roasted, fire roasted',
  'ready to serve, ready rolled, center cut, centre cut, dry cured, salt cured, oil cured, air popped',
  'oil packed, water packed, vacuum packed, in light syrup, in heavy syrup, in sunflower oil',
  'salt free, sodium free, low calorie, reduced calorie, low carb, high protein, sushi grade',
  'dry cure, heart shaped, no cook, ball of',
  'in shell, in the shell, in husks, on the bone, head on, dry aged, del monte, diamond crystal',
  'plus extra, plus more, to garnish, to decorate, to glaze, to finish, to dust, to season',
  'for brushing, for deep frying, for cooking, for sprinkling, for topping, for rolling',
  'for dipping, for decorating, for coating, for the pan, for the tin, for the dish',
  'of your choice, of choice, from a jar, with leaves, if needed, if desired',
  'such as',
];

interface LimitedDescriptors {
  /** Rows of words separated by a space. */
  words: readonly string[];
  appliesTo: (food: Food) => boolean;
}

/** Words that describe some foods, and would make others a different food. */
export const limitedDescriptors: readonly LimitedDescriptors[] = [
  // Dried strawberries are not strawberries, but dried pasta is pasta.
  {
    words: ['dried dry ground powdered granulated'],
    appliesTo: food => food.location === 'pantry' && food.category !== 'produce',
  },
  // Fresh chopped tomatoes are not the canned food of that name. Stock and soup are sold both ways.
  {
    words: ['fresh'],
    appliesTo: food => food.category !== 'canned' || food.artwork === 'soup-bowl',
  },
  { words: ['wholewheat multigrain crumbs'], appliesTo: food => food.allergens.includes('gluten') },
  { words: ['creamy whipped'], appliesTo: food => food.allergens.includes('milk') },
  { words: ['hot spicy'], appliesTo: food => food.traits.includes('nightshade') },
  {
    words: ['leaf leaves branches fronds tops tips'],
    appliesTo: food =>
      food.category === 'spice' || food.artwork === 'herb' || food.artwork === 'leafy-green',
  },
  {
    // Colours, shapes, parts and cultivars
    words: [
      'red green yellow white purple pink golden rainbow striped round flat sweet tart sour waxy',
      'stem stems bulb bulbs flesh pulp garden hothouse greenhouse winter dessert cooking rings',
      'comice williams seckel packhams jonagold cortland empire ambrosia envy cosmic pippin winesap',
      'meyer valencia seville cara amalfi eureka alphonso ataulfo kensington bing rainier morello concord',
      'thompson victoria mission fuyu hachiya charentais chantenay nantes chioggia bliss sebago',
      'campari kumato marmande fuerte shepard bermuda maui walla brown',
    ],
    appliesTo: food => food.category === 'produce',
  },
  {
    // Cuts
    words: [
      'loin leg legs shoulder breast breasts thigh thighs neck rack saddle shank shanks shin rump',
      'belly flank haunch chop chops steak steaks cutlet cutlets escalope escalopes medallions',
      'joint roast tail tails claws side dark bone bones carcass skin rib blade chuck cured',
      'wing wings riblets cheek cheeks scaloppine paillards',
    ],
    appliesTo: food => food.category === 'meat' || food.category === 'fish',
  },
];
