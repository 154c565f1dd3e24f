import clsx from 'clsx';
import { View } from 'react-native';

export function StepProgress({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }) {
  return (
    <View aria-hidden className="flex-row gap-1 px-5 pb-1 pt-2">
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'h-1 flex-1 rounded-full',
            index <= stepIndex ? 'bg-primary' : 'bg-border',
          )}
        />
      ))}
    </View>
  );
}
