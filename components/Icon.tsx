import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { ColorToken } from '../theme/colors';
import { useColors } from '../theme/ThemeScope';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  isFilled = false,
}: IconProps) {
  const colorValue = useColors()[color];
  return (
    <Glyph
      aria-hidden
      color={colorValue}
      fill={isFilled ? colorValue : 'none'}
      size={size}
      style={{ flexShrink: 0 }}
    />
  );
});
