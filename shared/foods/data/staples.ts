import { defineFoods } from '../defineFoods.ts';

/** Every variety here is treated as always in stock. Flavoured oils and salts belong elsewhere. */
export const staples = defineFoods(
  { category: 'spice', location: 'pantry', days: [1825, null, null], pack: '500 g', art: 'salt' },
  [
    {
      names:
        'salt, table salt, cooking salt, iodized salt, kosher salt, salt and pepper, salt and black pepper, salt and ground black pepper, salt and freshly ground pepper, sea salt and pepper, sea salt and black pepper, pickling salt, canning salt',
      varieties: [
        'sea salt, flaky salt, flaky sea salt, sea salt flakes, salt flakes, rock salt, fleur de sel, maldon salt, himalayan salt, pink salt, pink himalayan salt, himalayan pink salt, finishing salt, gray salt, celtic salt, maldon sea salt, maldon',
      ],
    },
    {
      names: 'pepper, ground pepper',
      days: [1095, null, null],
      pack: '50 g',
      art: 'spice-jar',
      varieties: [
        'black pepper, peppercorns, black peppercorns, black pepper powder, tellicherry peppercorns',
        'white pepper, white peppercorns',
      ],
    },
    {
      names:
        'water, tap water, hot water, ice water, iced water, cool water, still water, spring water, mineral water, drinking water, distilled water, tepid water, pasta water, pasta cooking water, cooking water, simmering water',
      category: 'other',
      days: [730, 730, null],
      pack: '1.5 l',
      art: 'water-bottle',
    },
    {
      names:
        'oil, cooking oil, neutral oil, frying oil, salad oil, flavorless oil, neutral cooking oil, neutral flavored oil',
      category: 'other',
      days: [365, null, null],
      pack: '1 l',
      art: 'oil-bottle',
      varieties: [
        {
          names: 'vegetable oil, veg oil, deep-frying oil, oil for deep-frying',
          varieties: [
            'canola oil, rapeseed oil',
            'sunflower oil, sunflower seed oil',
            'corn oil',
            'grapeseed oil',
            'safflower oil',
            'rice bran oil',
          ],
        },
        { names: 'olive oil, extra virgin olive oil, evoo', pack: '500 ml' },
        {
          names:
            'cooking spray, nonstick spray, nonstick cooking spray, oil spray, spray oil, olive oil spray, vegetable oil spray, vegetable cooking spray, olive oil cooking spray, butter-flavored cooking spray, canola oil spray, canola cooking spray, nonstick vegetable oil spray, nonstick vegetable spray, nonstick vegetable cooking spray',
          pack: '200 ml',
        },
      ],
    },
  ],
);
