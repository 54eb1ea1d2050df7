import { NfcStatusGate } from '@/components/tags/NfcStatusGate';
import { TagReader } from '@/components/tags/TagReader';
import { TagWriter } from '@/components/tags/TagWriter';
import { useServices } from '@/contexts/appContext';
import { isMaterial } from '@/domain/stock/items';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/types';

/** Writes tags for the material `itemId`, or reads any tag if there is no such material. */
export default function SpoolTagScreen({ route }: ScreenProps<'SpoolTag'>) {
  const { nfc } = useServices();
  const item = useRecord('item', route.params?.itemId);
  if (!nfc) {
    return null;
  }
  const isWriting = item !== undefined && isMaterial(item.category);
  return (
    <NfcStatusGate nfc={nfc}>
      {isWriting ? <TagWriter key={item.id} nfc={nfc} item={item} /> : <TagReader nfc={nfc} />}
    </NfcStatusGate>
  );
}
