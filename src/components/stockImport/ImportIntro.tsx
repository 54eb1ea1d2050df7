import { FileSpreadsheet, Upload } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Banner, Card, EmptyState, Screen, Section, Text } from '../common';

interface Props {
  errorMessage: string | null;
  onSelectFile(): Promise<void>;
}

export function ImportIntro({ errorMessage, onSelectFile }: Props) {
  const { t } = useTranslation('stockImport');
  return (
    <Screen>
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      <EmptyState
        icon={FileSpreadsheet}
        title={t('intro.title')}
        message={t('intro.message')}
        action={{ icon: Upload, label: t('intro.action'), onPress: onSelectFile }}
      />
      <Section title={t('intro.spreadsheet')}>
        <Card>
          <Text tone="quiet">{t('intro.spreadsheetHint')}</Text>
        </Card>
      </Section>
      <Section title={t('intro.spoolman')}>
        <Card>
          <Text tone="quiet">{t('intro.spoolmanHint')}</Text>
          <Text selectable variant="strong">
            {t('intro.spoolmanPath')}
          </Text>
        </Card>
      </Section>
    </Screen>
  );
}
