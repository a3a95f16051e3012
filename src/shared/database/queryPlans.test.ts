import { createTestServices } from '../../../test/testDevice';
import { createAccountDatabase } from './accountDatabase';
import { readCheckIns, readDoseLogs, readEvents, readLastTakenLog } from './diaryQueries';
import { readEventDoseLogs } from './emergencyQueries';
import { migrateDatabase } from './migrateDatabase';
import { readFirstEntryTime, readLastSeizure } from './statisticsQueries';

const RANGE = { from: '2027-01-01', to: '2027-01-31' };

const explainQuery = async query => {
  const connection = await (await createTestServices()).sqlDriver.openDatabase('plans', 'key');
  await migrateDatabase(connection);
  const steps = [];
  const execute = async (statement, parameters) => {
    const rows = await connection.execute(`EXPLAIN QUERY PLAN ${statement}`, parameters);
    steps.push(...rows.map(row => row.at(-1)));
    return connection.execute(statement, parameters);
  };
  await createAccountDatabase('user', { ...connection, execute }).read(query);
  return steps.join('\n');
};

test.each([
  ['the last seizure', readLastSeizure],
  ['the first entry', reader => readFirstEntryTime(reader, 'UTC')],
  ['the last taken dose', reader => readLastTakenLog(reader, 'medication')],
  ['the doses of an event', reader => readEventDoseLogs(reader, 'event')],
  ['the events of a range', reader => readEvents(reader, RANGE)],
  ['the dose logs of a range', reader => readDoseLogs(reader, RANGE)],
  ['the check-ins of a range', reader => readCheckIns(reader, RANGE)],
])('reads %s without scanning the diary', async (_name, query) => {
  const plan = await explainQuery(query);

  expect(plan).toMatch(/SEARCH/);
  expect(plan).not.toMatch(/SCAN (events|dose_logs|check_ins)/);
});
