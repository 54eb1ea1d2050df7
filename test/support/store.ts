import { putState } from '@/store/replicaState';
import { Workshops } from '@/store/workshops';
import { memoryDevice } from '../../dev/standIns/memoryDevice';

/** A real store in memory, on the plan with no limits, holding `changes`. */
export async function openReplica(changes = [], device = memoryDevice()) {
  const { replica } = await Workshops.open(device, 'USD');
  await replica.transact(state => [putState({ ...state, plan: 'pro' })]);
  await replica.commit(() => changes);
  return replica;
}
