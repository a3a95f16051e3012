import { createResponse, NO_CONTENT, NOT_FOUND, requireSession, type Routes } from './routing';
import type { Schemas } from './serverState';

export const CONTENT_ROUTES: Routes = {
  'GET /articles': ({ state }) =>
    createResponse<Schemas['ArticleList']>({
      articles: state.articles.map(article => ({ ...article, body: undefined })),
    }),

  'GET /articles/{id}': ({ state, pathParameter }) => {
    const article = state.articles.find(({ id }) => id === pathParameter);
    return article ? createResponse(article) : NOT_FOUND;
  },

  'POST /feedback': requireSession(({ state, body }) => {
    const feedback = body as Schemas['Feedback'];
    state.feedback.set(feedback.id, feedback);
    return NO_CONTENT;
  }),
};
