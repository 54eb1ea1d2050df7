import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportIntro } from '@/components/stockImport/ImportIntro';
import { ImportPreview } from '@/components/stockImport/ImportPreview';
import { useServices } from '@/contexts/appContext';
import { readImportTable, type ImportTable } from '@/domain/stockImport/table';
import { errorText } from '@/i18n/errorText';

export default function StockImportScreen() {
  const { t } = useTranslation('stockImport');
  const { files } = useServices();
  const [source, setSource] = useState<{ fileName: string; table: ImportTable } | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function selectFile() {
    setErrorMessage(null);
    try {
      const file = await files.pick();
      if (file) {
        setSource({ fileName: file.name, table: await readImportTable(file) });
      }
    } catch (error) {
      setErrorMessage(errorText(error, t('errors.readFailed')));
    }
  }

  if (source) {
    return <ImportPreview {...source} onChangeFile={() => setSource(null)} />;
  }
  return <ImportIntro errorMessage={errorMessage} onSelectFile={selectFile} />;
}
