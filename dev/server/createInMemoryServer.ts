import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { LiveUpdates } from '../../src/shared/services/LiveUpdates';
import { ACCOUNT_ROUTES } from './accountRoutes';
import { CONTENT_ROUTES } from './contentRoutes';
import { NOT_FOUND, type Routes, type ServerResponse } from './routing';
import type { Schemas, ServerState } from './serverState';
import { SYNC_ROUTES } from './syncRoutes';

export type InMemoryServer = {
  state: ServerState;
  /** For `httpClient.defaults.adapter`. */
  adapter: AxiosAdapter;
  liveUpdates: LiveUpdates;
};

type ServerOptions = { getTime?: () => number; articles?: Schemas['Article'][] };

const ROUTES: Routes = { ...ACCOUNT_ROUTES, ...CONTENT_ROUTES, ...SYNC_ROUTES };

const routeRequest = (state: ServerState, config: InternalAxiosRequestConfig): ServerResponse => {
  const route = `${config.method?.toUpperCase()} ${config.url}`;
  const parameterIndex = route.lastIndexOf('/') + 1;
  const handler = ROUTES[route] ?? ROUTES[`${route.slice(0, parameterIndex)}{id}`];
  return (
    handler?.({
      state,
      token: String(config.headers.Authorization).replace('Bearer ', ''),
      pathParameter: decodeURIComponent(route.slice(parameterIndex)),
      query: config.params ?? {},
      body: config.data && JSON.parse(config.data),
    }) ?? NOT_FOUND
  );
};

/** The API's routes, except export, over an in-memory store. `simulateNetwork` adds the faults. */
export const createInMemoryServer = ({
  getTime = Date.now,
  articles = [],
}: ServerOptions = {}): InMemoryServer => {
  const state: ServerState = {
    getTime,
    articles,
    accounts: new Set(),
    sessions: new Map(),
    codes: new Map(),
    feedback: new Map(),
    rejections: new Map(),
  };

  const adapter: AxiosAdapter = async config => {
    const { status, body } = routeRequest(state, config);
    const response: AxiosResponse = {
      status,
      statusText: '',
      config,
      headers: { date: new Date(getTime()).toUTCString() },
      data: JSON.parse(JSON.stringify(body ?? null)),
    };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(`status ${status}`, undefined, config, undefined, response);
    }
    return response;
  };

  return {
    state,
    adapter,
    liveUpdates: {
      connect: (token, listener) => {
        const listeners = state.sessions.get(token)?.listeners;
        listeners?.add(listener);
        return () => listeners?.delete(listener);
      },
    },
  };
};
