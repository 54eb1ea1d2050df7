import { AppRegistry, NativeModules, Platform } from 'react-native';
import { openStore } from '@/store/openStore';
import { memoryDevice } from '../../dev/standIns/memoryDevice';
import { order } from '../support/records';

// The library selects its native module when it is loaded, so this precedes the require below.
jest.replaceProperty(Platform, 'OS', 'android');
const drawWidgetById = jest.fn();
NativeModules.AndroidWidget = { drawWidgetById };
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const { registerWidgetTask } = require('@/services/phone/hardware/widgets');

function collectTexts({ props, children = [] }) {
  return props.text === undefined ? children.flatMap(collectTexts) : [props.text];
}

/** Runs the headless task as Android does with the app closed, and returns the drawn texts. */
async function runWidgetTask(widgetName, height) {
  const previousRun = memoryDevice();
  const { workshops } = await openStore(previousRun, 'USD');
  await workshops.replica.commit(() => [order('a', 1), order('b', 2), order('c', 3)]);

  registerWidgetTask({
    device: memoryDevice({ storage: previousRun.storage }),
    locale: { tag: 'en-US', currency: 'USD', decimalMark: '.' },
  });
  const [, provideTask] = registerHeadlessTask.mock.lastCall;
  await provideTask()({ widgetName, widgetId: 1, height, widgetAction: 'WIDGET_UPDATE' });
  const [{ dark }] = drawWidgetById.mock.lastCall;
  return collectTexts(dark);
}

test('the headless task draws as many stored orders as fit', async () => {
  const texts = await runWidgetTask('OrdersWidget', 110);
  expect(texts).toEqual(['Orders in progress · 3', '#1', 'New', '#2', 'New']);
});

test('a widget with no rows says so', async () => {
  expect(await runWidgetTask('PrintTimerWidget', 110)).toContain('Nothing is printing.');
});
