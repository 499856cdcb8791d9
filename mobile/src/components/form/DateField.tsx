import { isDay, type Day } from "@daybook/core";
import type { ReactNode } from "react";
import { DayInput } from "../../platform/DayInput";
import { useTranslator } from "../../state/translator";
import { IconButton } from "../Button";
import { Field, useField, type FieldProps } from "./Field";

/** Holds a day, or an empty text for none. */
export function DateField({ name, label, hint, optional }: FieldProps & { optional?: boolean }): ReactNode {
  const { t } = useTranslator();
  const { value, onChange, error } = useField<Day>(name, (day) =>
    isDay(day) || (optional && day === "") ? undefined : t("errors.dateInvalid"),
  );
  return (
    <Field label={label} hint={hint} error={error}>
      <DayInput label={label} value={value} onChange={onChange} />
      {optional && value !== "" && (
        <IconButton
          label={t("common.removeNamed", { name: label })}
          icon="close"
          tone="muted"
          onPress={() => onChange("")}
        />
      )}
    </Field>
  );
}
