import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { ACCOUNT_ROUTES } from './accountRoutes';
import { CONTENT_ROUTES } from './contentRoutes';
import { createErrorResponse, NOT_FOUND, type Routes, type ServerResponse } from './routing';
import type { Schemas, ServerState } from './serverState';
import { SYNC_ROUTES } from './syncRoutes';
import type { LiveUpdates } from '../../src/shared/services/LiveUpdates';

/** `timeout` never answers, `unreachable` fails at once and `failing` answers 503. */
export type ServerMode = 'normal' | 'timeout' | 'unreachable' | 'failing';

export type InMemoryServer = {
  state: ServerState;
  /** For `httpClient.defaults.adapter`. */
  adapter: AxiosAdapter;
  liveUpdates: LiveUpdates;
  setMode(mode: ServerMode): void;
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

/** The API's routes, except export, over an in-memory store. */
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
  let mode: ServerMode = 'normal';

  const adapter: AxiosAdapter = async config => {
    if (mode === 'unreachable') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (mode === 'timeout') {
      await new Promise(resolve => setTimeout(resolve, config.timeout));
      throw new AxiosError(`timeout of ${config.timeout}ms`, AxiosError.ECONNABORTED, config);
    }
    const { status, body } =
      mode === 'failing'
        ? createErrorResponse(503, 'service_unavailable')
        : routeRequest(state, config);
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
    setMode: newMode => {
      mode = newMode;
    },
  };
};
