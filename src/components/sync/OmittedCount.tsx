import { useTranslation } from 'react-i18next';
import { Text } from '../common';

/** The sync page is not virtualized, so each of its lists stops at this many rows. */
export const MAX_LISTED_ROWS = 20;

export function OmittedCount({ totalCount }: { totalCount: number }) {
  const { t } = useTranslation('sync');
  if (totalCount <= MAX_LISTED_ROWS) {
    return null;
  }
  return (
    <Text variant="small" tone="quiet" align="center">
      {t('waiting.more', { count: totalCount - MAX_LISTED_ROWS })}
    </Text>
  );
}
