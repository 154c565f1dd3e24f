import { displaySetting } from '../../database/settings';
import { useDisplaySettings, useUpdateSetting } from '../useSetting';

export function useDisplayChoice() {
  return { ...useDisplaySettings(), updateDisplay: useUpdateSetting(displaySetting).run };
}
