import { Passkey } from 'react-native-passkey';
import { googleSignIn } from '../../../../deployment.json';
import type { TeamServices } from '../../team';
import { createPhoneGoogleSignIn } from './googleSignIn';
import { createPhoneNotifier } from './notifier';
import { phonePasskeys } from './passkeys';

export function createPhoneTeamServices(): TeamServices {
  return {
    notifier: createPhoneNotifier(),
    passkeys: Passkey.isSupported() ? phonePasskeys : undefined,
    googleSignIn: googleSignIn ? createPhoneGoogleSignIn(googleSignIn) : undefined,
  };
}
