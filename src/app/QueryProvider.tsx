import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import type { AccountDatabase } from '../shared/database/accountDatabase';
import { refreshQueriesOnChange } from '../shared/database/databaseHooks';

const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // The default mode pauses offline, but the diary is on the phone.
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

type QueryProviderProps = { database?: AccountDatabase; children: ReactNode };

/** Each account gets its own cache, so that nothing of one shows in another. */
export const QueryProvider = ({ database, children }: QueryProviderProps) => {
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () => database && refreshQueriesOnChange(database, queryClient),
    [database, queryClient],
  );
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
};
