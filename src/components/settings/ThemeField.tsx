import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/common';
import { FieldFrame } from '@/components/form';
import { THEME_MODES, themePreference } from '@/contexts/ThemeProvider';
import { usePreference } from '@/hooks/usePreference';

export function ThemeField() {
  const { t } = useTranslation('settings');
  const [mode, setMode] = usePreference(themePreference);
  return (
    <FieldFrame label={t('theme.title')}>
      <Segmented
        label={t('theme.title')}
        options={THEME_MODES.map(value => ({ value, label: t(`theme.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
    </FieldFrame>
  );
}
