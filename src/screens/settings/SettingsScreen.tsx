import { useNavigation } from '@react-navigation/native';
import {
  Bell,
  CircleUser,
  DatabaseBackup,
  Gem,
  SlidersHorizontal,
  Stamp,
} from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, RowGroup, Screen, Section } from '@/components/common';
import { LockToggle } from '@/components/lock/LockToggle';
import { CurrencyRow } from '@/components/settings/CurrencyRow';
import { ThemeField } from '@/components/settings/ThemeField';
import { WorkshopNameRow } from '@/components/settings/WorkshopNameRow';
import { useAccess } from '@/hooks/useReplica';
import { useOpenRoutes } from '@/navigation/openRoutes';

const PAGE_ICONS = {
  PricingSettings: SlidersHorizontal,
  Branding: Stamp,
  Notifications: Bell,
  Backup: DatabaseBackup,
  Account: CircleUser,
  Plan: Gem,
};

/** Open to every member: only the Workshop group needs the Settings section. */
export default function SettingsScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const openRoutes = useOpenRoutes();
  const canEditWorkshop = useAccess().sections.includes('settings');

  function renderPageRows(pageNames: readonly (keyof typeof PAGE_ICONS)[]) {
    return pageNames
      .filter(pageName => openRoutes.includes(pageName))
      .map(pageName => (
        <ListRow
          key={pageName}
          icon={PAGE_ICONS[pageName]}
          title={t(`pages.${pageName}.title`)}
          subtitle={t(`pages.${pageName}.hint`)}
          onPress={() => navigation.navigate(pageName)}
        />
      ));
  }

  const deviceRows = renderPageRows(['Notifications']);
  const accountRows = renderPageRows(['Backup', 'Account', 'Plan']);
  return (
    <Screen>
      {canEditWorkshop && (
        <Section title={t('groups.workshop')}>
          <RowGroup>
            <WorkshopNameRow />
            <CurrencyRow />
            {renderPageRows(['PricingSettings', 'Branding'])}
          </RowGroup>
        </Section>
      )}
      <Section title={t('groups.device')}>
        <Card>
          <ThemeField />
        </Card>
        {deviceRows.length > 0 && <RowGroup>{deviceRows}</RowGroup>}
      </Section>
      <LockToggle />
      {accountRows.length > 0 && (
        <Section title={t('groups.account')}>
          <RowGroup>{accountRows}</RowGroup>
        </Section>
      )}
    </Screen>
  );
}
