import type { ModelServices } from '../../models';

export function phoneModelServices(): ModelServices {
  return {};
}
