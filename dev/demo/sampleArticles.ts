import type { Schemas } from '../server/serverState';

export const SAMPLE_ARTICLES: Schemas['Article'][] = [];
