import type { Decimal } from '@/domain/numbers/exact';

export interface ModelValues {
  name: string;
  templateId: string | null;
  components: { itemId: string | null; qty: Decimal | null }[];
}
