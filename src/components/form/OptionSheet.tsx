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

const MIN_OPTIONS_FOR_SEARCH = 9;
const MAX_VISIBLE_OPTIONS = 50;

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
  const matchingOptions = query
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
        options.length >= MIN_OPTIONS_FOR_SEARCH && (
          <SearchField label={t('search')} value={query} onChange={setQuery} />
        )
      }
      footer={add && <Button icon={Plus} label={add.label} onPress={closeThen(add.onPress)} />}
    >
      {matchingOptions.slice(0, MAX_VISIBLE_OPTIONS).map(option => (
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
      {matchingOptions.length === 0 && (
        <Text tone="quiet" style={styles.message}>
          {t(query ? 'select.noMatch' : 'select.nothing')}
        </Text>
      )}
      {matchingOptions.length > MAX_VISIBLE_OPTIONS && (
        <Text tone="quiet" style={styles.message}>
          {t('select.more', { count: matchingOptions.length - MAX_VISIBLE_OPTIONS })}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { padding: space.lg } });
