import { use, useEffect, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { Text } from "../Text";
import { FormFrameContext } from "./useSubmit";

export interface FieldProps {
  /** The form value's name. Use the record's field name, so that the store's refusals find their field. */
  name: string;
  label: string;
  hint?: string;
}

interface FieldState<Value> {
  value: Value;
  onChange: (value: Value) => void;
  /** Give it to whatever can take the focus. */
  ref: (input: unknown) => void;
  error: string | undefined;
}

/** One value of the surrounding form. `validate` gives a message to turn the value down. */
export function useField<Value>(
  name: string,
  validate?: (value: Value) => string | undefined,
): FieldState<Value> {
  const { shown, readOnly } = use(FormFrameContext);
  // The form keeps the rules of a field that has left the screen, where its message could not be seen.
  const { field, fieldState } = useController({
    name,
    rules: { validate: (value) => (shown.has(name) ? validate?.(value) : undefined) },
  });
  useEffect(() => {
    shown.add(name);
    return () => void shown.delete(name);
  }, [shown, name]);
  return {
    value: field.value,
    onChange: readOnly ? () => {} : field.onChange,
    ref: field.ref,
    error: fieldState.error?.message,
  };
}

interface FrameProps extends Omit<FieldProps, "name"> {
  error?: string;
  /** Leaves out the box, for controls that draw their own. */
  bare?: boolean;
  children: ReactNode;
}

/** A label over a control, with its error or hint below. */
export function Field({ label, hint, error, bare, children }: FrameProps): ReactNode {
  const box = `flex-row items-center rounded-lg border bg-card ${error ? "border-negative" : "border-edge web:focus-within:border-accent"}`;
  return (
    <View className="gap-1">
      <Text look="label" tone="muted">
        {label}
      </Text>
      {bare ? children : <View className={box}>{children}</View>}
      {error || hint ? (
        <Text role={error ? "alert" : undefined} look="small" tone={error ? "negative" : "muted"}>
          {error ?? hint}
        </Text>
      ) : null}
    </View>
  );
}
