import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useDevice } from '../contexts/ServicesContext';
import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `menu` opens a list of options and `action` has no state. */
  kind?: 'checkbox' | 'radio' | 'menu' | 'action';
  isSelected?: boolean;
  icon?: LucideIcon;
  accessibleName?: string;
}

export function Chip({
  label,
  onPress,
  kind = 'checkbox',
  isSelected = false,
  icon,
  accessibleName,
}: ChipProps) {
  const { haptics } = useDevice();
  const isCheckable = kind === 'checkbox' || kind === 'radio';
  const color = isSelected ? 'background' : 'text';
  return (
    <Pressable
      role={isCheckable ? kind : 'button'}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-label={accessibleName ?? label}
      onPress={() => {
        haptics.play('selection');
        onPress();
      }}
      className="min-h-11 min-w-11 max-w-full justify-center py-1 active:opacity-60"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-[20px] border px-3.5 py-1',
          isSelected ? 'border-text bg-text' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon icon={icon} color={color} size={15} />}
        <Text variant="caption" font="semibold" color={color} className="shrink">
          {label}
        </Text>
        {kind === 'menu' && <Icon icon={ChevronDown} color={color} size={15} />}
      </View>
    </Pressable>
  );
}

/** One scrolling line of chips that runs to the edges of a screen with the standard margin. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
