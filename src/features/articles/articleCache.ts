import { eq, not } from 'drizzle-orm';

import type { Article } from '../../domain/articles';
import { deriveBookmarkId } from '../../domain/recordIds';
import type { components } from '../../shared/api/schema.generated';
import { type ApiServices, sendPublicRequest } from '../../shared/api/sendRequest';
import type { AccountDatabase, Reader } from '../../shared/database/accountDatabase';
import { deleteRecords, saveRecords } from '../../shared/database/localWrites';
import { isOneOf } from '../../shared/database/recordRows';
import { articles, bookmarks } from '../../shared/database/schema';
import type { Clock } from '../../shared/services/Clock';

type Schemas = components['schemas'];

export const readArticles = async ({ orm }: Reader): Promise<Article[]> => {
  const bookmarkedIds = new Set((await orm.select().from(bookmarks)).map(row => row.articleId));
  const rows = await orm.select().from(articles).orderBy(articles.position);
  return rows.map(row => ({ ...row, isBookmarked: bookmarkedIds.has(row.id) }));
};

/** Stores the article's current body, for reading offline. */
export const downloadArticle = async (
  services: ApiServices,
  database: AccountDatabase,
  articleId: string,
): Promise<void> => {
  const { data } = await sendPublicRequest<Schemas['Article']>(services, {
    url: `/articles/${encodeURIComponent(articleId)}`,
  });
  await database.write(async ({ orm, markChanged }) => {
    await orm.update(articles).set({ body: data.body }).where(eq(articles.id, articleId));
    markChanged('articles');
  });
};

/** Replaces the list, keeps the cached bodies and downloads those of new bookmarks. */
export const refreshArticles = async (
  services: ApiServices,
  database: AccountDatabase,
): Promise<void> => {
  const { data } = await sendPublicRequest<Schemas['ArticleList']>(services, { url: '/articles' });
  await database.write(async ({ orm, markChanged }) => {
    const ids = data.articles.map(article => article.id);
    await orm.delete(articles).where(not(isOneOf(articles.id, ids)));
    for (const [position, summary] of data.articles.entries()) {
      const row = { ...summary, position };
      await orm.insert(articles).values(row).onConflictDoUpdate({ target: articles.id, set: row });
    }
    markChanged('articles');
  });

  for (const article of await database.read(readArticles)) {
    if (article.isBookmarked && article.body === null) {
      await downloadArticle(services, database, article.id);
    }
  }
};

export const toggleBookmark = (
  database: AccountDatabase,
  clock: Clock,
  article: Pick<Article, 'id' | 'isBookmarked'>,
): Promise<void> => {
  const id = deriveBookmarkId(database.userId, article.id);
  return database.write(transaction =>
    article.isBookmarked
      ? deleteRecords(transaction, 'bookmarks', [id], clock.getTime())
      : saveRecords(transaction, 'bookmarks', [{ id, articleId: article.id }], clock.getTime()),
  );
};
