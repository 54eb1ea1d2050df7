import type { OfficeServices } from '../../office';
import { browserLogoPicker } from './logoPicker';

export function createBrowserOfficeServices(): OfficeServices {
  return { logoPicker: browserLogoPicker };
}
