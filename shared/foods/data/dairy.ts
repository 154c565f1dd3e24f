import { defineFoods } from '../defineFoods.ts';

const DAIRY = { category: 'dairy', location: 'fridge', contains: ['milk'] } as const;
const LONG_LIFE = { location: 'pantry', days: [270, 7, null] } as const;

const milksAndCreams = defineFoods(
  { ...DAIRY, days: [null, 7, 90], pack: '1 l', art: 'milk-carton' },
  [
    {
      names: "milk, cow's milk, dairy milk, hot milk, sheep's milk",
      varieties: [
        'whole milk, full cream milk, full fat milk, vitamin d milk',
        'semi-skimmed milk, 2% milk, 1% milk, low-fat milk, reduced-fat milk, semi-skim milk, lite milk, semi-skimmed',
        'skim milk, skimmed milk, nonfat milk, fat-free milk',
        { names: 'lactose-free milk, lactaid', isLactoseFree: true },
        "goat's milk, goat milk",
        { names: 'long-life milk, uht milk', ...LONG_LIFE },
      ],
    },
    'chocolate milk',
    'flavored milk, strawberry milk, milkshake',
    { names: 'buttermilk, cultured buttermilk', days: [null, 10, 90], pack: '500 ml' },
    'kefir',
    { names: 'eggnog', days: [null, 4, 180], contains: ['milk', 'egg'] },
    { names: 'coffee creamer, creamer, non-dairy creamer', days: [null, 21, null], pack: '500 ml' },
    {
      names: 'cream, pouring cream, cooking cream, sweet cream',
      days: [null, 10, 105],
      pack: '300 ml',
      art: 'cream-jug',
      varieties: [
        'heavy cream, double cream, whipping cream, heavy whipping cream, thickened cream',
        { names: 'single cream, light cream, table cream', days: [null, 7, 105] },
        { names: 'half-and-half, half-and-half cream', days: [null, 5, 120] },
      ],
    },
    {
      names: 'whipped cream, squirty cream, whipped topping, cool whip, sweetened whipped cream',
      days: [null, 21, 45],
      pack: '250 g',
      art: 'cream-jug',
    },
    { names: 'clotted cream', pack: '225 g', art: 'cream-jug' },
    {
      names: 'sour cream, soured cream, crema',
      days: [null, 14, null],
      pack: '300 g',
      art: 'yogurt-pot',
      varieties: ['crème fraîche'],
    },
    {
      names: 'evaporated milk',
      category: 'canned',
      location: 'pantry',
      days: [360, 4, null],
      pack: '400 ml',
      art: 'canned-food',
    },
    {
      names: 'condensed milk, sweetened condensed milk',
      category: 'canned',
      location: 'pantry',
      days: [360, 4, null],
      pack: '397 g',
      art: 'canned-food',
    },
    {
      names:
        'milk powder, powdered milk, dried milk, dry milk, skimmed milk powder,  buttermilk powder, dry milk powder',
      category: 'other',
      location: 'pantry',
      days: [540, null, null],
      pack: '400 g',
    },
  ],
);

const yogurtsAndFats = defineFoods(
  { ...DAIRY, days: [null, 11, 45], pack: '500 g', art: 'yogurt-pot' },
  [
    {
      names:
        "yogurt, yoghurt, plain yogurt, natural yogurt, whole milk yogurt, dahi, goat's yogurt, goat's milk yogurt, sheep's yogurt, sheep's milk yogurt, live yogurt",
      varieties: [
        'greek yogurt, greek-style yogurt, strained yogurt',
        'skyr',
        { names: 'lactose-free yogurt', isLactoseFree: true },
      ],
    },
    {
      names: 'flavored yogurt, fruit yogurt, yogurt tubes, fromage frais',
      varieties: [
        'vanilla yogurt, vanilla greek yogurt',
        'strawberry yogurt',
        'blueberry yogurt',
        'raspberry yogurt',
        'peach yogurt',
      ],
    },
    { names: 'yogurt drink, drinking yogurt, lassi, ayran', pack: '500 ml' },
    'labneh',
    'quark, fromage blanc',
    {
      names: 'custard, crème anglaise, vanilla custard',
      days: [null, 5, null],
      art: 'custard',
      contains: ['milk', 'egg'],
    },
    { names: 'pudding, chocolate pudding, vanilla pudding, pudding cups', art: 'custard' },
    { names: 'rice pudding, creamed rice', art: 'custard' },
    {
      names: 'chocolate mousse, mousse',
      pack: '240 g',
      art: 'custard',
      contains: ['milk', 'egg', 'soy'],
    },
    {
      names:
        "butter, sticks butter, sticks of butter, sweet cream butter, cultured butter, stick butter, stick of butter, brown butter, goat's butter",
      days: [2, 45, 225],
      pack: '250 g',
      art: 'butter',
      varieties: [
        'unsalted butter, sweet butter',
        'salted butter',
        'spreadable butter',
        {
          names: 'ghee, clarified butter',
          location: 'pantry',
          days: [210, 540, null],
          isLactoseFree: true,
        },
        {
          names: 'margarine, buttery spread, low-fat spread, oleo, baking spread',
          days: [null, 180, 360],
          pack: '500 g',
          contains: ['milk', 'soy'],
        },
      ],
    },
    {
      names: 'garlic butter',
      days: [null, 14, 180],
      pack: '100 g',
      art: 'butter',
      contains: ['milk', 'allium'],
    },
  ],
);

const eggs = defineFoods(
  { ...DAIRY, days: [7, 28, null], pack: '12 pcs', art: 'egg', contains: ['egg'] },
  [
    {
      names:
        "eggs, hen's eggs, chicken eggs, brown eggs, white eggs, barn eggs, egg yolks, yolks, egg wash",
      varieties: ['duck eggs'],
    },
    'quail eggs',
    {
      names: 'egg whites, liquid egg whites, liquid eggs, egg substitute',
      days: [null, 4, 360],
      pack: '500 g',
    },
  ],
);

const plantAlternatives = defineFoods(
  { category: 'dairy', location: 'fridge', days: [null, 10, 90], pack: '1 l', art: 'milk-carton' },
  [
    {
      names: 'plant milk, plant-based milk, non-dairy milk, dairy-free milk, vegan milk',
      varieties: [
        { names: 'oat milk, oat drink, barista oat milk', contains: ['gluten'] },
        { names: 'soy milk, soya milk, soy drink', contains: ['soy'] },
        { names: 'almond milk, almond drink, vanilla almond milk', contains: ['tree_nut'] },
        { names: 'cashew milk', contains: ['tree_nut'] },
        { names: 'nut milk, hazelnut milk, macadamia milk', contains: ['tree_nut'] },
        'rice milk, rice drink',
        'hemp milk',
        'pea milk',
        'coconut drink, coconut milk drink',
      ],
    },
    {
      names: 'plant yogurt, plant-based yogurt, dairy-free yogurt, vegan yogurt, non-dairy yogurt',
      pack: '400 g',
      art: 'yogurt-pot',
      contains: ['soy'],
      varieties: [
        'soy yogurt',
        { names: 'coconut yogurt, coconut milk yogurt', contains: [] },
        { names: 'almond yogurt, almond milk yogurt, cashew yogurt', contains: ['tree_nut'] },
        { names: 'oat yogurt, oat milk yogurt', contains: ['gluten'] },
      ],
    },
    {
      names: 'plant cream, vegan cream, dairy-free cream',
      pack: '250 ml',
      art: 'cream-jug',
      contains: ['soy'],
      varieties: [
        'soy cream',
        { names: 'oat cream', contains: ['gluten'] },
        { names: 'cashew cream', contains: ['tree_nut'] },
      ],
    },
    {
      names:
        'vegan butter, plant butter, plant-based butter, dairy-free butter, dairy-free spread, vegan margarine',
      days: [null, 90, 360],
      pack: '250 g',
      art: 'butter',
    },
    {
      names: 'vegan cheese, dairy-free cheese, plant-based cheese, vegan cheddar, vegan mozzarella',
      days: [null, 60, 120],
      pack: '200 g',
      art: 'cheese-wedge',
    },
    {
      names: 'cashew cheese, nut cheese',
      pack: '150 g',
      art: 'white-cheese',
      contains: ['tree_nut'],
    },
  ],
);

export const dairy = [...milksAndCreams, ...yogurtsAndFats, ...eggs, ...plantAlternatives];
