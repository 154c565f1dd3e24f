import { useDevice } from '../../contexts/ServicesContext';
import { toggleFavourite } from '../../services/catalogue/toggleFavourite';
import { useAction } from '../useAction';

export function useToggleFavourite() {
  const { haptics } = useDevice();
  return useAction(toggleFavourite, { onSuccess: () => haptics.play('selection') });
}
