import { Plus, X } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, RowGroup, Section } from '@/components/common';
import { freezeLine, type LineInput } from '@/domain/orders/lines';
import { useRecords } from '@/hooks/useRecords';
import { formatLineTitle } from '@/i18n/orderText';
import { AddLineSheet } from './AddLineSheet';
import { LineRow } from './LineRow';

interface Props {
  lines: LineInput[];
  clientId: string | null;
  onChange(lines: LineInput[]): void;
}

/** The lines of an unsaved order. Their prices follow the selected client's discount. */
export function NewOrderLines({ lines, clientId, onChange }: Props) {
  const { t } = useTranslation('orders');
  const [isAdding, setIsAdding] = useState(false);
  const pricedLines = useRecords(
    records => lines.map(line => freezeLine(records, line, clientId)),
    [lines, clientId],
  );

  async function addLine(line: LineInput) {
    onChange([...lines, line]);
    return true;
  }

  function removeLine(removedIndex: number) {
    onChange(lines.filter((_, index) => index !== removedIndex));
  }

  return (
    <Section title={t('lines.title')}>
      <RowGroup>
        {pricedLines.map((line, index) => (
          <LineRow
            key={index}
            line={line}
            action={
              <IconButton
                icon={X}
                label={t('lines.removeNamed', { title: formatLineTitle(line) })}
                onPress={() => removeLine(index)}
              />
            }
          />
        ))}
        <ListRow
          icon={Plus}
          title={t('lines.add')}
          subtitle={t('lines.addHint')}
          end={null}
          onPress={() => setIsAdding(true)}
        />
      </RowGroup>
      {isAdding && (
        <AddLineSheet clientId={clientId} onAdd={addLine} onClose={() => setIsAdding(false)} />
      )}
    </Section>
  );
}
