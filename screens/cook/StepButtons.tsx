import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useIsLargeText } from '../../components/useIsLargeText';

interface StepButtonsProps {
  stepIndex: number;
  stepCount: number;
  onOpenStep: (stepIndex: number) => void;
  onFinish: () => void;
}

export function StepButtons({ stepIndex, stepCount, onOpenStep, onFinish }: StepButtonsProps) {
  const isLargeText = useIsLargeText();
  const backProps = {
    label: 'Back',
    isDisabled: stepIndex === 0,
    onPress: () => onOpenStep(stepIndex - 1),
  };
  return (
    <View className="flex-row items-center gap-3">
      {isLargeText ? (
        <IconButton {...backProps} icon={ArrowLeft} variant="outlined" />
      ) : (
        <Button {...backProps} variant="secondary" className="min-w-[31%]" />
      )}
      {stepIndex < stepCount - 1 ? (
        <Button
          label="Next"
          trailingIcon={ArrowRight}
          className="flex-1"
          onPress={() => onOpenStep(stepIndex + 1)}
        />
      ) : (
        <Button label="Finished Recipe" className="flex-1" onPress={onFinish} />
      )}
    </View>
  );
}
