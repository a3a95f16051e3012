import type { NotificationContent, Notifier } from '../shared/services/Notifier';

// Only Notifee's native module is replaced, so its own validators check every call.

const NOW = Date.parse('2027-01-10T07:00:00Z');
const AT = Date.parse('2027-01-10T08:00:00Z');
const CONTENT: NotificationContent = {
  title: 'Time for your dose',
  body: 'A <b> & B\nC',
  hasSound: true,
  data: { accountId: 'account' },
};
const SET_AND_ALLOW_WHILE_IDLE = 1;
const SET_EXACT_AND_ALLOW_WHILE_IDLE = 3;

const createNativeModule = () => {
  const createMethod = (result?: unknown) => jest.fn().mockResolvedValue(result);
  const settings = { authorizationStatus: 1, android: { alarm: 1 }, ios: {} };
  const createTriggerNotification = createMethod();
  return {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createTriggerNotification,
    getTriggerNotifications: async () =>
      createTriggerNotification.mock.calls.map(([notification, trigger]) => ({
        notification,
        trigger,
      })),
    getDisplayedNotifications: createMethod([{ notification: { id: 'group-summary' } }]),
    getNotificationSettings: createMethod(settings),
    requestPermission: createMethod(settings),
    isChannelBlocked: createMethod(false),
    createChannels: createMethod(),
    setNotificationCategories: createMethod(),
    displayNotification: createMethod(),
    cancelNotification: createMethod(),
    cancelTriggerNotification: createMethod(),
    cancelAllNotificationsWithIds: createMethod(),
    openNotificationSettings: createMethod(),
  };
};

/** Notifee reads the platform when it loads, so each test loads its own copy. */
const loadNotifier = (platform: 'android' | 'ios') => {
  jest.resetModules();
  const reactNative = require('react-native');
  const native = createNativeModule();
  reactNative.Platform.OS = platform;
  reactNative.NativeModules.NotifeeApiModule = native;
  const registerHeadlessTask = jest.spyOn(reactNative.AppRegistry, 'registerHeadlessTask');
  require('../shared/localization/initializeLocalization').initializeLocalization({
    countryCode: 'GB',
    uses24HourClock: true,
  });
  const notifier: Notifier = require('./notifier').notifier;

  const scheduleDose = async (content = CONTENT, at = AT) => {
    await notifier.schedule('dose', at, ['taken', 'skipped', 'snooze'], content);
    const [notification, trigger] = native.createTriggerNotification.mock.lastCall ?? [];
    return { notification, trigger };
  };
  const runHeadlessTask = (event: object) => {
    const tasks = new Map(
      registerHeadlessTask.mock.calls as [string, () => (data: object) => Promise<void>][],
    );
    return tasks.get('app.notifee.notification-event')?.()(event);
  };
  return { notifier, native, reactNative, scheduleDose, runHeadlessTask };
};

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));
afterEach(() => jest.spyOn(Date, 'now').mockRestore());

describe.each(['android', 'ios'] as const)('on %s', platform => {
  test('lists a scheduled notification exactly as it was given', async () => {
    const { notifier, scheduleDose } = loadNotifier(platform);

    await scheduleDose();

    expect(await notifier.getScheduledNotifications()).toEqual([
      { id: 'dose', at: AT, actions: ['taken', 'skipped', 'snooze'], content: CONTENT },
    ]);
  });

  test('displays a notification whose time has passed', async () => {
    const { native, scheduleDose } = loadNotifier(platform);

    await scheduleDose(CONTENT, NOW);

    expect(native.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'dose' }),
    );
    expect(native.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('omits a displayed notification that it did not create', async () => {
    expect(await loadNotifier(platform).notifier.getDisplayedNotifications()).toEqual([]);
  });

  test.each([
    [-1, 'undetermined'],
    [0, 'denied'],
    [1, 'granted'],
  ])('maps authorization status %d to %s', async (authorizationStatus, expected) => {
    const { notifier, native } = loadNotifier(platform);
    native.requestPermission.mockResolvedValue({ authorizationStatus });

    expect(await notifier.requestPermission()).toBe(expected);
  });
});

describe('on Android', () => {
  test.each([
    [1, SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [0, SET_AND_ALLOW_WHILE_IDLE],
  ])('with alarm setting %d, uses alarm type %d', async (alarm, type) => {
    const { native, scheduleDose } = loadNotifier('android');
    native.getNotificationSettings.mockResolvedValue({ android: { alarm } });

    expect((await scheduleDose()).trigger).toMatchObject({ timestamp: AT, alarmManager: { type } });
  });

  test('adds the icon and buttons that do not open the app', async () => {
    const { android } = (await loadNotifier('android').scheduleDose()).notification;

    expect(android.smallIcon).toBe('ic_notification');
    expect(android.actions).toEqual([
      { title: 'Taken', pressAction: { id: 'taken' } },
      { title: 'Skipped', pressAction: { id: 'skipped' } },
      { title: 'Snooze 15 min', pressAction: { id: 'snooze' } },
    ]);
  });

  test.each([
    [true, 'default'],
    [false, undefined],
  ])('with hasSound %s, uses a channel whose sound is %s', async (hasSound, expectedSound) => {
    const { native, scheduleDose } = loadNotifier('android');

    const { channelId } = (await scheduleDose({ ...CONTENT, hasSound })).notification.android;

    const channels: { id: string; sound?: string }[] = native.createChannels.mock.lastCall[0];
    expect(channels.filter(({ id }) => id === channelId).map(({ sound }) => sound)).toEqual([
      expectedSound,
    ]);
  });

  test('escapes the text, which Notifee parses as HTML', async () => {
    const { notification } = await loadNotifier('android').scheduleDose();

    expect(notification.body).toBe('A &lt;b> &amp; B<br>C');
  });

  test('sets each stored alarm again', async () => {
    const { notifier, native, scheduleDose } = loadNotifier('android');
    const { notification, trigger } = await scheduleDose();

    await notifier.restoreAlarms();

    expect(native.createTriggerNotification).toHaveBeenNthCalledWith(2, notification, trigger);
  });

  test('reports a blocked channel as denied', async () => {
    const { notifier, native } = loadNotifier('android');
    native.isChannelBlocked.mockResolvedValue(true);

    expect(await notifier.getPermission()).toBe('denied');
  });

  test.each([
    [{ type: 1, pressAction: { id: 'default' } }, ['open']],
    [{ type: 2, pressAction: { id: 'taken' } }, ['taken']],
    [{ type: 3, pressAction: undefined }, ['delivered']],
    [{ type: 7, pressAction: undefined }, []],
  ])(
    'finishes the background event %j after handling %j',
    async ({ type, pressAction }, expectedIds) => {
      const { notifier, scheduleDose, runHeadlessTask } = loadNotifier('android');
      const { notification } = await scheduleDose();
      const handledActions: object[] = [];
      notifier.onAction(async action => {
        await new Promise(resolve => setImmediate(() => resolve(null)));
        handledActions.push(action);
      });

      await runHeadlessTask({ type, detail: { notification, pressAction } });

      expect(handledActions).toEqual(
        expectedIds.map(actionId => ({ notificationId: 'dose', actionId, data: CONTENT.data })),
      );
    },
  );
});

describe('on iOS', () => {
  test('uses a registered category with the three buttons', async () => {
    const { native, scheduleDose } = loadNotifier('ios');

    const { ios } = (await scheduleDose()).notification;

    expect(native.setNotificationCategories.mock.lastCall[0]).toMatchObject([
      { id: ios.categoryId, actions: [{ id: 'taken' }, { id: 'skipped' }, { id: 'snooze' }] },
    ]);
  });

  test('leaves the text unescaped', async () => {
    expect((await loadNotifier('ios').scheduleDose()).notification.body).toBe(CONTENT.body);
  });

  test('rounds the time up to a whole second', async () => {
    const { trigger } = await loadNotifier('ios').scheduleDose(CONTENT, AT + 1);

    expect(trigger.timestamp).toBe(AT + 1000);
  });

  test('reports a button pressed in the foreground', async () => {
    const { notifier, reactNative, scheduleDose } = loadNotifier('ios');
    const { notification } = await scheduleDose();
    const listener = jest.fn();
    notifier.onAction(listener);

    reactNative.DeviceEventEmitter.emit('app.notifee.notification-event', {
      type: 2,
      detail: { notification, pressAction: { id: 'snooze' } },
    });

    expect(listener).toHaveBeenCalledWith({
      notificationId: 'dose',
      actionId: 'snooze',
      data: CONTENT.data,
    });
  });

  test('opens the app’s page in the system settings', async () => {
    const { notifier, reactNative } = loadNotifier('ios');

    await notifier.openSettings();

    expect(reactNative.Linking.openSettings).toHaveBeenCalled();
  });
});
