import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/form';
import { BILLING_FIELDS, type BillingDetails } from '@/domain/records/workshopFields';

/** One side's details on a document: a client's, or the workshop's own. */
export function BillingFields<Values extends BillingDetails>({
  control,
}: {
  control: Control<Values>;
}) {
  const { t } = useTranslation('clients');
  return BILLING_FIELDS.map(name => (
    <FormText
      key={name}
      control={control as unknown as Control<BillingDetails>}
      name={name}
      label={t(`billing.${name}`)}
      multiline={name === 'address' || name === 'bank'}
      autoCorrect={false}
    />
  ));
}
