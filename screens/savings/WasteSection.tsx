import { View } from 'react-native';
import { ArtworkTile } from '../../components/Artwork';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { useFormatter } from '../../contexts/FormatterContext';
import type { WasteSummary } from '../../domain/savings/waste';
import { getFoodArtwork } from '../../utils/foodArtwork';
import { formatCount } from '../../utils/text';
import { MonthlyTotalsCard } from './MonthlyTotalsCard';

export function WasteSection({ waste }: { waste: WasteSummary }) {
  const { formatMoney } = useFormatter();
  return (
    <>
      <SectionHeading
        title="Thrown away"
        detail={`${formatCount(waste.currentMonth.count, 'item')} this month`}
      />
      <MonthlyTotalsCard kind="thrown away" totals={waste}>
        {waste.frequentFoods.map(({ name, count, value }) => (
          <View key={name} className="border-t border-border">
            <ListRow
              title={name}
              subtitle={`Thrown away ${count === 1 ? 'once' : `${count} times`}`}
              leading={<ArtworkTile name={getFoodArtwork(name)} />}
              trailing={value > 0 ? <Badge label={formatMoney(value)} tone="danger" /> : null}
            />
          </View>
        ))}
      </MonthlyTotalsCard>
    </>
  );
}
