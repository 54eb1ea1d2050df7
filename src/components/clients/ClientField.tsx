import { UserPlus, X } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, ListRow, RowGroup, Stack, Text } from '@/components/common';
import { FieldFrame, TextField } from '@/components/form';
import { useFieldBox } from '@/components/form/FieldFrame';
import { clientsByName, searchClients } from '@/domain/clients/directory';
import { looksLikePhone } from '@/domain/clients/phone';
import { isEmail } from '@/domain/clients/saveClient';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { ClientRow } from './ClientRow';
import { ClientSheet } from './ClientSheet';
import { DiscountBadge } from './DiscountBadge';

interface Props {
  value: string | null;
  onChange(id: string | null): void;
}

const MOST_SUGGESTED = 5;

function detailsIn(text: string) {
  if (looksLikePhone(text)) {
    return { phone: text };
  }
  return isEmail(text) ? { email: text } : { name: text };
}

/** Suggests clients while a name or phone number is typed, and can add one. */
export function ClientField({ value, onChange }: Props) {
  const { t } = useTranslation('clients');
  const box = useFieldBox(undefined, false);
  const chosen = useRecord('client', value);
  const [query, setQuery] = useState('');
  const [adding, setAdding] = useState(false);
  const typed = query.trim();
  const suggestions = useRecords(
    records =>
      (typed ? searchClients(clientsByName(records), typed) : [])
        .filter(client => !client.archived)
        .slice(0, MOST_SUGGESTED),
    [typed],
  );

  function choose(id: string) {
    setQuery('');
    onChange(id);
  }

  return (
    <Stack gap="sm">
      {chosen ? (
        <FieldFrame label={t('client')}>
          <View style={[box, styles.chosen]}>
            <Text grow numberOfLines={1}>
              {chosen.name}
            </Text>
            <DiscountBadge pct={chosen.discountPct} />
            <IconButton
              icon={X}
              label={t('field.clear', { name: chosen.name })}
              onPress={() => onChange(null)}
            />
          </View>
        </FieldFrame>
      ) : (
        <TextField
          label={t('client')}
          placeholder={t('field.placeholder')}
          value={query}
          onChange={setQuery}
          onSubmitEditing={() =>
            suggestions.length === 1 && suggestions[0] && choose(suggestions[0].id)
          }
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="off"
        />
      )}
      {!chosen && typed !== '' && (
        <RowGroup>
          {suggestions.map(client => (
            <ClientRow key={client.id} client={client} onPress={() => choose(client.id)} />
          ))}
          <ListRow
            icon={UserPlus}
            title={t('field.add', { text: typed })}
            end={null}
            onPress={() => setAdding(true)}
          />
        </RowGroup>
      )}
      {adding && (
        <ClientSheet client={detailsIn(typed)} onSaved={choose} onClose={() => setAdding(false)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ chosen: { paddingRight: 0 } });
