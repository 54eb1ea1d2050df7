import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/appContext';
import { showToast } from '@/contexts/overlays';
import {
  DELETE_PASSKEY,
  FINISH_PASSKEY_REGISTRATION,
  LIST_PASSKEYS,
  START_PASSKEY_REGISTRATION,
} from '@/domain/server/signInCallables';
import { useCloud } from '@/hooks/useAccount';
import { useSignInMethods } from './useSignInMethods';

export function usePasskeys(userId: string) {
  const { t } = useTranslation('signIn');
  const cloud = useCloud();
  const authenticator = useServices().passkeys;
  const isOffered = useSignInMethods().data?.passkey === true;
  const { data, isError, refetch } = useQuery({
    queryKey: ['passkeys', userId],
    queryFn: () => cloud.call(LIST_PASSKEYS, {}),
    enabled: isOffered,
  });

  async function addPasskey() {
    const options = await cloud.call(START_PASSKEY_REGISTRATION, {});
    const credential = await authenticator?.createCredential(options);
    if (credential) {
      await cloud.call(FINISH_PASSKEY_REGISTRATION, { credential });
      await refetch();
      showToast({ message: t('passkey.added') });
    }
  }

  async function deletePasskey(passkeyId: string) {
    await cloud.call(DELETE_PASSKEY, { passkeyId });
    await refetch();
  }

  return {
    passkeys: data?.passkeys ?? [],
    canAddPasskey: isOffered && authenticator !== undefined,
    hasLoadFailed: isError,
    reloadPasskeys: () => refetch(),
    addPasskey,
    deletePasskey,
  };
}
