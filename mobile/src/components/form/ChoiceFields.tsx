import { PALETTE } from "@daybook/core";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useTranslator } from "../../state/translator";
import { Icon } from "../Icon";
import { Segmented, type SegmentedProps } from "../Segmented";
import { Text } from "../Text";
import { Field, useField, type FieldProps } from "./Field";
import { Select, type SelectProps } from "./Select";

interface SelectFieldProps<Value> extends FieldProps, Omit<SelectProps<Value>, "value" | "onChange"> {
  /** The message for when nothing is chosen. Without it, that is allowed. */
  required?: string;
}

export function SelectField<Value>({ name, required, ...select }: SelectFieldProps<Value>): ReactNode {
  const { value, onChange, error } = useField<Value>(name, (chosen) => (chosen ? undefined : required));
  return <Select {...select} value={value} onChange={onChange} error={error} />;
}

interface SegmentedFieldProps<Value> extends FieldProps, Pick<SegmentedProps<Value>, "options"> {
  /** Hides the label from sight, for the type control at the top of a form. */
  unlabelled?: boolean;
  /** For other fields that follow this one. */
  onChosen?: (value: Value) => void;
}

export function SegmentedField<Value>({
  name,
  hint,
  unlabelled,
  onChosen,
  ...control
}: SegmentedFieldProps<Value>): ReactNode {
  const { value, onChange, error } = useField<Value>(name);
  const segmented = (
    <Segmented {...control} value={value} onChange={(next) => (onChange(next), onChosen?.(next))} />
  );
  if (unlabelled && !error) return segmented;
  return (
    <Field label={control.label} hint={hint} error={error} bare>
      {segmented}
    </Field>
  );
}

interface ToggleProps extends Omit<FieldProps, "name"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row takes the tap. */
export function Toggle({ label, hint, value, onChange }: ToggleProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <View className="flex-1">
        <Text>{label}</Text>
        {hint && (
          <Text look="small" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      <View className={`w-11 rounded-full p-0.5 ${value ? "items-end bg-accent" : "items-start bg-edge"}`}>
        <View className={`h-5 w-5 rounded-full ${value ? "bg-on-accent" : "bg-card"}`} />
      </View>
    </Pressable>
  );
}

export function ToggleField({ name, ...toggle }: FieldProps): ReactNode {
  const { value, onChange } = useField<boolean>(name);
  return <Toggle {...toggle} value={value} onChange={onChange} />;
}

export function ColorField({ name, label }: FieldProps): ReactNode {
  const { t } = useTranslator();
  const { value, onChange } = useField<string>(name);
  return (
    <Field label={label} bare>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap">
        {PALETTE.map((color, i) => (
          <Pressable
            key={color}
            role="radio"
            aria-label={t("common.colorNumber", { number: i + 1 })}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            className="h-11 w-11 items-center justify-center active:opacity-60"
          >
            <View
              className="h-8 w-8 items-center justify-center rounded-full"
              style={{ backgroundColor: color }}
            >
              {color === value && <Icon name="check" tone="onAccent" />}
            </View>
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
