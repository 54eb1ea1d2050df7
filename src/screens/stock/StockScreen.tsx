import { Screen } from '@/components/common';

export default function StockScreen() {
  return <Screen />;
}
