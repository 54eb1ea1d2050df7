import { TriangleAlert } from 'lucide-react-native';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common';

export function CrashNotice({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('errors.crashTitle')}
      message={t('errors.crashMessage')}
      action={{ label: t('retry'), onPress: resetErrorBoundary }}
    />
  );
}
