import { startAuthentication, startRegistration } from '@simplewebauthn/browser';
import { Refusal } from '@/domain/refusal';
import type { Passkeys } from '../../team';

function handleCeremonyError(error: Error): null {
  if (error.name === 'NotAllowedError') {
    return null;
  }
  if (error.name === 'InvalidStateError') {
    throw new Refusal('signIn:errors.passkeyExists');
  }
  throw error;
}

export const browserPasskeys: Passkeys = {
  createCredential: optionsJSON => startRegistration({ optionsJSON }).catch(handleCeremonyError),
  getCredential: optionsJSON => startAuthentication({ optionsJSON }).catch(handleCeremonyError),
};
