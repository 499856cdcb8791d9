import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useMemo, useRef, type ReactNode } from "react";
import { useFormState, type FieldValues } from "react-hook-form";
import { useWindowDimensions } from "react-native";
import { useUnloadGuard } from "../../platform/window";
import { confirm } from "../../state/overlays";
import { useTranslator } from "../../state/translator";
import { Button, IconButton } from "../Button";
import { Screen } from "../layout/Screen";
import { Notice } from "../Notice";
import { Form, type FormControl } from "./Form";
import { FormFrameContext, useSubmit } from "./useSubmit";

/** What follows a save: nothing given goes back, `stay` keeps the form, and a function navigates instead. */
export type AfterSave = void | "stay" | (() => void);

export interface FormTools<Values> {
  /** Saves in another way than the header's Save does. */
  submit: (save: (values: Values) => Promise<AfterSave>) => void;
  /** Goes back, or where `go` leads, without asking about changes. For use after a delete. */
  leave: (go?: () => void) => void;
}

interface FormScreenProps<Values extends FieldValues> {
  title: string;
  form: FormControl<Values>;
  /** Throws a `Refusal` to turn the values down. Without it the form has no Save, for one who may only look. */
  onSave?: (values: Values) => Promise<AfterSave>;
  saveLabel?: string;
  bookless?: boolean;
  children: ReactNode;
  /** Further actions, under the fields. */
  more?: (tools: FormTools<Values>) => ReactNode;
}

/** Below this width the header has no room for the word Cancel beside a long title and Save. */
const NARROW = 380;

/** A form with Cancel, its title and Save. Leaving it with changes asks first. */
export function FormScreen<Values extends FieldValues>(props: FormScreenProps<Values>): ReactNode {
  const { title, form, onSave, saveLabel, bookless, children, more } = props;
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { run, isBusy, failure, shown } = useSubmit(form);
  const isDirty = useFormState({ control: form.control }).isDirty && Boolean(onSave);
  const isLeaving = useRef(false);
  const isNarrow = useWindowDimensions().width < NARROW;
  const cancel = { label: t(onSave ? "common.cancel" : "common.close"), onPress: navigation.goBack };

  useUnloadGuard(isDirty);
  usePreventRemove(isDirty, async ({ data }) => {
    const question = {
      title: t("common.discardTitle"),
      message: t("common.discardHint"),
      confirmLabel: t("common.discard"),
    };
    if (
      isLeaving.current ||
      (await confirm({ ...question, cancelLabel: t("common.keepEditing"), destructive: true }))
    ) {
      navigation.dispatch(data.action);
    }
  });

  const leave: FormTools<Values>["leave"] = (go = navigation.goBack) => {
    // A double tap on Delete must not go back two screens.
    if (isLeaving.current) return;
    isLeaving.current = true;
    go();
  };
  const submit: FormTools<Values>["submit"] = (save) => {
    // The form can still be tapped while it slides away.
    if (isLeaving.current) return;
    run(async (values) => {
      const next = await save(values);
      if (next !== "stay") leave(next || undefined);
    });
  };
  const save = (): void => onSave && submit(onSave);
  // Every field follows the frame, so it must stay the same while the form turns dirty or busy.
  const latestSave = useRef(save);
  latestSave.current = save;
  const readOnly = !onSave;
  const frame = useMemo(() => ({ submit: () => latestSave.current(), shown, readOnly }), [shown, readOnly]);

  return (
    <Form form={form}>
      <FormFrameContext value={frame}>
        <Screen
          title={title}
          bookless={bookless}
          centered
          start={
            isNarrow ? (
              <IconButton icon="close" {...cancel} />
            ) : (
              <Button variant="quiet" className="max-w-[33%]" {...cancel} />
            )
          }
          actions={
            onSave && (
              <Button
                label={saveLabel ?? t("common.save")}
                busy={isBusy}
                className={`me-2 px-4 ${isNarrow ? "max-w-[50%]" : "max-w-[36%]"}`}
                onPress={save}
              />
            )
          }
          footer={failure && <Notice tone="negative" text={failure} />}
        >
          {children}
          {more?.({ submit, leave })}
        </Screen>
      </FormFrameContext>
    </Form>
  );
}
