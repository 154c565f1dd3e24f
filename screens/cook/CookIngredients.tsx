import { ArtworkTile } from '../../components/Artwork';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { describeIngredient } from '../../components/recipes/describeIngredient';
import { Text } from '../../components/Text';
import { useFormatter } from '../../contexts/FormatterContext';
import type { CookSession } from '../../domain/cooking/cookEvent';
import { scaleIngredient } from '../../domain/recipes/scaling';
import { capitalize } from '../../shared/capitalize';
import type { RecipeIngredient } from '../../shared/catalogue/types';
import { getFoodArtwork } from '../../utils/foodArtwork';

interface CookIngredientsProps {
  session: CookSession;
  ingredients: readonly RecipeIngredient[];
}

/** Lists `ingredients` at the session's servings. */
export function CookIngredients({ session, ingredients }: CookIngredientsProps) {
  const { formatIngredientAmount } = useFormatter();
  const { baseServings } = session.recipe;
  return (
    <CardList>
      {ingredients.map((ingredient, index) => {
        const amount = scaleIngredient(ingredient, baseServings, session.servings);
        return (
          <ListRow
            key={index}
            title={capitalize(ingredient.name)}
            subtitle={describeIngredient(ingredient, baseServings, session.servings)}
            leading={<ArtworkTile name={getFoodArtwork(ingredient.name)} />}
            trailing={amount && <Text variant="label">{formatIngredientAmount(amount)}</Text>}
          />
        );
      })}
    </CardList>
  );
}
