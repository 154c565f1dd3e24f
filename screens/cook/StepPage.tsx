import BellOff from 'lucide-react-native/icons/bell-off';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Banner } from '../../components/Banner';
import { ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDevice } from '../../contexts/ServicesContext';
import type { CookSession } from '../../domain/cooking/cookEvent';
import type { StepTimerControls } from '../../hooks/cooking/useStepTimers';
import { analyzeStep } from '../../shared/catalogue/steps';
import { CookIngredients } from './CookIngredients';
import { TimerCard } from './TimerCard';

/** The screen area, in square points, that one character of the largest type needs. */
const AREA_PER_CHARACTER = 2200;
const PARTIAL_AMOUNT_WORDS =
  /\b(half (of )?the|(third|quarter|rest|most|some) of the|remaining)\b/i;

interface StepPageProps {
  session: CookSession;
  stepIndex: number;
  timerControls: StepTimerControls;
}

export function StepPage({ session, stepIndex, timerControls }: StepPageProps) {
  const { permissions } = useDevice();
  const { width, height } = useWindowDimensions();
  const { ingredients, steps } = session.recipe;
  const step = steps[stepIndex] ?? '';
  const { segments, ingredientIndexes, timerSeconds } = useMemo(
    () => analyzeStep(step, ingredients),
    [step, ingredients],
  );
  const stepIngredients = ingredientIndexes.flatMap(index => ingredients[index] ?? []);
  const timer = session.timers.find(other => other.stepIndex === stepIndex);
  const variant = step.length * AREA_PER_CHARACTER > width * height ? 'heading' : 'step';

  return (
    <ScreenScrollView className="gap-3.5">
      <Text variant={variant} font="serifSemibold" className="pb-2 pt-5">
        {segments.map(({ text, isIngredient }, index) =>
          isIngredient ? (
            <Text key={index} variant={variant} font="serifSemibold" color="primary">
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
      {timerSeconds !== null && (
        <TimerCard
          stepIndex={stepIndex}
          durationSeconds={timerSeconds}
          timer={timer}
          controls={timerControls}
        />
      )}
      {timer && timerControls.areNotificationsDenied && (
        <Banner
          icon={BellOff}
          message="Notifications are off, so keep this screen open to see the timer end."
          action={{ label: 'Settings', onPress: () => void permissions.openSettings() }}
        />
      )}
      {stepIngredients.length > 0 && (
        <CookIngredients session={session} ingredients={stepIngredients} />
      )}
      {stepIngredients.length > 0 && PARTIAL_AMOUNT_WORDS.test(step) && (
        <Text variant="caption" color="textMuted" className="-mt-1.5 px-1">
          Amounts are for the whole recipe.
        </Text>
      )}
    </ScreenScrollView>
  );
}
