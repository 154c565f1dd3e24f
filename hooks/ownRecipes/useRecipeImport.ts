import { useEffect, useRef, useState } from 'react';
import { useDevice } from '../../contexts/ServicesContext';
import type { ImportFailure } from '../../domain/ownRecipes/importFailure';
import type { ImportedRecipe } from '../../domain/recipeImport';
import { importRecipe, type ImportRequest } from '../../services/ownRecipes/importRecipe';
import { useAction } from '../useAction';

export type ImportKind = ImportRequest['kind'];

/** Imports one recipe at a time. An import that is cancelled, or outlives its screen, reports nothing. */
export function useRecipeImport(onImported: (recipe: ImportedRecipe) => void) {
  const { haptics } = useDevice();
  const [failure, setFailure] = useState<ImportFailure | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const { run, isPending, reset } = useAction(importRecipe, {
    onSuccess(result, { controller }) {
      if (controller !== controllerRef.current) return;
      haptics.play('recipe' in result ? 'success' : 'warning');
      if ('recipe' in result) onImported(result.recipe);
      else setFailure(result.failure);
    },
  });

  useEffect(
    () => () => {
      controllerRef.current?.abort();
      controllerRef.current = null;
    },
    [],
  );

  function cancelImport() {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setFailure(null);
    reset();
  }

  function startImport(kind: ImportKind, text: string) {
    cancelImport();
    controllerRef.current = new AbortController();
    run({ kind, text, controller: controllerRef.current });
  }

  return { startImport, cancelImport, isPending, failure };
}
