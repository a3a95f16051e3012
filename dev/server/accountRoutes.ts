import { toInstant } from '../../src/domain/dates';
import { createRandomId } from '../../src/domain/recordIds';
import { buildProfile } from '../../test/builders';
import {
  createErrorResponse,
  createResponse,
  NO_CONTENT,
  NOT_FOUND,
  requireSession,
  type Routes,
  type ServerResponse,
} from './routing';
import {
  type Account,
  createAccount,
  createSession,
  getProfile,
  listSessions,
  type Schemas,
  type ServerState,
  storeRecord,
} from './serverState';

const INVALID_CODE = createErrorResponse(401, 'invalid_code');

const normalizeEmail = (email: string): string => email.trim().toLowerCase();

const findAccount = (state: ServerState, email: string): Account | undefined =>
  [...state.accounts].find(account => account.email === normalizeEmail(email));

const consumeCode = (state: ServerState, { email, code }: Schemas['EmailProof']): boolean =>
  state.codes.get(normalizeEmail(email)) === code && state.codes.delete(normalizeEmail(email));

const signUp = (state: ServerState, email: string): Account => {
  const account = createAccount(state, createRandomId(), normalizeEmail(email));
  const now = toInstant(state.getTime());
  const profile = buildProfile({
    id: account.id,
    displayName: '',
    timezone: 'UTC',
    createdAt: now,
    updatedAt: now,
  });
  storeRecord(account, 'profiles', { ...profile, deleted: false });
  return account;
};

const signIn = (
  state: ServerState,
  account: Account,
  deviceLabel: string | null | undefined,
  isNewUser: boolean,
): ServerResponse =>
  createResponse<Schemas['SignIn']>({
    token: createSession(state, account, deviceLabel),
    profile: getProfile(account),
    isNewUser,
  });

export const ACCOUNT_ROUTES: Routes = {
  'POST /auth/magic/request': ({ state, body }) => {
    const { email } = body as Schemas['CodeRequest'];
    state.codes.set(normalizeEmail(email), Math.random().toFixed(8).slice(2));
    return { status: 202, body: {} };
  },

  'POST /auth/magic/verify': ({ state, body }) => {
    const proof = body as Schemas['CodeSignIn'];
    if (!consumeCode(state, proof)) {
      return INVALID_CODE;
    }
    const existingAccount = findAccount(state, proof.email);
    if (!existingAccount && proof.requiresAccount) {
      return createErrorResponse(404, 'account_not_found');
    }
    const account = existingAccount ?? signUp(state, proof.email);
    if (proof.password) {
      account.password = proof.password;
      listSessions(state, account).forEach(session => state.sessions.delete(session.token));
    }
    return signIn(state, account, proof.deviceLabel, !existingAccount);
  },

  'POST /auth/password': ({ state, body }) => {
    const { email, password, deviceLabel } = body as Schemas['PasswordSignIn'];
    const account = findAccount(state, email);
    return account?.password === password
      ? signIn(state, account, deviceLabel, false)
      : createErrorResponse(401, 'invalid_credentials');
  },

  'POST /auth/sign-out': requireSession(({ state, token }) => {
    state.sessions.delete(token);
    return NO_CONTENT;
  }),

  'GET /sessions': requireSession(({ state }, currentSession) =>
    createResponse<Schemas['SessionList']>({
      sessions: listSessions(state, currentSession.account).map(
        ({ id, deviceLabel, createdAt, lastUsedAt }) => ({
          id,
          deviceLabel,
          createdAt,
          lastUsedAt,
          isCurrent: id === currentSession.id,
        }),
      ),
    }),
  ),

  'PATCH /sessions/current': requireSession(({ body }, session) => {
    session.deviceLabel = (body as Schemas['SessionUpdate']).deviceLabel;
    return NO_CONTENT;
  }),

  'DELETE /sessions/{id}': requireSession(({ state, pathParameter }, { account }) => {
    const session = listSessions(state, account).find(({ id }) => id === pathParameter);
    return session && state.sessions.delete(session.token) ? NO_CONTENT : NOT_FOUND;
  }),

  'POST /account/email': requireSession(({ state, body }, { account }) => {
    const proof = body as Schemas['EmailProof'];
    if (!consumeCode(state, proof)) {
      return { ...INVALID_CODE, status: 422 };
    }
    account.email = normalizeEmail(proof.email);
    storeRecord(account, 'profiles', getProfile(account));
    return createResponse<Schemas['EmailChange']>({ profile: getProfile(account) });
  }),

  'DELETE /account': requireSession(({ state }, { account }) => {
    state.accounts.delete(account);
    return NO_CONTENT;
  }),
};
