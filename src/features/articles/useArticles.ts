import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Article } from '../../domain/articles';
import { useDatabase, useDatabaseQuery } from '../../shared/database/databaseHooks';
import { useServices } from '../../shared/services/servicesContext';
import { useIsOnline } from '../../shared/services/useIsOnline';
import { downloadArticle, readArticles, refreshArticles } from './articleCache';

/** The cached articles. The two hooks below fill the cache whenever the phone is online. */
export const useArticles = (): UseQueryResult<Article[]> =>
  useDatabaseQuery({ key: ['articles'], tables: ['articles', 'bookmarks'], read: readArticles });

export const useArticleListRefresh = (isActive: boolean): UseQueryResult<null> => {
  const services = useServices();
  const database = useDatabase();
  return useQuery({
    queryKey: ['articleListRefresh'],
    queryFn: () => refreshArticles(services, database).then(() => null),
    enabled: useIsOnline() && isActive,
  });
};

export const useArticleDownload = (articleId: string): UseQueryResult<null> => {
  const services = useServices();
  const database = useDatabase();
  return useQuery({
    queryKey: ['articleDownload', articleId],
    queryFn: () => downloadArticle(services, database, articleId).then(() => null),
    enabled: useIsOnline(),
  });
};
