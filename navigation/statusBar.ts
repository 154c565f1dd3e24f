import type { ColorScheme } from '../theme/colors';

/**
 * The `statusBarStyle` option of a screen in each scheme. React Native's `<StatusBar>` is not used:
 * it calls an API that iOS 27 ignores, and Info.plist leaves the style to view controllers.
 */
export const STATUS_BAR_STYLES: Record<ColorScheme, 'light' | 'dark'> = {
  light: 'dark',
  dark: 'light',
};
