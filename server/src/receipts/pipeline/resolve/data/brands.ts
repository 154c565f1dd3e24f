/** Brands that say nothing about the product, with the short forms that tills print. */
export const NEUTRAL_BRANDS = `
  great value, gv, marketside, mks, freshness guaranteed, sams choice, members mark, mm, bettergoods, walmart,
  kirkland signature, kirkland, ks, costco, kroger, kro, krgr, simple truth, st, sto, private selection, psst, prsl,
  heritage farm, htgf, smart way, signature select, signature farms, signature, sig, o organics, open nature, lucerne,
  luc, safeway, sfy, albertsons, primo taglio, waterfront bistro, value corner, good and gather, gg, market pantry, mp,
  favorite day, archer farms, simply balanced, publix, pub, pbx, greenwise, gw, wegmans, weg, wb, heb, hill country fare,
  hcf, central market, meijer, hy vee, hyv, giant eagle, natures promise, np, stop and shop, sb, food lion, fl,
  hannaford, shoprite, bowl and basket, wholesome pantry, harris teeter, winco, winn dixie, se grocers, food club,
  best choice, essential everyday, full circle, first street, market basket, wellsley farms, whole foods, wfm,
  trader joes, tj, tjs, sprouts farmers market, aldi, simply nature, friendly farms, happy farms, specially selected,
  millville, clancys, bakers corner, countryside creamery, goldhen, kirkwood, appleton farms, loven fresh, seasons choice,
  dakotas pride, reggano, priano, stonemill, southern grove, burmans, carlini, happy harvest, sweet harvest, bentons,
  savoritz, emporium, natures nectar, natures pick, cowbelle, ashfields, everyday essentials, four seasons, lidl, milbona,
  oaklands, birchwood, dulano, valley spire, baresa, freshona, tesco, hearty food co, growers harvest, stockwell,
  creamfields, ms mollys, eastmans, redmere farms, rosedene farms, suntrail farms, nightingale farms, woodside farms,
  boswell farms, willow farms, hw nevills, sainsburys, js, ttd, taste the difference, sso, so organic, stamford street,
  hubbards, asda, extra special, just essentials, smart price, morrisons, the best, savers, waitrose, wr, ess, duchy,
  marks and spencer, co op, coop, cp, iceland, ocado, dunnes, supervalu, presidents choice, pc, pco, pcbm,
  blue menu, no name, nn, farmers market, compliments, comp, sensations, selection, irresistibles, western family, wf,
  your fresh market, yfm, our finest, coles, woolworths, ww, macro, odd bunch, black and gold, community co, farmdale,
  remano, westacre, pams, watties, spar, heinz, hnz, kraft, krft, hunts, del monte, dole, chiquita, driscolls, sunkist, green giant, birds eye,
  birdseye, goya, bushs, libbys, swanson, barilla, ronzoni, de cecco, muellers, san remo, napolina, cirio, mutti, cento,
  bertolli, filippo berio, pompeian, crisco, mazola, wesson, mccormick, schwartz, club house, masterfoods, morton, domino,
  tate and lyle, silver spoon, redpath, csr, king arthur, gold medal, robin hood, bobs red mill, pillsbury, betty crocker,
  duncan hines, quaker, kelloggs, general mills, gm, post, nestle, nabisco, knorr, maggi, kikkoman, old el paso, ortega,
  mission, guerrero, la banderita, sara lee, pepperidge farm, thomas, arnold, oroweat, natures own, wonder, dempsters,
  warburtons, hovis, kingsmill, tip top, helgas, tyson, perdue, foster farms, butterball, jennie o, smithfield, hormel,
  oscar mayer, om, hillshire farm, jimmy dean, johnsonville, boars head, bh, applegate, ball park, maple leaf,
  schneiders, richmond, primo, inghams, steggles, lilydale, land o lakes, lol, organic valley, horizon, fairlife, lactaid,
  darigold, hood, daisy, breakstones, sargento, tillamook, cabot, kerrygold, galbani, belgioioso, president, arla, anchor,
  cravendale, yeo valley, black diamond, armstrong, natrel, neilson, beatrice, sealtest, dairyland, lactantia, gay lea,
  bega, devondale, dairy farmers, pauls, pura, mainland, egglands best, eb, vital farms, happy egg, burnbrae, silk,
  califia, blue diamond, alpro, so delicious, planters, smuckers, welchs, motts, ocean spray, minute maid, simply,
  hellmanns, best foods, frenchs, colmans, hidden valley, kens, newmans own, sweet baby rays, annies, amys, earthbound farm,
  taylor farms, fresh express, ore ida, mccain, starkist, bumble bee, chicken of the sea, john west, princes, clover leaf,
  sirena, gortons, youngs, high liner, uncle bens, bens original, tilda, mahatma, sunrice, edgell, spc, golden circle,
  leggos, sharwoods, pataks, blue dragon, branston, batchelors, unico, aylmer, sanitarium, uncle tobys, arm and hammer,
  srbb, mjr, fyfga, gfs, mi tienda, true goodness, fredericks, taste of inspirations, natures basket, natures place, our family,
  spartan, shurfine, best yet, always save, thats smart, crav n flavor, culinary tours, raleys, stater bros, save mart, sunny select,
  weis, price chopper, pics, big y, tops, ingles, laura lynn, schnucks, roundys, fresh thyme, fresh market, clover valley,
  berkley jensen, amazon fresh, happy belly, specialty selected, earth grown, live g free, park street, lunch mate, never any,
  fremont, casa mamita, pueblo lindo, tuscan garden, chefs cupboard, little salad bar, simply done, irr, irres, oakham,
  herons, farmfoods, booths, budgens, nisa, happy shopper, ashfield farm, village bakery, bramwells, harvest morn,
  country kitchen, life smart, longos, farm boy, panache, suraj, rooster brand, ziggys, goldenvale, brannans, beautifully butterfully,
  tuttorosso, red gold, contadina, muir glen, san marzano, dei fratelli, pastene, prince, creamette, american beauty, catelli, garofalo,
  rummo, banza, lundberg, near east, zatarains, rosarita, la costena, herdez, la preferida, el mexicano, cacique, ole, la victoria,
  college inn, pacific foods, kitchen basics, imagine, better than, lee kum kee, la choy, thai kitchen, amoy, ayam, huy fong,
  white lily, martha white, five roses, white wings, allinson, mcdougalls, homepride, billingtons, rogers, lantic, dr oetker,
  krusteaz, pearl milling, aunt jemima, log cabin, mrs butterworth, karo, clabber girl, fleischmanns, badia, lawrys, saxa, maldon,
  bonne maman, hartleys, robertsons, cottees, ed smith, wishbone, wish bone, marzetti, litehouse, bolthouse, grey poupon, maille,
  mezzetta, lindsay, pearls, sun maid, sunsweet, wonderful, fisher, emerald, naturipe, naturesweet, sunset, grimmway, cal organic,
  organicgirl, little potato, pictsweet, arctic gardens, aunt bessies, bernard matthews, cauldron, linda mccartney, nasoya,
  eckrich, bar s, buddig, land o frost, hebrew national, nathans, sabrett, aidells, farmer john, hatfield, gwaltney, wright,
  sanderson farms, pilgrims pride, just bare, bell and evans, shady brook, honeysuckle, dietz and watson, columbus, hellers, tegel,
  polly o, sorrento, frigo, borden, crystal farms, athenos, knudsen, prairie farms, kemps, shamrock, alta dena, challenge,
  saputo, tre stelle, castello, meadow fresh, norco, brownes, mrs bairds, franz, brownberry, martins, kings hawaiian, ardmona
`;

/** Each entry is a product, a colon, and the brands and trade names that stand for it. */
export const PRODUCT_BRANDS = `
  cereal: cheerios, frosted flakes, froot loops, lucky charms, special k, rice krispies, raisin bran, chex, mini wheats,
    cinnamon toast crunch, honey bunches, capn crunch, weetabix, weet bix, shreddies, coco pops, nutri grain, kashi;
  potato chips: lays, ruffles, pringles, kettle brand, cape cod, utz, miss vickies, red rock deli;
  crisps: walkers, mccoys, tyrrells, hula hoops, quavers, wotsits, monster munch;
  tortilla chips: doritos, tostitos, santitas, takis; corn chips: fritos; cheese puffs: cheetos, twisties;
  crackers: ritz, triscuit, wheat thins, cheez it, goldfish, jacobs, ryvita, jatz, vita weat;
  cookies: oreo, chips ahoy, milano, keebler, biscoff; biscuits: mcvities, hobnobs, tim tam, arnotts, jaffa cakes, belvita;
  chocolate: hersheys, cadbury, lindt, lindor, ghirardelli, galaxy, toblerone, milka, ferrero, dairy milk, maltesers,
    kit kat, kitkat, twix, kinder, m and ms, m and m, aero, crunchie, milky way, milky bar, mars, wispa, twirl, dove chocolate, dove dark, smarties;
  candy: skittles, starburst, twizzlers, haribo, sour patch, jolly rancher, werthers, mentos, tic tac;
  chewing gum: trident, orbit, wrigleys; granola bars: nature valley, clif, larabar, kind bar, rxbar;
  yogurt: yoplait, dannon, danone, activia, stonyfield, noosa, siggis, muller, onken, liberte, iogo, astro, jalna, gogurt;
  greek yogurt: chobani, fage, oikos; cream cheese: philadelphia, philly;
  cheese: babybel, laughing cow, velveeta, dairylea, boursin, cracker barrel, cheestrings;
  cheddar: cathedral city, pilgrims choice; butter: lurpak, western star, country life;
  margarine: country crock, becel, flora, stork, nuttelex, smart balance, earth balance;
  ice cream: ben and jerrys, haagen dazs, breyers, dreyers, edys, blue bell, talenti, halo top, magnum, chapmans, cornetto;
  coffee creamer: coffee mate, coffeemate, international delight; oat milk: oatly; almond milk: almond breeze;
  cola: coke, coca cola, pepsi; soda: sprite, fanta, dr pepper, mountain dew, mtn dew, irn bru, schweppes, faygo, olipop, poppi;
  ginger ale: canada dry; sparkling water: la croix, lacroix, perrier, pellegrino, bubly, topo chico, spindrift, waterloo;
  water: dasani, aquafina, evian, volvic, poland spring, ozarka, deer park, arrowhead, smartwater, fiji, buxton,
    highland spring, pure life, ice mountain, zephyrhills, crystal geyser, mount franklin;
  sports drink: gatorade, powerade, lucozade, bodyarmor; energy drink: red bull, monster, celsius, rockstar;
  orange juice: tropicana, floridas natural; juice: capri sun, naked; iced tea: snapple, arizona, pure leaf;
  coffee: folgers, maxwell house, nescafe, starbucks, peets, lavazza, kenco, moccona, nespresso, bustelo, tim hortons, k cup;
  tea: lipton, twinings, tetley, pg tips, bigelow, tazo, celestial seasonings, dilmah, typhoo;
  beer: budweiser, bud light, coors, miller lite, corona, heineken, modelo, stella artois, guinness, michelob, peroni, carling, molson;
  wine: barefoot, yellow tail, sutter home, charles shaw, hardys, jacobs creek, echo falls;
  vodka: smirnoff, titos, absolut; whiskey: jack daniels, jameson, jim beam; rum: bacardi, captain morgan;
  soup: campbells, progresso, baxters; pasta sauce: prego, ragu, classico, raos, dolmio; peanut butter: jif, skippy;
  hot sauce: tabasco, cholula, franks redhot, franks red hot, texas pete, tapatio; hummus: sabra; pickles: vlasic, claussen, mt olive, bicks;
  stock cubes: oxo; gravy: bisto; instant noodles: maruchan, nissin, pot noodle, indomie; waffles: eggo;
  pizza: digiorno, red baron, totinos, tombstone, goodfellas, delissio; popcorn: orville, skinny pop, skinnypop, smartfood, butterkist;
  ready meal: lean cuisine, stouffers, healthy choice, marie callenders, hot pockets, lunchables, banquet;
  mandarins: cuties, halos; bread: daves killer; cooking spray: frylight;
  cakes: little debbie, lil debbie, hostess, entenmanns, mr kipling, tastykake; hard seltzer: white claw;
  macaroni and cheese: kraft dinner, kd, kraft mac, shells and cheese; sandwiches: uncrustables; frozen yogurt: yasso;
  sausages: polish sausage; hot dogs: corn dog, beef dog, turkey dog, veggie dog; cupcakes: fairy cakes;
  mushroom soup: cream of mushroom; bread: honey wheat; goat cheese: goat log; bell peppers: mixed pepper;
  ice cream: butter pecan, mint chocolate chip, rocky road, neapolitan, klondike, turkey hill;
  tortilla chips: tortilla strips, tortilla rounds; orange juice: simply orange;
  cereal: cocoa puffs, cocoa pebbles, fruity pebbles, apple jacks, corn pops, golden grahams, honeycomb cereal, grape nuts,
    shredded wheat, life cereal, honey smacks, cookie crisp, wheaties, trix, frosties, all bran, sultana bran, rice bubbles, vector;
  oats: ready brek, oat so simple, oatso simple; muesli: alpen, dorset cereals; rice: rice a roni, minute rice;
  pasta: hamburger helper, pasta roni; canned spaghetti: chef boyardee, spaghettios; stuffing: stove top, paxo;
  potato chips: herrs, zapps, old dutch, thins chips, bluebird, sun chips, sunchips, popchips;
  crisps: discos, pom bear, nik naks, seabrook, tayto; pretzels: snyders, rold gold;
  crackers: club crackers, town house, tuc, breton, salada, cruskits, mini cheddars, premium plus;
  cookies: nilla, famous amos, teddy grahams, lorna doone, dads cookies;
  biscuits: rich tea, bourbon creams, malted milk biscuits, jammie dodgers, foxs, tunnocks, scotch finger, griffins, party rings;
  chocolate: whittakers, tonys chocolonely, green and blacks, godiva, ritter sport, terrys, yorkie, minstrels, freddo, cherry ripe,
    caramilk, coffee crisp, three musketeers, quality street, celebrations, after eight;
  candy: percy pig, swedish fish, airheads, nerds, trolli, life savers, tootsie, mike and ike, rowntrees, maynards, jelly babies,
    wine gums, fruit pastilles, lemon drops;
  granola bars: fiber one, nutrigrain, luna bar, made good, madegood, go ahead;
  yogurt: petits filous, frubes, danimals, light and fit, two good, brown cow, wallaby, rachels, longley farm, vaalia, fresh n fruity;
  yogurt drink: yakult, actimel, danactive, yop; kefir: lifeway; whipped cream: reddi wip, reddi whip; cream: elmlea;
  cheddar: davidstow, wyke farms, seriously strong; cheese: leerdammer, port salut, saint agur, cheez whiz;
  margarine: i cant believe, utterly butterly, vitalite, meadow lea, meadowlea, olivio, brummel;
  ice cream: creamy creations, blue bunny, haagen, carte dor, viennetta, mackies, connoisseur,
    moose tracks;
  peanut butter cups: reeses;
  ice pops: popsicle, outshine, calippo, zooper dooper; coffee creamer: nutpods, natural bliss;
  almond milk: silk almond, califia almond, alpro almond; oat milk: planet oat, oat barista, silk oat, alpro oat;
  almond yogurt: silk almond yogurt; soy yogurt: silk soy yogurt, alpro soya yogurt;
  soy milk: silk soy, alpro soya, vitasoy, bonsoy; protein shake: premier protein, muscle milk, core power, ensure, up and go;
  soda: seven up, squirt, shasta, jarritos, zevia, starry, sierra mist, vimto, lilt;
  root beer: barqs; cordial: ribena, robinsons, kool aid, crystal light, miwadi; juice: sunny d, sunnyd, juicy juice, honest kids, fruit shoot;
  sparkling water: polar seltzer, sparkling ice, clear american, badoit; iced tea: gold peak, nestea;
  water: lifewtr, glaceau, eska; energy drink: alani, bang energy, relentless; hot chocolate: swiss miss, nesquik;
  coffee: dunkin, yuban, donut shop, green mountain, community coffee, illy, douwe egberts, tassimo, nabob;
  tea: yorkshire tea, luzianne, yogi, pukka tea, clipper, barrys, bushells;
  beer: busch, pabst, yuengling, blue moon, sam adams, sierra nevada, lagunitas, dos equis, pacifico, tecate, labatt,
    carlsberg, san miguel, moretti, brewdog;
  cider: strongbow, thatchers, kopparberg, magners, angry orchard; gin: gordons, tanqueray, bombay sapphire;
  wine: kendall jackson, josh cellars, apothic, woodbridge, la marca, bota box, franzia, oyster bay, casillero, blossom hill, mcguigan;
  canned tomatoes: rotel, ro tel; baked beans: beanz; yeast extract: bovril; pasta sauce: loyd grossman;
  instant noodles: top ramen, cup noodles, super noodles, nongshim, buldak, mr noodles; instant potatoes: idahoan;
  pizza: freschetta, jacks pizza, tonys pizza, chicago town, ristorante, pizza rolls, bagel bites;
  ready meal: hungry man, smart ones, michelinas, kid cuisine, charlie bighams, rustlers;
  hot dogs: franks, wieners, beef franks; bacon: rashers; dill pickles: dill spears, kosher dill, baby dills, dill chips;
  pierogi: perogies, pierogies; filled pasta: agnolotti, cappelletti, girasoli; chicken soup: chicken noodle; chicken tenders: chicken strips; curry: tikka masala, jalfrezi, rogan josh;
  sausages: pigs in blankets; self-raising flour: sr flour; salad greens: salad kit, chopped kit, caesar kit; taco shells: taco kit, stand n stuff
`;

/** Brands that make no food. */
export const NON_FOOD_BRANDS = `
  tide, gain, persil, ariel, omo, fairy, downy, lenor, comfort, snuggle, purex, oxiclean, vanish, dawn, palmolive, cascade,
  finish, clorox, lysol, dettol, domestos, harpic, cif, windex, pledge, febreze, glade, air wick, airwick, swiffer,
  mr clean, mr muscle, pine sol, fabuloso, ajax, comet, drano, scotch brite, brillo, chux, morning fresh, mrs meyers,
  seventh generation, bounty paper, charmin, cottonelle, quilted northern, angel soft, scott, scotties, brawny, viva, andrex, cushelle,
  quilton, sorbent, royale, cashmere, kleenex, dixie, chinet, hefty, glad, ziploc, reynolds, saran, bacofoil,
  colgate, crest, sensodyne, oral b, listerine, aquafresh, pantene, head and shoulders, tresemme, herbal essences, garnier,
  loreal, suave, dove, olay, nivea, aveeno, cetaphil, cerave, neutrogena, vaseline, jergens, softsoap, dial, irish spring,
  radox, carex, old spice, axe, lynx, rexona, degree, gillette, schick, bic, maybelline, revlon, covergirl, chapstick,
  burts bees, tampax, kotex, huggies, pampers, luvs, tylenol, advil, aleve, motrin, nurofen, panadol, calpol, lemsip,
  benadryl, claritin, zyrtec, mucinex, nyquil, vicks, tums, gaviscon, pepto, band aid, elastoplast, centrum, nature made,
  equate, up and up, upup, life brand, mainstays, purina, friskies, fancy feast, meow mix, whiskas, felix, sheba, iams,
  pedigree, cesar, beneful, blue buffalo, milk bone, temptations, dreamies, tidy cats, ol roy, special kitty, dentastix,
  duracell, energizer, rayovac, hallmark, crayola, sharpie, lego, hanes, rubbermaid, sterilite, pyrex, brita, kingsford,
  duraflame, miracle gro, raid, marlboro,
  ecover, zoflora, cillit, woolite, shout, resolve, spic and span, scrubbing bubbles, orange glo,
  armor all, puffs plus, spongetowels, solo cup, tupperware, parkside, livarno,
  silvercrest, crofton, fructis, ogx, batiste, sanex, imperial leather, mitchum, speed stick,
  stayfree, poise, depend, bodyform, aquaphor, neosporin, sudafed, robitussin, dayquil, excedrin, ricola, strepsils,
  rennie, imodium, miralax, metamucil, spring valley, natures bounty, blackmores, swisse, jamieson, nine lives, kibbles, greenies,
  nutrish, sunlight, earthwise, fresh step, winalot, harringtons, schmackos, go cat
`;
