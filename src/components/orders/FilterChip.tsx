import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/common';
import { OptionSheet } from '@/components/form';

interface Props<Value> {
  icon: LucideIcon;
  title: string;
  /** Labels the option that clears the filter. */
  anyLabel: string;
  value: Value | null;
  /** Called only while the sheet is open, because the list can be long. */
  listValues(): readonly Value[];
  getLabel(value: Value): string;
  renderMarker?(value: Value): ReactNode;
  onChange(value: Value | null): void;
}

export function FilterChip<Value>(props: Props<Value>) {
  const { icon, title, anyLabel, value, listValues, getLabel, renderMarker, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const buildOption = (optionValue: Value) => ({
    value: optionValue,
    label: getLabel(optionValue),
    start: renderMarker?.(optionValue),
  });
  return (
    <>
      <Chip
        role="button"
        icon={icon}
        label={value === null ? title : getLabel(value)}
        selected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | null>
          title={title}
          options={[{ value: null, label: anyLabel }, ...listValues().map(buildOption)]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
