import { UNITS, type Unit } from './enums.ts';

export interface Amount {
  quantity: number;
  unit: Unit;
}

export type UnitKind = 'mass' | 'volume' | 'count';

const UNIT_DEFINITIONS: Record<Unit, { kind: UnitKind; baseUnitCount: number }> = {
  g: { kind: 'mass', baseUnitCount: 1 },
  kg: { kind: 'mass', baseUnitCount: 1000 },
  ml: { kind: 'volume', baseUnitCount: 1 },
  l: { kind: 'volume', baseUnitCount: 1000 },
  tsp: { kind: 'volume', baseUnitCount: 5 },
  tbsp: { kind: 'volume', baseUnitCount: 15 },
  cup: { kind: 'volume', baseUnitCount: 240 },
  pcs: { kind: 'count', baseUnitCount: 1 },
};

export const BASE_UNITS: Record<UnitKind, Unit> = { mass: 'g', volume: 'ml', count: 'pcs' };

export function getUnitKind(unit: Unit): UnitKind {
  return UNIT_DEFINITIONS[unit].kind;
}

/**
 * Returns `quantity` in grams, millilitres or pieces. Rounding to three decimals removes
 * floating-point residue, so that 1 l - 0.7 l - 0.3 l is exactly 0.
 */
export function toBaseQuantity(quantity: number, unit: Unit): number {
  return roundBaseQuantity(quantity * UNIT_DEFINITIONS[unit].baseUnitCount);
}

/** The inverse of `toBaseQuantity`. Eight decimals are enough for an exact round trip. */
export function fromBaseQuantity(baseQuantity: number, unit: Unit): number {
  return Math.round((baseQuantity / UNIT_DEFINITIONS[unit].baseUnitCount) * 1e8) / 1e8;
}

export function roundBaseQuantity(baseQuantity: number): number {
  return Math.round(baseQuantity * 1000) / 1000;
}

/** Returns null when `targetUnit` is of another kind than `amount.unit`. */
export function convertAmount(amount: Amount, targetUnit: Unit): number | null {
  if (getUnitKind(amount.unit) !== getUnitKind(targetUnit)) return null;
  return fromBaseQuantity(toBaseQuantity(amount.quantity, amount.unit), targetUnit);
}

/** Units that are accepted on input and converted. Volumes are US customary. */
export const CUSTOMARY_UNITS = {
  oz: { quantity: 28.3495, unit: 'g' },
  lb: { quantity: 453.592, unit: 'g' },
  'fl oz': { quantity: 29.5735, unit: 'ml' },
  pint: { quantity: 473.176, unit: 'ml' },
  quart: { quantity: 946.353, unit: 'ml' },
  gallon: { quantity: 3785.41, unit: 'ml' },
  dozen: { quantity: 12, unit: 'pcs' },
} as const satisfies Record<string, Amount>;

export type CustomaryUnit = keyof typeof CUSTOMARY_UNITS;
export type InputUnit = Unit | CustomaryUnit;

export const INPUT_UNITS: readonly InputUnit[] = [
  ...UNITS,
  ...(Object.keys(CUSTOMARY_UNITS) as CustomaryUnit[]),
];

function isCustomaryUnit(unit: InputUnit): unit is CustomaryUnit {
  return unit in CUSTOMARY_UNITS;
}

export const IMPERIAL_PINT: Amount = { quantity: 568.261, unit: 'ml' };
const IMPERIAL_PINT_REGIONS = ['GB', 'IE', 'AU', 'NZ'];

/** Converts an entered quantity to a storable unit. `region` settles the size of a pint. */
export function toAmount(quantity: number, unit: InputUnit, region = 'US'): Amount {
  if (!isCustomaryUnit(unit)) return { quantity, unit };
  const isImperialPint = unit === 'pint' && IMPERIAL_PINT_REGIONS.includes(region);
  const size = isImperialPint ? IMPERIAL_PINT : CUSTOMARY_UNITS[unit];
  return { quantity: roundBaseQuantity(quantity * size.quantity), unit: size.unit };
}

export function isSpoonUnit(unit: Unit): boolean {
  return unit === 'tsp' || unit === 'tbsp';
}
