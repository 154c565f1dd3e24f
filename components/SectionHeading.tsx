import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  /** A count or similar, at the end of the line. */
  detail?: string;
  trailing?: ReactNode;
}

export function SectionHeading({ title, detail, trailing }: SectionHeadingProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-2 pt-4">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
      {trailing}
    </View>
  );
}
