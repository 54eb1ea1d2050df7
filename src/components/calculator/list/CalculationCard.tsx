import { EllipsisVertical } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconButton, ListRow, Stack, Text } from '@/components/common';
import { buildQuote, listIncompleteLines } from '@/domain/pricing/quote';
import type { CalculationEntry } from '@/domain/pricing/search';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { joinDetails } from '@/i18n/joinDetails';
import { space } from '@/theme';

interface Props {
  entry: CalculationEntry;
  title: string;
  onOpen(): void;
  onOpenMenu(): void;
}

export function CalculationCard({ entry, title, onOpen, onOpenMenu }: Props) {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const { seeMoney } = useAccess();
  const { row, relatedNames, editedAt } = entry;
  const quote = useRecords(records => buildQuote(records, row, seeMoney), [row, seeMoney]);
  const sizeAndDate = joinDetails([format.quantity(row.quantity, 'pcs'), format.date(editedAt)]);

  function renderPrice() {
    if (!quote.price) {
      return null;
    }
    return (
      <Stack gap="none" align="flex-end" style={styles.price}>
        <Text variant="strong">{format.money(quote.price.total)}</Text>
        {listIncompleteLines(quote.gaps).length > 0 && (
          <Text variant="small" tone="warning">
            {t('unfinished')}
          </Text>
        )}
      </Stack>
    );
  }

  return (
    <Card flush>
      <Stack row gap="none">
        <Stack grow style={styles.row}>
          <ListRow
            title={title}
            subtitle={`${sizeAndDate}\n${joinDetails(relatedNames)}`.trim()}
            end={renderPrice()}
            onPress={onOpen}
          />
        </Stack>
        <IconButton
          icon={EllipsisVertical}
          label={t('list.menu', { name: title })}
          onPress={onOpenMenu}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -space.md },
  price: { maxWidth: '40%' },
});
