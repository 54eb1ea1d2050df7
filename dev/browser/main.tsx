import { createRoot } from 'react-dom/client';
import { createBrowserServices } from '@/services/browser';
import { mountApp } from '../../web/mount';
import { DevPanel } from '../panel/DevPanel';
import { addStandIns } from '../standIns/browser';
import { createDevHandle } from './handle';

const services = addStandIns(createBrowserServices());
mountApp(services);

window.layerworth = createDevHandle(services);
window.layerworth.then(
  handle =>
    createRoot(document.getElementById('dev-panel') as HTMLElement).render(
      <DevPanel {...handle} />,
    ),
  // The app itself says why the store did not open.
  () => undefined,
);
