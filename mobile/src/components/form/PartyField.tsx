import { magnitude, type PartyRole } from "@daybook/core";
import { findParty, listParties, partyNamed, type PartyAccount, type PartyRow } from "@daybook/store";
import { useState, type ReactNode } from "react";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useWrite } from "../../hooks/useWrite";
import { balanceWords } from "../../lib/balances";
import { seesLedgers } from "../../navigation/tabs";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { toneOf } from "../../theme";
import { PickerSheet, type Choice } from "../PickerSheet";
import { dotted, Row } from "../Row";
import { useField } from "./Field";
import { SelectBox } from "./Select";

/** The party with this id, once it is read. */
export function useParty(id: string | null | undefined): PartyAccount | null | undefined {
  const book = useBook();
  return useRead([id], (db) => findParty(db, book.id, id!), { enabled: Boolean(id) }).data;
}

interface PartyPickerProps {
  title: string;
  value?: string | null;
  /** Lists these first, and makes a missing one in this role. Without it, none can be made. */
  role?: Exclude<PartyRole, "both">;
  exceptId?: string;
  onPick: (id: string) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function PartyPicker({ role, exceptId, value, ...sheet }: PartyPickerProps): ReactNode {
  const { t } = useTranslator();
  const [book, today, write] = [useBook(), useToday(), useWrite()];
  const [search, setSearch] = useState("");
  const filter = { search, role: search ? undefined : role, sort: "latest" } as const;
  const found =
    useRead([filter], (db) => listParties(db, book.id, filter, today), { keepPrevious: true }).data ?? [];

  const choiceOf = ({ id, name, contact, balance, archived, role: own }: PartyRow): Choice<string> => ({
    value: id,
    label: name,
    row: {
      subtitle: dotted(t(`roles.${own}`), contact, archived && t("common.archived")),
      ...(seesLedgers(book) &&
        balance !== 0n && {
          value: book.money(magnitude(balance)),
          valueTone: toneOf(balance),
          caption: t(balanceWords(balance)),
        }),
    },
  });
  const create = async (name: string): Promise<void> => {
    let id = "";
    if (await write(async (writer) => ({ id } = await partyNamed(writer, book.id, name, role!))))
      sheet.onPick(id);
  };
  const choices = found.filter(({ id }) => id !== exceptId).map(choiceOf);
  return (
    <PickerSheet
      {...sheet}
      value={value ?? undefined}
      choices={choices}
      onSearch={setSearch}
      onCreate={role && create}
    />
  );
}

interface PartyFieldProps extends Pick<PartyPickerProps, "role" | "exceptId"> {
  label: string;
  required?: boolean;
}

/** The form's `partyId`. */
export function PartyField({ label, required, ...picker }: PartyFieldProps): ReactNode {
  const { t } = useTranslator();
  const { value, onChange, error } = useField<string | null>("partyId", (id) =>
    id || !required ? undefined : t("errors.partyRequired"),
  );
  const party = useParty(value);
  return (
    <SelectBox
      label={label}
      error={error}
      shown={value ? (party?.name ?? " ") : undefined}
      placeholder={required ? undefined : t("common.none")}
      sheet={(close) => (
        <PartyPicker
          {...picker}
          title={label}
          value={value}
          onPick={onChange}
          onClose={close}
          footer={
            value &&
            !required && (
              <Row
                icon="close"
                tone="muted"
                title={t("common.none")}
                onPress={() => (close(), onChange(null))}
              />
            )
          }
        />
      )}
    />
  );
}
