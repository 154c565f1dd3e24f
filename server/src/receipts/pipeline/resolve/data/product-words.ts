/**
 * Products that are named after their flavour or filling. One of these outranks any other food in
 * its row: "STRAWBERRY YOGURT" and "YOGURT STRAWBERRY" are both yogurt.
 */
export const PRODUCT_FORMS = `
  sauce, soup, stock, bouillon, gravy, dressing, vinaigrette, marinade, dip, spread, paste, puree, pesto, salsa, hummus,
  chutney, relish, jam, jelly, preserves, marmalade, syrup, vinegar, oil, mayonnaise, ketchup, seasoning, extract, powder,
  juice, drink, smoothie, shake, soda, cola, lemonade, cordial, water, seltzer, tonic, kombucha, tea, coffee,
  latte, creamer, beer, ale, lager, cider, wine, vodka, gin, rum, liqueur, yogurt, kefir, ice cream, gelato, sorbet,
  pudding, custard, mousse, dessert, trifle, cheesecake, cake, cupcakes, pie, tart, pastry, strudel, danish, donuts,
  doughnuts, muffins, scones, brownies, cookies, biscuits, shortbread, wafers, crackers, chips, crisps, puffs, pretzels,
  popcorn, bar, candy, sweets, gummies, gum, lollies, cereal, granola, muesli, oatmeal, porridge, waffles, pancakes,
  bread, loaf, bagels, buns, rolls, baguette, croissants, tortillas, wraps, naan, flatbread, focaccia, pizza, sandwich,
  burrito, quiche, lasagna, lasagne, ravioli, tortellini, tortelloni, noodles, ramen, risotto, dumplings, gyoza,
  potstickers, samosas, sushi, curry, stew, casserole, ready meal, slaw, sausages, burgers, patties, meatballs,
  nuggets, kiev, jerky, pate, fries, filling, stuffing, breadcrumbs, croutons, frosting, icing
`;

/** Foods that more often flavour another food in their row than name the product. */
export const FLAVORINGS = `
  garlic, lemon, lime, honey, maple, vanilla, caramel, chili, ginger, mint, basil, herb, barbecue, ranch, butter, cream,
  chocolate chip, sugar, olive, sesame, coconut, almond, wheat, rye, oat, seed, nut, fruit, vegetable, ice
`;

/** Flavours that are no food by themselves: "LEMON LIME" is not limes, nor "VANILLA" an extract. */
export const FLAVOR_NAMES = `
  vanilla, french vanilla, salted caramel, lemon lime, cherry lime, strawberry banana, strawberry kiwi, peach mango, orange mango,
  apple cinnamon, apple blackcurrant, honey barbecue, honey garlic, sour cream and onion, sour cream onion,
  salt and vinegar, cookies and cream, chicken flavor, beef flavor, butter flavor, cotton candy
`;

/** Words that change a food, so that its name keeps them. */
export const QUALIFIERS = `
  frozen, canned, dried, pickled, breaded, crunchy nut, vegan, vegetarian, plant based, meat free, meatless, gluten free, dairy free,
  lactose free
`;

/** Words that are printed beside foods. Knowing them keeps them from being read as abbreviations. */
export const FILLER_WORDS = `
  a, and, the, of, on, in, with, for, no, non, not, per, by, to, de, la, each, kg, lb, new, sale, special, bonus, offer,
  organic, fresh, natural, pure, premium, finest, best, good, great, quality, fine, fancy, select, selected, choice, prime,
  classic, original, traditional, regular, standard, basic, plain, simple, real, homestyle, home, house, country, rustic,
  gourmet, deluxe, luxury, ultimate, ultra, super, perfect, perfectly, imperfect, wonky, value, essential, everyday, daily,
  farm, farms, farmhouse, farmer, garden, harvest, valley, mountain, ranchers, market, store, brand, club, kitchen,
  deli, bakery, dairy, produce, grocery, food, artisan, style, local, imported, conventional, bulk, seasonal, fairtrade,
  wild, caught, farmed, free range, cage free, grass fed, pasture raised, barn, rspca, approved, angus, usda, grade, halal, kosher,
  british, english, scottish, irish, welsh, french, italian, spanish, greek, mexican, american, canadian, australian,
  california, florida, idaho, washington, atlantic, pacific, alaskan, asian, chinese, japanese, thai, indian, mediterranean,
  large, small, medium, big, little, mini, baby, petite, jumbo, giant, extra, thick, thin, long, short, wide, round, king,
  size, family, party, fun, snack, bite, whole, half, quarter, single, double, triple, twin, multi, variety, assorted, mixed, mix, blend,
  red, green, yellow, white, black, brown, blue, pink, purple, gold, golden, dark, light, lite, tri, color, colour, rainbow,
  sweet, sweet cream, sour, hot, spicy, mild, sharp, mature, aged, vintage, strong, tasty, rich, bold, zesty, tangy, savory,
  soft, firm, hard, crisp, crispy, crunchy, creamy, smooth, chunky, chewy, juicy, tender, lean, ripe, ripen, young, heavy,
  raw, cooked, roasted, roast, baked, fried, grilled, smoked, unsmoked, cured, uncured, toasted, steamed, glazed, seasoned, marinated, stuffed,
  sliced, slices, diced, chopped, minced, shredded, grated, crushed, crumbled, ground, cut, peeled, pitted, trimmed, washed, shaved,
  boneless, skinless, seedless, bone in, skin on, salted, unsalted, sweetened, unsweetened, flavor, flavored, hickory, applewood, oven,
  low fat, reduced fat, fat free, full fat, nonfat, lowfat, fat, low sodium, no salt added, sugar free, no added sugar, zero, diet,
  reduced, low, less, free, added, homogenized, pasteurized, filtered, vitamin d, protein, enriched, instant, quick, ready, easy, microwave,
  whole wheat, whole grain, multigrain, wholemeal, seeded, virgin, extra virgin, vine, hothouse, greenhouse, field, cluster,
  pack, package, packet, family pack, multipack, prepacked, loose, bunch, bunched, head, stalk, crown, heart, floret, leaf, root,
  bagged, carton, jar, jug, tub, pot, pouch, punnet, clamshell, block, stick, piece, chunk, strip, wedge, halves, portion, fillet, links,
  wafer thin, bicolor, sea salted, breakfast, lunch, dinner, cooking, baking, eating, table, chilled, cold, cool, pulp, kids, plus, more, count, weight, item,
  solid, flaked, tidbits, spears, rings, cubes, cubed, bits, ends, tips, sides, split, center, centre, top, bottom, shank, joint, rack,
  chub, cutlet, medallions, crumbles, rounds, squares, deveined, tail off, tail on, previously, air chilled, outdoor bred,
  dry cured, honey roast, mesquite, maplewood, peppered, marbled, streaky, rindless, old fashioned, rolled, stone ground, unbleached,
  bleached, refined, cold pressed, concentrate, from concentrate, some pulp, no pulp, calcium, decaf, purified, still, pasture,
  brushed, unwaxed, tree ripe, vine ripe, snacking, living, hydroponic, heirloom, field grown, cello, sleeve, class, catchweight,
  cornish, jersey, chilean, peruvian, norwegian, dutch, german, korean, texas, georgia, ontario, tasmanian
`;

/** Each entry is a food, a colon, and words that imply it in a row that names no food: "BNLS BREAST". */
export const IMPLIED_FOODS = `
  eggs: cage free, free range, grade a, grade aa, egglands best, egglands, happy egg, burnbrae, goldhen;
  milk: percent, homogenized, skim, skimmed, semi skimmed, vitamin d, fairlife, lactaid, cravendale, natrel;
  cheese: sargento, tillamook, black diamond, bega, singles, shreds, marble, mexican blend, fiesta blend, italian blend;
  vegan cheese: daiya, violife, chao, follow your heart; butter: kerrygold, land o lakes, anchor, sweet cream;
  margarine: imperial, blue bonnet, parkay; yogurt: greek, yeo valley, kite hill; sour cream: daisy;
  chicken breasts: breast; chicken thighs: thigh; chicken legs: leg quarters; chicken: roaster, fryer, rotisserie;
  ground beef: ground chuck, ground round, ground sirloin; beef: angus; pork ribs: baby back; pork: butt, loin;
  sausages: viennas, bangers, links, johnsonville, jimmy dean; turkey: butterball, ovengold;
  plant-based meat: beyond meat, beyond, impossible, gardein, morningstar; tuna: starkist, bumble bee, chunk light;
  pasta: barilla, ronzoni, de cecco, san remo; rice: tilda, mahatma, sunrice, uncle bens, bens original;
  bread: warburtons, hovis, kingsmill, dempsters, natures own, oroweat, tip top, helgas, sunbeam, toastie, wholemeal,
    multigrain, whole wheat, whole grain, sprouted, ezekiel, dkb;
  oats: quaker; barbecue sauce: sweet baby rays, stubbs; mayonnaise: hellmanns, best foods, dukes; cooking spray: pam;
  apples: gala, fuji, honeycrisp, braeburn, mcintosh, envy, ambrosia, jazz, cosmic crisp, granny smith;
  oranges: navel, valencia; pears: bartlett, anjou, bosc, conference; potatoes: russets, yukon, maris piper, king edward;
  tomatoes: roma, campari, truss; avocados: hass; corn: sweet corn; sweet onions: vidalia; bananas: chiquita, cavendish; blueberries: blues;
  mushrooms: bella, baby bella, closed cup; soup: bisque, chowder; black pepper: pepper grinder;
  apples: pink lady, red delicious, golden delicious, bramley, cox, empire, cortland, jonagold, kanzi, sweetango, pacific rose, opal;
  pears: packham, comice, forelle, williams; oranges: cara cara; mandarins: tangelo, minneola, sumo, murcott, afourer;
  mangoes: ataulfo, kensington, tommy atkins; grapes: red seedless, green seedless, white seedless, black seedless, thompson, red globe;
  potatoes: charlotte, desiree, rooster, sebago, kipfler, agria, bakers, fingerling; dates: medjool, deglet;
  tomatoes: piccolo, piccolini, sungold, cherubs, on the vine; canned tomatoes: petite diced, fire roasted, whole peeled;
  white beans: great northern; kidney beans: kidney; bell peppers: bell; pork chops: chop; corn: whole kernel; macaroni: elbows; chocolate chips: morsels; french fries: wedges, crinkle cut, shoestring;
  steak: ny strip, new york strip, flat iron, porterhouse, striploin; beef roast: eye round, eye of round, bottom round, top round, silverside, topside;
  bacon: streaky, thick cut, center cut; ham: black forest, spiral; sausages: richmond, cumberland, lincolnshire, snags;
  tuna: solid white, chunk white, john west; veggie burgers: boca; shrimp: deveined;
  cheddar: extra mature, extra sharp; heavy cream: heavy whipping; half-and-half: half half;
  milk: full cream, blue top, green top, pauls, pura, sealtest, dairyland; crisps: ready salted, salt and vinegar;
  bread: molenberg, farmhouse white, soft white, seeded batch, white sliced, thick white, medium white, artesano, vogels, abbotts, burgen, brownberry;
  bread rolls: kaiser, hoagie, bolillo, telera, petit pain; potato chips: smiths; crackers: shapes; vanilla extract: pure vanilla, imitation vanilla; ice cream: ic
`;
