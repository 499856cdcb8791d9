import {
  newId,
  PARTY_ROLES,
  type Language,
  type LedgerEntry,
  type Party,
  type PartyRole,
} from "@daybook/core";
import { findOpening, findRecord, likelyDuplicates, saveParty } from "@daybook/store";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { SegmentedField, SelectField } from "../../components/form/ChoiceFields";
import { ContactFields } from "../../components/form/ContactFields";
import { DateField } from "../../components/form/DateField";
import { FormScreen, type AfterSave } from "../../components/form/FormScreen";
import { LANGUAGE_CHOICES } from "../../components/form/locale-choices";
import { AmountField, DaysField, readDays, TextField } from "../../components/form/TextField";
import { useFormOf } from "../../components/form/Form";
import { RecordScreen } from "../../components/layout/RecordScreen";
import { Notice } from "../../components/Notice";
import { optionsOf } from "../../components/Segmented";
import { useAmounts } from "../../hooks/useAmounts";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useStore } from "../../hooks/useStore";
import { useNavigator } from "../../navigation/useNavigator";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";

export interface PartyFormParams {
  id?: string;
  role?: PartyRole;
}

function DuplicateNotices({ id }: { id: string }): ReactNode {
  const { t } = useTranslator();
  const [book, { navigate }] = [useBook(), useNavigator()];
  const [name, contact] = useWatch({ name: ["name", "contact"] });
  const alike = useRead([name, contact], (db) => likelyDuplicates(db, book.id, { id, name, contact }), {
    keepPrevious: true,
  }).data;
  return alike?.map((party) => (
    <Notice
      key={party.id}
      tone="accent"
      text={t("parties.duplicate", { name: party.name })}
      action={{
        label: t("parties.openNamed", { name: party.name }),
        onPress: () => navigate("Party", { id: party.id }),
      }}
    />
  ));
}

interface FormProps {
  stored: Party | null;
  opening: LedgerEntry | null;
  role: PartyRole;
}

function PartyForm({ stored, opening, role }: FormProps): ReactNode {
  const { t } = useTranslator();
  const [book, store, amounts, today, { replace }] = [
    useBook(),
    useStore(),
    useAmounts(),
    useToday(),
    useNavigator(),
  ];
  const [id] = useState(stored?.id ?? newId);
  const { name = "", email = "", address = "", taxNumber = "", note = "", language = null } = stored ?? {};
  const first = {
    name,
    email,
    address,
    taxNumber,
    note,
    language,
    role: stored?.role ?? role,
    contact: stored?.contact ?? "",
    termsDays: String(stored?.termsDays ?? ""),
    creditLimitMinor: amounts.toText(stored?.creditLimitMinor),
    // The opening balance's fields, under the names that its refusals use.
    amountMinor: amounts.toText(opening?.amountMinor),
    direction: opening?.direction ?? (role === "supplier" ? "got" : "gave"),
    date: opening?.date ?? today,
  };
  const form = useFormOf(first, Boolean(stored));
  const [chosenRole, openingText] = useWatch({ control: form.control, name: ["role", "amountMinor"] });

  async function save({ amountMinor: typed, direction, date, ...values }: typeof first): Promise<AfterSave> {
    const amountMinor = amounts.readOptional(typed);
    const fields = {
      contact: values.contact.trim() || null,
      termsDays: readDays(values.termsDays),
      creditLimitMinor: amounts.readOptional(values.creditLimitMinor),
    };
    await store.write((writer) =>
      saveParty(
        writer,
        { ...stored, ...values, ...fields, id, bookId: book.id },
        amountMinor ? { amountMinor, direction, date } : null,
      ),
    );
    if (!stored) return () => replace("Party", { id });
  }
  /** A supplier's opening balance is usually owed to them, until the user says otherwise. */
  function followRole(next: PartyRole): void {
    if (!opening && !form.getFieldState("direction").isDirty)
      form.setValue("direction", next === "supplier" ? "got" : "gave");
  }

  const directions = [
    { value: "gave", label: t("parties.theyOwe") },
    { value: "got", label: t("parties.youOweThem") },
  ];
  return (
    <FormScreen title={t(stored ? "parties.edit" : "parties.add")} form={form} onSave={save}>
      <SegmentedField
        name="role"
        label={t("fields.type")}
        unlabelled
        options={optionsOf(PARTY_ROLES, (value) => t(`roles.${value}`))}
        onChosen={followRole}
      />
      <TextField name="name" label={t("fields.name")} autoFocus={!stored} autoCapitalize="words" />
      <TextField name="contact" label={t("fields.phone")} inputMode="tel" />
      <DuplicateNotices id={id} />
      <AmountField name="amountMinor" label={t("kinds.opening")} hint={t("transactions.noProfit")} optional />
      {openingText.trim() !== "" && (
        <>
          <SegmentedField name="direction" label={t("parties.openingDirection")} options={directions} />
          <DateField name="date" label={t("parties.openingDate")} />
        </>
      )}
      <DaysField name="termsDays" label={t("books.terms")} hint={t("parties.termsHint")} />
      {chosenRole !== "supplier" && (
        <AmountField name="creditLimitMinor" label={t("parties.creditLimit")} optional />
      )}
      <ContactFields />
      <SelectField<Language | null>
        name="language"
        label={t("parties.statementLanguage")}
        choices={[{ value: null, label: t("parties.sameAsApp") }, ...LANGUAGE_CHOICES]}
      />
      <TextField name="note" label={t("parties.privateNote")} hint={t("parties.privateHint")} multiline />
    </FormScreen>
  );
}

export function PartyFormScreen({ id, role = "customer" }: PartyFormParams): ReactNode {
  const book = useBook();
  const query = useRead([id], async (db) => {
    if (!id) return { stored: null, opening: null };
    const stored = await findRecord(db, "party", book.id, id);
    return stored && { stored, opening: await findOpening(db, book.id, id) };
  });
  return (
    <RecordScreen query={query} holds>
      {(loaded) => <PartyForm {...loaded} role={loaded.stored?.role ?? role} />}
    </RecordScreen>
  );
}
