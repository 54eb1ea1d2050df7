import type { LucideIcon } from 'lucide-react-native';
import { useState, type ComponentType } from 'react';
import { Button } from '@/components/common';
import { OptionSheet } from '@/components/form';
import type { Row } from '@/domain/records/kinds';
import { useFormat } from '@/hooks/useFormat';

type OrderLine = Row<'orderLine'>;

interface Props {
  label: string;
  icon: LucideIcon;
  /** The lines that the action applies to. With several, the user selects one first. */
  lines: readonly OrderLine[];
  sheet: ComponentType<{ line: OrderLine; onClose(): void }>;
}

export function LineActionButton({ label, icon, lines, sheet: LineSheet }: Props) {
  const format = useFormat();
  const [isSelecting, setIsSelecting] = useState(false);
  const [selectedLine, setSelectedLine] = useState<OrderLine>();

  function handlePress() {
    if (lines.length === 1) {
      setSelectedLine(lines[0]);
    } else {
      setIsSelecting(true);
    }
  }

  return (
    <>
      {lines.length > 0 && <Button grow label={label} icon={icon} onPress={handlePress} />}
      {isSelecting && (
        <OptionSheet
          title={label}
          options={lines.map(line => ({
            value: line.id,
            label: line.name,
            hint: format.quantity(line.job.quantity, 'pcs'),
          }))}
          value={null}
          onChange={lineId => setSelectedLine(lines.find(line => line.id === lineId))}
          onClose={() => setIsSelecting(false)}
        />
      )}
      {selectedLine ? (
        <LineSheet line={selectedLine} onClose={() => setSelectedLine(undefined)} />
      ) : null}
    </>
  );
}
