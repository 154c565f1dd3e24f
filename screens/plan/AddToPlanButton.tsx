import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToday } from '../../contexts/TodayContext';
import { findReplacedMeal } from '../../domain/planning/mealEdits';
import { getPlanDates } from '../../domain/planning/plannedMeal';
import { createExclusionCheck } from '../../domain/recipes/exclusions';
import type { StoredRecipe } from '../../domain/recipes/recipe';
import { useAddMeal } from '../../hooks/plan/useMealActions';
import { usePlannedMeals } from '../../hooks/plan/usePlannedMeals';
import { usePreferences } from '../../hooks/useSetting';
import { formatCount } from '../../utils/text';
import { DayPicker } from './DayPicker';

const EXCLUSION_MESSAGES = {
  restricted: 'This recipe doesn’t fit your diet or allergies, so it can’t be planned.',
  unconfirmed: 'Edit this recipe and confirm its unknown ingredients, then you can plan it.',
};

interface AddToPlanProps {
  recipe: StoredRecipe;
  servings: number;
}

export function AddToPlanButton(props: AddToPlanProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={CalendarPlus} label="Add to plan" onPress={() => setIsOpen(true)} />
      {isOpen && <AddToPlanSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function AddToPlanSheet({ recipe, servings, onClose }: AddToPlanProps & { onClose: () => void }) {
  const today = useToday();
  const meals = usePlannedMeals() ?? [];
  const addMeal = useAddMeal();
  const exclusion = createExclusionCheck(usePreferences())(recipe);

  return (
    <Sheet title="Add to plan" onClose={onClose}>
      {exclusion ? (
        <Banner tone="warning" message={EXCLUSION_MESSAGES[exclusion]} />
      ) : (
        <>
          <Text color="textMuted">
            {recipe.title}, {formatCount(servings, 'serving')}
          </Text>
          <DayPicker
            recipeId={recipe.id}
            dates={getPlanDates(today)}
            meals={meals}
            findAffectedMeal={date => findReplacedMeal(meals, recipe, date)}
            effectLabel="Replaces"
            onChoose={date => {
              addMeal.run({ recipe, date, servings });
              onClose();
            }}
          />
        </>
      )}
    </Sheet>
  );
}
