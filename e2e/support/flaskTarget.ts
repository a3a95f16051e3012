import { receiveCode } from '../../dev/scripts/serverClient';
import { createHttpClient } from '../../src/shared/api/createHttpClient';
import type { ServerTarget } from '../../test/serverTarget';
import { SERVER_URLS } from './stack';

const createClient = () => createHttpClient(SERVER_URLS.apiUrl);

export const FLASK_TARGET: ServerTarget = {
  createClient,
  receiveCode: email =>
    receiveCode(SERVER_URLS, email, () => createClient().post('/auth/magic/request', { email })),
};
