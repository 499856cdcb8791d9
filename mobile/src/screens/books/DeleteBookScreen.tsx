import { fold, Refusal } from "@daybook/core";
import type { ReactNode } from "react";
import { useFormOf } from "../../components/form/Form";
import { FormScreen } from "../../components/form/FormScreen";
import { TextField } from "../../components/form/TextField";
import { Notice } from "../../components/Notice";
import { useBook } from "../../hooks/useBook";
import { useStore } from "../../hooks/useStore";
import { writeWithUndo } from "../../hooks/useWrite";
import { openBook } from "../../state/settings";
import { useTranslator } from "../../state/translator";

export function DeleteBookScreen(): ReactNode {
  const { t } = useTranslator();
  const [book, store] = [useBook(), useStore()];
  const form = useFormOf({ name: "" });

  async function remove({ name }: { name: string }): Promise<void> {
    if (fold(name) !== fold(book.name)) throw new Refusal("nameDiffers", {}, "name");
    await writeWithUndo(store, t("common.deleted"), (writer) => writer.remove("book", book.id, [book.id]));
    openBook(null);
  }

  return (
    <FormScreen title={t("books.deleteBook")} form={form} saveLabel={t("common.delete")} onSave={remove}>
      <Notice tone="accent" text={t("books.deleteHint", { name: book.name })} />
      <TextField name="name" label={t("books.typeName")} autoFocus autoCorrect={false} />
    </FormScreen>
  );
}
