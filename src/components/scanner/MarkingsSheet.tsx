import { ScanLine, Unlink } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
  ListRow,
  RowGroup,
  SearchField,
  Sheet,
  Text,
} from '@/components/common';
import type { LabelTarget } from '@/domain/codes/labels';
import type { Row } from '@/domain/records/kinds';
import { foldText, wordMatcher } from '@/domain/search';
import { useDetachMarking } from './useDetachMarking';

const MAX_VISIBLE_ROWS = 30;

interface Props {
  kind: LabelTarget['kind'];
  markings: readonly Row<'marking'>[];
  /** Undefined in a build without a camera. */
  onScan?(): void;
  onClose(): void;
}

export function MarkingsSheet({ kind, markings, onScan, onClose }: Props) {
  const { t } = useTranslation(['scanner', 'common']);
  const detachMarking = useDetachMarking();
  const [query, setQuery] = useState('');
  const isMatch = wordMatcher(query);
  const matches = markings.filter(({ gtin, serial }) => isMatch(foldText(`${gtin} ${serial}`)));
  const hiddenCount = matches.length - MAX_VISIBLE_ROWS;
  const isSearchable = markings.length > MAX_VISIBLE_ROWS || query !== '';

  return (
    <Sheet
      title={t('markings.title')}
      onClose={onClose}
      toolbar={
        isSearchable ? (
          <SearchField label={t('common:search')} value={query} onChange={setQuery} />
        ) : null
      }
      footer={
        onScan ? (
          <Button variant="primary" icon={ScanLine} label={t('markings.scan')} onPress={onScan} />
        ) : null
      }
    >
      {matches.length === 0 ? (
        <Text tone="quiet">{t(query === '' ? 'markings.empty' : 'common:select.noMatch')}</Text>
      ) : (
        <RowGroup>
          {matches.slice(0, MAX_VISIBLE_ROWS).map(marking => (
            <ListRow
              key={marking.id}
              title={marking.serial}
              subtitle={t('markings.gtin', { gtin: marking.gtin })}
              end={
                <IconButton
                  icon={Unlink}
                  label={t('markings.detachSerial', { serial: marking.serial })}
                  onPress={() => detachMarking(marking, kind)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {hiddenCount > 0 && (
        <Text tone="quiet">{t('common:select.more', { count: hiddenCount })}</Text>
      )}
    </Sheet>
  );
}
