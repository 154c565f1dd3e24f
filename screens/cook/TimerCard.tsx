import clsx from 'clsx';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import type { StepTimer } from '../../domain/cooking/timers';
import { useRemainingSeconds } from '../../hooks/cooking/useRemainingSeconds';
import type { StepTimerControls } from '../../hooks/cooking/useStepTimers';
import { formatDuration } from '../../utils/text';

interface TimerCardProps {
  stepIndex: number;
  durationSeconds: number;
  /** Undefined until the timer is started. */
  timer: StepTimer | undefined;
  controls: StepTimerControls;
}

export function TimerCard({ stepIndex, durationSeconds, timer, controls }: TimerCardProps) {
  const seconds = useRemainingSeconds(
    timer ?? { stepIndex, status: 'paused', remainingSeconds: durationSeconds },
  );
  const isDone = seconds === 0;
  const color = isDone ? 'onPrimary' : 'primary';

  function renderButtons() {
    if (!timer) {
      return (
        <Button
          label="Start"
          accessibleName="Start timer"
          icon={Play}
          isCompact
          onPress={() => controls.startTimer(stepIndex, seconds)}
        />
      );
    }
    const resetButton = (
      <IconButton
        icon={RotateCcw}
        label="Reset timer"
        onPress={() => controls.resetTimer(stepIndex)}
      />
    );
    if (isDone) return resetButton;
    return (
      <>
        {resetButton}
        {timer.status === 'running' ? (
          <IconButton
            icon={Pause}
            label="Pause timer"
            color="primary"
            onPress={() => controls.pauseTimer(timer)}
          />
        ) : (
          <IconButton
            icon={Play}
            label="Resume timer"
            color="primary"
            onPress={() => controls.startTimer(stepIndex, seconds)}
          />
        )}
      </>
    );
  }

  return (
    <View
      className={clsx(
        'min-h-[74px] flex-row flex-wrap content-center items-center gap-2 rounded-card px-4 py-3',
        isDone ? 'bg-primary' : 'bg-primary-subtle',
      )}
    >
      <Icon icon={isDone ? AlarmClock : Timer} color={color} size={26} />
      <Text role="timer" variant="title" color={color} className="grow">
        {isDone ? 'Time’s up' : formatDuration(seconds)}
      </Text>
      {renderButtons()}
    </View>
  );
}
