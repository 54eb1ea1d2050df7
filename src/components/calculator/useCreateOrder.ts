import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm, showToast } from '@/contexts/overlays';
import { createOrderFromCalculation } from '@/domain/orders/createOrder';
import { useCommit } from '@/hooks/useCommit';
import { useFormat } from '@/hooks/useFormat';
import { useCalculator } from './calculatorContext';
import { formatGapList } from './gaps/gapText';
import { showInvalidField } from './showInvalidField';

/** Returns a handler that validates the draft, freezes it into an order and opens the order. */
export function useCreateOrder(): () => Promise<void> {
  const { t } = useTranslation('calculator');
  const { editor, calculation, quote, invalidFields } = useCalculator();
  const navigation = useNavigation();
  const commit = useCommit();
  const format = useFormat();

  async function confirmGaps(): Promise<boolean> {
    if (quote.gaps.length === 0) {
      return true;
    }
    const gapList = formatGapList(quote.gaps, calculation, format);
    return confirm({
      title: t('order.gapsTitle'),
      message: `${gapList}\n\n${t('order.gapsMessage')}`,
      confirmLabel: t('order.gapsConfirm'),
      cancelLabel: t('order.gapsCancel'),
    });
  }

  return async function createOrder() {
    if (invalidFields[0]) {
      showInvalidField(invalidFields[0]);
      return;
    }
    if (quote.problem) {
      showToast({ tone: 'warning', message: t(`problems.${quote.problem}`) });
      return;
    }
    if (!(await confirmGaps())) {
      return;
    }
    // The order is built from the stored draft, so pending edits must be stored first.
    if (!(await editor.saveEdits())) {
      return;
    }
    const orderId = editor.replica.newId();
    if (await commit(createOrderFromCalculation(orderId, { kind: 'draft', id: editor.draftId }))) {
      navigation.navigate('Order', { id: orderId });
    }
  };
}
