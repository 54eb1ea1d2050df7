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
