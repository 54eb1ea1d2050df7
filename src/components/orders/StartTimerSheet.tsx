import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common';
import { MachineSelect } from '@/components/equipment/MachineSelect';
import { FormNumber, FormSheet } from '@/components/form';
import { exact, type Decimal } from '@/domain/numbers/exact';
import { listOrderLines } from '@/domain/orders/lines';
import { listRunningPrintJobs, startPrintJob } from '@/domain/orders/printJobs';
import type { Records } from '@/domain/records/records';
import { useCommit } from '@/hooks/useCommit';
import { useRecords } from '@/hooks/useRecords';
import { useReplica } from '@/hooks/useReplica';

interface Props {
  orderId?: string;
  machineId?: string;
  onClose(): void;
}

interface TimerValues {
  machineId: string | null;
  seconds: Decimal | null;
}

/** Returns the printer and plate time of the first line of `orderId` that has a printer in use. */
function findPlannedPrint(records: Records, orderId: string) {
  return listOrderLines(records, orderId)
    .flatMap(line => line.job.machines)
    .find(({ machineId }) => {
      const machine = records.get('machine', machineId);
      return machine?.type === 'printer' && !machine.archived;
    });
}

function roundToWholeSeconds(seconds: Decimal): number {
  return exact(seconds).round(0).toNumber();
}

export function StartTimerSheet({ orderId, machineId, onClose }: Props) {
  const { t } = useTranslation(['orders', 'common']);
  const replica = useReplica();
  const commit = useCommit();
  const plannedPrint = orderId ? findPlannedPrint(replica.records, orderId) : undefined;
  const form = useForm<TimerValues>({
    defaultValues: {
      machineId: machineId ?? plannedPrint?.machineId ?? null,
      seconds: plannedPrint?.seconds ?? null,
    },
  });
  const { field: machineField, fieldState: machineState } = useController({
    control: form.control,
    name: 'machineId',
    rules: { required: t('timer.choosePrinter') },
  });
  const runningJobs = useRecords(
    records => listRunningPrintJobs(records, replica.now()),
    [replica],
  );

  async function startTimer(values: TimerValues) {
    if (values.machineId === null || values.seconds === null) {
      return false;
    }
    const seconds = roundToWholeSeconds(values.seconds);
    return commit(
      startPrintJob({ orderId: orderId ?? null, machineId: values.machineId, seconds }),
    );
  }

  return (
    <FormSheet
      title={t('timer.start')}
      saveLabel={t('timer.startNow')}
      form={form}
      onSave={startTimer}
      onClose={onClose}
    >
      <MachineSelect
        label={t('timer.printer')}
        value={machineField.value}
        onChange={machineField.onChange}
        error={machineState.error?.message}
      />
      {runningJobs.some(printJob => printJob.machineId === machineField.value) && (
        <Banner tone="warning" message={t('timer.printerBusy')} />
      )}
      <FormNumber
        control={form.control}
        name="seconds"
        rule="duration"
        label={t('timer.duration')}
        hint={t('timer.durationHint')}
        required
        check={seconds =>
          roundToWholeSeconds(seconds) > 0 ? undefined : t('common:fields.notPositive')
        }
      />
    </FormSheet>
  );
}
