import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FlagStore } from '../storage';

export const flags: FlagStore = {
  get: key => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  clear: () => AsyncStorage.clear(),
};
