import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { useColors } from '../theme/ThemeScope';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'border border-border bg-surface', color: 'text' },
  subtle: { className: 'bg-primary-subtle', color: 'primary' },
  danger: { className: 'bg-danger-subtle', color: 'danger' },
  plain: { className: '', color: 'primary' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** For screen readers, where `label` alone is ambiguous. */
  accessibleName?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibleName,
  className,
}: ButtonProps) {
  const colors = useColors();
  const { className: variantClassName, color } = VARIANTS[variant];
  const iconSize = isCompact ? 17 : 20;
  return (
    <Pressable
      role="button"
      aria-label={accessibleName ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => {
        onPress();
      }}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-[27px] py-2 active:opacity-70',
        isCompact ? 'min-h-11 px-4' : 'min-h-[54px] px-5',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={iconSize} />}
      <Text
        variant={isCompact ? 'body' : 'label'}
        font="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={iconSize} />}
    </Pressable>
  );
}
