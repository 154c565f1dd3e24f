import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { TONES, type Tone } from '../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

/** The window width, divided by the font scale, that an action beside the message needs. */
const MIN_INLINE_ACTION_WIDTH = 340;

const DEFAULT_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  primary: Info,
  success: CircleCheck,
  warning: CircleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Banner({ message, tone = 'neutral', icon, action, className }: BannerProps) {
  const { backgroundClassName, color } = TONES[tone];
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_ACTION_WIDTH;
  return (
    <View
      className={clsx(
        'rounded-tile px-3.5',
        !isStacked && 'flex-row items-center gap-2.5',
        backgroundClassName,
        className,
      )}
    >
      <View className={clsx('flex-row items-center gap-2.5', !isStacked && 'flex-1')}>
        <Icon icon={icon ?? DEFAULT_ICONS[tone]} color={color} size={17} />
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          font="semibold"
          color={color}
          className="flex-1 py-2.5"
        >
          {message}
        </Text>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => {
            action.onPress();
          }}
          className={clsx(
            'min-h-11 min-w-11 justify-center active:opacity-60',
            isStacked ? '-mt-2.5 pb-2.5 pl-[27px]' : 'max-w-[40%] items-end',
          )}
        >
          <Text variant="caption" font="bold" color={color} className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
