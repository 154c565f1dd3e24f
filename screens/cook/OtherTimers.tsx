import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/Chip';
import type { StepTimer } from '../../domain/cooking/timers';
import { useRemainingSeconds } from '../../hooks/cooking/useRemainingSeconds';
import { formatDuration } from '../../utils/text';

interface OtherTimersProps {
  timers: readonly StepTimer[];
  onOpenStep: (stepIndex: number) => void;
}

/** The timers of the steps that are not on screen. Each leads to its step. */
export function OtherTimers({ timers, onOpenStep }: OtherTimersProps) {
  if (timers.length === 0) return null;
  return (
    <ChipRow>
      {timers.map(timer => (
        <TimerButton
          key={timer.stepIndex}
          timer={timer}
          onPress={() => onOpenStep(timer.stepIndex)}
        />
      ))}
    </ChipRow>
  );
}

function TimerButton({ timer, onPress }: { timer: StepTimer; onPress: () => void }) {
  const seconds = useRemainingSeconds(timer);
  const isDone = seconds === 0;
  const statusIcon = timer.status === 'running' ? Timer : Pause;
  return (
    <Button
      label={`Step ${timer.stepIndex + 1} · ${isDone ? 'Time’s up' : formatDuration(seconds)}`}
      icon={isDone ? AlarmClock : statusIcon}
      variant={isDone ? 'primary' : 'subtle'}
      isCompact
      onPress={onPress}
    />
  );
}
