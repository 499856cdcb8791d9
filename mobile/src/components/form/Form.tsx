import { useEffect, useRef, useState, type ReactNode } from "react";
import {
  createFormControl,
  FormProvider,
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";

export type FormControl<Values extends FieldValues> = Omit<UseFormReturn<Values>, "formState">;

const KEEP_WHAT_WAS_TYPED = { keepFieldsRef: true, keepDirtyValues: true, keepDirty: true, keepErrors: true };

/**
 * A form that starts from `values`. While it edits a stored record, the fields that the user has not touched
 * follow that record, so that Save cannot put back what a sync or another screen has changed meanwhile.
 */
export function useFormOf<Values extends FieldValues>(values: Values, isStored = false): FormControl<Values> {
  const [form] = useState(
    () => createFormControl<Values>({ defaultValues: values as DefaultValues<Values> }).formControl,
  );
  const latest = isStored && JSON.stringify(values);
  const followed = useRef(latest);
  useEffect(() => {
    if (latest && latest !== followed.current) form.reset(values, KEEP_WHAT_WAS_TYPED);
    followed.current = latest;
  });
  return form;
}

/**
 * Goes around a form's fields. `useForm` draws its caller again as soon as it has mounted,
 * so it is called here, where that leaves the screen and its fields alone.
 */
export function Form<Values extends FieldValues>(props: {
  form: FormControl<Values>;
  children: ReactNode;
}): ReactNode {
  const form = useForm<Values>({ formControl: props.form });
  // The form tracks which fields are touched only once that has been read.
  void form.formState.dirtyFields;
  return <FormProvider {...form}>{props.children}</FormProvider>;
}
