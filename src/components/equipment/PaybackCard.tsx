import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Banner, Card, FigureRow, Stat, Text } from '@/components/common';
import { useFormatAmount } from '@/components/finance/useFormatAmount';
import { calculatePayback } from '@/domain/equipment/payback';
import { exact } from '@/domain/numbers/exact';
import type { Row } from '@/domain/records/kinds';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { PaybackBar } from './PaybackBar';

export function PaybackCard({ machine, onEdit }: { machine: Row<'machine'>; onEdit(): void }) {
  const { t } = useTranslation('equipment');
  const format = useFormat();
  const formatAmount = useFormatAmount();
  const { wear, profit, earned, paybackPct, unknownLineCount } = useRecords(
    records => calculatePayback(records, machine),
    [machine],
  );
  const purchaseCost = machine.purchaseCost ?? null;
  const remainingCost = exact(purchaseCost ?? 0).minus(earned);
  return (
    <Card>
      {paybackPct === null ? (
        <Banner
          message={t('page.noPurchaseCost')}
          action={{ label: t('page.addPurchaseCost'), onPress: onEdit }}
        />
      ) : (
        <>
          <Stat
            maxVariant="figure"
            label={t('page.payback')}
            value={format.percent(paybackPct)}
            testID="payback"
          />
          <PaybackBar paybackPct={paybackPct} />
          <Text variant="label" tone={remainingCost.isPositive() ? 'quiet' : 'good'}>
            {remainingCost.isPositive()
              ? t('page.remaining', { amount: formatAmount(remainingCost) })
              : t('page.paidOff')}
          </Text>
        </>
      )}
      <Divider />
      <FigureRow label={t('page.wear')} value={formatAmount(wear)} />
      <FigureRow label={t('page.profit')} value={formatAmount(profit)} />
      <FigureRow strong label={t('page.earned')} value={formatAmount(earned)} testID="earned" />
      <Divider />
      <FigureRow
        label={t('form.purchaseCost')}
        value={formatAmount(purchaseCost)}
        testID="purchase-cost"
      />
      {unknownLineCount > 0 && (
        <Banner tone="warning" message={t('page.unknownLines', { count: unknownLineCount })} />
      )}
      <Text variant="small" tone="quiet">
        {t(machine.type === 'printer' ? 'page.printerMethod' : 'page.otherMethod')}
      </Text>
    </Card>
  );
}
