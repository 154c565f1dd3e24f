import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;
const SCREEN_MARGIN = 20;

/** Returns the distance from the bottom of the window to the bottom of the floating tab bar. */
export function useTabBarOffset(): number {
  // The iOS inset has room to spare above the home indicator; Android's buttons fill theirs.
  const insetAdjustment = Platform.OS === 'android' ? 4 : -8;
  return Math.max(useSafeAreaInsets().bottom + insetAdjustment, 12);
}

/** Returns the props of a screen's scroll view or list: margins, and room below the last row. */
export function useListProps(extraBottomPadding = 0) {
  const isInTabs = useContext(TabBarLayoutContext) !== undefined;
  const bottomOffset = useTabBarOffset() + (isInTabs ? TAB_BAR_HEIGHT : 0);
  return {
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: SCREEN_MARGIN,
      paddingBottom: bottomOffset + SCREEN_MARGIN + extraBottomPadding,
    },
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
  } as const;
}
