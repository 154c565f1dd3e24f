import type { ViewStyle } from 'react-native';

export const CARD_SHADOW: ViewStyle = { boxShadow: '0 2px 8px rgba(33, 24, 20, 0.06)' };
export const FLOATING_SHADOW: ViewStyle = { boxShadow: '0 6px 20px rgba(33, 24, 20, 0.18)' };
