import axios from 'axios';

import { splitIntoBatches } from '../../src/domain/collections';
import {
  type Profile,
  type RecordByTable,
  SYNCED_TABLES,
  type SyncedTable,
} from '../../src/domain/records';
import type { DiaryRecords } from '../demo/storeDiary';

export type ServerUrls = { apiUrl: string; mailUrl: string };
export type Credentials = { email: string; password: string };
export type Mail = { to: string; subject: string; text: string };

export type ServerAccount = Credentials & {
  token: string;
  profile: Profile;
  pushRecords(records: Partial<DiaryRecords>): Promise<void>;
  /** The table's live records. */
  pullRecords<Table extends SyncedTable>(table: Table): Promise<RecordByTable[Table][]>;
};

type Page<Row> = { cursor: string; hasMore: boolean; records: (Row & { deleted: boolean })[] };

const BATCH_SIZE = 500;
const MAIL_POLL_COUNT = 300;
const MAIL_POLL_INTERVAL_MS = 100;

export const getServerUrls = ({
  API_PORT = '8000',
  MAIL_HTTP_PORT = '8025',
}: Record<string, string | undefined>): ServerUrls => ({
  apiUrl: `http://127.0.0.1:${API_PORT}`,
  mailUrl: `http://127.0.0.1:${MAIL_HTTP_PORT}`,
});

export const listMail = async ({ mailUrl }: ServerUrls, email: string): Promise<Mail[]> =>
  (await axios.get<Mail[]>(`${mailUrl}/messages`, { params: { to: email } })).data;

/** Runs `requestCode`, then returns the code in the mail that it causes. */
export const receiveCode = async (
  urls: ServerUrls,
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> => {
  const earlierMailCount = (await listMail(urls, email)).length;
  await requestCode();
  for (let pollCount = 0; pollCount < MAIL_POLL_COUNT; pollCount++) {
    const code = (await listMail(urls, email))[earlierMailCount]?.text.match(/code=(\d{8})/)?.[1];
    if (code) {
      return code;
    }
    await new Promise(resolve => setTimeout(resolve, MAIL_POLL_INTERVAL_MS));
  }
  throw new Error(`no mail with a code reached ${email}`);
};

/** Signs up through the public API and the mail stand-in, as a user would. */
export const createServerAccount = async (
  urls: ServerUrls,
  credentials: Credentials,
): Promise<ServerAccount> => {
  const client = axios.create({ baseURL: urls.apiUrl });
  const { email } = credentials;
  const code = await receiveCode(urls, email, () => client.post('/auth/magic/request', { email }));
  const { token, profile } = (await client.post('/auth/magic/verify', { ...credentials, code }))
    .data;
  client.defaults.headers.Authorization = `Bearer ${token}`;

  const pushBatch = async (table: SyncedTable, records: object[]): Promise<void> => {
    const { data } = await client.post<{ results: { status: string }[] }>(`/sync/${table}`, {
      records,
    });
    const failure = data.results.find(result => result.status !== 'applied');
    if (failure) {
      throw new Error(`table ${table} did not apply a record: ${JSON.stringify(failure)}`);
    }
  };

  return {
    ...credentials,
    token,
    profile,
    pushRecords: async records => {
      for (const table of SYNCED_TABLES) {
        for (const batch of splitIntoBatches<object>(records[table] ?? [], BATCH_SIZE)) {
          await pushBatch(table, batch);
        }
      }
    },
    pullRecords: async <Table extends SyncedTable>(table: Table) => {
      const records: RecordByTable[Table][] = [];
      let page: Page<RecordByTable[Table]> = { cursor: '0', hasMore: true, records: [] };
      while (page.hasMore) {
        page = (await client.get(`/sync/${table}`, { params: { since: page.cursor } })).data;
        records.push(...page.records.filter(({ deleted }) => !deleted));
      }
      return records;
    },
  };
};
