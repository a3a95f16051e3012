import axios from 'axios';

import { DEMO_CREDENTIALS } from '../demo/demoCredentials';
import { SAMPLE_DIARIES } from '../demo/sampleDiaries';
import { createServerAccount, type ServerUrls } from './serverClient';

const hasDemoAccount = async ({ apiUrl }: ServerUrls): Promise<boolean> => {
  const client = axios.create({ baseURL: apiUrl, validateStatus: null });
  const { status, data } = await client.post('/auth/password', DEMO_CREDENTIALS);
  if (status === 200) {
    await client.post('/auth/sign-out', null, {
      headers: { Authorization: `Bearer ${data.token}` },
    });
  }
  return status === 200;
};

/** Creates the demo account, with six months of generated history, unless it exists. */
export const loadDemoAccount = async (urls: ServerUrls): Promise<void> => {
  if (await hasDemoAccount(urls)) {
    return;
  }
  const account = await createServerAccount(urls, DEMO_CREDENTIALS);
  await account.pushRecords(
    SAMPLE_DIARIES.typical({
      userId: account.profile.id,
      email: account.email,
      now: Date.now(),
      timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
  );
};
