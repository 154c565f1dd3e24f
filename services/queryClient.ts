import { QueryClient } from '@tanstack/react-query';
import type { Database } from '../database';

/** Returns a client whose queries refetch exactly when `database` commits a change to their table. */
export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The default network mode would pause SQLite reads and writes while offline.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
        throwOnError: true,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  database.subscribe(async tableNames => {
    await Promise.all(
      [...tableNames].map(async tableName => {
        // Invalidation alone does not restart a first fetch, which may have read the old rows.
        await queryClient.cancelQueries({ queryKey: [tableName] });
        await queryClient.invalidateQueries({ queryKey: [tableName], refetchType: 'all' });
      }),
    );
  });
  return queryClient;
}
