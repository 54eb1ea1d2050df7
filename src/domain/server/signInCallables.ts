import type {
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/browser';
import { z } from 'zod';
import { id } from '../records/field';
import { CODE_CHANNELS, type CodeChannel } from '../signIn/address';
import { CODE_LENGTH } from '../signIn/code';
import type { Callable } from './callable';

const emptyRequest = z.object({});
const codeRequest = z.object({ channel: z.enum(CODE_CHANNELS), address: z.string().max(200) });
const codeSubmission = codeRequest.extend({
  sessionToken: z.string().max(100),
  code: z.string().length(CODE_LENGTH),
});
// The WebAuthn library validates the rest of `credential`.
const credentialRequest = z.object({
  credential: z
    .looseObject({ id: z.string() })
    .refine(credential => JSON.stringify(credential).length <= 20_000),
});

export type CodeRequest = z.infer<typeof codeRequest>;
export type CodeSubmission = z.infer<typeof codeSubmission>;

export const GET_SIGN_IN_METHODS: Callable<object, Record<CodeChannel | 'passkey', boolean>> = {
  name: 'getSignInMethods',
  requestSchema: emptyRequest,
};

/** A code is accepted only together with the returned `sessionToken`. */
export const SEND_CODE: Callable<CodeRequest, { sessionToken: string }> = {
  name: 'sendCode',
  requestSchema: codeRequest,
};

export const SIGN_IN_WITH_CODE: Callable<CodeSubmission, { customToken: string }> = {
  name: 'signInWithCode',
  requestSchema: codeSubmission,
};

export const LINK_PHONE_NUMBER: Callable<Omit<CodeSubmission, 'channel'>, void> = {
  name: 'linkPhoneNumber',
  requestSchema: codeSubmission.omit({ channel: true }),
};

export const UNLINK_PHONE_NUMBER: Callable<object, void> = {
  name: 'unlinkPhoneNumber',
  requestSchema: emptyRequest,
};

export const START_PASSKEY_REGISTRATION: Callable<object, PublicKeyCredentialCreationOptionsJSON> =
  {
    name: 'startPasskeyRegistration',
    requestSchema: emptyRequest,
  };

export const FINISH_PASSKEY_REGISTRATION: Callable<{ credential: unknown }, void> = {
  name: 'finishPasskeyRegistration',
  requestSchema: credentialRequest,
};

export const START_PASSKEY_SIGN_IN: Callable<object, PublicKeyCredentialRequestOptionsJSON> = {
  name: 'startPasskeySignIn',
  requestSchema: emptyRequest,
};

export const FINISH_PASSKEY_SIGN_IN: Callable<{ credential: unknown }, { customToken: string }> = {
  name: 'finishPasskeySignIn',
  requestSchema: credentialRequest,
};

export const LIST_PASSKEYS: Callable<
  object,
  { passkeys: { passkeyId: string; createdAt: number }[] }
> = {
  name: 'listPasskeys',
  requestSchema: emptyRequest,
};

export const DELETE_PASSKEY: Callable<{ passkeyId: string }, void> = {
  name: 'deletePasskey',
  requestSchema: z.object({ passkeyId: id }),
};
