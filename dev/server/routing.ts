import type { Schemas, ServerSession, ServerState } from './serverState';

export type ServerRequest = {
  state: ServerState;
  token: string;
  /** The part of the path that the route's `{id}` matches. */
  pathParameter: string;
  query: Record<string, string | undefined>;
  body: unknown;
};

export type ServerResponse = { status: number; body?: unknown };

export type Handler = (request: ServerRequest) => ServerResponse;

/** Handlers by method and path, such as `DELETE /sessions/{id}`. */
export type Routes = Record<string, Handler>;

export const createResponse = <Body>(body: Body): ServerResponse => ({ status: 200, body });

export const createErrorResponse = (status: number, code: string): ServerResponse => ({
  status,
  body: { code, message: code } satisfies Schemas['Error'],
});

export const NO_CONTENT: ServerResponse = { status: 204 };
export const NOT_FOUND = createErrorResponse(404, 'not_found');

export const requireSession =
  (handler: (request: ServerRequest, session: ServerSession) => ServerResponse): Handler =>
  request => {
    const session = request.state.sessions.get(request.token);
    if (!session) {
      return createErrorResponse(401, 'invalid_token');
    }
    return request.state.accounts.has(session.account)
      ? handler(request, session)
      : createErrorResponse(401, 'account_deleted');
  };
