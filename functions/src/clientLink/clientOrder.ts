import type { Firestore } from 'firebase-admin/firestore';
import { PLANS } from '@/domain/access/plans';
import { buildOrderQuote } from '@/domain/documents/quote';
import type { ClientOrder } from '@/domain/orders/clientLink';
import { readLiveRow, getEffectivePlan } from '@/domain/sync/authorization';
import { WorkingCopy } from '@/domain/sync/workingCopy';
import { FirestoreWorkshop } from '../firestore/firestoreWorkshop';
import { getIndexedFieldPath } from '../firestore/indexes';
import { TOKEN_PATTERN } from './tokens';

async function findOrderRef(firestore: Firestore, token: string) {
  if (!TOKEN_PATTERN.test(token)) {
    return undefined;
  }
  const { docs } = await firestore
    .collectionGroup('order')
    .where(getIndexedFieldPath('order', 'publicToken'), '==', token)
    .limit(1)
    .get();
  return docs[0]?.ref;
}

/** Also returns null once the workshop's plan stops syncing, because the order may be stale. */
export async function findClientOrder(
  firestore: Firestore,
  token: string,
  now: number,
): Promise<ClientOrder | null> {
  const orderRef = await findOrderRef(firestore, token);
  const workshopRef = orderRef?.parent.parent;
  if (!orderRef || !workshopRef) {
    return null;
  }
  return new FirestoreWorkshop(firestore, workshopRef.id).read(async reader => {
    const [info, order] = await Promise.all([
      reader.info(),
      readLiveRow(reader, 'order', orderRef.id),
    ]);
    if (!info || !PLANS[getEffectivePlan(info, now)].sync || order?.publicToken !== token) {
      return null;
    }
    const quote = await new WorkingCopy(reader).compute(records =>
      buildOrderQuote(records, order.id),
    );
    return { number: order.number, status: order.status, quote };
  });
}
