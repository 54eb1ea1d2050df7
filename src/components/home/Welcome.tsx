import { useNavigation } from '@react-navigation/native';
import {
  Calculator,
  CircleUser,
  DatabaseBackup,
  FileSpreadsheet,
  FileUp,
} from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Columns,
  ListRow,
  RowGroup,
  Section,
  Stack,
  Text,
} from '@/components/common';
import { useReplica } from '@/hooks/useReplica';
import { useSlicerImport } from '@/hooks/useSlicerImport';
import { useOpenRoutes } from '@/navigation/openRoutes';
import { useOpenTab } from '@/navigation/useOpenTab';
import { space } from '@/theme';
import { PriceLayers } from './PriceLayers';
import { SetupChecklist } from './SetupChecklist';

const DATA_SOURCES = [
  { routeName: 'StockImport', icon: FileSpreadsheet },
  { routeName: 'Backup', icon: DatabaseBackup },
  { routeName: 'Account', icon: CircleUser },
] as const;

export function Welcome() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { newId } = useReplica();
  const openTab = useOpenTab();
  const openRoutes = useOpenRoutes();
  const importSlicerFile = useSlicerImport();
  const dataSources = DATA_SOURCES.filter(({ routeName }) => openRoutes.includes(routeName));

  const introduction = (
    <Card style={styles.introduction}>
      <PriceLayers />
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="title" align="center">
          {t('welcome.title')}
        </Text>
        <Text tone="quiet" align="center">
          {t('welcome.message')}
        </Text>
      </Stack>
      <Stack gap="xs">
        <Button
          variant="primary"
          icon={Calculator}
          label={t('newCalculation')}
          onPress={() => openTab('Calculator', { fresh: newId() })}
        />
        <Button
          variant="plain"
          icon={FileUp}
          label={t('welcome.importFile')}
          onPress={() => importSlicerFile()}
        />
      </Stack>
    </Card>
  );

  return (
    <Columns
      start={introduction}
      end={
        <>
          <SetupChecklist />
          <Section title={t('sources.title')}>
            <RowGroup>
              {dataSources.map(({ routeName, icon }) => (
                <ListRow
                  key={routeName}
                  icon={icon}
                  tone="quiet"
                  title={t(`sources.${routeName}.title`)}
                  subtitle={t(`sources.${routeName}.hint`)}
                  onPress={() => navigation.navigate(routeName)}
                />
              ))}
            </RowGroup>
          </Section>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.lg,
    paddingTop: space.xl,
    paddingBottom: space.sm,
  },
});
