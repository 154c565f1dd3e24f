import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { Collection } from '../../../hooks/recipes/useCollection';
import { useStackNavigation } from '../../../navigation/stack';
import type { ArtworkName } from '../../../shared/artwork';

const CONTENTS: Record<
  Collection['name'],
  { artwork: ArtworkName; title: string; message: string }
> = {
  all: {
    artwork: 'open-book',
    title: 'No recipes fit',
    message: 'Your diet and allergy settings rule out every recipe. You can add your own.',
  },
  favourites: {
    artwork: 'shortcake',
    title: 'No favourites yet',
    message: 'Tap the heart on a recipe to keep it here.',
  },
  own: {
    artwork: 'memo',
    title: 'Bring your own recipes',
    message: 'Add a family favourite, and see when you have what it needs.',
  },
  useSoon: {
    artwork: 'party-popper',
    title: 'Nothing to rescue',
    message: 'No recipe needs the food that’s due in the next three days.',
  },
  item: {
    artwork: 'open-book',
    title: 'No recipes for this one',
    message: 'No recipe uses it, it’s past its date, or it doesn’t suit your household.',
  },
};

interface EmptyCollectionProps {
  collectionName: Collection['name'];
  onBrowseAll: () => void;
}

export function EmptyCollection({ collectionName, onBrowseAll }: EmptyCollectionProps) {
  const navigation = useStackNavigation();
  return (
    <EmptyState {...CONTENTS[collectionName]}>
      {collectionName === 'own' || collectionName === 'all' ? (
        <>
          <Button label="Import a recipe" onPress={() => navigation.navigate('RecipeImport')} />
          <Button
            label="Write a recipe"
            variant="secondary"
            onPress={() => navigation.navigate('RecipeEditor')}
          />
        </>
      ) : (
        <Button label="Browse all" variant="secondary" onPress={onBrowseAll} />
      )}
    </EmptyState>
  );
}
