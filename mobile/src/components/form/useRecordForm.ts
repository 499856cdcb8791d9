import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";

/**
 * A form that starts from `values`. While it edits a stored record, the fields that the user has not touched
 * follow that record, so that Save cannot put back what a sync or another screen has changed meanwhile.
 */
export function useRecordForm<Values extends FieldValues>(
  values: Values,
  isStored: boolean,
): UseFormReturn<Values> {
  const form = useForm<Values>({
    defaultValues: values as DefaultValues<Values>,
    ...(isStored && { values, resetOptions: { keepDirtyValues: true, keepDirty: true, keepErrors: true } }),
  });
  // The form tracks which fields are touched only once that has been read.
  void form.formState.dirtyFields;
  return form;
}
