import { Refusal, toAsciiDigits } from "@daybook/core";
import { use, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { TextInput, type TextInputProps } from "react-native";
import { useAmounts } from "../../hooks/useAmounts";
import { useBook } from "../../hooks/useBook";
import { useTranslator } from "../../state/translator";
import { useColors } from "../../theme";
import { Text } from "../Text";
import { Field, useField, type FieldProps } from "./Field";
import { FormFrameContext } from "./useSubmit";

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "value" | "onChangeText"> {
  /** Throws a `Refusal` for text that will not do. The record's own rules need no repeating here. */
  check?: (text: string) => unknown;
  /** A unit at the end of the box. */
  suffix?: string;
  large?: boolean;
}

/** For text that a keyboard must not correct. */
export const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

export function TextField({ name, label, hint, check, suffix, large, ...input }: TextFieldProps): ReactNode {
  const { explain } = useTranslator();
  const { submit, readOnly } = use(FormFrameContext);
  const { value, onChange, ref, error } = useField<string>(name, (text) => {
    try {
      check?.(text);
    } catch (refusal) {
      return explain(refusal);
    }
  });
  const size = large
    ? "min-h-16 text-3xl font-extrabold"
    : `text-base ${input.multiline ? "min-h-20 py-3" : "min-h-11"}`;
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={Boolean(error)}
        readOnly={readOnly}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={input.multiline ? undefined : submit}
        placeholderTextColor={useColors().muted}
        textAlignVertical={input.multiline ? "top" : "center"}
        className={`min-w-0 flex-1 px-3 text-ink web:outline-none web:rtl:text-right ${size}`}
        {...input}
      />
      {suffix && (
        <Text look="label" tone="muted" className="px-3">
          {suffix}
        </Text>
      )}
    </Field>
  );
}

/** Holds an amount as typed. `useAmounts` turns it into minor units and back. */
export function AmountField({ optional, ...field }: TextFieldProps & { optional?: boolean }): ReactNode {
  const { read, readOptional, toText } = useAmounts();
  // A preset amount is typed over. A browser selects a moment late, which in an empty field would eat a digit.
  const hasText = useWatch({ name: field.name }) !== "";
  const check = (text: string): void => {
    if (optional) readOptional(text);
    else if (read(text) === 0) throw new Refusal("amountNotPositive");
  };
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus={hasText}
      placeholder={optional ? undefined : toText(0)}
      suffix={useBook().currency}
      check={check}
      {...field}
    />
  );
}

/** The number in a `DaysField`, or null if it is empty. */
export function readDays(text: string): number | null {
  const digits = toAsciiDigits(text).trim();
  if (!/^\d*$/.test(digits)) throw new Refusal("daysInvalid");
  return digits === "" ? null : Number(digits);
}

export const DaysField = (field: TextFieldProps): ReactNode => (
  <TextField inputMode="numeric" maxLength={4} check={readDays} {...field} />
);
