import { magnitude, Refusal, type OpenRow } from "@daybook/core";
import { findParty, forgiveDebt, listOpen, type Forgiveness, type PartyAccount } from "@daybook/store";
import type { ReactNode } from "react";
import { RowGroup } from "../../components/Card";
import { DateField } from "../../components/form/DateField";
import { useFormOf } from "../../components/form/Form";
import { FormScreen } from "../../components/form/FormScreen";
import { AmountField, TextField } from "../../components/form/TextField";
import { RecordScreen } from "../../components/layout/RecordScreen";
import { useAmounts } from "../../hooks/useAmounts";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useStore } from "../../hooks/useStore";
import { writeWithUndo } from "../../hooks/useWrite";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { PartyItem } from "../parties/PartyItem";
import { SettlingFields } from "./SettlingFields";

export interface ForgiveParams {
  partyId: string;
  how: "writeOff" | "discount";
}

function ForgiveForm({
  how,
  party,
  open,
}: Pick<ForgiveParams, "how"> & { party: PartyAccount; open: OpenRow[] }): ReactNode {
  const { t } = useTranslator();
  const [book, store, amounts, today] = [useBook(), useStore(), useAmounts(), useToday()];
  const owesUs = party.balance > 0n;
  const owed = how === "writeOff" && !owesUs ? 0n : magnitude(party.balance);
  const as: Forgiveness = how === "writeOff" ? how : owesUs ? "discountGiven" : "discountReceived";
  const first = { amountMinor: amounts.toText(owed), settlesId: null, date: today, note: "" };
  const form = useFormOf(first);

  async function save(values: typeof first): Promise<void> {
    const amountMinor = amounts.read(values.amountMinor);
    if (amountMinor > owed) throw new Refusal("moreThanOpen", { amount: book.money(owed) }, "amountMinor");
    await writeWithUndo(store, t("common.saved"), (writer) =>
      forgiveDebt(writer, as, { ...values, amountMinor, bookId: book.id, partyId: party.id }),
    );
  }

  return (
    <FormScreen title={t(`ledger.${how}`)} form={form} onSave={save}>
      <RowGroup>
        <PartyItem party={party} />
      </RowGroup>
      <AmountField
        name="amountMinor"
        label={t("fields.amount")}
        hint={t(`ledger.${as}Hint`)}
        large
        autoFocus
      />
      <SettlingFields open={open} direction={owesUs ? "got" : "gave"} />
      <DateField name="date" label={t("fields.date")} />
      <TextField name="note" label={t("fields.note")} />
    </FormScreen>
  );
}

/** Clears some or all of a balance without money. */
export function ForgiveScreen({ partyId, how }: ForgiveParams): ReactNode {
  const [book, today] = [useBook(), useToday()];
  const query = useRead([partyId], async (db) => {
    const party = await findParty(db, book.id, partyId);
    return party && { party, open: await listOpen(db, book.id, partyId, today) };
  });
  return (
    <RecordScreen query={query} holds>
      {(loaded) => <ForgiveForm how={how} {...loaded} />}
    </RecordScreen>
  );
}
