import { ArtworkTile } from '../../components/Artwork';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormatter } from '../../contexts/FormatterContext';
import type { FinishedCookEvent } from '../../domain/savings/savings';
import { useStackNavigation } from '../../navigation/stack';
import { getFoodArtwork } from '../../utils/foodArtwork';
import { describeCookEvent } from './describeCookEvent';

export function CookEventSheet({
  event,
  onClose,
}: {
  event: FinishedCookEvent;
  onClose: () => void;
}) {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const { formatAmount, formatMoney } = formatter;
  const { deductions } = event;

  function openRecipe() {
    onClose();
    navigation.navigate('RecipeDetail', { recipeId: event.recipeId, servings: event.servings });
  }

  return (
    <Sheet
      title={event.recipeTitle}
      onClose={onClose}
      footer={<Button label="Cook it again" variant="secondary" onPress={openRecipe} />}
    >
      <Text color="textMuted">{describeCookEvent(event, formatter)}</Text>
      {deductions.length === 0 ? (
        <Banner message="Nothing was taken from your inventory." />
      ) : (
        <CardList>
          {deductions.map(({ itemId, itemName, amount, unit, value }) => (
            <ListRow
              key={itemId}
              title={itemName}
              subtitle={formatAmount({ quantity: amount, unit })}
              leading={<ArtworkTile name={getFoodArtwork(itemName)} />}
              trailing={<Text font="semibold">{formatMoney(value)}</Text>}
            />
          ))}
          <ListRow
            title="Estimated saving"
            subtitle={
              deductions.some(({ value }) => value === 0) ? 'Unpriced food counts as 0' : undefined
            }
            trailing={
              <Text variant="heading" color="success">
                {formatMoney(event.estimatedSaving)}
              </Text>
            }
          />
        </CardList>
      )}
    </Sheet>
  );
}
