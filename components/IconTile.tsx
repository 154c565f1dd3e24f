import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/tones';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'primary' }: { icon: LucideIcon; tone?: Tone }) {
  const { backgroundClassName, color } = TONES[tone];
  return (
    <View
      className={clsx('size-[42px] items-center justify-center rounded-tile', backgroundClassName)}
    >
      <Icon icon={icon} color={color} />
    </View>
  );
}
