/**
 * Each entry is a meaning, a colon and its abbreviations. Plain truncations ("BROCC") and dropped
 * vowels ("SPNCH") need no entry unless they are short or could mean several words. An abbreviation
 * that is listed more than once prefers its first meaning. The last row spells out trade names whose
 * nuts would be lost if they stood for a plain product.
 */
export const ABBREVIATIONS = `
  organic: org orgn orgnc og or orgc orga ogc; fresh: frsh frs fr; frozen: frz frzn fz fzn froz fro
  natural: nat ntrl natl; original: orig orgl; regular: reg; assorted: asst astd asstd; variety: var vrty
  large: lg lrg lge lar xl xlg; medium: med md; small: sm sml; jumbo: jmb jbo jum; extra: ex xtra xtr ext
  whole: whl wh whle; white: wht wh whi wt whte; wheat: wht whe wheat; red: rd; green: grn gr gn gre
  yellow: yel ylw yell yllw yw ylo; black: blk bk bl blck; brown: brn brwn bro; blue: blu; dark: dk drk
  golden: gld gldn; sweet: swt sw swe; sour: sr; hot: ht; mild: mld; sharp: shrp shp; mature: mat mtr
  light: lt lgt lte; heavy: hvy hv; thick: thk thck; plain: pln pl; mixed: mxd mix; baby: bby bb
  boneless: bnls bnlss bls bonls bnl bl; skinless: sknls skls sknlss skl snls; boneless skinless: bs blsl
  seedless: sdls sdlss sdl sdles; sliced: slcd slc sli sl; shredded: shrd shred shr shd shredd
  diced: dcd dic; chopped: chpd chp chppd; crushed: crshd crsh; grated: grtd; peeled: pld; minced: mncd
  ground: grnd grd gr gnd grn; smoked: smkd smk smo; roasted: rstd rst; roast: rst; cooked: ckd; dried: drd
  canned: can cnd tin tins cans; unsalted: unsltd unslt uns unsal; salted: sltd; unsmoked: unsmkd unsmk
  unsweetened: unswt unsw unswtd unsweet uns; uncured: unc uncrd; breaded: brdd; stuffed: stfd; seasoned: ssnd
  low fat: lf; fat free: ff; nonfat: nf; reduced fat: rf; reduced: red rdcd; gluten free: gf; low sodium: ls
  cage free: cf; free range: fr frng; no salt added: nsa; whole wheat: ww wwht; whole grain: wg; wholemeal: wmeal wml
  multigrain: mltgrn mg; all purpose: ap; self raising: sr; extra virgin: ev xv; virgin: vrgn vir
  semi skimmed: sskim sskimmed sskmd; skimmed: skmd skm; homogenized: homo; vitamin: vit; family pack: fp
  italian: ital itl itln; mexican: mex; french: frnch fren frch; english: eng engl; greek: grk gk; american: amer amrcn
  british: brit; australian: aus aust; atlantic: atl; california: calif cal; imported: imp; premium: prem prm
  package: pkg pkt pck; prepacked: pp ppk prepack; bunch: bnch bch bn bu; bottle: btl; loose: lse; each: ea
  apple: apl appl app; banana: ban bnna bana bnn; orange: orng orn org; lemon: lem lmn; lime: lme
  strawberry: strwb straw strawb strwbry strbry stby strw stwb sberry; blueberry: blueb blubry bluebry blbry blub bberry
  raspberry: rasp rspbry rasb rspb; blackberry: blkbry blkberry blackb; cranberry: cran crnbry; berry: bry brry
  grape: grp grps; grapefruit: grpfrt gfruit; pineapple: pine pnapl papple pineap; watermelon: wtrmln wmelon
  cantaloupe: cant cantlp lope; clementine: clem; mandarin: mand mndrn; avocado: avo avoc avcdo avos; peach: pch
  cherry: chry cher; honeycrisp: hnycrsp hcrisp; granny smith: gsmith; delicious: del delic; coconut: coco ccnt cocnt cnut
  fruit: frt; vegetable: veg vegs veggie veggies vgtbl vege; tomato: tom toms tmto tmt toma; tomatoes on the vine: tov
  potato: pot pots ptto pota potat pto; russet: rus russ rsst; onion: onn oni onin ons; garlic: grlc gar garl
  pepper: pep pepp ppr pepr pprs peps; jalapeno: jal jalap jlpno; cucumber: cuc cuke cukes cucu cucs; carrot: crrt carr crt
  broccoli: broc brocc brcli brocoli; cauliflower: caul cauli cflower; lettuce: let lett ltc lttc; romaine: rom rmn
  iceberg: icebrg icbrg; spinach: spin spnch; mushroom: mush mshrm mushrm shroom shrooms msh; portobello: porta portabella
  zucchini: zuc zucc zuch; squash: sqsh sq squ; butternut: bnut btrnut; asparagus: asp aspar; cabbage: cab cabb
  celery: cel clry; cilantro: cil cilan; parsley: pars prsly; ginger: gngr ging; brussels: brus brussel brsl
  sprout: sprt; bean: bn bns; salad: sld sal; solid: sld; spring: sprg spr; heart: hrt hrts; floret: flrt flor; crown: crwn crn
  corn: crn; pumpkin: pmpkn pump pkn; artichoke: arti; capsicum: caps; continental: cont; leaf: lf
  milk: mlk mk mil; buttermilk: btrmlk bmilk; butter: btr bttr butr but butt; margarine: marg; egg: eg
  cheese: chs chse ches che chz chees; cheddar: ched chd chdr chedd; mozzarella: mozz moz mozzar; parmesan: parm prmsn
  provolone: prov; monterey: mont mtry; jack: jck jk; swiss: sws; ricotta: ric; cottage: cott cot ctg cttg
  cream: crm cr crem; creamer: crmr; creamy: crmy; whipping: whp whip whpg; double: dbl; single: sgl sngl
  yogurt: yog ygt ygrt yogh yogrt ygr yo yghrt yogs; half and half: hh hnh; half: hlf hf; ice cream: icecrm icrm
  chicken: chkn chk ckn chick chic chix chx chik chckn ck; breast: brst brs bst bre brsts; thigh: thgh thi thg
  drumstick: drum drums drmstk drmstck dstick; wing: wng; tender: tndr tend; tenderloin: tndrln tloin; rotisserie: rotis rot
  beef: bf bef; steak: stk; sirloin: srln sirl; ribeye: rbeye; chuck: chk chck; pack: pk; pork: prk pk; chop: chp; loin: ln
  shoulder: shldr shld; turkey: trky tky turk trk tur; bacon: bcn bac; sausage: ssg sausg sge ssge saus sau
  pepperoni: pepp pproni; prosciutto: prosc; bratwurst: brat brats; frank: frnk; burger: brgr bgr; hamburger: hmbrgr hamb hambrg
  meatball: mtball mtbl; patty: pty; fillet: flt fil fill flts; salmon: slmn salm sal; shrimp: shrmp shr; tilapia: tilap
  albacore: alb albcr; bread: brd bre; bagel: bgl; baguette: bag bagu; sourdough: srdgh sdough srdough sourdo; muffin: muf mfn muff
  tortilla: tort trtla tor; croissant: crois crsnt; roll: rl rls; sandwich: sand sndwch sndw swich sw; biscuit: bisc bsct bisct
  cracker: crkr crckr crack crk crax; cookie: cky cki ckie cook ckies cke; cake: ck cke; chip: chp; pretzel: prtzl pretz
  popcorn: ppcrn pcorn; cereal: crl cer; granola: gran grnla; oatmeal: otml oatml; pancake: pnck pncke; waffle: wfl
  spaghetti: spag spgt spagh; macaroni: mac; fettuccine: fett; linguine: ling; noodle: ndl nood ndls; pasta: pst psta
  rice: rce; basmati: bas basm; jasmine: jas jasm; grinder: grndr grindr; grain: grn gr; long: lng; flour: flr; sugar: sug sgr sugr; granulated: gran
  powdered: pwd powd pwdrd; powder: pwdr pwd pdr powd; baking: bkg bkng bak; vanilla: van vnla vnl vanl; extract: ext extr; cinnamon: cinn cin
  chocolate: chc choco chclt cho; caramel: crml; honey: hny hon; syrup: syr syrp; maple: mpl; preserves: pres prsrv
  peanut: pnt pnut; groundnut: gnut; peanut butter: pb pbutter pbtr; almond: alm almd almnd; walnut: wlnt wal; cashew: cshw; pistachio: pist
  sauce: sce sc sau sauc; soup: sp; paste: pst; broth: brth; stock: stk stck; dressing: drsg drs dress drsng; vinegar: vin vngr vgr
  vinaigrette: vinaig; balsamic: bals; ketchup: ktchp ketch ketc catsup; mustard: must mstrd; olive: olv; oil: ol
  extra virgin olive oil: evoo xvoo; worcestershire: worc worcs; seasoning: seas ssng ssn seasng; marinara: mrnra; pickle: pkl pckl
  garbanzo: garb; kidney: kid kdny; refried: refr rfrd; hummus: humm hmms houmous; guacamole: guac; pizza: pza piz pzza
  juice: jce jc jui; orange juice: oj; water: wtr wat h2o; sparkling: spk sprk spklg sprklng spark; coffee: cof coff cffe cfe
  lemonade: lmnd lmnade; drink: drk drnk bev beverage; sauvignon: sauv; cabernet: cab; chardonnay: chard; snack: snk; protein: prot prtn
  paper: ppr pap; towel: twl twls tow; tissue: tiss tis tssu; toilet paper: tp; toilet: tlt; detergent: det dtrgnt deterg
  laundry: lndry laun; cleaner: clnr cln; liquid: liq lqd; shampoo: shmp shamp shmpoo; conditioner: cond; deodorant: deod deo
  toothpaste: tpaste tthpst; toothbrush: tbrush; body wash: bw; battery: batt btry; aluminum: alum; napkin: npkn nap
  deposit: dep dpst; recycling: recyc; charge: chg chrg; fabric: fab; dishwasher: dw; tablet: tab tabs; disinfectant: disinf
  scottish: scot; breadcrumb: crmb crmbs; cocktail: cktl cktail ccktl; string: strng strg; quarter: qtr qtrs; kernel: krnl; whole kernel: wk; rising: rsng; sweetened: swtnd
  evaporated: evap; condensed: cond cndnsd; unbleached: unbl unblch; semisweet: semiswt; crunchy: crnchy crnch
  spreadable: sprdbl; thickened: thknd; colby: clby; gorgonzola: gorg; muenster: muen; mascarpone: masc; rigatoni: rig; lasagna: las lasag
  nectarine: nect; tangerine: tang; pomegranate: pom; apricot: apr; honeydew: hdew hnydw; plantain: plntn; radish: rad; scallion: scal
  eggplant: eggplt egplnt; aubergine: aub; courgette: courg; coriander: cori; arugula: arug; cremini: crim; yukon: yuk ykn; vidalia: vid
  cutlet: ctlt cutl; sirloin: sir; brisket: brskt; nugget: nug nugg; wiener: wnr; salami: slmi; bologna: bolo; haddock: hadd; sardine: sard
  cannellini: cann; chickpea: chkpea cpea; lentil: lntl; bouillon: bouil boul; teriyaki: teri; alfredo: alf; enchilada: ench; caesar: caes
  wholemeal: whlml; ciabatta: ciab; brioche: brio; crumpet: crmpt; digestive: dig digest; doughnut: dnut dnt; pudding: pud puds
  blackcurrant: bcurrant blkcurr; raspberry: rberry; marshmallow: mrshmlw marsh; barbecue: bbq; seltzer: sltzr seltz; smoothie: smthie
  peanut butter cookies: nutter; peanut chocolate bar: snickers butterfinger; hazelnut chocolates: rocher
`;
