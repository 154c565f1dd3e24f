import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useDevice } from '../../contexts/ServicesContext';
import { CARD_SHADOW } from '../../theme/shadows';

export interface Choice {
  title: string;
  description?: string;
  role?: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

/** The pressable outline that every selectable card shares. */
export function ChoiceFrame({
  title,
  description,
  role = 'checkbox',
  isSelected,
  onPress,
  className,
  children,
}: Choice & { className: string; children: ReactNode }) {
  const { haptics } = useDevice();
  return (
    <Pressable
      role={role}
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={() => {
        haptics.play('selection');
        onPress();
      }}
      style={CARD_SHADOW}
      className={clsx(
        'items-center rounded-card border-2 active:opacity-70',
        isSelected ? 'border-primary bg-primary-subtle' : 'border-surface bg-surface',
        className,
      )}
    >
      {children}
    </Pressable>
  );
}
