import { Screen } from '@/components/common';

export default function HomeScreen() {
  return <Screen />;
}
