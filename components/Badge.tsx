import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { backgroundClassName, color } = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-tile px-2.5 py-1',
        backgroundClassName,
      )}
    >
      {icon && <Icon icon={icon} color={color} size={13} />}
      <Text variant="badge" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
