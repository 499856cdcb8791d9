import { useState, type ReactNode } from "react";
import { Pressable } from "react-native";
import { useTranslator } from "../../state/translator";
import { Icon } from "../Icon";
import { PickerSheet, type PickerProps } from "../PickerSheet";
import { SHEET_ID } from "../Sheet";
import { Text } from "../Text";
import { Field } from "./Field";

interface SelectBoxProps {
  label: string;
  hint?: string;
  error?: string;
  /** What is chosen. */
  shown: string | undefined;
  placeholder?: string;
  leading?: ReactNode;
  /** The sheet that it opens. */
  sheet: (close: () => void) => ReactNode;
}

export function SelectBox({ shown, placeholder, leading, sheet, ...field }: SelectBoxProps): ReactNode {
  const { t } = useTranslator();
  const [isOpen, setOpen] = useState(false);
  return (
    <Field {...field}>
      <Pressable
        role="combobox"
        aria-label={field.label}
        aria-expanded={isOpen}
        aria-controls={isOpen ? SHEET_ID : undefined}
        accessibilityHint={shown}
        onPress={() => setOpen(true)}
        className="min-h-11 flex-1 flex-row items-center gap-2 rounded-lg px-3 py-2 active:bg-well web:outline-none"
      >
        {leading}
        <Text tone={shown ? "plain" : "muted"} numberOfLines={2} className="flex-1">
          {shown ?? placeholder ?? t("common.choose")}
        </Text>
        <Icon name="open" />
      </Pressable>
      {isOpen && sheet(() => setOpen(false))}
    </Field>
  );
}

export interface SelectProps<Value>
  extends
    Omit<SelectBoxProps, "shown" | "sheet" | "leading">,
    Pick<PickerProps<Value>, "choices" | "onCreate"> {
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled choice that opens a picker sheet, for use outside a form. Inside one, use `SelectField`. */
export function Select<Value>({ choices, value, onChange, onCreate, ...box }: SelectProps<Value>): ReactNode {
  const chosen = choices.find((choice) => choice.value === value);
  return (
    <SelectBox
      {...box}
      shown={chosen?.label}
      leading={chosen?.row?.leading}
      sheet={(close) => (
        <PickerSheet
          title={box.label}
          choices={choices}
          value={value}
          onPick={onChange}
          onCreate={onCreate}
          onClose={close}
        />
      )}
    />
  );
}
