import { useServices } from '@/contexts/appContext';
import { buildDocumentHtml } from '@/domain/documents/documentHtml';
import { getDocumentLogo } from '@/domain/documents/issueDocument';
import type { Row } from '@/domain/records/kinds';
import { useReplica } from '@/hooks/useReplica';
import { translateTemplate } from '@/i18n/orderText';

/** Returns a function that shares an issued document and archives its first PDF. */
export function useShareDocument(): (issued: Row<'document'>) => Promise<void> {
  const { pdf, mediaStore } = useServices();
  const { records } = useReplica();
  return async issued => {
    const html = buildDocumentHtml(issued, getDocumentLogo(records, issued), translateTemplate);
    const file = await pdf.shareHtml({ fileName: issued.number, html });
    if (!file || !mediaStore) {
      return;
    }
    const mediaKey = `documents/${issued.id}.pdf`;
    if ((await mediaStore.getUrl(mediaKey)) === null) {
      await mediaStore.put(mediaKey, file);
    }
  };
}
