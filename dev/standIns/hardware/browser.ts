import type { Services } from '@/services';
import { biometricsStandIn } from './biometrics';
import { cameraStandIn } from './camera';
import { quickActionsStandIn, widgetsStandIn } from './homeScreen';
import { nfcStandIn } from './nfc';

export function withHardwareStandIns(services: Services): Services {
  return {
    ...services,
    biometrics: biometricsStandIn,
    camera: cameraStandIn,
    nfc: nfcStandIn,
    widgets: widgetsStandIn,
    quickActions: quickActionsStandIn,
  };
}
