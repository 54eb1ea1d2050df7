import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import { Refusal } from '@/domain/refusal';
import type { Passkeys } from '../../team';

function handleCeremonyError({ error: code, message }: PasskeyError): null {
  if (code === 'UserCancelled') {
    return null;
  }
  if (code === 'CredentialAlreadyExists') {
    throw new Refusal('signIn:errors.passkeyExists');
  }
  if (code === 'NoCredentials') {
    throw new Refusal('signIn:errors.noPasskey');
  }
  throw new Error(`Passkey request failed with ${code}: ${message}`);
}

// The library's request types are a narrower form of the same WebAuthn JSON.
export const phonePasskeys: Passkeys = {
  createCredential: options =>
    Passkey.create(options as PasskeyCreateRequest).catch(handleCeremonyError),
  getCredential: options => Passkey.get(options as PasskeyGetRequest).catch(handleCeremonyError),
};
