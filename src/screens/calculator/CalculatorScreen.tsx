import { Screen } from '@/components/common';

export default function CalculatorScreen() {
  return <Screen />;
}
