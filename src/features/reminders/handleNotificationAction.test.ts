import { buildPlan, parseLocalTime, USER_ID } from '../../../test/builders';
import { createReminderDevice } from '../../../test/reminderDevice';
import type { Plan } from '../../domain/records';
import { recordDoseAnswer } from '../../shared/database/doseAnswerWrites';
import type { NotificationAction } from '../../shared/services/Notifier';
import { openSessionStore } from '../../shared/session/sessionStore';
import { handleNotificationAction } from './handleNotificationAction';

const DATE = '2027-01-10';

const createDeviceAt = async (localTime: string, plan: Plan = buildPlan({})) => {
  const device = await createReminderDevice(plan);
  device.setTime(localTime);
  const [{ id, content }] = device.getDisplayed();
  const sendAction = (actionId: NotificationAction['actionId']) =>
    handleNotificationAction(device.services, { notificationId: id, actionId, data: content.data });
  const readStatuses = async (date = DATE) =>
    (await device.readDosesOn(date)).map(dose => dose.status);
  return { ...device, sendAction, readStatuses };
};

afterEach(() => jest.restoreAllMocks());

test.each([
  ['taken', 'taken'],
  ['skipped', 'skipped'],
  ['snooze', 'snoozed'],
  ['open', 'due'],
  ['delivered', 'due'],
] as const)('the action %s leaves every dose of the notification %s', async (actionId, status) => {
  const device = await createDeviceAt('2027-01-10 08:00', buildPlan({}, {}));

  await device.sendAction(actionId);

  expect(await device.readStatuses()).toEqual([status, status]);
});

test.each(['taken', 'snooze'] as const)('a repeated %s writes one log', async actionId => {
  const device = await createDeviceAt('2027-01-10 08:00');

  await Promise.all([device.sendAction(actionId), device.sendAction(actionId)]);

  expect((await device.readDosesOn(DATE))[0].logs).toHaveLength(1);
});

test('Taken after midnight marks the dose of the day before', async () => {
  const device = await createDeviceAt('2027-01-11 00:20', buildPlan({ timeOfDay: '23:00' }));

  await device.sendAction('taken');

  expect(await device.readStatuses()).toEqual(['taken']);
  expect(await device.readStatuses('2027-01-11')).toEqual(['due']);
});

test('a late Taken leaves the next dose to fire', async () => {
  const plan = buildPlan({ timeOfDay: '08:30' }, { timeOfDay: '12:30' });
  const device = await createDeviceAt('2027-01-10 11:19', plan);

  await device.sendAction('taken');
  device.setTime('2027-01-10 12:30');

  expect(device.getDisplayedTitles()).toEqual(['Time for your 12:30 dose']);
});

test.each([
  ['taken', 'taken'],
  ['snooze', 'missed'],
] as const)('the action %s leaves a missed dose %s', async (actionId, status) => {
  const device = await createDeviceAt('2027-01-10 13:00');

  await device.sendAction(actionId);

  expect(await device.readStatuses()).toEqual([status]);
});

test('a snooze covers only the dose that was not taken in the app', async () => {
  const device = await createDeviceAt('2027-01-10 08:00', buildPlan({}, {}));
  const [takenDose, openDose] = await device.readDosesOn(DATE);
  await recordDoseAnswer(device.database, device.clock, { doses: [takenDose], answer: 'taken' });

  await device.sendAction('snooze');

  expect(device.getScheduled()[0]).toMatchObject({
    at: parseLocalTime('2027-01-10 08:15'),
    content: { data: { doseKeys: openDose.key } },
  });
});

test('a delivery extends the reminders', async () => {
  const device = await createDeviceAt('2027-01-10 08:00');

  await device.sendAction('delivered');

  expect(
    device.getScheduled().find(({ at }) => at === parseLocalTime('2027-01-17 08:00')),
  ).toMatchObject({
    content: { title: 'Time for your 08:00 dose' },
  });
});

test.each([
  ['ignores Taken for another account', 'other-account', 'token', 'due'],
  ['records Taken after the session has expired', USER_ID, null, 'taken'],
])('%s', async (_name, userId, token, expectedStatus) => {
  const device = await createDeviceAt('2027-01-10 08:00');
  const sessionStore = await openSessionStore(device.services.secretStore);
  await sessionStore.saveSession({ userId, token, email: '', isAccountDeleted: false });

  await device.sendAction('taken');

  expect(await device.readStatuses()).toEqual([expectedStatus]);
});

test('reports an answer that could not be saved', async () => {
  const device = await createDeviceAt('2027-01-10 08:00');
  jest.spyOn(console, 'warn').mockImplementation();
  device.services.sqlDriver.failStatements(/INSERT/);

  await device.sendAction('taken');

  expect(device.getDisplayedTitles()).toContain('Your answer wasn’t saved');
});
