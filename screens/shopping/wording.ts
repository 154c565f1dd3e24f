import { sumNeeds } from '../../domain/shopping/amounts';
import type { ShoppingGroup } from '../../domain/shopping/listView';
import type { ShoppingEntry } from '../../domain/shopping/shoppingEntry';
import { capitalize } from '../../shared/capitalize';
import type { Formatter } from '../../utils/formatter';
import { CATEGORY_LABELS } from '../../utils/labels';
import { formatCount } from '../../utils/text';

/** "200 g + 2 pcs"; empty when no amount is stated. */
export function formatEntryAmount(entry: ShoppingEntry, { formatAmount }: Formatter): string {
  const { amounts, packCount } = sumNeeds(entry.needs);
  const packTexts = packCount > 0 ? [formatCount(packCount, 'pack')] : [];
  return [...amounts.map(formatAmount), ...packTexts].join(' + ');
}

/** "For Pilaf", "For 2 recipes", or undefined for a typed entry. */
export function describeSources({ needs }: ShoppingEntry): string | undefined {
  const titles = [...new Set(needs.flatMap(({ source }) => source?.recipeTitle ?? []))];
  if (titles.length === 0) return undefined;
  return `For ${titles.length === 1 ? titles.join('') : formatCount(titles.length, 'recipe')}`;
}

/** The list as plain text, for a message or a note. */
export function formatShoppingList(groups: readonly ShoppingGroup[], formatter: Formatter): string {
  const formatEntry = (entry: ShoppingEntry) =>
    [`• ${capitalize(entry.name)}`, formatEntryAmount(entry, formatter)].filter(Boolean).join(', ');
  const sections = groups.map(({ category, entries }) =>
    [CATEGORY_LABELS[category], ...entries.map(formatEntry)].join('\n'),
  );
  return ['Shopping list', ...sections].join('\n\n');
}
