import type { AxiosInstance } from 'axios';

import { createInMemoryServer } from '../dev/server/createInMemoryServer';
import { createRandomId } from '../src/domain/recordIds';
import { createHttpClient } from '../src/shared/api/createHttpClient';

/** A server to test against: the stand-in or Flask. */
export type ServerTarget = {
  createClient(): AxiosInstance;
  /** Requests a sign-in code for `email`, and reads it from the mail. */
  receiveCode(email: string): Promise<string>;
};

export const createStandInTarget = (): ServerTarget => {
  const server = createInMemoryServer();
  const createClient = () => {
    const client = createHttpClient('http://127.0.0.1');
    client.defaults.adapter = server.adapter;
    return client;
  };
  return {
    createClient,
    receiveCode: async email => {
      await createClient().post('/auth/magic/request', { email });
      return server.state.codes.get(email) as string;
    },
  };
};

/** Creates an account. Its `client` is signed in, and resolves whatever the status. */
export const signUp = async (target: ServerTarget) => {
  const credentials = { email: `${createRandomId()}@example.com`, password: 'correct horse' };
  const code = await target.receiveCode(credentials.email);
  const client = target.createClient();
  const { data } = await client.post('/auth/magic/verify', { ...credentials, code });
  client.defaults.headers.Authorization = `Bearer ${data.token}`;
  client.defaults.validateStatus = () => true;
  return { credentials, client, profile: data.profile, isNewUser: data.isNewUser };
};
