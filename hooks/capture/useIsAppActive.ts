import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns false while the app is in the background or covered by a system view, such as a call. */
export function useIsAppActive(): boolean {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsActive(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isActive;
}
