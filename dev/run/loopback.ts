import { getPort, HOST } from './ports';

/** Returns the variables that keep the Firebase CLI and Google's client libraries on loopback. */
export function getLoopbackEnvironment() {
  return {
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${HOST}:${getPort('hub')}`,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
  };
}
