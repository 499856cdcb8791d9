import { dayOf, type Book } from "@daybook/core";
import { holdsAmounts, updateBook } from "@daybook/store";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { BookMark } from "../../components/BookMark";
import { Button, IconButton } from "../../components/Button";
import { ColorField, SelectField } from "../../components/form/ChoiceFields";
import { ContactFields } from "../../components/form/ContactFields";
import { Field, useField } from "../../components/form/Field";
import { FormScreen } from "../../components/form/FormScreen";
import { currencyChoices } from "../../components/form/locale-choices";
import { DaysField, readDays, TextField, VERBATIM } from "../../components/form/TextField";
import { useFormOf } from "../../components/form/Form";
import { Notice } from "../../components/Notice";
import { optionsOf } from "../../components/Segmented";
import { Text } from "../../components/Text";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useStore } from "../../hooks/useStore";
import { pickLogo } from "../../platform/logo";
import { showError } from "../../state/overlays";
import { useTranslator } from "../../state/translator";

const FIELDS = [
  "name",
  "currency",
  "color",
  "logo",
  "phone",
  "email",
  "address",
  "taxNumber",
  "paymentInstructions",
  "paymentLink",
  "yearStartMonth",
] as const;
const MONTHS = Array.from({ length: 12 }, (_, i) => i + 1);

function LogoField(): ReactNode {
  const { t } = useTranslator();
  const { value: logo, onChange, error } = useField<string | null>("logo");
  const [name, color] = useWatch({ name: ["name", "color"] });
  const choose = (): void => void pickLogo().then((picked) => picked && onChange(picked), showError);
  return (
    <Field label={t("books.logo")} error={error} bare>
      <View className="flex-row items-center gap-3">
        <BookMark book={{ name, color, logo }} size={56} />
        <Button
          label={t("books.chooseLogo")}
          icon="picture"
          variant="secondary"
          className="shrink"
          onPress={choose}
        />
        {logo && (
          <IconButton
            label={t("common.removeNamed", { name: t("books.logo") })}
            icon="delete"
            tone="negative"
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Field>
  );
}

export function BookProfileScreen(): ReactNode {
  const translator = useTranslator();
  const { t, day, currencyName } = translator;
  const [book, store] = [useBook(), useStore()];
  const { currency } = book;
  const stored = Object.fromEntries(FIELDS.map((field) => [field, book[field]])) as Pick<
    Book,
    (typeof FIELDS)[number]
  >;
  const form = useFormOf({ ...stored, termsDays: String(book.termsDays ?? "") }, true);
  const isCurrencyLocked = useRead([], (db) => holdsAmounts(db, book.id)).data ?? true;

  return (
    <FormScreen
      title={t("books.profile")}
      form={form}
      onSave={async (values) =>
        void (await store.write((writer) =>
          updateBook(writer, book.id, { ...values, termsDays: readDays(values.termsDays) }),
        ))
      }
    >
      <TextField name="name" label={t("fields.name")} autoCapitalize="words" />
      {isCurrencyLocked ? (
        <Field label={t("fields.currency")} hint={t("errors.currencyLocked")} bare>
          <Text>{`${currency} · ${currencyName(currency)}`}</Text>
        </Field>
      ) : (
        <SelectField
          name="currency"
          label={t("fields.currency")}
          choices={currencyChoices(translator, currency)}
        />
      )}
      <ColorField name="color" label={t("common.color")} />
      <SelectField
        name="yearStartMonth"
        label={t("books.yearStart")}
        choices={optionsOf(MONTHS, (month) => day(dayOf(2000, month, 1), "monthName"))}
      />
      <DaysField name="termsDays" label={t("books.terms")} hint={t("books.termsHint")} />
      <Notice text={t("books.onStatements")} />
      <LogoField />
      <TextField name="phone" label={t("fields.phone")} inputMode="tel" />
      <ContactFields />
      <TextField name="paymentInstructions" label={t("books.paymentInstructions")} multiline />
      <TextField
        name="paymentLink"
        label={t("books.paymentLink")}
        hint={t("books.paymentLinkHint")}
        inputMode="url"
        {...VERBATIM}
      />
    </FormScreen>
  );
}
