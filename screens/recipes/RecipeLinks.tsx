import BookOpen from 'lucide-react-native/icons/book-open';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { View } from 'react-native';
import { CardList } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { useStackNavigation } from '../../navigation/stack';
import { formatCount } from '../../utils/text';

/** The ways to the rest of the recipes, below the suggestions. */
export function RecipeLinks({ recipeCount }: { recipeCount: number }) {
  const navigation = useStackNavigation();
  return (
    <View>
      <SectionHeading title="More to cook" />
      <CardList>
        <ListRow
          title="Browse all"
          subtitle={formatCount(recipeCount, 'recipe')}
          leading={<IconTile icon={BookOpen} />}
          onPress={() => navigation.navigate('RecipeBrowser')}
        />
        <ListRow
          title="My recipes"
          subtitle="Write or import your own"
          leading={<IconTile icon={NotebookPen} />}
          onPress={() => navigation.navigate('RecipeBrowser', { collection: 'own' })}
        />
      </CardList>
    </View>
  );
}
