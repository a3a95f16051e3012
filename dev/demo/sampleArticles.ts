import { parse } from 'smol-toml';

import { sortBy } from '../../src/domain/collections';
import type { Schemas } from '../server/serverState';

type FrontMatter = Pick<Schemas['Article'], 'title' | 'category' | 'summary' | 'url'> & {
  source_name: string;
  position: number;
};

const FILES = import.meta.glob<string>('../../server/evenwave/articles/content/*.md', {
  eager: true,
  query: '?raw',
  import: 'default',
});

const parseArticleFile = ([path, text]: [string, string]) => {
  const [, frontMatter, body] = text.split('+++');
  const { source_name: sourceName, ...fields } = parse(frontMatter) as FrontMatter;
  const id = path.slice(path.lastIndexOf('/') + 1, -'.md'.length);
  return { ...fields, id, sourceName, body, source: 'curated' as const };
};

/** The server's articles, for the in-memory server. */
export const SAMPLE_ARTICLES: Schemas['Article'][] = sortBy(
  Object.entries(FILES).map(parseArticleFile),
  article => article.position,
);
