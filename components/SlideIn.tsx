import { useEffect, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SPRING } from '../theme/motion';

interface SlideInProps {
  /** How far below its position the content starts. */
  distance: number;
  style?: ViewStyle;
  children: ReactNode;
}

export function SlideIn({ distance, style, children }: SlideInProps) {
  const offset = useSharedValue(distance);
  useEffect(() => {
    offset.set(withSpring(0, { ...SPRING, overshootClamping: true }));
  }, [offset]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
