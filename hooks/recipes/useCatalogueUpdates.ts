import { useEffect } from 'react';
import { catalogueSetting } from '../../database/recipes';
import { installCatalogue, isCatalogueInstalled } from '../../services/catalogue/installCatalogue';
import { useAction } from '../useAction';
import { useSetting } from '../useSetting';

/** Installs the bundled catalogue after the first render, and again after the data is replaced. */
export function useCatalogueUpdates() {
  const isInstalled = isCatalogueInstalled(useSetting(catalogueSetting));
  // The Recipes tab shows the failure; elsewhere the user has not asked for anything.
  const { run: runInstall, error } = useAction(installCatalogue, { onError: () => undefined });

  useEffect(() => {
    if (!isInstalled) runInstall();
  }, [isInstalled, runInstall]);

  return { isInstalled, hasFailed: error !== null, retryInstall: () => runInstall() };
}
