import { useReplicaValue } from './useReplica';

/** Returns the open workshop's id on the server, or undefined if it does not sync. */
export function useWorkshopId(): string | undefined {
  return useReplicaValue(replica => replica.state.link?.workshopId);
}
