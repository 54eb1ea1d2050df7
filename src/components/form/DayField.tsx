import { Calendar } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dayOf } from '@/domain/days';
import { useFormat } from '@/hooks/useFormat';
import { useReplica } from '@/hooks/useReplica';
import { Button, Sheet, Stack } from '../common';
import type { FrameProps } from './FieldFrame';
import { MonthGrid } from './MonthGrid';
import { PickerButton } from './PickerButton';

interface Props extends FrameProps {
  /** yyyy-MM-dd */
  value: string | null;
  onChange(day: string): void;
  /** Offers "No date" when given. */
  onClear?(): void;
  noFuture?: boolean;
}

export function DayField({ value, onChange, onClear, noFuture, ...frame }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = dayOf(useReplica().now());
  const [open, setOpen] = useState(false);
  function pick(day: string | null) {
    setOpen(false);
    return day ? onChange(day) : onClear?.();
  }
  return (
    <>
      <PickerButton
        {...frame}
        text={value ? format.date(value) : undefined}
        placeholder={t('calendar.none')}
        icon={Calendar}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={frame.label}
          onClose={() => setOpen(false)}
          footer={
            <Stack row>
              {onClear && <Button grow label={t('calendar.none')} onPress={() => pick(null)} />}
              <Button grow label={t('calendar.today')} onPress={() => pick(today)} />
            </Stack>
          }
        >
          <MonthGrid
            chosen={value}
            today={today}
            latest={noFuture ? today : undefined}
            onPick={pick}
          />
        </Sheet>
      )}
    </>
  );
}
