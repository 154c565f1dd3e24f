import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { NewerSchemaError } from '../database/migrate';
import type { AppDependencies, AppServices } from '../services/appServices';
import { startApp } from '../services/startApp';

type StartupState =
  | { status: 'starting' }
  | { status: 'failed'; isAppOutdated: boolean }
  | { status: 'ready'; services: AppServices; queryClient: QueryClient };

/** Opens the database and restores the session. `retryStartup` starts again after a failure. */
export function useStartup({ deviceServices, apiUrl, parsingService }: AppDependencies) {
  const [state, setState] = useState<StartupState>({ status: 'starting' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    startApp({ deviceServices, apiUrl, parsingService }).then(
      app => {
        setState({ status: 'ready', ...app });
      },
      (error: unknown) => {
        setState({ status: 'failed', isAppOutdated: error instanceof NewerSchemaError });
      },
    );
  }, [deviceServices, apiUrl, parsingService, attemptCount]);

  function retryStartup() {
    setState({ status: 'starting' });
    setAttemptCount(attemptCount + 1);
  }

  return { state, retryStartup };
}
