import { defineFoods } from '../defineFoods.ts';

const CHEESE = {
  category: 'dairy',
  location: 'fridge',
  pack: '200 g',
  contains: ['milk'],
} as const;

const gratingCheeses = defineFoods({ ...CHEESE, days: [null, 60, 180], art: 'cheese-wedge' }, [
  {
    names: 'cheese, hard cheese, melting cheese',
    pack: '350 g',
    varieties: [
      'cheddar, cheddar cheese, tasty cheese, white cheddar, white cheddar cheese, yellow cheddar, yellow cheddar cheese',
      {
        names:
          'shredded cheese, grated cheese, cheese blend, mexican cheese, mexican blend cheese, pizza cheese, mexican cheese blend, italian cheese blend, cheddar jack cheese, colby-monterey jack cheese, four cheese blend',
        days: [null, 30, 105],
        pack: '225 g',
      },
      {
        names:
          'cheese slices, sliced cheese, american cheese, processed cheese, cheese singles, velveeta',
        days: [null, 25, null],
        pack: '200 g',
      },
      {
        names: 'mozzarella, mozzarella cheese, mozz',
        days: [null, 14, 105],
        pack: '225 g',
        art: 'white-cheese',
        varieties: [
          {
            names:
              'fresh mozzarella, buffalo mozzarella, mozzarella balls, mozzarella pearls, bocconcini, fior di latte',
            days: [null, 7, null],
            pack: '125 g',
          },
          'string cheese, cheese strings, cheese sticks',
        ],
      },
      {
        names:
          'parmesan, parmesan cheese, parmigiano reggiano, parmigiano, parmigiano reggiano cheese, parm, parmesan rind, vegetarian parmesan',
        days: [null, 120, 180],
        pack: '200 g',
        varieties: [
          { names: 'grana padano', contains: ['milk', 'egg'] },
          'pecorino, pecorino romano, pecorino cheese, pecorino romano cheese, romano cheese, romano, pecorino toscano, pecorino sardo',
          'asiago, asiago cheese',
        ],
      },
      {
        names: 'swiss cheese, emmental, emmentaler, emmenthal, emmental cheese',
        varieties: ['gruyère, gruyère cheese', 'comté', 'jarlsberg'],
      },
      'monterey jack, monterey jack cheese, jack cheese',
      { names: 'pepper jack, pepper jack cheese', contains: ['milk', 'nightshade'] },
      'colby, colby cheese, colby jack, colby jack cheese',
      'gouda, gouda cheese',
      'edam, edam cheese',
      'provolone, provolone cheese',
      'havarti, havarti cheese',
      'muenster, muenster cheese, munster',
      'fontina, fontina cheese',
      'manchego, manchego cheese',
      'red leicester, red leicester cheese',
      'double gloucester',
      'wensleydale',
      'cheshire cheese',
      'lancashire cheese',
      'raclette, raclette cheese',
      'oaxaca cheese',
      { names: 'lactose-free cheese', isLactoseFree: true },
    ],
  },
]);

const softCheeses = defineFoods({ ...CHEESE, days: [null, 14, null], art: 'white-cheese' }, [
  'cream cheese, soft cheese, philadelphia, philadelphia cream cheese, neufchâtel, neufchâtel cheese, cream cheese spread, philly',
  { names: 'garlic and herb cheese, boursin', contains: ['milk', 'allium'] },
  'cheese spread, cheese triangles',
  {
    names:
      "cottage cheese, farmer's cheese, farmer cheese, curd cheese, pot cheese, small curd cottage cheese",
    pack: '300 g',
    art: 'yogurt-pot',
  },
  {
    names: 'ricotta, ricotta cheese, whole milk ricotta, whole milk ricotta cheese',
    pack: '250 g',
  },
  { names: 'mascarpone, mascarpone cheese', pack: '250 g' },
  {
    names: 'feta, feta cheese, fetta, salad cheese',
    days: [null, 30, 90],
    varieties: ['queso fresco, queso blanco', 'cotija, cotija cheese', 'ricotta salata'],
  },
  "goat cheese, goat's cheese, chèvre, goat's curd, goat's milk cheese, goat cheese log, chèvre cheese",
  { names: 'halloumi, haloumi, halloumi cheese', days: [null, 60, 180] },
  { names: 'paneer, paneer cheese', days: [null, 14, 90] },
  { names: 'burrata, burrata cheese', days: [null, 5, null] },
  'cheese curds',
  {
    names: 'brie, brie cheese',
    days: [null, 11, 180],
    varieties: ['camembert, camembert cheese', 'taleggio'],
  },
  {
    names: 'blue cheese, bleu cheese, danish blue, blue cheese crumbles',
    days: [null, 21, 180],
    pack: '150 g',
    art: 'cheese-wedge',
    varieties: [
      'gorgonzola, gorgonzola cheese, dolcelatte',
      'stilton, stilton cheese',
      'roquefort, roquefort cheese',
    ],
  },
]);

export const cheeses = [...gratingCheeses, ...softCheeses];
