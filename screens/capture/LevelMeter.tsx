import clsx from 'clsx';
import { useWindowDimensions, View } from 'react-native';

const BAR_COUNT = 26;
const BAR_WIDTH = 7;
const WINDOW_HEIGHT_SHARE = 0.14;

/** Draws the latest input levels, from 0 to 1, as bars that fill from the left and then scroll. */
export function LevelMeter({ levels }: { levels: readonly number[] }) {
  const height = useWindowDimensions().height * WINDOW_HEIGHT_SHARE;
  const visibleLevels = levels.slice(-BAR_COUNT);
  return (
    <View
      aria-hidden
      className="w-full max-w-[304px] flex-row items-center justify-between"
      style={{ height }}
    >
      {Array.from({ length: BAR_COUNT }, (_, index) => {
        const level = visibleLevels[index];
        return (
          <View
            key={index}
            className={clsx('rounded-full', level === undefined ? 'bg-border' : 'bg-primary')}
            style={{ width: BAR_WIDTH, height: Math.max(BAR_WIDTH, (level ?? 0) * height) }}
          />
        );
      })}
    </View>
  );
}
