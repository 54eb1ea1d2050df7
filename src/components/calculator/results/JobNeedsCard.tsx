import { useTranslation } from 'react-i18next';
import { Card, FigureRow, Section } from '@/components/common';
import { countPlates } from '@/domain/pricing/jobSize';
import { useFormat } from '@/hooks/useFormat';
import { useDeferredCalculator } from '../calculatorContext';

/** The totals of the whole job, for a member without "See money". */
export function JobNeedsCard() {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const { job, cost } = useDeferredCalculator().quote;
  const materialRows = cost.working.materials.flatMap(({ itemId, taking }) => {
    const item = job.materials.find(line => line.itemId === itemId);
    return item ? { label: item.name, value: format.quantity(taking.qty, item.unit) } : [];
  });
  const machineRows = job.machines.map(({ name }, index) => ({
    label: name,
    value: format.duration(cost.working.machines[index]?.hours.times(3600)),
  }));

  return (
    <Section title={t('needs.title')}>
      <Card>
        <FigureRow label={t('needs.plates')} value={format.number(countPlates(job))} />
        {[...materialRows, ...machineRows].map((row, index) => (
          <FigureRow key={index} {...row} />
        ))}
      </Card>
    </Section>
  );
}
