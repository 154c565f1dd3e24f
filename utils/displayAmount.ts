import type { UnitSystem } from '../domain/displaySettings';
import {
  CUSTOMARY_UNITS,
  getUnitKind,
  toBaseQuantity,
  type Amount,
  type InputUnit,
} from '../shared/units';

export interface DisplayAmount {
  quantity: number;
  unit: InputUnit;
}

interface Scale {
  unit: InputUnit;
  /** In grams or millilitres. */
  size: number;
}

const { lb, oz, gallon, quart, 'fl oz': fluidOunce } = CUSTOMARY_UNITS;

// Each list runs from the largest unit to the smallest.
const SCALES: Record<UnitSystem, Record<'mass' | 'volume', Scale[]>> = {
  metric: {
    mass: [
      { unit: 'kg', size: 1000 },
      { unit: 'g', size: 1 },
    ],
    volume: [
      { unit: 'l', size: 1000 },
      { unit: 'ml', size: 1 },
    ],
  },
  us: {
    mass: [
      { unit: 'lb', size: lb.quantity },
      { unit: 'oz', size: oz.quantity },
    ],
    volume: [
      { unit: 'gallon', size: gallon.quantity },
      { unit: 'quart', size: quart.quantity },
      { unit: 'fl oz', size: fluidOunce.quantity },
      { unit: 'tsp', size: 5 },
    ],
  },
};

// Lets 453 g, a rounded pound, show as 1 lb.
const US_SIZE_TOLERANCE = 0.995;

export function isKitchenUnit(unit: InputUnit): boolean {
  return unit === 'tsp' || unit === 'tbsp' || unit === 'cup' || unit === 'pcs';
}

/** Returns `amount` in the largest unit of `unitSystem` that it fills. Kitchen units stay. */
export function toDisplayAmount(amount: Amount, unitSystem: UnitSystem): DisplayAmount {
  const kind = getUnitKind(amount.unit);
  if (kind === 'count' || isKitchenUnit(amount.unit)) return amount;

  // toBaseQuantity would round a trace amount to 0.
  const baseQuantity = amount.quantity * toBaseQuantity(1, amount.unit);
  const tolerance = unitSystem === 'us' ? US_SIZE_TOLERANCE : 1;
  const scales = SCALES[unitSystem][kind];
  const scale = scales.find(({ size }) => baseQuantity >= size * tolerance) ?? scales.at(-1);
  return scale ? { quantity: baseQuantity / scale.size, unit: scale.unit } : amount;
}

const KITCHEN_FRACTIONS: [value: number, glyph: string][] = [
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [3 / 8, '⅜'],
  [1 / 2, '½'],
  [5 / 8, '⅝'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
  [7 / 8, '⅞'],
];

/** Returns "1½" for 1.5; null if no kitchen fraction is within `tolerance` of `quantity`. */
export function toKitchenFraction(quantity: number, tolerance: number): string | null {
  const whole = Math.floor(quantity);
  const getError = ([value]: [number, string]) => Math.abs(quantity - whole - value);
  // Two significant figures turn 1¼ into 1.3, which must not read as 1⅓.
  const candidates =
    whole === 0
      ? KITCHEN_FRACTIONS
      : KITCHEN_FRACTIONS.filter(
          ([value]) => Number.isInteger(value * 4) || Math.abs(quantity - whole - value) < 0.01,
        );
  const [nearest] = candidates
    .filter(fraction => getError(fraction) <= tolerance)
    .sort((left, right) => getError(left) - getError(right));
  return nearest ? `${whole || ''}${nearest[1]}` : null;
}
