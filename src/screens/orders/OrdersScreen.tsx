import { Screen } from '@/components/common';

export default function OrdersScreen() {
  return <Screen />;
}
