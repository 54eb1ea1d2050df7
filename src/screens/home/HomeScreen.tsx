import { UnreadableDataNotice } from '@/components/backup/UnreadableDataNotice';
import { Screen } from '@/components/common';
import { Dashboard } from '@/components/home/Dashboard';
import { Welcome } from '@/components/home/Welcome';
import { isNewWorkshop } from '@/domain/setup';
import { useRecords } from '@/hooks/useRecords';
import { useOpenRoutes } from '@/navigation/openRoutes';

const SETUP_ROUTES = ['Calculator', 'Equipment', 'Stock', 'PricingSettings'] as const;

export default function HomeScreen() {
  const openRoutes = useOpenRoutes();
  const canSetUp = SETUP_ROUTES.every(routeName => openRoutes.includes(routeName));
  const isNew = useRecords(records => isNewWorkshop(records), []);
  return (
    <Screen wide>
      <UnreadableDataNotice />
      {isNew && canSetUp ? <Welcome /> : <Dashboard />}
    </Screen>
  );
}
