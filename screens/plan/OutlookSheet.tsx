import { ArtworkTile } from '../../components/Artwork';
import { Badge } from '../../components/Badge';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormatter } from '../../contexts/FormatterContext';
import type { ItemOutlook } from '../../domain/planning/atRisk';
import { useStackNavigation } from '../../navigation/stack';
import { getFoodArtwork } from '../../utils/foodArtwork';
import { formatUrgency } from '../../utils/urgencyLabel';

interface OutlookSheetProps {
  title: string;
  items: readonly ItemOutlook[];
  onClose: () => void;
}

export function OutlookSheet({ title, items, onClose }: OutlookSheetProps) {
  const navigation = useStackNavigation();
  const { formatAmount, formatDate } = useFormatter();

  function describeOutcome({ item, outcome, remainder }: ItemOutlook): string {
    if (outcome === 'usedUp') return `${formatAmount(item)}, used up`;
    if (outcome === 'unused') return `${formatAmount(item)}, not planned`;
    return remainder ? `${formatAmount(remainder)} left over` : 'Some may be left over';
  }

  function openRecipes(itemId: string) {
    onClose();
    navigation.navigate('RecipeBrowser', { itemId });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textMuted">Tap a food to see the recipes that use it.</Text>
      <CardList>
        {items.map(outlook => {
          const { item, urgency } = outlook;
          return (
            <ListRow
              key={item.id}
              title={item.name}
              subtitle={describeOutcome(outlook)}
              leading={<ArtworkTile name={getFoodArtwork(item.name, item.category)} />}
              trailing={
                <Badge
                  label={formatUrgency(urgency, formatDate)}
                  tone={urgency.level === 'soon' ? 'warning' : 'neutral'}
                />
              }
              onPress={() => openRecipes(item.id)}
            />
          );
        })}
      </CardList>
    </Sheet>
  );
}
