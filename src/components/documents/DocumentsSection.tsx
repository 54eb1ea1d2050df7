import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup, Section, Stack } from '@/components/common';
import { useServices } from '@/contexts/appContext';
import { confirm } from '@/contexts/overlays';
import { PLANS } from '@/domain/access/plans';
import { listMissingBilling } from '@/domain/documents/billing';
import {
  assertCanIssue,
  findCurrentDocument,
  issueDocument,
  listDocuments,
  type DocumentRequest,
} from '@/domain/documents/issueDocument';
import { DOCUMENT_TYPES, type DocumentType } from '@/domain/records/documentFields';
import type { Row } from '@/domain/records/kinds';
import { useCommit } from '@/hooks/useCommit';
import { useRecords } from '@/hooks/useRecords';
import { usePlan, useReplica } from '@/hooks/useReplica';
import { BillingWarningSheet } from './BillingWarningSheet';
import { DocumentRow } from './DocumentRow';
import { useShareDocument } from './useShareDocument';

export function DocumentsSection({ order }: { order: Row<'order'> }) {
  const { t } = useTranslation('documents');
  const { locale } = useServices();
  const replica = useReplica();
  const commit = useCommit();
  const shareDocument = useShareDocument();
  const hasBrandLine = PLANS[usePlan()].brandLine;
  const documents = useRecords(records => listDocuments(records, order.id), [order.id]);
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  function buildRequest(type: DocumentType): DocumentRequest {
    return { orderId: order.id, type, localeTag: locale.tag, hasBrandLine };
  }

  async function issueAndShare(type: DocumentType) {
    setIsWarningOpen(false);
    const documentId = replica.newId();
    await commit(issueDocument(documentId, buildRequest(type)));
    const issued = replica.records.get('document', documentId);
    if (issued) {
      await shareDocument(issued);
    }
  }

  async function confirmNewInvoice(): Promise<boolean> {
    const previousInvoice = documents.find(({ type }) => type === 'invoice');
    if (!previousInvoice) {
      return true;
    }
    return confirm({
      title: t('reissue.title'),
      message: t('reissue.message', { number: previousInvoice.number }),
      confirmLabel: t('issueInvoice'),
    });
  }

  async function handleDocumentPress(type: DocumentType) {
    const currentDocument = findCurrentDocument(replica.records, buildRequest(type));
    if (currentDocument) {
      await shareDocument(currentDocument);
      return;
    }
    assertCanIssue(replica.records, buildRequest(type));
    if (type === 'invoice' && !(await confirmNewInvoice())) {
      return;
    }
    if (type === 'invoice' && listMissingBilling(replica.records, order).length > 0) {
      setIsWarningOpen(true);
      return;
    }
    await issueAndShare(type);
  }

  return (
    <Section title={t('section')}>
      <Stack row wrap gap="sm">
        {DOCUMENT_TYPES.map(type => (
          <Button
            key={type}
            grow
            label={t(`template.title.${type}`)}
            onPress={() => handleDocumentPress(type)}
          />
        ))}
      </Stack>
      {documents.length > 0 && (
        <RowGroup>
          {documents.map(issued => (
            <DocumentRow key={issued.id} issued={issued} />
          ))}
        </RowGroup>
      )}
      {isWarningOpen && (
        <BillingWarningSheet
          order={order}
          onIssue={() => issueAndShare('invoice')}
          onClose={() => setIsWarningOpen(false)}
        />
      )}
    </Section>
  );
}
