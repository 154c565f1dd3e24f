import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;
const SCREEN_MARGIN = 20;

/** Returns the distance from the bottom of the window to the bottom of the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom - 8, 12);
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
