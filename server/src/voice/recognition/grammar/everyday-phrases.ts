/**
 * What shoppers often call their food, beyond the names in `commonFoodNames`. A phrase counts
 * only if the lexicon has it, and a food that is missing here can still be spoken.
 */
export const EVERYDAY_PHRASES: ReadonlySet<string> = new Set(
  [
    'apricots, blackberries, cherries, clementines, cranberries, dates, figs, grapefruit, kiwis',
    'mandarins, mangoes, melon, nectarines, peaches, pineapple, plums, raisins, watermelon',
    'artichokes, arugula, asparagus, aubergines, beetroot, beets, brussels sprouts, butternut squash',
    'cherry tomatoes, chilies, courgettes, eggplant, green onions, green peppers, leeks, parsnips',
    'peppers, pumpkin, radishes, red onions, red peppers, rocket, salad, scallions, shallots',
    'squash, sweetcorn, turnips, frozen peas, chives, coriander, dill, mint, rosemary, thyme',
    'almond milk, buttermilk, double cream, heavy cream, skim milk, semi skimmed milk, soy milk',
    'whole milk, whipping cream, brie, cheddar cheese, cottage cheese, feta cheese, goat cheese',
    'ricotta, margarine, beef, burgers, chicken drumsticks, chicken wings, chorizo, ground pork',
    'ground turkey, hot dogs, lamb, lamb chops, meatballs, mince, minced beef, pepperoni, pork',
    'pork chops, salami, turkey, cod, fish, fish fingers, prawns, salmon fillets, sardines',
    'smoked salmon, tuna, baguettes, bread rolls, brown bread, buns, croissants, muffins, rolls',
    'white bread, wraps, basmati rice, breadcrumbs, brown rice, couscous, granola, macaroni',
    'oatmeal, penne, quinoa, white rice, baking powder, baking soda, brown sugar, cocoa powder',
    'dark chocolate, maple syrup, plain flour, sweetener, vanilla extract, yeast, baked beans',
    'beans, chicken broth, chicken stock, chopped tomatoes, kidney beans, olives, pasta sauce',
    'pickles, soup, tomato paste, tomato sauce, vegetable stock, balsamic vinegar, hot sauce, mayo',
    'oil, pesto, salsa, sesame oil, sunflower oil, vegetable oil, vinegar, chili powder, cinnamon',
    'cumin, curry powder, nutmeg, oregano, paprika, pepper, turmeric, almonds, cashews, nuts',
    'peanuts, walnuts, biscuits, cake, chips, cookies, crackers, crisps, popcorn, apple juice',
    'beer, cola, juice, lemonade, red wine, soda, sparkling water, water, white wine, wine',
  ]
    .join(', ')
    .split(', '),
);
