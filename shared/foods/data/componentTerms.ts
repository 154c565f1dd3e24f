import type { Component } from '../components.ts';

interface TermGroup {
  contains: readonly Component[];
  /** Rows of terms separated by ", ". */
  terms: readonly string[];
}

/**
 * Words that reveal an allergen or a trait in an unknown name. The lexicon's own names and aliases
 * are scanned too, so they are not repeated here. A term is never read as a food with descriptors.
 */
export const componentTerms: readonly TermGroup[] = [
  // Phrases that would otherwise be judged by a misleading word.
  {
    contains: [],
    terms: [
      'shea butter, pumpkin butter, fruit butter, butter leaf, milk thistle, tiger nuts',
      'crab apples, sea buckthorn, oyster plant, lobster mushrooms, chicken of the woods, duck weed',
      'hen of the woods, beefsteak mushrooms, mushroom steaks, lambs quarters, blood plums, honeyberry',
      'corn nuts, kola nuts, egg replacer, chia eggs, aquafaba, bread and butter pickle chips',
      'zucchini noodles, courgette noodles, kelp noodles, lettuce wraps, quinoa flour, amaranth flour',
      'maize flour, lentil flour, pea flour, bean flour, banana flour, plantain flour, arrowroot flour',
      'sunflower flour, flax milk, cream of rice, celery cabbage, rice bran',
      'balls, rice wrappers, romano beans, rice paper rolls, pizza seasoning, pasta seasoning, fish seasoning',
      'sunflower seed flour, pumpkin seed flour, rice paper wraps, coconut wraps',
      'potato starch noodles, sweet potato starch noodles, rice flour noodles',
      'spaghetti squash noodles, millet porridge, rice porridge, quinoa porridge, corn bran',
      'sweet rice cakes, eggplant caviar, cowboy caviar',

      'sunflower milk, quinoa milk, millet milk, tiger nut milk, potato milk, pumpkin seed butter',
      'hemp butter, mango butter, pear butter, peach butter, plum butter, tiger nut flour',
      'water chestnut flour, sweet potato flour, yam flour, flax flour, hemp flour',
      'fava bean flour, chickpea noodles, mung bean noodles, carrot noodles, squash noodles',
      'palmini noodles, coconut whipped cream, whipped coconut cream, shea nuts, betel nuts',
      'eggfruit, fish mint, oyster leaf, butter squash, milk vetch',
    ],
  },
  {
    contains: ['milk'],
    terms: [
      'dairy, buttered, buttery, butterfat, creamed, creamy, cheesy, milky, milkfat, whey, casein',
      'caseinate, lactose, lactalbumin, curds, crème, leche, lait, macchiato, beurre, burro',
      ' fromage, formaggio, formaggi, gratin, au gratin, dauphinoise, fondue, ganache, panna cotta',
      'kulfi, khoa, khoya, malai, makhani, kheer, rabri, barfi, burfi, kaymak, smetana, kashk, labne',
      'reblochon, époisses, beaufort, cantal, morbier, mimolette, tomme, vacherin, chaource, brillat',
      'appenzeller, tilsit, limburger, leerdammer, maasdam, babybel, port salut, saint agur, cambozola',
      'caerphilly, leicester, gloucester, cheshire, scamorza, caciocavallo, stracchino, stracciatella',
      'robiola, montasio, piave, grana, reggiano, kasseri, kefalotyri, graviera, mizithra, manouri',
      'akkawi, panela cheese, asadero, idiazabal, mahón, cabrales, gjetost, brunost, parmigiana',
      'caprese, stroganoff, affogato, sundae, posset, syllabub, rarebit',
      'panna, clabber, cajeta, filmjölk, amasi',

      'banana split, irish coffee, vietnamese coffee, thai tea, thai iced tea',

      'leches, lactoferrin, lactoglobulin, cacio e pepe, colcannon, scalloped potatoes, aligot',
      'tartiflette, poutine, rasmalai, rasgulla, shrikhand, frappuccino, creamsicle',
      'white russian, dairylea, laughing cow, cathedral city, yakult, activia, actimel, müller',
      "yoplait, häagen-dazs, ben and jerry's",
    ],
  },
  {
    contains: ['egg'],
    terms: [
      'eggy, albumen, albumin, ovalbumin, lysozyme, huevos, oeufs, omelet, omelette, shakshuka',
      'macaroons, zabaglione, sabayon, advocaat, tamago, tamagoyaki, avgolemono, deviled',
      'tortilla española, spanish tortilla, menemen, chawanmushi, gribiche, rouille, pisco sour',
    ],
  },
  {
    contains: ['egg', 'milk'],
    terms: [
      'frittata, soufflé, flan, crème brûlée, crème caramel, crème pâtissière, pastry cream, semifreddo',
      'lime curd, orange curd, fruit curd, passion fruit curd, bavarois, parfait, eton mess',
      'île flottante, floating islands, eggs benedict',
    ],
  },
  {
    contains: ['gluten'],
    terms: [
      'gluten, wheat, wholewheat, wheaten, rye, durum, emmer, einkorn, kamut, khorasan, triticale',
      'self-raising, self-rising, multigrain',
      'malt, malted, graham, maida, sooji, suji, rava, breaded, crumbed, crumbs, floured, rusks, dough',
      "crust, brewer's yeast, crostini, bruschetta, panini, toastie, melba toast, matzah, matzoh",
      'bialy, boule, batard, ficelle, fougasse, bolillo, damper, bannock, barm, cob loaf, khubz, pain',
      'puri, poori, bhatura, kulcha, bao, mantou, yufka, warka, kataifi, fattoush, panzanella, kibbeh',
      'anelli, bigoli, campanelle, cavatelli, cellentani, conchigliette, conchiglioni, ditali, fideos',
      'acini di pepe, lumache, mafalda, mafaldine, mostaccioli, paccheri, pici, radiatori, rotelle',
      'stelline, strozzapreti, tortiglioni, trofie, tubetti, maccheroni, elbows, ptitim, maftoul',
      'moghrabieh, churros, biscoff, speculoos, shandy, hefeweizen, saison',
      'grape-nuts, triscuits, twiglets, subs, hoagies, wellington, en croûte, scotch broth',
    ],
  },
  {
    contains: ['gluten', 'egg'],
    terms: [
      'tempura, spaetzle, spätzle, tagliolini, taglierini, garganelli, lokshen, matzo balls, katsu',
      'fritters, latkes, sponge, génoise, fortune cookies, milanese, empanadas',
    ],
  },
  {
    contains: ['gluten', 'milk'],
    terms: [
      'roux, mornay, velouté, pie, crumble topping, streusel, cobbler, strudel, turnovers, palmiers',
      'vol-au-vents, quesadillas, calzone, stromboli, börek, chowder, gulab jamun, shortcrust',
      'grilled cheese, toasted cheese, cheese twists, cinnamon twists, baked ziti, baked macaroni',
      'apple crisp, berry crisp, peach crisp, rhubarb crisp, date squares, caramel slices',

      'hot pockets',
    ],
  },
  {
    contains: ['gluten', 'milk', 'egg'],
    terms: [
      'batter, battered, tarts, tartlets, torte, gâteau, galette, choux, gougères, madeleines, babka',
      'danish, beignets, blinis, blintzes, cannoli, clafoutis, shortcake, stollen, kugel, popovers',
      'bread pudding, croquettes, arancini, spanakopita, agnolotti, cappelletti',
      'mezzelune, blondies, snickerdoodles, stroopwafels, pastitsio, moussaka, pandoro',
      'lemon squares, lemon bars, custard slices',

      'baked alaska, dutch baby, tres leches cake',
    ],
  },
  { contains: ['gluten', 'milk', 'pork', 'nightshade'], terms: ['hawaiian pizza'] },
  {
    contains: ['gluten', 'milk', 'egg', 'pork'],
    terms: ['carbonara, cordon bleu, croque monsieur, croque madame'],
  },
  {
    contains: ['tree_nut'],
    terms: [
      'gianduja, orgeat, nocino, amandine, almondine, noisette, candlenuts, hickory nuts, pili nuts',
      'beechnuts, ginkgo nuts, pinoli, piñon, marrons, turrón, torrone, kaju, badam, pistache',
      'nougatine, picada, disaronno, gianduiotti, marrons glacés, marron glacé, pistachio butter',
      'hazelnut butter, walnut butter, pecan butter, macadamia butter, macadamia nut butter',
      'cashew nut butter, brazil nut butter, pistachio milk, walnut milk, pecan milk',
      'hazelnut flour, chestnut flour, walnut flour, pecan flour, pistachio flour, cashew flour',
      'nut flour, praline paste, pignolia nuts',
    ],
  },
  { contains: ['tree_nut', 'milk'], terms: ['korma, pasanda, florentines, rocher, toblerone'] },
  { contains: ['tree_nut', 'gluten'], terms: ['muhammara, panforte, ajo blanco'] },
  { contains: ['tree_nut', 'gluten', 'milk'], terms: ['baklava, maamoul, kunafa, knafeh'] },
  {
    contains: ['tree_nut', 'gluten', 'milk', 'egg'],
    terms: ['frangipane, bakewell, financiers, friands, linzer, battenberg'],
  },
  { contains: ['tree_nut', 'egg'], terms: ['dacquoise, ricciarelli'] },
  { contains: ['tree_nut', 'egg', 'celery'], terms: ['waldorf'] },
  {
    contains: ['peanut'],
    terms: [
      'arachis, arachide, goobers, beer nuts, bamba, cacahuetes, pb2, peanut flour',
      'peanutty, maafe, kare-kare, nutter butter, skippy, jif, cracker jack',
    ],
  },
  { contains: ['peanut', 'milk', 'soy', 'egg'], terms: ["snickers, reese's"] },
  { contains: ['peanut', 'soy', 'gluten'], terms: ['satay, saté, kung pao, gado gado, dan dan'] },
  { contains: ['peanut', 'fish', 'egg'], terms: ['pad thai'] },
  {
    contains: ['soy'],
    terms: [
      'soy, natto, yuba, okara, kinako, aburaage, inari, douchi, lecithin, tofurky, soy nuts',
      'soja, soyrizo, edamame pasta, edamame noodles, impossible burger',
    ],
  },
  {
    contains: ['soy', 'gluten'],
    terms: [
      'ssamjang, chunjang, yellow bean sauce, sweet bean sauce, tianmianjiang, maggi, yakitori',
      'yakisoba, sukiyaki, bulgogi, char siu, chow mein, lo mein, eel sauce, unagi sauce, kecap',
      "kikkoman, general tso's, gyudon, japchae, yakiniku",
    ],
  },
  { contains: ['soy', 'gluten', 'fish'], terms: ['mentsuyu, tsuyu'] },
  {
    contains: ['soy', 'gluten', 'sesame', 'allium'],
    terms: ['asian dressing, japanese dressing, korean barbecue sauce, chinese barbecue sauce'],
  },
  {
    contains: ['sesame'],
    terms: [
      'benne, gingelly, til, gomasio, gomashio, goma, tarator, halwa, simit, tehina',
      'gomadare, halawa, pasteli, baba ghanouj',
    ],
  },
  {
    contains: ['fish'],
    terms: [
      'albacore, ahi, amberjack, barracuda, bonito, char, cobia, dory, dogfish',
      'unagi, garfish, hamachi, lingcod, marlin, milkfish',
      'pomfret, pompano, porgy, redfish, sablefish',
      'shark, smelt, sprats, sturgeon, tilefish, trevally, wahoo',
      'zander, dorade, sockeye, coho, chinook, skipjack, bottarga, ikura, masago, mentaiko, baccalà',
      'anchoïade, pissaladière, lutefisk, tarama, nam prik pla, arbroath smokies, cullen skink, lea and perrins',
      'boquerones, colatura, garum, niboshi, ikan bilis, kamaboko, gefilte, sashimi, ceviche, nuoc cham',
      "puttanesca, bagna cauda, niçoise, kedgeree, brandade, isinglass, gentleman's relish, patis",
    ],
  },
  { contains: ['fish', 'egg', 'milk'], terms: ['caesar, green goddess, tonnato'] },
  {
    contains: ['crustacean'],
    terms: [
      'krill, crawdads, langostinos, gambas, camarones, crevettes, ebi, marron, moreton bay bugs',
      'dungeness, terasi, bagoong, kapi, saeujeot, bisque, crustaceans, laksa, tom yum, étouffée',
      'har gow, balmain bugs',
    ],
  },
  {
    contains: ['crustacean', 'fish', 'allium', 'nightshade'],
    terms: ['thai curry, red curry, green curry, massaman, panang, thai chili paste, nam prik pao'],
  },
  {
    contains: ['mollusc'],
    terms: [
      'abalone, paua, conch, whelks, winkles, periwinkles, limpets, snails, escargots, geoduck',
      'quahogs, moules, calamares, pulpo, seppia, takoyaki, conpoy, molluscs, mollusks',
      'coquilles, scungilli, clamato',
    ],
  },
  {
    contains: ['fish', 'crustacean', 'mollusc'],
    terms: ['bouillabaisse, cioppino, paella, frutti di mare, fruits de mer, mariscos'],
  },
  {
    contains: ['celery', 'allium'],
    terms: ['mirepoix, soffritto, holy trinity, consommé, giardiniera, gumbo, jambalaya'],
  },
  { contains: ['celery', 'nightshade', 'fish'], terms: ['bloody mary'] },
  {
    contains: ['mustard'],
    terms: [
      'moutarde, mostarda, kasundi, sarson, panch phoron, karashi, dijonnaise',
      "senf, colman's, grey poupon",
    ],
  },
  { contains: ['lupin'], terms: ['lupin, lupine, lupini, tarwi'] },
  {
    contains: ['sulphite'],
    terms: [
      'sulphites, sulphured, sulfured, metabisulphite, metabisulfite, sulphur dioxide, sulfur dioxide, verjuice, verjus',
      'vin, vino, sangria, moscato, muscat, sauternes, chablis, bordeaux, burgundy, beaujolais, syrah',
      'tempranillo, sangiovese, grenache, viognier, chenin blanc, gewürztraminer, sémillon, lambrusco',
      'amontillado, oloroso, fino, lillet, perry, dried pears, dried peaches',
      'bisulphite, bisulfite, campden tablets, e220, e221, e222, e223, e224, e226, e227, e228',
    ],
  },
  {
    contains: ['pork'],
    terms: [
      'pig, piglet, hog, boar, porchetta, carnitas, lardo, wurst',
      'knackwurst, linguiça, morcilla, boudin, saveloy, scrapple, trotters, rillettes',
      'cracklings, tasso, ibérico, pigs in blankets, amatriciana, al pastor',
    ],
  },
  {
    contains: ['meat'],
    terms: [
      'meat, meaty, poultry, hen, fowl, ostrich',
      'elk, moose, deer, hare, ox, calf, wagyu, angus, chuck, loin, tenderloin, shank, tongue',
      'sweetbreads, gizzards, foie gras, carne, pollo, kebabs, kofta, doner, shawarma, gyros, keema',
      'bolognese, barbacoa, birria, aspic, collagen, rennet, bovril, sujuk, frog legs',
    ],
  },
  {
    contains: ['animal_product'],
    terms: [
      'honeycomb, honeyed, beeswax, bee pollen, royal jelly, mead, carmine, cochineal, shellac',
    ],
  },
  {
    contains: ['allium'],
    terms: ['garlicky, oniony, aglio, ajo, toum, gremolata, persillade, negi'],
  },
  {
    contains: ['nightshade'],
    terms: [
      'ancho, guajillo, pasilla, espelette, aji, pomodoro, tamarillos, physalis, rösti, aloo, spicy',
    ],
  },
  {
    contains: ['nightshade', 'allium'],
    terms: [
      'ratatouille, gazpacho, caponata, arrabbiata, masala, vindaloo, madras, jalfrezi, tikka, cajun',
    ],
  },
];
