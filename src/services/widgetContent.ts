import { hasAnySection, type Access } from '@/domain/access/sections';
import { formatLabelCode } from '@/domain/codes/labels';
import { getCalendarPeriod } from '@/domain/finance/period';
import { calculateRevenue } from '@/domain/finance/revenue';
import { getPlannedEndTime, listRunningPrintJobs } from '@/domain/orders/printJobs';
import { isOverdue, listOrdersInProgress } from '@/domain/orders/schedule';
import type { Records } from '@/domain/records/records';
import { settingsOf } from '@/domain/records/settings';
import { listLowStockItems } from '@/domain/stock/lowStock';
import { i18next } from '@/i18n';
import { formatFor, type Format } from '@/i18n/format';
import { lockPreference } from '@/store/lockPreference';
import type { Store } from '@/store/openStore';
import type { Locale } from './core';
import type { WidgetContent, WidgetName, WidgetRow } from './hardware';

interface WidgetContext {
  records: Records;
  access: Access;
  isLockEnabled: boolean;
  now: number;
  format: Format;
}

const HOME_URL = 'layerworth://';
const ORDERS_URL = 'layerworth://orders';
const MAX_ROW_COUNT = 20;

const t = i18next.getFixedT(null, ['widgets', 'orders']);

function buildStatistics(context: WidgetContext): WidgetContent {
  const { records, access, isLockEnabled, now, format } = context;
  const rows: WidgetRow[] = [];
  if (access.seeMoney && hasAnySection(access, ['finance']) && !isLockEnabled) {
    const { revenue } = calculateRevenue(records, getCalendarPeriod('month', now));
    const label = t('statistics.revenue', { month: format.date(now, 'shortMonth') });
    rows.push({ label, value: format.money(revenue) });
  }
  if (hasAnySection(access, ['orders'])) {
    const orders = listOrdersInProgress(records);
    const overdueCount = orders.filter(order => isOverdue(order, now)).length;
    rows.push(
      { label: t('orders.title'), value: format.number(orders.length) },
      { label: t('overdue'), value: format.number(overdueCount), isAlert: overdueCount > 0 },
    );
  }
  if (hasAnySection(access, ['stock'])) {
    const lowStockCount = listLowStockItems(records).length;
    rows.push({ label: t('statistics.lowStock'), value: format.number(lowStockCount) });
  }
  return { title: t('statistics.title'), rows, emptyText: t('notAllowed'), url: HOME_URL };
}

function buildOrders({ records, access, now }: WidgetContext): WidgetContent {
  if (!hasAnySection(access, ['orders'])) {
    return { title: t('orders.title'), rows: [], emptyText: t('notAllowed'), url: HOME_URL };
  }
  const orders = listOrdersInProgress(records);
  const rows = orders.slice(0, MAX_ROW_COUNT).map(order => {
    const clientName = records.get('client', order.clientId)?.name ?? '';
    const isAlert = isOverdue(order, now);
    return {
      label: `${t('orders:number', { number: order.number })} ${clientName}`.trim(),
      value: isAlert ? t('overdue') : t(`orders:status.${order.status}`),
      isAlert,
      url: formatLabelCode({ kind: 'order', id: order.id }),
    };
  });
  const title = t('orders.titleWithCount', { orderCount: orders.length });
  return { title, rows, emptyText: t('orders.empty'), url: ORDERS_URL };
}

/** Shows end times, not a countdown: Android redraws a widget at most every 30 minutes. */
function buildPrintTimer({ records, access, now, format }: WidgetContext): WidgetContent {
  const title = t('timer.title');
  if (!hasAnySection(access, ['orders', 'printers'])) {
    return { title, rows: [], emptyText: t('notAllowed'), url: HOME_URL };
  }
  const printJobs = listRunningPrintJobs(records, now).slice(0, MAX_ROW_COUNT);
  const rows = printJobs.map(printJob => ({
    label: records.get('machine', printJob.machineId)?.name ?? t('timer.printer'),
    value: format.date(getPlannedEndTime(printJob), 'dateTime'),
  }));
  return { title, rows, emptyText: t('timer.empty'), url: HOME_URL };
}

const CONTENT_BUILDERS: Record<WidgetName, (context: WidgetContext) => WidgetContent> = {
  StatisticsWidget: buildStatistics,
  OrdersWidget: buildOrders,
  PrintTimerWidget: buildPrintTimer,
};

/** Reads `store` directly, because the headless widget task has no React tree. */
export function buildWidgetContent(name: WidgetName, store: Store, locale: Locale): WidgetContent {
  const { replica } = store.workshops;
  const { records, access } = replica;
  return CONTENT_BUILDERS[name]({
    records,
    access,
    isLockEnabled: store.preferences.get(lockPreference),
    now: replica.now(),
    format: formatFor(locale, settingsOf(records).currency),
  });
}
