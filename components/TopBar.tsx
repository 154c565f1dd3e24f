import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';

interface TopBarProps {
  dismissal?: 'back' | 'close';
  /** Defaults to leaving the screen. */
  onDismiss?: () => void;
  center?: ReactNode;
  actions?: ReactNode;
}

/** The fixed row of round buttons at the top of a stacked screen. */
export function TopBar({ dismissal = 'back', onDismiss, center, actions }: TopBarProps) {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-5 pb-1.5 pt-2">
      <IconButton
        icon={dismissal === 'back' ? ChevronLeft : X}
        label={dismissal === 'back' ? 'Go back' : 'Close'}
        onPress={() => {
          if (onDismiss) onDismiss();
          else navigation.goBack();
        }}
      />
      <View className="flex-1 items-center">{center}</View>
      {actions ?? <View className="w-11" />}
    </View>
  );
}
