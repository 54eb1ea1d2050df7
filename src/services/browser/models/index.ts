import type { ModelServices } from '../../models';

export function browserModelServices(): ModelServices {
  return {};
}
