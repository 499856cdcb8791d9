import { addDays, monthOf } from "@daybook/core";
import { updateBook } from "@daybook/store";
import type { ReactNode } from "react";
import { Button } from "../../components/Button";
import { DateField } from "../../components/form/DateField";
import { useFormOf } from "../../components/form/Form";
import { FormScreen } from "../../components/form/FormScreen";
import { Notice } from "../../components/Notice";
import { useBook } from "../../hooks/useBook";
import { useStore } from "../../hooks/useStore";
import { useWrite } from "../../hooks/useWrite";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";

export function CloseBookScreen(): ReactNode {
  const { t } = useTranslator();
  const [book, store, write, today] = [useBook(), useStore(), useWrite(), useToday()];
  const form = useFormOf({ closedThrough: book.closedThrough ?? addDays(monthOf(today).from, -1) });
  const reopen = (): Promise<boolean> =>
    write((writer) => updateBook(writer, book.id, { closedThrough: null }), t("books.reopened"));
  return (
    <FormScreen
      title={t("books.closeBook")}
      form={form}
      onSave={async (values) => void (await store.write((writer) => updateBook(writer, book.id, values)))}
      more={({ leave }) =>
        book.closedThrough && (
          <Button
            label={t("books.reopen")}
            icon="unlock"
            variant="secondary"
            onPress={async () => (await reopen()) && leave()}
          />
        )
      }
    >
      <Notice icon="lock" text={t("books.closeHint")} />
      <DateField name="closedThrough" label={t("books.closeThrough")} />
    </FormScreen>
  );
}
