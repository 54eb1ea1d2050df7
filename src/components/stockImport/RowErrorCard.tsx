import { CircleAlert } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import type { RowError } from '@/domain/stockImport/parseSpools';
import { errorText } from '@/i18n/errorText';
import { joinDetails } from '@/i18n/joinDetails';
import { Card, ListRow } from '../common';

export function RowErrorCard({ rowError }: { rowError: RowError }) {
  const { t } = useTranslation('stockImport');
  const titleParts = [t('rows.number', { rowNumber: rowError.rowNumber }), rowError.name];
  return (
    <Card flush>
      <ListRow
        icon={CircleAlert}
        tone="danger"
        title={joinDetails(titleParts)}
        subtitle={errorText(rowError.error)}
      />
    </Card>
  );
}
