export const ARTICLE_CATEGORIES = [
  'basics',
  'lifestyle',
  'wellness',
  'treatments',
  'community_stories',
] as const;

export type ArticleCategory = (typeof ARTICLE_CATEGORIES)[number];

export type Article = {
  id: string;
  title: string;
  category: ArticleCategory;
  summary: string;
  url: string;
  sourceName: string;
  /** Null until the article is cached on this phone. */
  body: string | null;
  isBookmarked: boolean;
};

export type ArticleFilter = ArticleCategory | 'all' | 'bookmarked';

export type ArticleBlock = { kind: 'heading' | 'paragraph' | 'bullet'; text: string };

const matchesFilter = (article: Article, filter: ArticleFilter): boolean =>
  filter === 'bookmarked' ? article.isBookmarked : filter === 'all' || filter === article.category;

/** Keeps the articles whose title or summary holds every word of `searchText`. */
export const filterArticles = (
  articles: Article[],
  filter: ArticleFilter,
  searchText: string,
): Article[] => {
  const words = searchText.toLowerCase().split(/\s+/);
  return articles.filter(article => {
    const text = `${article.title} ${article.summary}`.toLowerCase();
    return matchesFilter(article, filter) && words.every(word => text.includes(word));
  });
};

const parseLine = (line: string): ArticleBlock => {
  if (line.startsWith('## ')) {
    return { kind: 'heading', text: line.slice(3) };
  }
  return line.startsWith('- ')
    ? { kind: 'bullet', text: line.slice(2) }
    : { kind: 'paragraph', text: line };
};

/** A body has one block a line: a `## ` heading, a `- ` bullet or a paragraph. */
export const parseArticleBody = (body: string): ArticleBlock[] =>
  body
    .split('\n')
    .filter(line => line.trim() !== '')
    .map(parseLine);
