import { Coins } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common';
import { OptionSheet } from '@/components/form';
import { useServices } from '@/contexts/appContext';
import { confirm } from '@/contexts/overlays';
import { currencyPlaces } from '@/domain/numbers/currency';
import { updateSettings } from '@/domain/records/settings';
import { useCommit } from '@/hooks/useCommit';
import { useFormat } from '@/hooks/useFormat';
import { formatFor } from '@/i18n/format';

const EXAMPLE_AMOUNT = 100;

export function CurrencyRow() {
  const { t } = useTranslation('settings');
  const { locale } = useServices();
  const format = useFormat();
  const commit = useCommit();
  const [isSelecting, setIsSelecting] = useState(false);
  const namesByCode: Record<string, string> = t('currencies', { returnObjects: true });

  function formatCurrencyName(code: string): string {
    const name = namesByCode[code];
    return name ? t('currency.value', { name, code }) : code;
  }

  async function changeCurrency(code: string) {
    if (code === format.currency) {
      return;
    }
    const hasFewerDecimals = currencyPlaces(code) < currencyPlaces(format.currency);
    const isConfirmed = await confirm({
      title: t('currency.confirmTitle', { code }),
      message: t(hasFewerDecimals ? 'currency.confirmRounded' : 'currency.confirmMessage', {
        code,
        before: format.money(EXAMPLE_AMOUNT),
        after: formatFor(locale, code).money(EXAMPLE_AMOUNT),
      }),
      confirmLabel: t('currency.confirm'),
    });
    if (isConfirmed) {
      await commit(() => updateSettings({ currency: code }));
    }
  }

  const codes = new Set([format.currency, locale.currency, ...Object.keys(namesByCode)]);
  return (
    <>
      <ListRow
        icon={Coins}
        title={t('currency.title')}
        subtitle={formatCurrencyName(format.currency)}
        onPress={() => setIsSelecting(true)}
      />
      {isSelecting && (
        <OptionSheet
          title={t('currency.title')}
          options={[...codes].map(code => ({ value: code, label: formatCurrencyName(code) }))}
          value={format.currency}
          onChange={changeCurrency}
          onClose={() => setIsSelecting(false)}
        />
      )}
    </>
  );
}
