import { createRoot } from 'react-dom/client';
import { browserServices } from '@/services/browser';
import { mountApp } from '../../web/mount';
import { DevPanel } from '../panel/DevPanel';
import { addStandIns } from '../standIns/browser';
import { devHandle } from './handle';

const services = addStandIns(browserServices());
mountApp(services);

window.layerworth = devHandle(services);
window.layerworth.then(
  handle =>
    createRoot(document.getElementById('dev-panel') as HTMLElement).render(
      <DevPanel {...handle} />,
    ),
  // The app itself says why the store did not open.
  () => undefined,
);
