import { findFood, foldName } from '../foods/index.ts';

const HOUSEHOLD_GOODS = [
  'toilet|loo|kitchen roll|paper|towel|tissue|napkin|wipe|foil|cling ?film|plastic wrap',
  '(bin|trash|garbage|freezer|sandwich) (bag|liner)|battery|batteries|light ?bulb|candle',
  'soap|detergent|bleach|cleaner|sponge|washing|laundry|dishwasher|softener',
  'shampoo|conditioner|shower gel|deodorant|toothpaste|toothbrush|razor|sunscreen',
  'nappy|nappies|diaper|tampon|(cat|dog|pet) (food|treat)|litter|paracetamol|ibuprofen',
];
const HOUSEHOLD_GOOD = new RegExp(`\\b(${HOUSEHOLD_GOODS.join('|')})s?\\b`);

/** True for what shares a shopping list with food. "Rice paper" and "sponge cake" are foods. */
export function isHouseholdGood(name: string): boolean {
  return HOUSEHOLD_GOOD.test(foldName(name)) && findFood(name) === null;
}
