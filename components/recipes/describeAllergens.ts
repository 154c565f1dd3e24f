import type { Allergen } from '../../shared/enums';
import { ALLERGEN_LABELS } from '../../utils/labels';
import { formatList } from '../../utils/text';

export function describeAllergens(allergens: readonly Allergen[]): string {
  const names = allergens.map(allergen => ALLERGEN_LABELS[allergen].toLowerCase());
  const finding = names.length > 0 ? `Contains ${formatList(names)}.` : 'No major allergens found.';
  return `${finding} Always check product labels.`;
}
