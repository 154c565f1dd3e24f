import { Platform, type KeyboardTypeOptions } from 'react-native';

/** The iOS decimal pad has no slash or space for `1 1/2`. */
export const QUANTITY_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad';
