import { useServices } from '@/contexts/appContext';
import { settingsOf } from '@/domain/records/settings';
import { formatFor, type Format } from '@/i18n/format';
import { useReplicaValue } from './useReplica';

export function useFormat(): Format {
  const currency = useReplicaValue(replica => settingsOf(replica.records).currency);
  return formatFor(useServices().locale, currency);
}
