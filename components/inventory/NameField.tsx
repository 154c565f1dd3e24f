import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import type { ItemForm } from '../../hooks/inventory/useItemForm';
import { capitalize } from '../../shared/capitalize';
import { searchFoods } from '../../shared/foods';
import { getFoodArtwork } from '../../utils/foodArtwork';
import { LOCATION_LABELS } from '../../utils/labels';
import { Artwork } from '../Artwork';
import { CardList } from '../Card';
import { FormTextField } from '../FormTextField';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

const MAX_SUGGESTION_COUNT = 3;

/** The name, with suggestions from the lexicon while the user types it. */
export function NameField({ form, autoFocus }: { form: ItemForm; autoFocus: boolean }) {
  const [name, category] = useWatch({ control: form.control, name: ['name', 'category'] });
  const [isSuggesting, setIsSuggesting] = useState(false);
  const suggestions = isSuggesting ? searchFoods(name, MAX_SUGGESTION_COUNT) : [];

  function chooseName(chosenName: string) {
    form.setField('name', chosenName);
    form.fillFromName(chosenName);
    setIsSuggesting(false);
    Keyboard.dismiss();
  }

  return (
    <View className="gap-2">
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Milk, spinach, rice…"
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="done"
        leading={<Artwork name={getFoodArtwork(name, category)} size={26} />}
        onSubmitEditing={() => setIsSuggesting(false)}
        onChangeText={text => {
          form.fillFromName(text);
          setIsSuggesting(true);
        }}
      />
      {suggestions.length > 0 && (
        <CardList>
          {suggestions.map(({ food, name: suggestedName }) => (
            <ListRow
              key={food.name}
              aria-label={`Use ${suggestedName}`}
              title={capitalize(suggestedName)}
              leading={<Artwork name={food.artwork} size={26} />}
              trailing={
                <Text variant="caption" color="textMuted">
                  {LOCATION_LABELS[food.location]}
                </Text>
              }
              onPress={() => chooseName(capitalize(suggestedName))}
            />
          ))}
        </CardList>
      )}
    </View>
  );
}
