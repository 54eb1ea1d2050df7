import type { DocumentData } from 'firebase-admin/firestore';
import type { AnyRow, Meta } from '@/domain/records/kinds';
import type { RowWrite } from '@/domain/sync/database';

/** A record at `workshops/{workshopId}/{kind}/{id}`. `fields` is a map so that it is exempt from indexing. */
export interface RecordDocument extends Meta {
  fields: Record<string, unknown>;
  /** Whether the last write was part of an upload, an import or a restore. */
  bulk: boolean;
}

/** An unpaired surrogate, such as half an emoji, is invalid UTF-8 and would fail the whole batch. */
function replaceUnpairedSurrogates(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/\p{Surrogate}/gu, '\uFFFD') : value;
}

export function encodeRecord({ row, bulk }: RowWrite): RecordDocument {
  const { id, created, stamps, deleted, by, rev, ...fields } = row;
  const recordDocument = { id, created, stamps, deleted, by, rev, fields, bulk };
  // The JSON round trip also drops `undefined`, which Firestore rejects.
  return JSON.parse(JSON.stringify(recordDocument, replaceUnpairedSurrogates));
}

export function decodeRecord(data: DocumentData): AnyRow {
  const row = { ...data };
  delete row.fields;
  delete row.bulk;
  return Object.assign(row, data.fields);
}
