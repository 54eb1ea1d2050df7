import {
  FieldPath,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase-admin/firestore';
import type { AnyRow } from '@/domain/records/kinds';
import type { DeviceLog, WorkshopInfo, WorkshopReader } from '@/domain/sync/database';
import type { Pulse } from '@/domain/sync/protocol';
import { inChunks } from '@/store/storage/values';
import { getIndexedFieldPath } from './indexes';
import { getDeviceLogRef } from './paths';
import { decodeRecord } from './recordDocument';

/** Firestore's limit for an `in` filter. */
const MAX_IN_VALUES = 30;

/** A read-only transaction, or direct reads. */
export interface DocumentSource {
  getAll(...refs: DocumentReference[]): Promise<DocumentSnapshot[]>;
  get(query: Query): Promise<QuerySnapshot>;
}

export function createWorkshopReader(
  source: DocumentSource,
  workshopRef: DocumentReference,
  pulseSnapshot: DocumentSnapshot,
): WorkshopReader {
  async function readDocument<Data>(ref: DocumentReference): Promise<Data | undefined> {
    const [snapshot] = await source.getAll(ref);
    return snapshot?.data() as Data | undefined;
  }

  async function queryRows(query: Query): Promise<AnyRow[]> {
    const { docs } = await source.get(query);
    return docs.map(snapshot => decodeRecord(snapshot.data()));
  }

  return {
    pulse: (pulseSnapshot.data() as Pulse | undefined) ?? null,

    info: () => readDocument<WorkshopInfo>(workshopRef),

    device: deviceKey => readDocument<DeviceLog>(getDeviceLogRef(workshopRef, deviceKey)),

    async rows(keys) {
      if (keys.length === 0) {
        return [];
      }
      const refs = keys.map(({ kind, id }) => workshopRef.collection(kind).doc(id));
      const snapshots = await source.getAll(...refs);
      return snapshots.map(snapshot => {
        const data = snapshot.data();
        return data ? decodeRecord(data) : undefined;
      });
    },

    async where(kind, field, values) {
      const fieldPath = getIndexedFieldPath(kind, field);
      const queries = inChunks([...new Set(values)], MAX_IN_VALUES).map(chunk =>
        workshopRef.collection(kind).where(fieldPath, 'in', chunk),
      );
      return (await Promise.all(queries.map(queryRows))).flat();
    },

    changedAfter(kind, cursor, limit) {
      const ordered = workshopRef.collection(kind).orderBy('rev').orderBy(FieldPath.documentId());
      const position = cursor.id === undefined ? [cursor.rev] : [cursor.rev, cursor.id];
      return queryRows(ordered.startAfter(...position).limit(limit));
    },

    async highestOrderNumber() {
      const fieldPath = getIndexedFieldPath('order', 'number');
      const query = workshopRef.collection('order').orderBy(fieldPath, 'desc').limit(1);
      const [order] = await queryRows(query);
      return Number(order?.number ?? 0);
    },
  };
}
