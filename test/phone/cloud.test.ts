import NetInfo from '@react-native-community/netinfo';
import { getAllGenericPasswordServices } from 'react-native-keychain';
import { createPhoneApi } from '@/services/phone/cloud/firebase';
import { phoneNetwork } from '@/services/phone/cloud/network';

describe("the Firebase SDK's React Native build", () => {
  const AUTH_RESPONSE = {
    idToken: 'id',
    refreshToken: 'refresh',
    expiresIn: '3600',
    localId: 'user',
    users: [{ localId: 'user' }],
  };
  let api;

  beforeAll(() => {
    jest.spyOn(global, 'fetch').mockResolvedValue({ ok: true, json: async () => AUTH_RESPONSE });
    api = createPhoneApi({
      firebase: { apiKey: 'key', projectId: 'demo-test' },
      region: 'us-central1',
    });
  });

  beforeEach(() => api.signIn('user@example.com', 'password'));

  test('stores the sign-in in the keychain', async () => {
    expect(await getAllGenericPasswordServices()).toEqual(['firebase:authUser:key:[DEFAULT]']);
  });

  test('removes it from the keychain on sign-out', async () => {
    await api.signOut();
    expect(await getAllGenericPasswordServices()).toEqual([]);
  });
});

const WIFI = { type: 'wifi', isConnected: true };

test.each([
  ['a repeated state', [WIFI], []],
  ['a switch to mobile data', [{ type: 'cellular', isConnected: true }], [true]],
  ['an outage', [{ type: 'none', isConnected: false }, WIFI], [false, true]],
])('watchConnection, starting on Wi-Fi, handles %s', (_title, states, expectedEvents) => {
  const events = [];
  phoneNetwork.watchConnection(isConnected => events.push(isConnected));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  [WIFI, ...states].forEach(state => emitState(state));

  expect(events).toEqual(expectedEvents);
});
