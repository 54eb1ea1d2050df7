import type { ModelServices } from '../../models';

export function createBrowserModelServices(): ModelServices {
  return {};
}
