import { SearchX } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** The empty state of a list whose search or filters exclude every row. */
export function NoMatches({ hint, onReset }: { hint: string; onReset(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('noMatches.title')}
      message={hint}
      action={{ label: t('noMatches.showAll'), onPress: onReset }}
    />
  );
}
