import { useQuery } from '@tanstack/react-query';
import { GET_SIGN_IN_METHODS } from '@/domain/server/signInCallables';
import { useCloud } from '@/hooks/useAccount';

/** Queries which sign-in methods the deployment can deliver. */
export function useSignInMethods() {
  const cloud = useCloud();
  return useQuery({
    queryKey: ['signInMethods'],
    queryFn: () => cloud.call(GET_SIGN_IN_METHODS, {}),
    staleTime: Infinity,
  });
}
