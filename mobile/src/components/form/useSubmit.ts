import { Refusal } from "@daybook/core";
import { createContext, useState } from "react";
import type { FieldValues, Path } from "react-hook-form";
import { useOneAtATime } from "../../hooks/useOneAtATime";
import { useTranslator } from "../../state/translator";
import type { FormControl } from "./Form";

export interface FormFrame {
  /** What Enter does. */
  submit: () => void;
  /** The fields on screen, which can show a refusal beside themselves. */
  shown: Set<string>;
  /** For one who may only look. */
  readOnly?: boolean;
}

export const FormFrameContext = createContext<FormFrame>({ submit: () => {}, shown: new Set() });

export interface Submitter<Values> {
  /** Validates, then runs `save` unless a save is already under way. */
  run: (save: (values: Values) => Promise<unknown>) => void;
  isBusy: boolean;
  /** A failure that belongs to no field on screen. */
  failure: string | null;
  shown: Set<string>;
}

/** Most saves end sooner, and drawing a spinner would only delay them. */
const QUICK_SAVE_MS = 150;

/** Saving for any form: once at a time, with a refusal shown at its field, and everything typed left in place. */
export function useSubmit<Values extends FieldValues>(form: FormControl<Values>): Submitter<Values> {
  const { explain } = useTranslator();
  const [shown] = useState(() => new Set<string>());
  const [failure, setFailure] = useState<string | null>(null);
  const [isBusy, start] = useOneAtATime(QUICK_SAVE_MS);

  function report(error: unknown): void {
    const field = error instanceof Refusal && error.field;
    if (field && shown.has(field))
      form.setError(field as Path<Values>, { message: explain(error) }, { shouldFocus: true });
    else setFailure(explain(error));
  }

  function run(save: (values: Values) => Promise<unknown>): void {
    void start(() => {
      setFailure(null);
      return form
        .handleSubmit((values) => save(values))()
        .catch(report);
    });
  }

  return { run, isBusy, failure, shown };
}
