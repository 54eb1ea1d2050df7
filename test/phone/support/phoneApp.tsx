import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState, Linking } from 'react-native';
import { openStore } from '@/store/openStore';
import { emptyWorkshop } from '@/store/workshops';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
const [, provideRoot] = registerComponent.mock.calls[0];
const Root = provideRoot();

/** The services that index.js passes to `App`. */
export const { services } = Root().props;

function mockEventSource(module) {
  const listeners = new Set();
  module.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return event => act(async () => [...listeners].forEach(listener => listener(event)));
}

const emitUrl = mockEventSource(Linking);
mockEventSource(AppState);

/** Delivers `url` as the system does to an app that is already running. */
export function openUrl(url) {
  return emitUrl({ url });
}

/** Replaces the stored workshop with `rows` (empty by default), then commits `changes`. */
export async function resetStore({ rows, changes = [] } = {}) {
  const store = await openStore(services.device, 'USD');
  const { workshops } = store;
  const workshop = {
    account: null,
    rows: rows ?? emptyWorkshop(services.device, 'USD').rows,
    state: { plan: 'pro' },
  };
  await workshops.add(workshop, workshops.current.getState().activeId);
  await workshops.replica.commit(() => changes);
  return store;
}

/** Mounts the component that index.js registers. `initialUrl` is the URL that launched the app. */
export async function launchApp({ initialUrl = null, ...workshop } = {}) {
  const store = await resetStore(workshop);
  AppState.currentState = 'active';
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  render(<Root />);
  await screen.findAllByRole('heading', {}, { timeout: 60_000 });
  return store;
}
