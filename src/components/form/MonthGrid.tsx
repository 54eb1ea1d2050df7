import { addDays, addMonths, isSameMonth, parseISO, startOfISOWeek, startOfMonth } from 'date-fns';
import { ChevronLeft, ChevronRight, ChevronsLeft, ChevronsRight } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayOf } from '@/domain/days';
import { useFormat } from '@/hooks/useFormat';
import { radius, size, usePalette } from '@/theme';
import { IconButton, Stack, Text, Touchable } from '../common';

interface Props {
  chosen: string | null;
  today: string;
  latest?: string;
  onPick(day: string): void;
}

// Six weeks always, so that the buttons above stay put from month to month.
const CELLS = 42;

export function MonthGrid({ chosen, today, latest, onPick }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { tones, fieldBorder } = usePalette();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(chosen ?? today)));
  const dates = Array.from({ length: CELLS }, (_, index) => addDays(startOfISOWeek(month), index));
  const move = (months: number) => () => setMonth(addMonths(month, months));
  const chosenLook = { backgroundColor: tones.accent.tint, borderColor: tones.accent.ink };
  return (
    <Stack gap="sm">
      <Stack row gap="none">
        <IconButton icon={ChevronsLeft} label={t('calendar.previousYear')} onPress={move(-12)} />
        <IconButton icon={ChevronLeft} label={t('calendar.previous')} onPress={move(-1)} />
        <Text variant="strong" align="center" grow>
          {format.date(+month, 'month')}
        </Text>
        <IconButton icon={ChevronRight} label={t('calendar.next')} onPress={move(1)} />
        <IconButton icon={ChevronsRight} label={t('calendar.nextYear')} onPress={move(12)} />
      </Stack>
      <Stack row wrap gap="none">
        {dates.slice(0, 7).map(date => (
          <Text key={+date} variant="caps" tone="quiet" align="center" style={styles.column}>
            {format.date(+date, 'weekday')}
          </Text>
        ))}
        {dates.map(date => {
          const day = dayOf(date);
          return isSameMonth(date, month) ? (
            <Touchable
              key={day}
              role="radio"
              aria-checked={day === chosen}
              aria-label={format.date(day)}
              disabled={latest !== undefined && day > latest}
              onPress={() => onPick(day)}
              style={[
                styles.column,
                styles.day,
                day === today && { borderColor: fieldBorder },
                day === chosen && chosenLook,
              ]}
            >
              <Text align="center" tone={day === chosen ? 'accent' : undefined}>
                {date.getDate()}
              </Text>
            </Touchable>
          ) : (
            <View key={day} style={[styles.column, styles.day]} />
          );
        })}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { width: '14.28%', minWidth: 0 },
  day: {
    minHeight: size.touch,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
