import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { RecipeCover } from '../../../components/recipes/RecipeCover';
import { SectionHeading } from '../../../components/SectionHeading';
import type { Exclusion } from '../../../domain/recipes/exclusions';
import type { StoredRecipe } from '../../../domain/recipes/recipe';

const REASONS: Record<Exclusion, string> = {
  restricted: 'Doesn’t suit your diet or allergies',
  unconfirmed: 'Has an ingredient to confirm',
};

interface WithheldRecipesProps {
  entries: { recipe: StoredRecipe; exclusion: Exclusion }[];
  onPress: (recipeId: string) => void;
}

/** Own recipes that are never suggested. They are listed so that they can be edited or deleted. */
export function WithheldRecipes({ entries, onPress }: WithheldRecipesProps) {
  return (
    <>
      <SectionHeading title="Not suggested" />
      <CardList>
        {entries.map(({ recipe, exclusion }) => (
          <ListRow
            key={recipe.id}
            title={recipe.title}
            subtitle={REASONS[exclusion]}
            leading={<RecipeCover recipe={recipe} shape="square" height={46} />}
            onPress={() => onPress(recipe.id)}
          />
        ))}
      </CardList>
    </>
  );
}
