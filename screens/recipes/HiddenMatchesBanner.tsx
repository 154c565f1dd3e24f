import ListFilter from 'lucide-react-native/icons/list-filter';
import { Banner } from '../../components/Banner';
import { formatCount } from '../../utils/text';

export function describeHiddenMatches(hiddenCount: number): string {
  return `Your filters hide ${formatCount(hiddenCount, 'match', 'matches')}.`;
}

interface HiddenMatchesBannerProps {
  hiddenCount: number;
  onClearFilters: () => void;
}

export function HiddenMatchesBanner({ hiddenCount, onClearFilters }: HiddenMatchesBannerProps) {
  if (hiddenCount === 0) return null;
  return (
    <Banner
      icon={ListFilter}
      message={describeHiddenMatches(hiddenCount)}
      action={{ label: 'Clear filters', onPress: onClearFilters }}
      className="mt-2"
    />
  );
}
