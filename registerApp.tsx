import { AppRegistry } from 'react-native';
import type { Services } from '@/services';
import { registerWidgetTask } from '@/services/phone/hardware/widgets';
import App from './App';
import { name } from './app.json';

/** Registers the root component and the headless tasks of a phone entry. */
export function registerApp(services: Services): void {
  const Root = () => <App services={services} />;
  AppRegistry.registerComponent(name, () => Root);
  registerWidgetTask(services);
}
