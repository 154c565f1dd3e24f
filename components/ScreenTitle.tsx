import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface ScreenTitleProps {
  title: string;
  subtitle?: ReactNode;
  /** Icon buttons at the end of the line. */
  actions?: ReactNode;
}

export function ScreenTitle({ title, subtitle, actions }: ScreenTitleProps) {
  return (
    <View className="flex-row items-center gap-2 pb-3 pt-2">
      <View className="flex-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}
