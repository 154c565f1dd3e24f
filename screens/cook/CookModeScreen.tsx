import List from 'lucide-react-native/icons/list';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { StepProgress } from '../../components/StepProgress';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { useDevice } from '../../contexts/ServicesContext';
import type { CookSession } from '../../domain/cooking/cookEvent';
import { useSaveStepIndex } from '../../hooks/cooking/useCookSessionActions';
import { useRetainedCookSession } from '../../hooks/cooking/useRetainedCookSession';
import { useStepTimers } from '../../hooks/cooking/useStepTimers';
import { useStackNavigation } from '../../navigation/stack';
import { ThemeScope } from '../../theme/ThemeScope';
import { CookIngredients } from './CookIngredients';
import { LeaveCookingGuard } from './LeaveCookingGuard';
import { OtherTimers } from './OtherTimers';
import { StepButtons } from './StepButtons';
import { StepPage } from './StepPage';

export function CookModeScreen() {
  const { keepAwake } = useDevice();
  const session = useRetainedCookSession();

  useEffect(() => {
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [keepAwake]);

  return (
    <ThemeScope scheme="dark">
      {session ? (
        <CookMode key={session.id} session={session} />
      ) : (
        <Screen>
          <TopBar dismissal="close" />
        </Screen>
      )}
    </ThemeScope>
  );
}

function CookMode({ session }: { session: CookSession }) {
  const navigation = useStackNavigation();
  const { haptics } = useDevice();
  const { recipe, servings, timers } = session;
  // The page turns at once; the stored index only serves to resume.
  const [stepIndex, setStepIndex] = useState(session.stepIndex);
  const [isIngredientSheetOpen, setIsIngredientSheetOpen] = useState(false);
  const saveStep = useSaveStepIndex();
  const timerControls = useStepTimers(timers);
  const stepCount = Math.max(1, recipe.steps.length);

  function openStep(index: number) {
    haptics.play('selection');
    setStepIndex(index);
    saveStep.run(index);
    AccessibilityInfo.announceForAccessibility(`Step ${index + 1}. ${recipe.steps[index] ?? ''}`);
  }

  return (
    <Screen
      footer={
        <>
          <OtherTimers
            timers={timers.filter(timer => timer.stepIndex !== stepIndex)}
            onOpenStep={openStep}
          />
          <StepButtons
            stepIndex={stepIndex}
            stepCount={stepCount}
            onOpenStep={openStep}
            onFinish={() => navigation.navigate('DeductionPreview')}
          />
        </>
      }
    >
      <TopBar
        dismissal="close"
        center={
          <Text role="heading" font="semibold">
            Step {stepIndex + 1} of {stepCount}
          </Text>
        }
        actions={
          <IconButton
            icon={List}
            label="All ingredients"
            onPress={() => setIsIngredientSheetOpen(true)}
          />
        }
      />
      <StepProgress stepIndex={stepIndex} stepCount={stepCount} />
      <StepPage
        key={stepIndex}
        session={session}
        stepIndex={stepIndex}
        timerControls={timerControls}
      />
      {isIngredientSheetOpen && (
        <Sheet
          title={`Ingredients for ${servings}`}
          onClose={() => setIsIngredientSheetOpen(false)}
        >
          <CookIngredients session={session} ingredients={recipe.ingredients} />
        </Sheet>
      )}
      <LeaveCookingGuard hasProgress={stepIndex > 0 || timers.length > 0} />
    </Screen>
  );
}
