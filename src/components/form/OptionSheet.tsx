import { Check, Plus } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { foldText, wordMatcher } from '@/domain/search';
import { space } from '@/theme';
import { Button, Icon, ListRow, SearchField, Sheet, Text } from '../common';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  start?: ReactNode;
}

export interface Choice<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** Offers to make a new one, below the list. */
  add?: { label: string; onPress(): void };
}

const SEARCH_FROM = 8;
const MOST_SHOWN = 50;

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  add,
  onClose,
}: Choice<Value> & { title: string; onClose(): void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = wordMatcher(query);
  const found = query
    ? options.filter(({ label, hint = '' }) => matches(foldText(`${label} ${hint}`)))
    : options;
  const closeThen = (next: () => void) => () => {
    onClose();
    next();
  };
  return (
    <Sheet
      flush
      title={title}
      onClose={onClose}
      toolbar={
        options.length >= SEARCH_FROM && (
          <SearchField label={t('search')} value={query} onChange={setQuery} />
        )
      }
      footer={add && <Button icon={Plus} label={add.label} onPress={closeThen(add.onPress)} />}
    >
      {found.slice(0, MOST_SHOWN).map(option => (
        <ListRow
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.hint}
          start={option.start}
          end={option.value === value ? <Icon icon={Check} tone="accent" /> : null}
          onPress={closeThen(() => onChange(option.value))}
        />
      ))}
      {found.length === 0 && (
        <Text tone="quiet" style={styles.remark}>
          {t(query ? 'select.noMatch' : 'select.nothing')}
        </Text>
      )}
      {found.length > MOST_SHOWN && (
        <Text tone="quiet" style={styles.remark}>
          {t('select.more', { count: found.length - MOST_SHOWN })}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ remark: { padding: space.lg } });
