import { FileText, Share } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { Icon, ListRow } from '@/components/common';
import type { Row } from '@/domain/records/kinds';
import { useBusy } from '@/hooks/useBusy';
import { useFormat } from '@/hooks/useFormat';
import { size } from '@/theme';
import { useShareDocument } from './useShareDocument';

export function DocumentRow({ issued }: { issued: Row<'document'> }) {
  const { t } = useTranslation(['documents', 'common']);
  const format = useFormat();
  const shareDocument = useShareDocument();
  const [isBusy, handlePress] = useBusy(() => shareDocument(issued));
  const spinner = <ActivityIndicator size={size.icon} aria-label={t('common:loading')} />;
  return (
    <ListRow
      icon={FileText}
      tone="quiet"
      title={t(`template.title.${issued.type}`)}
      subtitle={t('issued', { number: issued.number, date: format.date(issued.issuedOn) })}
      end={isBusy ? spinner : <Icon icon={Share} />}
      onPress={handlePress}
    />
  );
}
