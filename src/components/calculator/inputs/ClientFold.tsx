import { User } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ClientField } from '@/components/clients/ClientField';
import { buildClientPatch } from '@/domain/pricing/edits';
import { useRecord } from '@/hooks/useRecords';
import { joinDetails } from '@/i18n/joinDetails';
import { useDraftValue, useEditorState } from '../calculatorContext';
import { CalculatorFold } from './CalculatorFold';
import { JobNameField } from './JobNameField';
import { useFieldValidity } from './useFieldValidity';

export function ClientFold() {
  const { t } = useTranslation(['calculator', 'clients']);
  const { editor } = useEditorState();
  const selectedClientId = useDraftValue(calculation => calculation.clientId);
  const jobName = useDraftValue(calculation => calculation.name);
  const client = useRecord('client', selectedClientId);
  const validityProps = useFieldValidity(t('clients:client'), { hidesPrice: false });

  function selectClient(clientId: string | null) {
    editor.applyPatch(buildClientPatch(editor.replica.records, clientId));
  }

  return (
    <CalculatorFold
      icon={User}
      title={t('client.title')}
      summary={joinDetails([client?.name, jobName.trim()]) || t('none')}
    >
      <ClientField value={selectedClientId} onChange={selectClient} {...validityProps} />
      <JobNameField />
    </CalculatorFold>
  );
}
