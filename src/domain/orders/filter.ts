import { addDays } from 'date-fns';
import { dayOf } from '../days';
import type { Row } from '../records/kinds';
import { isActiveStatus, type OrderColor, type OrderStatus } from '../records/orderFields';
import type { Records } from '../records/records';
import { foldText, wordMatcher } from '../search';
import { compareByDeadline, isOverdue } from './schedule';

type Order = Row<'order'>;

export const DEADLINE_FILTERS = ['overdue', 'today', 'week', 'none'] as const;
type DeadlineFilter = (typeof DEADLINE_FILTERS)[number];

/** A null value matches every order. */
export interface OrderFilter {
  status: OrderStatus | null;
  color: OrderColor | null;
  deadline: DeadlineFilter | null;
  clientId: string | null;
}

export const EMPTY_ORDER_FILTER: OrderFilter = {
  status: null,
  color: null,
  deadline: null,
  clientId: null,
};

const DAYS_PER_WEEK = 7;

function createDeadlineMatcher(filter: DeadlineFilter, now: number) {
  const today = dayOf(now);
  const lastDayOfWeek = dayOf(addDays(now, DAYS_PER_WEEK));
  return ({ status, deadline }: Order): boolean => {
    if (!isActiveStatus(status)) {
      return false;
    }
    switch (filter) {
      case 'none':
        return deadline === null;
      case 'today':
        return deadline === today;
      case 'overdue':
        return isOverdue({ status, deadline }, now);
      case 'week':
        return deadline !== null && deadline >= today && deadline <= lastDayOfWeek;
    }
  };
}

/** A deadline filter matches active orders only, by the local calendar day of `now`. */
export function filterOrders(orders: readonly Order[], filter: OrderFilter, now: number) {
  let matches = orders;
  for (const field of ['status', 'color', 'clientId'] as const) {
    if (filter[field] !== null) {
      matches = matches.filter(order => order[field] === filter[field]);
    }
  }
  if (filter.deadline !== null) {
    matches = matches.filter(createDeadlineMatcher(filter.deadline, now));
  }
  return matches;
}

interface SearchEntry {
  client: Row<'client'> | undefined;
  lines: readonly Row<'orderLine'>[];
  text: string;
}

const searchCache = new WeakMap<Order, SearchEntry>();

function getSearchText(records: Records, order: Order): string {
  const client = records.get('client', order.clientId);
  const lines = records.where('orderLine', 'orderId', order.id);
  const cached = searchCache.get(order);
  if (cached && cached.client === client && cached.lines === lines) {
    return cached.text;
  }
  const lineNames = lines.map(line => line.name).join(' ');
  const text = foldText(`#${order.number} ${client?.name ?? ''} ${lineNames} ${order.notes}`);
  searchCache.set(order, { client, lines, text });
  return text;
}

/** Returns the orders whose number, client name, line names and notes hold each word of `query`. */
export function searchOrders(records: Records, orders: readonly Order[], query: string) {
  if (query.trim() === '') {
    return orders;
  }
  const isMatch = wordMatcher(query);
  return orders.filter(order => isMatch(getSearchText(records, order)));
}

/** Returns active orders before closed ones, each group with the highest number first. */
export function listOrders(records: Records): Order[] {
  const orders = [...records.all('order')].sort((first, second) => second.number - first.number);
  const activeOrders = orders.filter(order => isActiveStatus(order.status));
  return activeOrders.concat(orders.filter(order => !isActiveStatus(order.status)));
}

/** Active columns start with the earliest deadline, closed ones with the latest arrival. */
export function listColumnOrders(orders: readonly Order[], status: OrderStatus): Order[] {
  const columnOrders = orders.filter(order => order.status === status);
  if (isActiveStatus(status)) {
    return columnOrders.sort(compareByDeadline);
  }
  return columnOrders.sort((first, second) => second.statusAt - first.statusAt);
}
