import type { ArtworkName } from '../../shared/artwork';
import { CUISINES, type Cuisine } from '../../shared/enums';
import { ChoiceGrid } from './ChoiceGrid';
import { useListChoice } from './useListChoice';

const CUISINE_ARTWORK: Record<Cuisine, ArtworkName> = {
  American: 'hamburger',
  British: 'pie',
  Caribbean: 'pineapple',
  Chinese: 'dumpling',
  French: 'croissant',
  Greek: 'olive',
  Indian: 'curry-rice',
  Italian: 'spaghetti',
  Japanese: 'sushi',
  Korean: 'grain-bowl',
  Mexican: 'taco',
  'Middle Eastern': 'falafel',
  Spanish: 'shallow-pan-of-food',
  Thai: 'hot-pepper',
  Vietnamese: 'steaming-bowl',
};

export function CuisineEditor() {
  const getChoiceProps = useListChoice('cuisines');
  return (
    <ChoiceGrid
      choices={CUISINES.map(cuisine => ({
        title: cuisine,
        artwork: CUISINE_ARTWORK[cuisine],
        ...getChoiceProps(cuisine),
      }))}
    />
  );
}
