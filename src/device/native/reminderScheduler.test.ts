const REMINDER = {
  notificationId: 'notification-1',
  taskId: 'task-1',
  title: 'Rack',
  body: 'Due now',
  dueAt: '2099-01-01T09:00:00.000Z',
};
const NOTIFICATION = { data: { taskId: 'task-1' } };

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    requestPermission: jest.fn(),
    getNotificationSettings: jest.fn(),
    isChannelBlocked: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    cancelNotification: jest.fn(),
    getTriggerNotificationIds: jest.fn(),
    getInitialNotification: jest.fn(),
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
  },
}));

describe.each(['ios', 'android'])('on %s', platform => {
  let notifee, EventType, scheduler, registerBackgroundReminderHandler;

  beforeEach(() => {
    jest.resetModules();
    jest.requireActual('react-native').Platform.OS = platform;
    ({ default: notifee, EventType } = jest.requireMock('@notifee/react-native'));
    ({ nativeReminderScheduler: scheduler, registerBackgroundReminderHandler } =
      jest.requireActual('./reminderScheduler'));
    notifee.isChannelBlocked.mockResolvedValue(false);
    notifee.getInitialNotification.mockResolvedValue(null);
    notifee.onForegroundEvent.mockReturnValue(jest.fn());
  });

  test.each([
    [-1, false],
    [0, false],
    [1, true],
    [2, true],
  ])('authorizationStatus %i resolves to %s', async (authorizationStatus, isExpected) => {
    notifee.requestPermission.mockResolvedValue({ authorizationStatus });
    expect(await scheduler.requestPermission()).toBe(isExpected);
  });

  test('a blocked channel counts as a denied permission', async () => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
    notifee.isChannelBlocked.mockResolvedValue(true);
    expect(await scheduler.hasPermission()).toBe(false);
  });

  test('hasPermission does not prompt', async () => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
    expect(await scheduler.hasPermission()).toBe(true);
    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });

  test("schedules a notification that passes notifee's validation", async () => {
    const loadValidator = name =>
      jest.requireActual(`@notifee/react-native/dist/validators/${name}`).default;

    await scheduler.scheduleReminder(REMINDER);

    const [notification, trigger] = notifee.createTriggerNotification.mock.calls[0];
    expect(loadValidator('validateNotification')(notification)).toMatchObject({
      id: 'notification-1',
      data: { taskId: 'task-1' },
      [platform]:
        platform === 'ios'
          ? { sound: 'default' }
          : {
              channelId: 'reminders',
              smallIcon: 'ic_notification',
              pressAction: { id: 'default' },
            },
    });
    expect(loadValidator('validateTrigger')(trigger).timestamp).toBe(Date.parse(REMINDER.dueAt));
  });

  test("the user's text is displayed literally", async () => {
    const text = 'Rack <B> & top up';
    const expected = platform === 'android' ? 'Rack &lt;B> &amp; top up' : text;

    await scheduler.scheduleReminder({ ...REMINDER, title: text, body: text });

    const [notification] = notifee.createTriggerNotification.mock.calls[0];
    expect(notification).toMatchObject({ title: expected, body: expected });
  });

  test('creates an audible channel', async () => {
    await scheduler.scheduleReminder(REMINDER);
    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'reminders', name: 'Task reminders', sound: 'default' }),
    );
  });

  test('propagates a scheduling error', async () => {
    notifee.createTriggerNotification.mockRejectedValue(new Error('timestamp is in the past'));
    await expect(scheduler.scheduleReminder(REMINDER)).rejects.toThrow('timestamp');
  });

  test('cancels by id', async () => {
    await scheduler.cancelReminder('notification-1');
    expect(notifee.cancelNotification).toHaveBeenCalledWith('notification-1');
  });

  test('lists the ids of trigger notifications', async () => {
    notifee.getTriggerNotificationIds.mockResolvedValue(['notification-1']);
    expect(await scheduler.listScheduledIds()).toEqual(['notification-1']);
  });

  test.each([
    ['PRESS', [['task-1']]],
    ['DELIVERED', []],
  ])('a foreground %s event calls the listener with %j', (eventName, expectedCalls) => {
    const listener = jest.fn();
    scheduler.subscribeToPresses(listener);

    const [handleEvent] = notifee.onForegroundEvent.mock.calls[0];
    handleEvent({ type: EventType[eventName], detail: { notification: NOTIFICATION } });

    expect(listener.mock.calls).toEqual(expectedCalls);
  });

  test('holds a background press until the app subscribes', async () => {
    const listener = jest.fn();
    registerBackgroundReminderHandler();
    const [handleEvent] = notifee.onBackgroundEvent.mock.calls[0];

    await handleEvent({ type: EventType.PRESS, detail: { notification: NOTIFICATION } });
    scheduler.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([['task-1']]);
  });

  test('reports the notification that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
    expect(await new Promise(scheduler.subscribeToPresses)).toBe('task-1');
  });

  test('unsubscribing removes the foreground listener', () => {
    scheduler.subscribeToPresses(jest.fn())();
    expect(notifee.onForegroundEvent.mock.results[0].value).toHaveBeenCalled();
  });
});
