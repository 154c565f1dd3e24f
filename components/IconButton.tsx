import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { CARD_SHADOW } from '../theme/shadows';
import { Icon } from './Icon';

const VARIANT_CLASS_NAMES = {
  raised: 'size-11 bg-surface',
  plain: 'size-11',
  /** As high as a `Button`, to stand beside one. */
  outlined: 'size-[54px] border border-border bg-surface',
};

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  color?: ColorToken;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color,
  isFilled,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => {
        onPress();
      }}
      style={variant === 'raised' ? CARD_SHADOW : undefined}
      className={clsx(
        'items-center justify-center rounded-full active:opacity-60',
        VARIANT_CLASS_NAMES[variant],
        isDisabled && 'opacity-30',
      )}
    >
      <Icon icon={icon} color={color} isFilled={isFilled} />
    </Pressable>
  );
}
