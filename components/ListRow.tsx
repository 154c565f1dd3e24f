import clsx from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface ListRowProps extends Pick<
  PressableProps,
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
  | 'onTouchStart'
> {
  title: string;
  subtitle?: string;
  titleColor?: ColorToken;
  /** A picture. Left out under large text, which needs the width. */
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  /** Stays at the end of the row, whereas `trailing` moves under large text. */
  control?: ReactNode;
  onPress?: () => void;
}

const ROW_CLASS_NAME = 'min-h-[58px] flex-row items-center gap-3 bg-surface px-3.5 py-2.5';

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  control,
  onPress,
  ...pressableProps
}: ListRowProps) {
  const isStacked = useIsLargeText();
  const content = (
    <>
      {!isStacked && leading}
      <View
        className={clsx('flex-1', isStacked ? 'items-start gap-1' : 'flex-row items-center gap-3')}
      >
        <View className={isStacked ? 'self-stretch' : 'flex-1'}>
          <Text variant="label" color={titleColor}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {control}
      {trailing === undefined && onPress && (
        <Icon icon={ChevronRight} color="textMuted" size={18} />
      )}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => {
        onPress();
      }}
      className={`${ROW_CLASS_NAME} active:bg-surface-muted`}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}
