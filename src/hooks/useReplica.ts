import { useStore } from 'zustand';
import { useApp } from '@/contexts/appContext';
import type { PlanId } from '@/domain/access/plans';
import type { Access } from '@/domain/access/sections';
import type { Replica } from '@/store/replica';

/** The open workshop. */
export function useReplica(): Replica {
  return useStore(useApp().workshops.current, current => current.replica);
}

/** `select` must return a primitive or something the replica holds. */
export function useReplicaValue<Value>(select: (replica: Replica) => Value): Value {
  const replica = useReplica();
  return useStore(replica.changes, () => select(replica));
}

export function useAccess(): Access {
  return useReplicaValue(replica => replica.access);
}

export function usePlan(): PlanId {
  return useReplicaValue(replica => replica.state.plan);
}
