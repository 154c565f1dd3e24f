/** Words that make a row a non-food whatever else it names: "LEMON CLEANER", "DOG BISCUITS". */
export const NON_FOOD_TERMS = `
  fee, charge, surcharge, levy, deposit, crv, ehc, crf, redemption, recycling, enviro, ecology, donation, charity, gratuity,
  delivery, shipping, membership, gift card, giftcard, voucher, lottery, lotto, postage, stamps, fuel, unleaded, diesel,
  carrier, bag fee, bag charge, bag tax, bag for life, paper bag, plastic bag, reusable, shopping bag, checkout bag,
  trash, garbage, bin bag, bin liner, refuse sack, freezer bag, sandwich bag, storage bag, snack bag, food bag, zipper bag,
  kitchen bag, produce bag, veggie bag, lunch bag, oven bag, storage, foil, aluminum, aluminium, cling film, clingfilm, cling wrap, plastic, parchment, baking paper,
  wax paper, greaseproof, paper towel, kitchen towel, kitchen roll, towel, toilet, toilet paper, toilet roll, bath tissue, tissue, napkin,
  serviette, paper plate, paper cup, baking cup, cutlery, toothpick, coffee filter, water filter, disposable,
  cleaner, cleaning, cleanser, detergent, laundry, bleach, disinfectant, disinfecting, antibacterial, antibac, sanitizer,
  sanitiser, softener, fabric, dryer, stain, dish soap, dish liquid, dishwasher, dishwashing, washing, rinse aid,
  scourer, scouring, scrub, scrubber, wipes, polish, freshener, scent, scented, fragrance, candle, tealight, tea light, diffuser,
  mop, broom, duster, gloves, descaler, repellent, insect, soap, shampoo, conditioner, body, handwash, shower, bath,
  lotion, moisturizer, moisturiser, hand cream, face, facial, eye cream, night cream, skin care, shea,
  hairspray, lipstick, balm, mascara, makeup, cosmetic, nail, perfume, cologne, deodorant, antiperspirant,
  razor, shave, shaving, sunscreen, sun cream, spf, serum, essential oil, baby oil, baby powder, epsom, swabs, cotton wool, cotton balls, cotton buds, cotton pads, cotton rounds,
  toothpaste, toothbrush, mouthwash, floss, dental, denture, whitening, tampon, sanitary, pantiliner, condom, diaper, nappy, nappies,
  bandage, plasters, first aid, ibuprofen, paracetamol, acetaminophen, aspirin, antacid, allergy, cough, lozenge, medicine,
  prescription, rx, relief, supplement, multivitamin, vitamin c, vitamin b, caplet, softgel, melatonin, magnesium, fish oil, ointment,
  dog, cat, puppy, kitten, litter, kibble, rawhide, dog food, cat food, pet food, bird seed, bird food, wild bird, fish food,
  battery, light bulb, lightbulb, charger, cable, usb, headphones, dvd, printer, tape, glue, pen, pencil,
  marker, crayon, notebook, envelope, magazine, newspaper, book, greeting, birthday card, gift, balloon, toy, puzzle,
  shirt, tshirt, socks, pants, jeans, shorts, leggings, sweater, hoodie, underwear, shoes, slippers, mens, womens,
  watch, iphone, ipad, airpods, nitrile, tumbler, slicer, grater, baking pan, cake pan, pizza pan, pup, catnip,
  blanket, duvet, curtain, rug, hanger, spatula, utensil, peeler, opener,
  bouquet, flowers, roses, tulips, carnations, daffodils, orchid, lilies, floral, potting, compost, soil, mulch, fertilizer,
  charcoal, firewood, firelighter, propane, matches, motor oil, antifreeze, screenwash, paint,
  driver tip, hand wash, wash up, car wash, hair color, hair colour, hair dye, hair oil, hair mask, lip gloss, pet treats,
  cigarettes, tobacco, cigar, vape,
  timer, cutter, garlic press, tongs, colander, thermometer, corkscrew, coaster, apron, wine glass, coffee mug, coffee maker,
  cake cases, muffin cases, cupcake liners, cube tray, baking sheet, baking tray, cookie sheet, cutting board, chopping board,
  frying pan, saucepan, drinking straws, bamboo skewers, tablecloth, doormat, decor, decoration, ornament, wreath, costume,
  wrapping paper, seedling, rose bunch, dozen roses, chrysanthemums, alstroemeria, poinsettia, drill, screwdriver,
  probiotic capsules, wax melts, throat, sinus, laxative, nicotine, eye drops, contact lens,
  jerky treats, bird nuts, suet cake, fat balls, dish spray, room spray, air care, odor, odour
`;

/** Words for a non-food only in a row that names no food: "BAG", but not "BAG SPINACH". */
export const WEAK_NON_FOOD_TERMS = `
  bag, box, bottle, container, paper, plate, cup, bowl, fork, spoon, knife, pan, tray, lid, liner, filter, sponge, cloth, brush, pads,
  spray, gel, liquid, tablet, capsule, pods, refill, sheets, card, plant, flower, basket, game, tee, hat, service, bounty, vitamin,
  tip, tote, bulb, wash, lighter, mug, skillet, ink, pet, jacket, pillow, lip, hair, straws, skewers, glass, probiotic, omega
`;
