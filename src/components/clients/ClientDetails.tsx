import { Mail, Phone, ReceiptText } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListRow, RowGroup } from '@/components/common';
import { showToast } from '@/contexts/overlays';
import type { Row } from '@/domain/records/kinds';
import { BILLING_FIELDS } from '@/domain/records/workshopFields';
import { useAccess } from '@/hooks/useReplica';
import { joinDetails } from '@/i18n/joinDetails';

export function ClientDetails({ client, onEdit }: { client: Row<'client'>; onEdit(): void }) {
  const { t } = useTranslation('clients');
  const { seeMoney } = useAccess();
  const { phone, email } = client;
  const billingLines = BILLING_FIELDS.map(fieldName => client[fieldName]).filter(Boolean);

  async function openUrl(url: string) {
    try {
      await Linking.openURL(encodeURI(url));
    } catch {
      showToast({ tone: 'warning', message: t('page.noApp') });
    }
  }

  if (phone === '' && email === '' && !seeMoney) {
    return null;
  }
  return (
    <RowGroup>
      {phone !== '' && (
        <ListRow
          icon={Phone}
          title={phone}
          subtitle={t('page.call')}
          onPress={() => openUrl(`tel:${phone.replace(/\s|\(0\)/g, '')}`)}
        />
      )}
      {email !== '' && (
        <ListRow
          icon={Mail}
          title={email}
          subtitle={t('page.sendEmail')}
          onPress={() => openUrl(`mailto:${email}`)}
        />
      )}
      {seeMoney && (
        <ListRow
          icon={ReceiptText}
          title={t('form.billing')}
          subtitle={joinDetails(billingLines) || t('page.noBilling')}
          onPress={onEdit}
        />
      )}
    </RowGroup>
  );
}
