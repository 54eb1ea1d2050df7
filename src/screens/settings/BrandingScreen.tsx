import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BillingFields } from '@/components/clients/BillingFields';
import { Card, Section, Text } from '@/components/common';
import { FormScreen, FormText } from '@/components/form';
import { LogoField } from '@/components/settings/LogoField';
import { useServices } from '@/contexts/appContext';
import { showToast } from '@/contexts/overlays';
import { getBranding, updateBranding, type Branding } from '@/domain/branding/branding';
import { buildLogoFile } from '@/domain/branding/logo';
import { useCommit } from '@/hooks/useCommit';
import { useAccess, useReplica } from '@/hooks/useReplica';

const LOGO_MEDIA_KEY = 'branding/logo';

export default function BrandingScreen() {
  const { t } = useTranslation('settings');
  const { records } = useReplica();
  const { seeMoney } = useAccess();
  const { mediaStore } = useServices();
  const commit = useCommit();
  const form = useForm<Branding>({ defaultValues: getBranding(records) });
  const { control } = form;
  const { field: logoField } = useController({ control, name: 'logoDataUri' });

  /** Documents read the `logo` record, so a failure here does not fail the save. */
  async function updateLogoFile(dataUri: string | null) {
    try {
      if (dataUri === null) {
        await mediaStore?.delete(LOGO_MEDIA_KEY);
      } else {
        await mediaStore?.put(LOGO_MEDIA_KEY, buildLogoFile(dataUri));
      }
    } catch {
      showToast({ tone: 'warning', message: t('logo.fileNotUpdated') });
    }
  }

  async function saveBranding(_values: Branding, changedFields: Partial<Branding>) {
    const isSaved = await commit(updateBranding(changedFields));
    if (isSaved && changedFields.logoDataUri !== undefined) {
      await updateLogoFile(changedFields.logoDataUri);
    }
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
