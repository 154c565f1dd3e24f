import clsx from 'clsx';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from './FormScrollView';
import { useListProps } from './useListProps';

interface ScreenProps {
  children: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Lets the content run under the status bar. */
  isFullBleed?: boolean;
}

/** The root of every screen: background, safe areas and keyboard avoidance. */
export function Screen({ children, footer, isFullBleed = false }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: isFullBleed ? 0 : insets.top }}>
      {/* Edge-to-edge Android does not resize the window for the keyboard, so both systems pad. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className="flex-1">{children}</View>
        {footer && (
          <View
            className="gap-2 border-t border-border px-5 pt-3"
            style={{ paddingBottom: Math.max(insets.bottom, 12) }}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The scrolling body of a screen whose content is short enough to need no virtualization. */
export function ScreenScrollView({
  children,
  className,
}: {
  children: ReactNode;
  className?: string;
}) {
  return (
    <FormScrollView {...useListProps()}>
      <View className={clsx('grow', className)}>{children}</View>
    </FormScrollView>
  );
}
