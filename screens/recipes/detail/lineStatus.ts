import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { toMidSentenceName } from '../../../utils/foodName';
import { isCovered, type LineMatch } from '../../../domain/matching/allocation';
import { getShortfall } from '../../../domain/matching/explanation';
import type { Tone } from '../../../theme/tones';
import type { Formatter } from '../../../utils/formatter';

interface LineBadge {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function getLineBadge(line: LineMatch, formatter: Formatter): LineBadge {
  if (line.status === 'staple') return { label: 'Staple', tone: 'neutral' };
  if (findEntryPastEstimate(line)) return { label: 'Check first', tone: 'warning', icon: Eye };
  if (line.status === 'checkAmount') return { label: 'Check amount', tone: 'success', icon: Check };
  if (line.status === 'have') return { label: 'Have', tone: 'success', icon: Check };

  const shortfall = line.supply.usable.length > 0 ? getShortfall(line) : null;
  const { optional } = line.ingredient;
  if (!shortfall) return { label: 'Missing', tone: optional ? 'neutral' : 'danger', icon: X };
  const label = `${formatter.formatIngredientAmount(shortfall)} short`;
  return { label, tone: optional ? 'neutral' : 'warning', icon: Minus };
}

/** Says why food that the user has does not plainly cover the line; null if there is no such food. */
export function getStockRemark(line: LineMatch, formatter: Formatter): string | null {
  if (line.status === 'staple') return null;

  if (findEntryPastEstimate(line)) return 'Past its estimated date';

  const unmeasuredItem = line.allocations.at(-1)?.entry.item;
  if (line.status === 'checkAmount' && unmeasuredItem) {
    return `You have ${formatter.formatAmount(unmeasuredItem)}`;
  }
  if (isCovered(line)) return null;

  const expiredItem = line.supply.expired[0]?.item;
  if (expiredItem) return `Your ${toMidSentenceName(expiredItem.name)} expired`;
  const restrictedItem = line.supply.restricted[0]?.item;
  return restrictedItem
    ? `Your diet or allergies rule out your ${toMidSentenceName(restrictedItem.name)}`
    : null;
}

function findEntryPastEstimate(line: LineMatch) {
  if (!isCovered(line)) return undefined;
  return line.allocations.find(({ entry }) => entry.urgency.level === 'expired')?.entry;
}
