import { getQuarter, getYear } from 'date-fns';
import { ChevronLeft, ChevronRight } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Segmented, Stack, Text } from '@/components/common';
import { DayField } from '@/components/form';
import { dayOf } from '@/domain/days';
import {
  getCalendarPeriod,
  getDayRangePeriod,
  getLatestTimestamp,
  type CalendarUnit,
  type Period,
} from '@/domain/finance/period';
import { useFormat } from '@/hooks/useFormat';

const MODES = ['month', 'quarter', 'year', 'custom'] as const;
type Mode = (typeof MODES)[number];

interface Props {
  period: Period;
  now: number;
  onChange(period: Period): void;
}

export function PeriodPicker({ period, now, onChange }: Props) {
  const { t } = useTranslation('finance');
  const format = useFormat();
  const [mode, setMode] = useState<Mode>('month');
  const firstDay = dayOf(period.from);
  const lastDay = dayOf(period.to - 1);

  function changeMode(nextMode: Mode) {
    setMode(nextMode);
    if (nextMode !== 'custom') {
      onChange(getCalendarPeriod(nextMode, getLatestTimestamp(period, now)));
    }
  }

  function changeFirstDay(day: string) {
    onChange(getDayRangePeriod(day, day > lastDay ? day : lastDay));
  }

  function changeLastDay(day: string) {
    onChange(getDayRangePeriod(day < firstDay ? day : firstDay, day));
  }

  function renderStepper(unit: CalendarUnit) {
    const year = getYear(period.from);
    const titles = {
      month: format.date(period.from, 'month'),
      quarter: t('period.quarterTitle', { quarter: getQuarter(period.from), year }),
      year: String(year),
    };
    return (
      <Stack row>
        <IconButton
          icon={ChevronLeft}
          label={t(`period.previous.${unit}`)}
          onPress={() => onChange(getCalendarPeriod(unit, period.from, -1))}
        />
        <Text
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="heading"
          align="center"
          grow
        >
          {titles[unit]}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t(`period.next.${unit}`)}
          disabled={period.to > now}
          onPress={() => onChange(getCalendarPeriod(unit, period.from, 1))}
        />
      </Stack>
    );
  }

  return (
    <Stack gap="sm">
      <Segmented
        label={t('period.label')}
        options={MODES.map(value => ({ value, label: t(`period.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      {mode === 'custom' ? (
        <Stack row>
          <DayField grow label={t('period.from')} value={firstDay} onChange={changeFirstDay} />
          <DayField grow label={t('period.to')} value={lastDay} onChange={changeLastDay} />
        </Stack>
      ) : (
        renderStepper(mode)
      )}
    </Stack>
  );
}
