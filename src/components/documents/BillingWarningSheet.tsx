import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientSheet } from '@/components/clients/ClientSheet';
import { Banner, Button, Sheet, Text } from '@/components/common';
import { EditOrderSheet } from '@/components/orders/detail/EditOrderSheet';
import { listMissingBilling, type MissingBilling } from '@/domain/documents/billing';
import type { Row } from '@/domain/records/kinds';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useOpenRoutes } from '@/navigation/openRoutes';

interface Props {
  order: Row<'order'>;
  onIssue(): Promise<void>;
  onClose(): void;
}

/** Lists the billing details that an invoice lacks, and returns after each one is filled in. */
export function BillingWarningSheet({ order, onIssue, onClose }: Props) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const openRoutes = useOpenRoutes();
  const client = useRecord('client', order.clientId);
  const missingDetails = useRecords(records => listMissingBilling(records, order), [order]);
  const [editor, setEditor] = useState<'order' | 'client' | null>(null);
  const closeEditor = () => setEditor(null);

  // A modal would otherwise cover the Branding screen.
  if (!isFocused) {
    return null;
  }
  if (editor === 'order') {
    return <EditOrderSheet order={order} onClose={closeEditor} />;
  }
  if (editor === 'client') {
    return <ClientSheet client={client} onClose={closeEditor} />;
  }

  function getFixAction(detail: MissingBilling) {
    const label = t('billing.fix');
    if (detail === 'workshopDetails' && openRoutes.includes('Branding')) {
      return { label, onPress: () => navigation.navigate('Branding') };
    }
    if (detail === 'clientDetails' && openRoutes.includes('Client')) {
      return { label, onPress: () => setEditor('client') };
    }
    if (detail === 'client') {
      return { label, onPress: () => setEditor('order') };
    }
    return undefined;
  }

  const isComplete = missingDetails.length === 0;
  return (
    <Sheet
      title={t(isComplete ? 'billing.completeTitle' : 'billing.title')}
      onClose={onClose}
      footer={
        <Button
          variant={isComplete ? 'primary' : 'secondary'}
          label={t(isComplete ? 'issueInvoice' : 'billing.issueAnyway')}
          onPress={onIssue}
        />
      }
    >
      <Text tone="quiet">{t('billing.message')}</Text>
      {missingDetails.map(detail => (
        <Banner
          key={detail}
          tone="warning"
          message={t(`billing.${detail}`)}
          action={getFixAction(detail)}
        />
      ))}
    </Sheet>
  );
}
