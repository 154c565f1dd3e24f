import type { RecipeIngredient } from '../../shared/catalogue/types';
import type { Amount } from '../../shared/units';

// Absorbs floating-point error, which would otherwise move an exact value across a rounding boundary.
const EPSILON = 1e-9;

/** Returns null for an ingredient without a quantity. A quantity without a unit counts pieces. */
export function scaleIngredient(
  ingredient: Pick<RecipeIngredient, 'quantity' | 'unit'>,
  baseServings: number,
  servings: number,
): Amount | null {
  if (ingredient.quantity === null || ingredient.quantity <= 0) return null;
  const unit = ingredient.unit ?? 'pcs';
  if (servings === baseServings) return { quantity: ingredient.quantity, unit };

  const exactQuantity = (ingredient.quantity * servings) / baseServings;
  const quantity =
    unit === 'pcs' ? roundUpToHalf(exactQuantity) : roundToTwoSignificantFigures(exactQuantity);
  return { quantity, unit };
}

function roundUpToHalf(value: number): number {
  return Math.ceil(value * 2 - EPSILON) / 2;
}

// Arithmetic rather than toPrecision, which allocates a string for every line of every recipe.
function roundToTwoSignificantFigures(value: number): number {
  let multiplier = 1;
  let divisor = 1;
  while (value * multiplier < 10) multiplier *= 10;
  while (value / divisor >= 100) divisor *= 10;
  return (Math.round((value * multiplier) / divisor + EPSILON) * divisor) / multiplier;
}
