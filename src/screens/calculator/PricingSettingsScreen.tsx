import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChannelList } from '@/components/calculator/settings/ChannelList';
import { DefaultTaxField } from '@/components/calculator/settings/DefaultTaxField';
import {
  buildPricingValues,
  type PricingValues,
} from '@/components/calculator/settings/pricingForm';
import { Card, Section } from '@/components/common';
import { FormNumber, FormScreen } from '@/components/form';
import { RULES } from '@/domain/numbers/rules';
import { LABOR_KINDS } from '@/domain/records/calculationFields';
import { settingsOf, updateSettings } from '@/domain/records/settings';
import { useCommit } from '@/hooks/useCommit';
import { useRecords } from '@/hooks/useRecords';

export default function PricingSettingsScreen() {
  const { t } = useTranslation('calculator');
  const commit = useCommit();
  const settings = useRecords(settingsOf, []);
  const form = useForm<PricingValues>({ defaultValues: buildPricingValues(settings) });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      onSave={(_, changedValues) => commit(() => updateSettings(changedValues))}
    >
      <Section title={t('settings.tariffTitle')}>
        <Card>
          <FormNumber
            control={control}
            name="kwhPrice"
            rule={RULES.money}
            label={t('settings.tariff')}
            hint={t('settings.tariffHint')}
            placeholder={t('notSet')}
          />
        </Card>
      </Section>
      <Section title={t('labor.title')}>
        <Card>
          {LABOR_KINDS.map(kind => (
            <FormNumber
              key={kind}
              control={control}
              name={`laborRate:${kind}`}
              rule={RULES.money}
              label={t('labor.rate', { name: t(`labor.kinds.${kind}`) })}
              suffix={t('labor.rateUnit', { currency: settings.currency })}
              placeholder={t('notSet')}
            />
          ))}
        </Card>
      </Section>
      <Section title={t('settings.defaults')}>
        <Card>
          <FormNumber
            control={control}
            name="markupPct"
            rule={RULES.markup}
            label={t('pricing.values.markup')}
            hint={t('settings.markupHint')}
            required
          />
          <FormNumber
            control={control}
            name="failurePct"
            rule={RULES.failureShare}
            label={t('failures.rate')}
            hint={t('failures.hint')}
            required
          />
          <DefaultTaxField control={control} />
        </Card>
      </Section>
      <ChannelList />
    </FormScreen>
  );
}
