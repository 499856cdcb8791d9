import type { Day } from "../dates/days";
import type { LedgerEntry, PartyRole, PaymentMethod, Transaction } from "../records/entities";
import { categoryKindOf } from "../records/presets";

export type TransactionKind =
  | "sale"
  | "purchase"
  | "income"
  | "expense"
  | "saleReturn"
  | "purchaseReturn"
  | "discountGiven"
  | "discountReceived"
  | "writeOff"
  | "drawings"
  | "capital"
  | "dailyTotal";

export type EntryKind = "gave" | "got" | "paymentReceived" | "paymentMade" | "opening" | "refund";

/** What a line is called. Each has a name under `kinds` in the i18n package. */
export type LineKind = TransactionKind | EntryKind;

/** One line of a party's ledger: a stored entry, or derived from a transaction. */
export interface LedgerLine {
  id: string;
  source: "transaction" | "ledgerEntry";
  kind: LineKind;
  partyId: string | null;
  date: Day;
  /** Its due date, else its own date. */
  due: Day;
  gave: number;
  got: number;
  settlesId: string | null;
  reference: string;
  note: string;
  method: PaymentMethod | null;
}

type Typed = Pick<Transaction, "type" | "flag">;

/** Returns and discounts count against their type. */
export const isReversal = ({ flag }: Pick<Transaction, "flag">): boolean =>
  flag === "return" || flag === "discount";

/** A discount or a write-off, which clears a debt without money. */
export const isForgiven = ({ flag }: Pick<Transaction, "flag">): boolean =>
  flag === "discount" || flag === "writeOff";

/** Whether its value comes to the book's owner. */
export const isInflow = (transaction: Typed): boolean =>
  (categoryKindOf(transaction.type) === "income") !== isReversal(transaction);

export const signedAmount = (transaction: Typed & { amountMinor: number }): number =>
  isInflow(transaction) ? transaction.amountMinor : -transaction.amountMinor;

export function transactionKind({ type, flag }: Typed): TransactionKind {
  const isSelling = categoryKindOf(type) === "income";
  if (flag === "return") return isSelling ? "saleReturn" : "purchaseReturn";
  if (flag === "discount") return isSelling ? "discountGiven" : "discountReceived";
  return flag ?? (type === "costOfSales" ? "purchase" : type);
}

export function entryKind({ kind, direction }: Pick<LedgerEntry, "kind" | "direction">): EntryKind {
  if (kind === "payment") return direction === "got" ? "paymentReceived" : "paymentMade";
  return kind === "plain" ? direction : kind;
}

/** The side of the counter on which the other party to a transaction stands. */
export const counterpartRole = ({ type, flag }: Typed): Exclude<PartyRole, "both"> =>
  categoryKindOf(type) === "income" || flag === "writeOff" ? "customer" : "supplier";

/** The fields of a transaction or an entry that its line does not depend on. */
export const NOT_IN_A_LINE = ["bookId", "createdBy", "updatedAt", "deletedAt", "categoryId"] as const;

export type LineSource =
  Omit<Transaction, (typeof NOT_IN_A_LINE)[number]> | Omit<LedgerEntry, (typeof NOT_IN_A_LINE)[number]>;

export function lineOf(record: LineSource): LedgerLine {
  const { id, partyId, date, amountMinor, settlesId, reference, note } = record;
  const isEntry = "direction" in record;
  const gives = isEntry ? record.direction === "gave" : isInflow(record);
  const paid = isEntry ? 0 : (record.paidMinor ?? amountMinor);
  return {
    id,
    source: isEntry ? "ledgerEntry" : "transaction",
    kind: isEntry ? entryKind(record) : transactionKind(record),
    partyId,
    date,
    due: record.dueDate ?? date,
    gave: gives ? amountMinor : paid,
    got: gives ? paid : amountMinor,
    settlesId,
    reference,
    note,
    method: isEntry ? record.method : null,
  };
}

type Sides = Pick<LedgerLine, "gave" | "got">;

/** What a line adds to the balance. Positive means that the party owes more. */
export const worthOf = (line: Sides): number => line.gave - line.got;

/** A line's full amount, whatever was paid on the spot. */
export const faceValueOf = (line: Sides): number => Math.max(line.gave, line.got);
