import { useIsFocused } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { addAvoidedFoods, splitFoodNames } from '../../domain/avoidedFoods';
import { useChangePreferences } from '../../hooks/account/useChangePreferences';
import { usePreferences } from '../../hooks/useSetting';
import { capitalize } from '../../shared/capitalize';
import { findFood, searchFoods } from '../../shared/foods';
import { MAX_NAME_LENGTH } from '../../shared/limits';
import { getFoodArtwork } from '../../utils/foodArtwork';
import { Artwork } from '../Artwork';
import { CardList } from '../Card';
import { Chip, ChipRow } from '../Chip';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { TextField } from '../TextField';
import { useListChoice } from './useListChoice';

const MAX_SUGGESTION_COUNT = 4;
const COMMON_DISLIKES = ['mushrooms', 'olives', 'anchovies', 'blue cheese', 'aubergine'];

export function AvoidedFoodsEditor() {
  const { avoidedFoods } = usePreferences();
  const changePreferences = useChangePreferences();
  const getChoiceProps = useListChoice('avoidedFoods');
  const isScreenFocused = useIsFocused();
  const [text, setText] = useState('');
  const typedNames = splitFoodNames(text);
  const suggestedNames =
    typedNames.length === 1
      ? searchFoods(text, MAX_SUGGESTION_COUNT).map(({ name }) => name)
      : COMMON_DISLIKES.filter(name => !avoidedFoods.includes(name));

  function addFoods(names: string[]) {
    if (names.length === 0) return;
    changePreferences(stored => ({ avoidedFoods: addAvoidedFoods(stored.avoidedFoods, names) }));
    setText('');
  }

  // A name that is still in the field when the user moves on is meant to be avoided too.
  const addTypedFoods = useEffectEvent(() => addFoods(typedNames));
  useEffect(() => () => addTypedFoods(), [isScreenFocused]);

  return (
    <View className="gap-2">
      {/* Above the field, where the keyboard cannot cover it, and always of the same height. */}
      <View className="min-h-12 justify-center">
        <ChipRow>
          {suggestedNames.map(name => (
            <Chip
              key={name}
              kind="action"
              icon={Plus}
              label={capitalize(name)}
              accessibleName={`Avoid ${name}`}
              onPress={() => addFoods([name])}
            />
          ))}
        </ChipRow>
      </View>
      <TextField
        label="Food to avoid"
        placeholder="Type any food"
        value={text}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={() => addFoods(typedNames)}
        trailing={
          <View className="-mr-2.5">
            <IconButton
              icon={Plus}
              label="Avoid this food"
              variant="plain"
              color="primary"
              isDisabled={typedNames.length === 0}
              onPress={() => addFoods(typedNames)}
            />
          </View>
        }
      />
      {avoidedFoods.length > 0 && (
        <CardList>
          {avoidedFoods.map(name => (
            <ListRow
              key={name}
              title={capitalize(name)}
              subtitle={findFood(name) ? undefined : 'We’ll look for this exact spelling'}
              leading={<Artwork name={getFoodArtwork(name)} size={28} />}
              trailing={
                <IconButton
                  icon={X}
                  label={`Stop avoiding ${name}`}
                  variant="plain"
                  color="textMuted"
                  onPress={getChoiceProps(name).onPress}
                />
              }
            />
          ))}
        </CardList>
      )}
    </View>
  );
}
