import { newId, type DraftOf, type LedgerEntry, type Transaction } from "@daybook/core";
import { findRecord } from "../database/records";
import { saveTransaction } from "../transactions/actions";
import type { Writer } from "../writing/writer";

/**
 * Saves a payment or another entry. It never edits an amount paid, so two phones that take payments offline
 * both count. If it settles a transaction that had no party, that transaction becomes this party's.
 */
export async function saveEntry(writer: Writer, draft: DraftOf<"ledgerEntry">): Promise<LedgerEntry> {
  const settled = draft.settlesId
    ? await findRecord(writer.db, "transaction", draft.bookId, draft.settlesId)
    : null;
  if (settled?.partyId === null) await writer.save("transaction", { ...settled, partyId: draft.partyId });
  return writer.save("ledgerEntry", draft);
}

export type Forgiveness = "writeOff" | "discountGiven" | "discountReceived";

const FORGIVEN_AS: Record<Forgiveness, Pick<Transaction, "type" | "flag">> = {
  writeOff: { type: "expense", flag: "writeOff" },
  discountGiven: { type: "sale", flag: "discount" },
  discountReceived: { type: "costOfSales", flag: "discount" },
};

type ForgivenFields = Pick<Transaction, "bookId" | "amountMinor" | "date"> & { partyId: string } & Partial<
    Pick<Transaction, "id" | "note" | "settlesId">
  >;

/** Clears a debt without money. Unlike a payment this changes profit, so it is stored as a transaction. */
export function forgiveDebt(writer: Writer, how: Forgiveness, fields: ForgivenFields): Promise<Transaction> {
  return saveTransaction(writer, { id: newId(), ...fields, ...FORGIVEN_AS[how], paidMinor: 0 });
}
