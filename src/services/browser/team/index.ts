import { browserSupportsWebAuthn } from '@simplewebauthn/browser';
import { googleSignIn } from '../../../../deployment.json';
import type { TeamServices } from '../../team';
import { createBrowserNotifier } from './notifier';
import { browserPasskeys } from './passkeys';

export function createBrowserTeamServices(): TeamServices {
  return {
    notifier: 'Notification' in window ? createBrowserNotifier() : undefined,
    passkeys: browserSupportsWebAuthn() ? browserPasskeys : undefined,
    googleSignIn: googleSignIn ? { flow: 'popup' } : undefined,
  };
}
