import './page.css';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import type { Services } from '@/services';
import App from '../App';

export function mountApp(services: Services): void {
  // Off by default in browsers, where covered tabs would stay reachable by keyboard.
  enableScreens();
  // Without a grant the browser may evict IndexedDB, the only copy of an unsynced workshop.
  navigator.storage.persist();
  createRoot(document.getElementById('app') as HTMLElement).render(<App services={services} />);
}
