import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { useDevice } from '../contexts/ServicesContext';
import { CARD_SHADOW } from '../theme/shadows';
import { formatCount } from '../utils/text';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  value: number;
  onChange: (value: number) => void;
  minimum?: number;
  maximum: number;
  /** What is counted: `['serving', 'servings']`. */
  noun: readonly [singular: string, plural: string];
}

export function Stepper({
  value,
  onChange,
  minimum = 1,
  maximum,
  noun: [singular, plural],
}: StepperProps) {
  const { haptics } = useDevice();
  const createStepHandler = (step: number) => () => {
    haptics.play('selection');
    onChange(value + step);
  };
  return (
    <View style={CARD_SHADOW} className="max-w-full flex-row items-center rounded-3xl bg-surface">
      <IconButton
        icon={Minus}
        label={`Fewer ${plural}`}
        variant="plain"
        isDisabled={value <= minimum}
        onPress={createStepHandler(-1)}
      />
      <Text aria-live="polite" font="semibold" className="min-w-20 shrink text-center">
        {formatCount(value, singular, plural)}
      </Text>
      <IconButton
        icon={Plus}
        label={`More ${plural}`}
        variant="plain"
        isDisabled={value >= maximum}
        onPress={createStepHandler(1)}
      />
    </View>
  );
}
