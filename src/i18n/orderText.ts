import type { Translate } from '@/domain/documents/formatter';
import type { Fields } from '@/domain/records/kinds';
import { i18next } from '.';

type Line = Pick<Fields<'orderLine'>, 'name' | 'job'>;

export function formatLineName({ name }: { name: string }): string {
  return name === '' ? i18next.t('orders:lines.untitled') : name;
}

export function formatLineTitle(line: Line): string {
  const values = { quantity: line.job.quantity, name: formatLineName(line) };
  return i18next.t('orders:lines.withQuantity', values);
}

export function getCsvLabels() {
  const t = i18next.getFixedT(null, 'orders');
  return {
    columns: t('csv.columns', { returnObjects: true }),
    statuses: t('status', { returnObjects: true }),
    colors: t('color', { returnObjects: true }),
    untitledLine: t('lines.untitled'),
  };
}

export const translateTemplate: Translate = (key, values) =>
  i18next.t(`documents:template.${key}`, { ...values, defaultValue: key });
