import { useState, type ReactNode } from "react";
import { Chip } from "./Chip";
import { PickerSheet, type Choice } from "./PickerSheet";

interface SheetChipProps {
  label: string;
  /** What is chosen, which then stands in place of the label. */
  chosen: string | undefined;
  onRemove: () => void;
  sheet: (close: () => void) => ReactNode;
}

export function SheetChip({ label, chosen, onRemove, sheet }: SheetChipProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const isSet = chosen !== undefined;
  return (
    <>
      <Chip
        icon="open"
        label={chosen ?? label}
        selected={isSet}
        onPress={() => setOpen(true)}
        onRemove={isSet ? onRemove : undefined}
      />
      {isOpen && sheet(() => setOpen(false))}
    </>
  );
}

interface FilterChipProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  /** For a value that a figure led to, and that is not among the choices. */
  otherLabel?: string;
  onChange: (value: Value | undefined) => void;
}

/** One filter of a list: it opens its choices, shows the one made, and can be taken away. */
export function FilterChip<Value>({
  label,
  choices,
  value,
  otherLabel,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  return (
    <SheetChip
      label={label}
      chosen={choices.find((choice) => choice.value === value)?.label ?? otherLabel}
      onRemove={() => onChange(undefined)}
      sheet={(close) => (
        <PickerSheet title={label} choices={choices} value={value} onPick={onChange} onClose={close} />
      )}
    />
  );
}
