import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { CARD_SHADOW } from '../theme/shadows';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface ActionCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  onPress: () => void;
  isPrimary?: boolean;
}

export function ActionCard({
  icon,
  title,
  description,
  onPress,
  isPrimary = false,
}: ActionCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={description}
      onPress={() => {
        onPress();
      }}
      style={CARD_SHADOW}
      className={clsx(
        'min-h-[74px] flex-row items-center gap-3 rounded-card px-3.5 py-3 active:opacity-70',
        isPrimary ? 'bg-primary' : 'bg-surface',
      )}
    >
      {!isLargeText && <ActionIcon icon={icon} isPrimary={isPrimary} />}
      <View className="flex-1">
        <Text variant="label" color={isPrimary ? 'onPrimary' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color={isPrimary ? 'onPrimary' : 'textMuted'}>
          {description}
        </Text>
      </View>
      <Icon icon={ChevronRight} color={isPrimary ? 'onPrimary' : 'text'} />
    </Pressable>
  );
}

function ActionIcon({ icon, isPrimary }: { icon: LucideIcon; isPrimary: boolean }) {
  if (!isPrimary) return <IconTile icon={icon} />;
  return (
    <View className="size-[42px] items-center justify-center rounded-tile bg-white/20">
      <Icon icon={icon} color="onPrimary" />
    </View>
  );
}
