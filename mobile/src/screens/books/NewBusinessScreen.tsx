import { createBook } from "@daybook/store";
import type { ReactNode } from "react";
import { SelectField } from "../../components/form/ChoiceFields";
import { useFormOf } from "../../components/form/Form";
import { FormScreen } from "../../components/form/FormScreen";
import { currencyChoices } from "../../components/form/locale-choices";
import { TextField } from "../../components/form/TextField";
import { useActiveBooks } from "../../hooks/useBook";
import { useStore } from "../../hooks/useStore";
import { openBook, useSettings } from "../../state/settings";
import { useTranslator } from "../../state/translator";

export function NewBusinessScreen(): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const store = useStore();
  const currency = useSettings((settings) => settings.currency);
  const form = useFormOf({ name: "", currency, categoriesFrom: "" });
  const copies = useActiveBooks()
    .filter((book) => !book.sample)
    .map((book) => ({ value: book.id, label: t("books.copyOf", { name: book.name }) }));

  return (
    <FormScreen
      title={t("books.newBusiness")}
      bookless
      form={form}
      onSave={async ({ categoriesFrom, ...fields }) => {
        const book = await store.write((writer) =>
          createBook(writer, { kind: "business", ...fields }, categoriesFrom),
        );
        openBook(book.id);
      }}
    >
      <TextField name="name" label={t("fields.name")} autoFocus autoCapitalize="words" />
      <SelectField
        name="currency"
        label={t("fields.currency")}
        choices={currencyChoices(translator, currency)}
        hint={t("errors.currencyLocked")}
      />
      <SelectField
        name="categoriesFrom"
        label={t("books.categoriesFrom")}
        choices={[{ value: "", label: t("books.standardCategories") }, ...copies]}
      />
    </FormScreen>
  );
}
