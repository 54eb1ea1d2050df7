import { UserPlus, X } from 'lucide-react-native';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { IconButton, ListRow, RowGroup, Stack, Text } from '@/components/common';
import { FieldFrame, TextField } from '@/components/form';
import { useFieldBox } from '@/components/form/FieldFrame';
import { useValidityReport } from '@/components/form/useValidityReport';
import { listClients, searchClients } from '@/domain/clients/directory';
import { looksLikePhone } from '@/domain/clients/phone';
import { isEmail } from '@/domain/clients/saveClient';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { ClientRow } from './ClientRow';
import { ClientSheet } from './ClientSheet';
import { DiscountBadge } from './DiscountBadge';

interface Props {
  value: string | null;
  onChange(id: string | null): void;
  /** Told whether the field holds text for which no client has been selected. */
  onFaulty(isInvalid: boolean): void;
  error?: string;
  ref: Ref<TextInput>;
}

const MAX_SUGGESTION_COUNT = 5;

function parseClientDetails(text: string) {
  if (looksLikePhone(text)) {
    return { phone: text };
  }
  return isEmail(text) ? { email: text } : { name: text };
}

/** Suggests clients while a name or phone number is typed, and can add one. */
export function ClientField({ value, onChange, onFaulty, error, ref }: Props) {
  const { t } = useTranslation('clients');
  const boxStyle = useFieldBox(undefined, false);
  const selectedClient = useRecord('client', value);
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const trimmedQuery = query.trim();
  const suggestions = useRecords(
    records =>
      (trimmedQuery ? searchClients(listClients(records), trimmedQuery) : [])
        .filter(client => !client.archived)
        .slice(0, MAX_SUGGESTION_COUNT),
    [trimmedQuery],
  );
  const isSearching = !selectedClient && trimmedQuery !== '';
  useValidityReport(isSearching, onFaulty);

  function selectClient(id: string) {
    setQuery('');
    onChange(id);
  }

  return (
    <Stack gap="sm">
      {selectedClient ? (
        <FieldFrame label={t('client')}>
          <View style={[boxStyle, styles.selectedClient]}>
            <Text grow numberOfLines={1}>
              {selectedClient.name}
            </Text>
            <DiscountBadge pct={selectedClient.discountPct} />
            <IconButton
              icon={X}
              label={t('field.clear', { name: selectedClient.name })}
              onPress={() => onChange(null)}
            />
          </View>
        </FieldFrame>
      ) : (
        <TextField
          ref={ref}
          label={t('client')}
          error={isSearching ? error : undefined}
          placeholder={t('field.placeholder')}
          value={query}
          onChange={setQuery}
          onSubmitEditing={() =>
            suggestions.length === 1 && suggestions[0] && selectClient(suggestions[0].id)
          }
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="off"
        />
      )}
      {isSearching && (
        <RowGroup>
          {suggestions.map(client => (
            <ClientRow key={client.id} client={client} onPress={() => selectClient(client.id)} />
          ))}
          <ListRow
            icon={UserPlus}
            title={t('field.add', { text: trimmedQuery })}
            end={null}
            onPress={() => setIsAdding(true)}
          />
        </RowGroup>
      )}
      {isAdding && (
        <ClientSheet
          client={parseClientDetails(trimmedQuery)}
          onSaved={selectClient}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ selectedClient: { paddingRight: 0 } });
