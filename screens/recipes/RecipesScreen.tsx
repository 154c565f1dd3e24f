import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';

export function RecipesScreen() {
  return (
    <Screen>
      <ScreenTitle title="Recipes" />
    </Screen>
  );
}
