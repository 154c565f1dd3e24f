import { CARDINAL_WORDS } from '../../../../../shared/itemList/numberWords.js';
import { CONTAINER_WORDS } from '../../../../../shared/itemList/unitWords.js';
import { connectStates, type Transition } from './transitions.js';

export function listCardinals(min: number, max: number): string[] {
  return [...CARDINAL_WORDS]
    .filter(([, value]) => value >= min && value <= max)
    .map(([word]) => word);
}

const DIGITS = listCardinals(1, 9);
const TENS = listCardinals(20, 90);
const HUNDREDS = ['a', ...DIGITS].map(digit => `${digit} hundred`);

/** Containers whose name is not also short for something else, as "pk" is. */
const SPOKEN_CONTAINERS = [...CONTAINER_WORDS].filter(word => /[aeiou]/.test(word));
const USUAL_CONTAINER = /^(bag|bottle|box|bunch|can|carton|jar|loaf|loaves|pack|tin|tub)(e?s)?$/;

function connectContainers(from: string, probability: number, isPlural: boolean): Transition[] {
  const words = SPOKEN_CONTAINERS.filter(word => word.endsWith('s') === isPlural);
  const usualWords = words.filter(word => USUAL_CONTAINER.test(word));
  const otherWords = words.filter(word => !USUAL_CONTAINER.test(word));
  return [
    ...connectStates(from, 'container', 0.88 * probability, usualWords),
    ...connectStates(from, 'container', 0.12 * probability, otherWords),
  ];
}

/** From `item` to a number: `one`, `fraction`, `several` or `hundreds`. */
const NUMBERS = [
  connectStates('item', 'one', 0.2, 'a'),
  connectStates('item', 'one', 0.08, 'one'),
  connectStates('item', 'one', 0.01, 'an'),
  connectStates('item', 'severalOf', 0.015, 'a dozen'),
  connectStates('item', 'fraction', 0.03, 'half a'),
  connectStates(
    'item',
    'fraction',
    0.015,
    'a half, half, a quarter, a quarter of a, a third of a, three quarters of a',
  ),
  connectStates('item', 'several', 0.25, listCardinals(2, 6)),
  connectStates('item', 'several', 0.08, listCardinals(7, 12)),
  connectStates('item', 'several', 0.02, listCardinals(13, 19)),
  connectStates('item', 'several', 0.008, 'a couple of'),
  connectStates('item', 'severalOf', 0.001, 'a few'),
  connectStates('item', 'tens', 0.03, TENS),
  connectStates('tens', 'several', 0.6),
  connectStates('tens', 'several', 0.4, DIGITS),

  connectStates('item', 'whole', 0.03, listCardinals(1, 3)),
  connectStates('item', 'whole', 0.004, [...listCardinals(4, 9), 'zero']),
  connectStates('whole', 'decimal', 0.5, 'and a half'),
  connectStates('whole', 'decimal', 0.03, 'and a quarter'),
  connectStates('whole', 'point', 0.4, 'point'),
  connectStates('point', 'decimal', 0.4, 'five'),
  connectStates('point', 'decimal', 0.6, [...DIGITS, 'two five', 'seven five']),

  connectStates('item', 'hundred', 0.12, HUNDREDS),
  connectStates('item', 'hundreds', 0.003, 'a thousand, one thousand, fifteen hundred'),
  connectStates('hundred', 'hundreds', 0.6),
  connectStates('hundred', 'hundredAnd', 0.3, 'and'),
  connectStates('hundred', 'hundredAnd', 0.1),
  connectStates('hundredAnd', 'hundreds', 0.4, 'fifty'),
  connectStates('hundredAnd', 'hundreds', 0.05, listCardinals(1, 19)),
  connectStates('hundredAnd', 'hundredTens', 0.55, TENS),
  connectStates('hundredTens', 'hundreds', 0.6),
  connectStates('hundredTens', 'hundreds', 0.25, 'five'),
  connectStates('hundredTens', 'hundreds', 0.15, DIGITS),
];

/** From a number to a measure (`mass`, `volume`, `measure`, `container`) or to a count. */
const UNITS = [
  connectStates('one', 'oneOf', 0.35),
  connectStates('one', 'unit', 0.3),
  connectStates('one', 'severalOf', 0.04, 'dozen'),
  connectStates('one', 'container', 0.005, 'six pack, four pack, twelve pack'),
  connectStates('one', 'several', 0.02),
  connectStates('one', 'hundreds', 0.005, HUNDREDS.slice(1)),
  connectContainers('one', 0.3, false),

  connectStates('fraction', 'unit', 0.75),
  connectStates('fraction', 'severalOf', 0.15, 'dozen'),
  connectStates('fraction', 'oneOf', 0.05),
  connectContainers('fraction', 0.05, false),

  connectStates('unit', 'mass', 0.45, 'kilo, pound'),
  connectStates('unit', 'mass', 0.05, 'kilogram, kilo and a half, pound and a half'),
  connectStates('unit', 'volume', 0.33, 'litre, gallon, pint'),
  connectStates('unit', 'volume', 0.04, 'quart, litre and a half'),
  connectStates('unit', 'measure', 0.13, 'cup, teaspoon, tablespoon, ounce'),

  connectStates('several', 'severalOf', 0.45),
  connectStates('several', 'units', 0.27),
  connectStates('several', 'hundreds', 0.02),
  connectStates('several', 'severalOf', 0.006, 'dozen'),
  connectStates('several', 'container', 0.02, 'slices, pieces, cloves, fillets'),
  connectStates('several', 'size', 0.01, 'ounce, litre, pound, kilo, pint'),
  connectStates('several', 'hundred', 0.003, HUNDREDS.slice(1)),
  connectStates('several', 'container', 0.04, 'cans'),
  connectContainers('several', 0.2, true),

  connectStates('decimal', 'units', 0.95),
  connectStates('decimal', 'severalOf', 0.02),
  connectStates('units', 'mass', 0.4, 'kilos, pounds'),
  connectStates('units', 'mass', 0.04, 'kilograms'),
  connectStates('units', 'volume', 0.15, 'litres'),
  connectStates('units', 'volume', 0.1, 'pints, gallons, quarts, fluid ounces'),
  connectStates('units', 'measure', 0.13, 'ounces'),
  connectStates('units', 'measure', 0.18, 'cups, teaspoons, tablespoons'),

  connectStates('hundreds', 'mass', 0.7, 'grams'),
  connectStates('hundreds', 'volume', 0.22, 'millilitres'),
  connectStates('hundreds', 'volume', 0.02, 'mils'),
  connectStates('hundreds', 'size', 0.05, 'gram, millilitre'),
  connectStates('size', 'measureOf', 0.05),
  connectStates('size', 'amountOnly', 0.05),
  connectContainers('size', 0.4, false),
  connectContainers('size', 0.4, true),
];

const MEASURES = ['mass', 'volume', 'measure', 'container'].flatMap(state => [
  connectStates(state, `${state}Of`, 0.92, 'of'),
  connectStates(state, `${state}Of`, 0.04),
  connectStates(state, 'amountOnly', 0.02),
]);

/** From `item` to a state that expects a food, or to `amountOnly` ("milk, two litres"). */
export const AMOUNT_TRANSITIONS: readonly Transition[] = [
  ...NUMBERS,
  ...UNITS,
  ...MEASURES,
  connectStates('container', 'several', 0.01, ['of']),
  connectStates('several', 'amountOnly', 0.005),
].flat();
