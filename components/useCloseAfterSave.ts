import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

/** `closeEditor` goes back without the question of the `UnsavedChangesGuard` given `isSavedRef`. */
export function useCloseAfterSave() {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  function closeEditor() {
    isSavedRef.current = true;
    navigation.goBack();
  }

  return { isSavedRef, closeEditor };
}
