import type { InputUnit } from '../units.ts';

/** One of the named unit equals `factor` of `unit`. */
export interface UnitWord {
  unit: InputUnit;
  factor: number;
}

function defineUnit(spellings: string, unit: InputUnit, factor = 1): [string, UnitWord][] {
  return spellings.split(', ').map(spelling => [spelling, { unit, factor }]);
}

/** Lower-case spellings of units, without full stops. Some have two words. */
export const UNIT_WORDS: ReadonlyMap<string, UnitWord> = new Map([
  ...defineUnit('gram, grams, gramme, grammes, g, gr, gm, gms', 'g'),
  ...defineUnit('kilo, kilos, kilogram, kilograms, kilogramme, kilogrammes, kg, kgs', 'kg'),
  ...defineUnit('millilitre, millilitres, milliliter, milliliters, mil, mils, ml, mls', 'ml'),
  ...defineUnit('centilitre, centilitres, centiliter, centiliters, cl', 'ml', 10),
  ...defineUnit('decilitre, decilitres, deciliter, deciliters, dl', 'ml', 100),
  ...defineUnit('litre, litres, liter, liters, l, lt, ltr, ltrs', 'l'),
  ...defineUnit('teaspoon, teaspoons, tsp, tsps', 'tsp'),
  ...defineUnit('tablespoon, tablespoons, tbsp, tbsps, tbs', 'tbsp'),
  ...defineUnit('cup, cups', 'cup'),
  ...defineUnit('ounce, ounces, oz', 'oz'),
  ...defineUnit('pound, pounds, lb, lbs', 'lb'),
  ...defineUnit('fluid ounce, fluid ounces, fl oz, floz', 'fl oz'),
  ...defineUnit('pint, pints, pt', 'pint'),
  ...defineUnit('quart, quarts, qt', 'quart'),
  ...defineUnit('gallon, gallons, gal', 'gallon'),
  ...defineUnit('dozen, doz', 'dozen'),
  ...defineUnit('piece, pieces, pc, pcs, count, ct, slice, slices, fillet, fillets', 'pcs'),
  // One piece of garlic is a head, so cloves are stored by mass.
  ...defineUnit('clove, cloves', 'g', 3),
]);

/** Words for a pack of an unstated size, singular and plural. */
export const CONTAINER_WORDS: ReadonlySet<string> = new Set([
  ...'bag bar block bottle bulb can carton case container head jar jug pack package packet pk pkg pkt pot punnet roll sack stick tin tray tub tube'
    .split(' ')
    .flatMap(word => [word, `${word}s`]),
  ...'box boxes bunch bunches loaf loaves pouch pouches'.split(' '),
]);
