import { waitFor } from '@testing-library/react-native';

import {
  buildMedication,
  buildPlan,
  buildSlot,
  parseLocalTime,
  USER_ID,
} from '../../../test/builders';
import { createReminderDevice } from '../../../test/reminderDevice';
import type { DoseAnswer } from '../../domain/doseAnswers';
import { recordDoseAnswer } from '../../shared/database/doseAnswerWrites';
import { saveRecords } from '../../shared/database/localWrites';
import { writeSetting } from '../../shared/database/settings';
import { REMINDER_SETTINGS } from '../../shared/database/sharedSettings';
import { openSessionStore } from '../../shared/session/sessionStore';
import { startReminders } from './startReminders';

type Device = Awaited<ReturnType<typeof createReminderDevice>>;

const DATE = '2027-01-10';
const plan = buildPlan({ timeOfDay: '08:00' });

const answerFirstDose = async ({ database, clock, readDosesOn }: Device, answer: DoseAnswer) =>
  recordDoseAnswer(database, clock, { doses: (await readDosesOn(DATE)).slice(0, 1), answer });

const showNames = async ({ database, reconcile }: Device) => {
  const settings = { ...REMINDER_SETTINGS.defaultValue, showsNames: true };
  await database.write(transaction => writeSetting(transaction, REMINDER_SETTINGS, settings));
  await reconcile();
};

describe('the scheduled set', () => {
  test('is rebuilt when it is empty at launch', async () => {
    const device = await createReminderDevice(plan);
    const expected = device.getScheduled();
    await device.notifier.cancelAll();

    const stopReminders = startReminders(device.services, device.database, device.reconcile);

    await waitFor(() => expect(device.getScheduled()).toEqual(expected));
    stopReminders();
  });

  test('follows a commit while the app runs', async () => {
    const device = await createReminderDevice(plan);
    const stopReminders = startReminders(device.services, device.database, device.reconcile);
    await device.reconcile();

    await answerFirstDose(device, 'taken');

    await waitFor(() =>
      expect(device.getScheduled()[0].at).toBe(parseLocalTime('2027-01-11 08:00')),
    );
    stopReminders();
  });

  test('gets no call from 20 launches without a change', async () => {
    const { notifier, reconcile } = await createReminderDevice(plan);
    const schedule = jest.spyOn(notifier, 'schedule');
    const cancel = jest.spyOn(notifier, 'cancel');

    for (let launchIndex = 0; launchIndex < 20; launchIndex++) {
      await reconcile();
    }

    expect(schedule).not.toHaveBeenCalled();
    expect(cancel).not.toHaveBeenCalled();
  });

  test.each([
    ['zone', ({ clock }: Device) => clock.setTimezone('Europe/Lisbon')],
    ['exact-alarm setting', ({ notifier }: Device) => notifier.setExactAlarmsAllowed(false)],
  ])('is replaced when the %s changes', async (_name, changePhone) => {
    const device = await createReminderDevice(plan);
    const schedule = jest.spyOn(device.notifier, 'schedule');
    changePhone(device);

    await device.reconcile();

    expect(schedule).toHaveBeenCalledTimes(device.getScheduled().length);
  });

  test('keeps a notification that is not a reminder', async () => {
    const { notifier, reconcile, getScheduled } = await createReminderDevice(buildPlan());
    const content = { title: '', body: '', hasSound: true, data: {} };
    await notifier.schedule('seizure-timer', parseLocalTime('2027-01-10 07:05'), [], content);

    await reconcile();

    expect(getScheduled()).toMatchObject([{ id: 'seizure-timer' }]);
  });

  test('keeps a reminder whose alarm is late', async () => {
    const { clock, reconcile, getScheduled } = await createReminderDevice(plan);
    jest.spyOn(clock, 'getTime').mockReturnValue(parseLocalTime('2027-01-10 08:10'));

    await reconcile();

    expect(getScheduled()[0].at).toBe(parseLocalTime('2027-01-10 08:00'));
  });

  test('stays empty after a sign-out', async () => {
    const { services, notifier, reconcile, getScheduled } = await createReminderDevice(plan);
    await (await openSessionStore(services.secretStore)).saveSession(null);
    await notifier.cancelAll();

    await reconcile();

    expect(getScheduled()).toEqual([]);
  });
});

describe('what fires', () => {
  test('an unanswered dose gets one follow-up', async () => {
    const device = await createReminderDevice(plan);

    device.setTime('2027-01-10 23:00');

    expect(device.getDisplayedTitles()).toEqual([
      'Time for your 08:00 dose',
      'Your 08:00 dose isn’t logged yet',
    ]);
  });

  test('a notice to open the app follows the last reminder', async () => {
    const device = await createReminderDevice(plan);

    device.setTime('2027-01-20 07:00');

    expect(device.getDisplayedTitles().at(-1)).toBe('Open Evenwave to keep your reminders');
  });

  test('a snooze fires after a relaunch', async () => {
    const device = await createReminderDevice(plan);
    device.setTime('2027-01-10 08:00');
    await answerFirstDose(device, 'snoozed');
    device.setTime('2027-01-10 08:05');
    await device.reconcile();

    device.setTime('2027-01-10 08:15');

    expect(device.getDisplayedTitles()).toEqual(['Your snoozed 08:00 dose is due']);
  });

  test('nothing fires for a taken dose whose medication is renamed', async () => {
    const device = await createReminderDevice(plan);
    device.setTime('2027-01-10 08:00');
    await answerFirstDose(device, 'taken');
    device.setTime('2027-01-10 09:00');
    const renamed = { ...plan.medications[0], name: 'Lamictal' };
    await device.database.write(transaction =>
      saveRecords(transaction, 'medications', [renamed], device.clock.getTime()),
    );

    await device.reconcile();
    device.setTime('2027-01-10 23:00');

    expect(device.getDisplayed()).toEqual([]);
  });

  test('a refill notice fires once', async () => {
    const supply = { supplyAmount: 300, supplyCountedAt: '2027-01-10T00:00:00.000Z' };
    const medications = [{ ...plan.medications[0], ...supply }];
    const device = await createReminderDevice(plan, { medications });
    device.setTime('2027-01-10 10:00');

    await device.reconcile();

    expect(device.getDisplayedTitles()).toContain('Time to order a refill');
    expect(device.getScheduled().filter(({ id }) => id.includes('refill'))).toEqual([]);
  });
});

describe('a displayed reminder', () => {
  test('is removed when its dose is answered elsewhere', async () => {
    const device = await createReminderDevice(plan);
    device.setTime('2027-01-10 08:00');
    await answerFirstDose(device, 'taken');

    await device.reconcile();

    expect(device.getDisplayed()).toEqual([]);
  });

  test('silently drops the one of its doses that is answered', async () => {
    const device = await createReminderDevice(buildPlan({}, {}));
    device.setTime('2027-01-10 08:00');
    await answerFirstDose(device, 'taken');

    await device.reconcile();

    expect(device.getDisplayed()).toMatchObject([
      { content: { body: '1 medication is due.', hasSound: false } },
    ]);
  });

  test('does not return after the user dismisses it', async () => {
    const device = await createReminderDevice(plan);
    device.setTime('2027-01-10 08:00');
    await device.notifier.cancel(device.getDisplayed()[0].id);

    await device.reconcile();

    expect(device.getDisplayed()).toEqual([]);
  });
});

describe('the content', () => {
  const { seriesId } = plan.slots[0];
  const step = buildSlot(plan.medications[0], { seriesId, startDate: DATE, doseAmount: 125 });
  const steppedPlan = { ...plan, slots: [...plan.slots, step] };

  test('carries the account id', async () => {
    const { getScheduled } = await createReminderDevice(plan);

    expect(getScheduled()[0].content.data.accountId).toBe(USER_ID);
  });

  test('holds no name or amount by default', async () => {
    const emergency = buildMedication({
      name: 'Midazolam',
      category: 'emergency',
      expiryDate: '2027-06-01',
    });
    const medications = [...plan.medications, emergency];
    const { getScheduled } = await createReminderDevice(steppedPlan, { medications });

    const text = getScheduled().map(({ content }) => content.title + content.body);

    expect(text.join()).not.toMatch(/Lamotrigine|Midazolam|mg/);
  });

  test('announces a dose change without its amounts', async () => {
    const { getScheduled } = await createReminderDevice(steppedPlan);

    expect(getScheduled()[0].content.body).toContain('The amount changes today');
  });

  test('announces a dose at an added time', async () => {
    const { getScheduled } = await createReminderDevice(
      buildPlan({ timeOfDay: '20:00' }, { timeOfDay: '08:00', startDate: DATE }),
    );

    expect(getScheduled()[0].content.body).toContain('This dose is new today');
  });

  test('names the medication and the change when the setting allows it', async () => {
    const device = await createReminderDevice(steppedPlan);

    await showNames(device);

    const bodies = device.getScheduled().map(({ content }) => content.body);
    expect([bodies[0], bodies[2]]).toEqual([
      'Lamotrigine, 125 mg (new amount, was 100 mg)',
      'Lamotrigine, 125 mg',
    ]);
  });
});
