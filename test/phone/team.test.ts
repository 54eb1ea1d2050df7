import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { act, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Passkey } from 'react-native-passkey';
import { BUILT_IN_ROLES } from '@/domain/access/sections';
import { create } from '@/domain/records/change';
import { createPhoneGoogleSignIn } from '@/services/phone/team/googleSignIn';
import { createPhoneNotifier } from '@/services/phone/team/notifier';
import { phonePasskeys } from '@/services/phone/team/passkeys';
import { freshLink, putState } from '@/store/replicaState';
import { entry, item, printer } from '../support/records';
import { launchApp, services } from './support/phoneApp';

const MESSAGE = {
  id: 'm1',
  kind: 'printFinished',
  target: { machineId: 'mk4' },
  title: 'Done',
  body: '',
};

afterEach(() => jest.clearAllMocks());

describe('a running print job', () => {
  const startedAt = Date.now();
  const endsAt = startedAt + 3_600_000;
  const printJob = {
    orderId: null,
    machineId: 'MK4',
    startedAt,
    seconds: 3600,
    state: 'running',
    endedAt: null,
  };

  beforeEach(() => launchApp({ changes: [printer('MK4'), create('printJob', 'job', printJob)] }));

  test('schedules a notification for its end', async () => {
    await waitFor(() =>
      expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
        expect.objectContaining({ title: 'Print finished on MK4' }),
        expect.objectContaining({ timestamp: endsAt }),
      ),
    );
  });

  test('shows a countdown', async () => {
    const android = expect.objectContaining({ chronometerDirection: 'down', timestamp: endsAt });
    await waitFor(() =>
      expect(notifee.displayNotification).toHaveBeenCalledWith(
        expect.objectContaining({ title: 'Printing on MK4', android }),
      ),
    );
  });
});

describe('low stock in a linked workshop with a push service', () => {
  const membership = { workshopId: 'shop', userId: 'owner', access: BUILT_IN_ROLES.owner };
  const link = freshLink(membership, 'upload');
  const changes = [item('PLA', { minQty: '200' }), entry('e1', 'PLA', 'receipt', '1000')];

  beforeEach(() => {
    services.push = { register: jest.fn(), onReceive: jest.fn() };
  });

  afterEach(() => {
    services.push = undefined;
  });

  test.each([
    ['is left to the server on', 'webPlus', []],
    ['is notified by the device after a downgrade to', 'pro', ['Running low: PLA']],
  ])('%s %s', async (_title, plan, expectedTitles) => {
    const { replica } = (await launchApp({ changes })).workshops;
    await act(() => replica.transact(state => [putState({ ...state, plan, link })]));

    await act(() => replica.commit(() => [entry('e2', 'PLA', 'use', '900')]));

    const titles = notifee.displayNotification.mock.calls.map(([{ title }]) => title);
    expect(titles).toEqual(expectedTitles);
  });
});

describe('the notifier', () => {
  test('uses an inexact alarm without the exact alarm permission', async () => {
    notifee.getNotificationSettings.mockResolvedValueOnce({ android: { alarm: 0 } });
    await createPhoneNotifier().scheduleMessages([{ ...MESSAGE, endsAt: Date.now() + 60_000 }]);
    const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });

  test('cancels a future alarm but not an overdue one', async () => {
    const type = TriggerType.TIMESTAMP;
    notifee.getTriggerNotifications.mockResolvedValueOnce([
      { notification: { id: 'overdue' }, trigger: { type, timestamp: 1 } },
      { notification: { id: 'future' }, trigger: { type, timestamp: Date.now() + 3_600_000 } },
    ]);
    await createPhoneNotifier().scheduleMessages([]);
    expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['future']]);
  });

  test('removes only the countdowns of stopped timers', async () => {
    notifee.getDisplayedNotifications.mockResolvedValueOnce([
      { id: 'printTimer~m1' },
      { id: 'm2' },
    ]);
    await createPhoneNotifier().showTimers([]);
    expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['printTimer~m1']]);
  });

  test('escapes markup on Android', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await createPhoneNotifier()
      .showMessage({ ...MESSAGE, title: 'PLA <b>' })
      .finally(() => platform.restore());
    expect(notifee.displayNotification.mock.lastCall[0].title).toBe('PLA &#60;b&#62;');
  });

  test('reports a tap that preceded the subscription', async () => {
    const notifier = createPhoneNotifier();
    const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
    await handleEvent({
      type: EventType.PRESS,
      detail: { notification: { data: MESSAGE.target } },
    });

    const listener = jest.fn();
    notifier.onPress(listener);

    expect(listener.mock.calls).toEqual([[MESSAGE.target]]);
  });
});

describe('the notification permission on Android, which reports only DENIED', () => {
  const DENIED = { authorizationStatus: AuthorizationStatus.DENIED };
  let platform;

  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
    notifee.getNotificationSettings.mockResolvedValueOnce(DENIED);
  });

  afterEach(() => platform.restore());

  test('can be requested at first', async () => {
    expect(await createPhoneNotifier().getPermission()).toBe('prompt');
  });

  test('stays denied after a request was refused', async () => {
    const notifier = createPhoneNotifier();
    notifee.requestPermission.mockResolvedValueOnce(DENIED);
    await notifier.requestPermission();
    expect(await notifier.getPermission()).toBe('denied');
  });
});

test.each([
  [{ type: 'success', data: { idToken: 'token' } }, 'token'],
  [{ type: 'cancelled', data: null }, null],
])('the Google response %j resolves to %j', async (response, expected) => {
  GoogleSignin.signIn.mockResolvedValueOnce(response);
  const googleSignIn = createPhoneGoogleSignIn({ webClientId: 'web', iosClientId: 'ios' });
  expect(await googleSignIn.requestIdToken()).toBe(expected);
});

test('a cancelled passkey prompt resolves to null', async () => {
  Passkey.get.mockRejectedValueOnce({ error: 'UserCancelled' });
  expect(await phonePasskeys.getCredential({})).toBeNull();
});

test('a missing passkey is reported to the user', async () => {
  Passkey.get.mockRejectedValueOnce({ error: 'NoCredentials' });
  await expect(phonePasskeys.getCredential({})).rejects.toThrow('signIn:errors.noPasskey');
});
