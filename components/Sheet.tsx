import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

/**
 * A bottom sheet, open while mounted. On iOS a second overlay must be nested inside the first, and
 * must close before it: closing both at once leaves an empty modal that blocks every touch.
 */
export function Sheet({ title, onClose, children, footer }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} className="justify-end">
      <SlideIn distance={240} style={{ flexShrink: 1, marginTop: insets.top + 16 }}>
        <View
          className="-mx-px shrink rounded-t-sheet border border-b-0 border-border bg-background"
          style={{ paddingBottom: Math.max(insets.bottom, 12) }}
        >
          <View className="flex-row items-center gap-2 pb-1 pl-5 pr-3 pt-3">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon={X} label="Close" variant="plain" onPress={onClose} />
          </View>
          <FormScrollView contentContainerClassName="gap-2.5 px-5 pb-3 pt-1">
            {children}
          </FormScrollView>
          {footer && <View className="gap-2 px-5 pt-2">{footer}</View>}
        </View>
      </SlideIn>
    </Overlay>
  );
}
