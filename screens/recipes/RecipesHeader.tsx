import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Heart from 'lucide-react-native/icons/heart';
import Search from 'lucide-react-native/icons/search';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useCookSession } from '../../hooks/cooking/useCookSession';
import { usePreferences } from '../../hooks/useSetting';
import { useStackNavigation } from '../../navigation/stack';
import { describeHousehold } from './describeHousehold';

export function RecipesHeader() {
  const navigation = useStackNavigation();
  const session = useCookSession();
  return (
    <>
      <ScreenTitle
        title="Recipes"
        subtitle={describeHousehold(usePreferences())}
        actions={
          <>
            <IconButton
              icon={Heart}
              label="Favourites"
              onPress={() => navigation.navigate('RecipeBrowser', { collection: 'favourites' })}
            />
            <IconButton
              icon={Search}
              label="Search recipes"
              onPress={() => navigation.navigate('RecipeBrowser', { isSearching: true })}
            />
          </>
        }
      />
      {session && (
        <Banner
          tone="primary"
          icon={CookingPot}
          message={`You’re cooking ${session.recipe.title}`}
          action={{ label: 'Resume', onPress: () => navigation.navigate('CookMode') }}
          className="mb-2"
        />
      )}
    </>
  );
}
