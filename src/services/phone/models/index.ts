import type { ModelServices } from '../../models';

export function createPhoneModelServices(): ModelServices {
  return {};
}
