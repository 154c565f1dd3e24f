import { ArtworkTile } from '../../components/Artwork';
import { Badge } from '../../components/Badge';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { useFormatter } from '../../contexts/FormatterContext';
import type { WasteSummary } from '../../domain/savings/waste';
import { getFoodArtwork } from '../../utils/foodArtwork';
import { EstimateNote } from './EstimateNote';
import { MonthlyTotalsCard } from './MonthlyTotalsCard';

export function WasteSection({ waste }: { waste: WasteSummary }) {
  const { formatMoney } = useFormatter();
  return (
    <>
      <MonthlyTotalsCard kind="thrown away" totals={waste} />
      <EstimateNote />
      <SectionHeading title="Most often" detail="All time" />
      <CardList>
        {waste.frequentFoods.map(({ name, count, value }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={`Thrown away ${describeFrequency(count)}`}
            leading={<ArtworkTile name={getFoodArtwork(name)} />}
            trailing={value > 0 ? <Badge label={formatMoney(value)} tone="danger" /> : null}
          />
        ))}
      </CardList>
    </>
  );
}

function describeFrequency(count: number): string {
  if (count === 1) return 'once';
  return count === 2 ? 'twice' : `${count} times`;
}
