import { useIsFocused } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { TopBar } from '../../components/TopBar';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useIsLargeText } from '../../components/useIsLargeText';
import { findLink } from '../../domain/recipeImport';
import { useRecipeImport, type ImportKind } from '../../hooks/ownRecipes/useRecipeImport';
import type { StackScreenProps } from '../../navigation/types';
import type { Option } from '../../utils/labels';
import { FAILURE_MESSAGES } from './failureMessages';
import { PageFailureCard } from './PageFailureCard';

const KIND_OPTIONS: Option<ImportKind>[] = [
  { value: 'link', label: 'From a link' },
  { value: 'text', label: 'From text' },
];
const TEXT_EXAMPLE =
  'For example:\n\nTomato rice\nServes 2\n200 g rice\n4 tomatoes, chopped\nSimmer for 15 minutes.';

export function RecipeImportScreen({ navigation }: StackScreenProps<'RecipeImport'>) {
  const [kind, setKind] = useState<ImportKind>('link');
  const [texts, setTexts] = useState({ link: '', text: '' });
  // The source of text that is pasted because its page could not be read.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const isSavedRef = useRef(false);
  const isLargeText = useIsLargeText();
  const isFocused = useIsFocused();
  const { startImport, cancelImport, isPending, failure } = useRecipeImport(recipe =>
    navigation.navigate('RecipeEditor', {
      imported: { ...recipe, sourceUrl: recipe.sourceUrl ?? failedUrl },
    }),
  );
  const { title: failureTitle, message: failureMessage } = failure ? FAILURE_MESSAGES[failure] : {};

  function changeKind(nextKind: ImportKind, sourceUrl: string | null = null) {
    cancelImport();
    setKind(nextKind);
    setFailedUrl(sourceUrl);
  }

  function submitText() {
    Keyboard.dismiss();
    startImport(kind, texts[kind]);
  }

  const fieldProps = {
    value: texts[kind],
    error: failureTitle === undefined ? failureMessage : undefined,
    onChangeText: (text: string) => {
      cancelImport();
      setTexts({ ...texts, [kind]: text });
    },
  };

  return (
    <Screen
      footer={
        <Button
          label={isPending ? 'Reading the recipe…' : 'Import recipe'}
          isLoading={isPending}
          onPress={submitText}
        />
      }
    >
      <TopBar
        actions={
          <Button
            label={isLargeText ? 'Write' : 'Write your own'}
            icon={Pencil}
            variant="subtle"
            isCompact
            className="shrink"
            onPress={() => {
              cancelImport();
              navigation.navigate('RecipeEditor');
            }}
          />
        }
      />
      <ScreenScrollView>
        <ScreenTitle title="Import a recipe" />
        <View className="grow gap-4">
          <SegmentedControl
            label="Import from"
            options={KIND_OPTIONS}
            value={kind}
            onChange={changeKind}
          />
          {kind === 'link' ? (
            <TextField
              key="link"
              label="Recipe link"
              placeholder="Paste a link"
              leading={<Icon icon={Link} color="textMuted" size={18} />}
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="go"
              selectTextOnFocus
              onSubmitEditing={submitText}
              {...fieldProps}
            />
          ) : (
            <TextField
              key="text"
              label="Recipe text"
              placeholder={TEXT_EXAMPLE}
              hint="Paste it from a note, a message or a page. You’ll check it before it’s saved."
              multiline
              style={{ height: 200 }}
              {...fieldProps}
            />
          )}
          {failureTitle !== undefined && failureMessage !== undefined && (
            <PageFailureCard
              title={failureTitle}
              message={failureMessage}
              onPasteText={() => changeKind('text', findLink(texts[kind]))}
            />
          )}
          {kind === 'link' && failure === null && (
            <EmptyState
              isDense
              artwork="open-book"
              accents={['tomato', 'herb', 'lemon', 'garlic']}
              title="Just the recipe"
              message="No ads and no long stories."
            />
          )}
        </View>
      </ScreenScrollView>
      {/* Unfocused, this screen is removed only by a save in the editor above it. */}
      <UnsavedChangesGuard
        hasChanges={isFocused && texts.text.trim() !== ''}
        isSavedRef={isSavedRef}
      />
    </Screen>
  );
}
