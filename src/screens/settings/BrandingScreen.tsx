import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BillingFields } from '@/components/clients/BillingFields';
import { Card, Section, Text } from '@/components/common';
import { FormScreen, FormText } from '@/components/form';
import { LogoField } from '@/components/settings/LogoField';
import { getBranding, updateBranding, type Branding } from '@/domain/branding/branding';
import { useCommit } from '@/hooks/useCommit';
import { useAccess, useReplica } from '@/hooks/useReplica';

export default function BrandingScreen() {
  const { t } = useTranslation('settings');
  const { records } = useReplica();
  const { seeMoney } = useAccess();
  const commit = useCommit();
  const form = useForm<Branding>({ defaultValues: getBranding(records) });
  const { control } = form;
  const { field: logoField } = useController({ control, name: 'logoDataUri' });

  async function saveBranding(_values: Branding, changedFields: Partial<Branding>) {
    const isSaved = await commit(updateBranding(changedFields));
    return isSaved;
  }

  return (
    <FormScreen form={form} onSave={saveBranding}>
      <Text tone="quiet">{t('branding.intro')}</Text>
      <Section title={t('logo.title')}>
        <LogoField dataUri={logoField.value} onChange={logoField.onChange} />
      </Section>
      {seeMoney && (
        <Section title={t('branding.billing')}>
          <Card>
            <BillingFields control={control} />
          </Card>
        </Section>
      )}
      {seeMoney && (
        <Card>
          <FormText
            control={control}
            name="footer"
            label={t('branding.footer')}
            hint={t('branding.footerHint')}
            multiline
          />
        </Card>
      )}
    </FormScreen>
  );
}
