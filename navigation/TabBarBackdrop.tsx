import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../theme/ThemeScope';

/** Fades the content out behind the tab bar, so that no cut row shows below it. */
export function TabBarBackdrop({ height }: { height: number }) {
  const { background } = useColors();
  const gradientId = useId();
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute inset-x-0 bottom-0"
      style={{ height }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0} />
            <Stop offset="0.6" stopColor={background} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
