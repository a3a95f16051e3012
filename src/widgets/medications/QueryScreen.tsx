import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryView } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';

type QueryScreenProps<Data> = {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
};

/** For content that draws its own `Screen`. A later failed read does not unmount an open form. */
export const QueryScreen = <Data,>({ title, query, children }: QueryScreenProps<Data>) =>
  query.data === undefined ? (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  ) : (
    children(query.data)
  );
