import type { Preferences } from '../../domain/preferences';
import { ALLERGEN_LABELS, DIET_LABELS, INTOLERANCE_LABELS } from '../../utils/labels';

const MAX_NAMED_EXCLUSIONS = 3;

/** "From what you have, for 2 · vegetarian · no peanuts" */
export function describeHousehold(preferences: Preferences): string {
  const { householdSize, diets, allergens, intolerances, avoidedFoods } = preferences;
  const excludedNames = [
    ...new Set([
      ...allergens.map(allergen => ALLERGEN_LABELS[allergen]),
      ...intolerances.map(intolerance => INTOLERANCE_LABELS[intolerance]),
      ...avoidedFoods,
    ]),
  ];
  const restrictions = diets.map(diet => DIET_LABELS[diet]);
  if (excludedNames.length > MAX_NAMED_EXCLUSIONS) {
    restrictions.push(`${excludedNames.length} foods left out`);
  } else if (excludedNames.length > 0) {
    restrictions.push(`no ${excludedNames.join(', ')}`);
  }
  const restrictionTexts = restrictions.map(text => text.toLowerCase());
  return [`From what you have, for ${householdSize}`, ...restrictionTexts].join(' · ');
}
