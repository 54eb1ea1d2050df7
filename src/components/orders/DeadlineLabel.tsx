import { differenceInCalendarDays, parseISO } from 'date-fns';
import { CalendarClock, TriangleAlert } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Icon, Stack, Text } from '@/components/common';
import { dayOf } from '@/domain/days';
import { isOverdue } from '@/domain/orders/schedule';
import type { Row } from '@/domain/records/kinds';
import { isActiveStatus } from '@/domain/records/orderFields';
import { useFormat } from '@/hooks/useFormat';
import type { Tone } from '@/theme';

/** Shows the deadline of an active order, or the date on which a closed order was closed. */
export function DeadlineLabel({ order, today }: { order: Row<'order'>; today: number }) {
  const { t } = useTranslation('orders');
  const format = useFormat();
  if (!isActiveStatus(order.status)) {
    return (
      <Text variant="small" tone="quiet">
        {format.date(order.statusAt)}
      </Text>
    );
  }
  if (order.deadline === null) {
    return (
      <Text variant="small" tone="quiet">
        {t('deadline.none')}
      </Text>
    );
  }

  let icon = CalendarClock;
  let tone: Tone = 'quiet';
  let label = format.date(order.deadline);
  if (isOverdue(order, today)) {
    icon = TriangleAlert;
    tone = 'danger';
    label = t('deadline.overdue', {
      count: differenceInCalendarDays(today, parseISO(order.deadline)),
    });
  } else if (order.deadline === dayOf(today)) {
    tone = 'warning';
    label = t('deadline.today');
  }
  return (
    <Stack row gap="xs">
      <Icon icon={icon} tone={tone} size={14} />
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Stack>
  );
}
