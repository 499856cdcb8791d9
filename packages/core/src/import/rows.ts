import type { Day } from "../dates/days";
import { toDecimal } from "../money/amounts";
import type { LedgerEntry, Party, PartyRole, Transaction } from "../records/entities";
import type { Refusal } from "../refusal";

export const IMPORT_KINDS = ["transactions", "parties", "ledger"] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** A row of a file, read and checked. It names its party and category, since a file holds no ids. */
interface Row {
  /** Where it stands in the file, counted from 1. */
  line: number;
  /** Empty only in a transaction. */
  party: string;
}

type LineFields = "date" | "amountMinor" | "dueDate" | "reference" | "note";

export interface TransactionRow extends Row, Pick<Transaction, LineFields | "type" | "flag" | "paidMinor"> {
  entity: "transaction";
  category: string;
  /** The default category that goes by this name in some language. */
  preset: string | null;
  /** The `settlesLabel` or the reference of the line that it settles. */
  settles: string;
}

export interface LedgerRow extends Row, Pick<LedgerEntry, LineFields | "direction" | "kind" | "method"> {
  entity: "ledgerEntry";
  /** It stands for all of the party's earlier lines, as the first row of a statement does. */
  broughtForward: boolean;
  /** A statement also lists the lines that follow from transactions. */
  fromStatement: boolean;
  settles: string;
}

export type PartyDetails = Pick<
  Party,
  "contact" | "email" | "address" | "taxNumber" | "termsDays" | "creditLimitMinor" | "note"
>;

export interface PartyRow extends Row {
  entity: "party";
  /** Null where the file does not say. */
  role: PartyRole | null;
  details: PartyDetails;
  opening: Pick<LedgerEntry, "date" | "direction" | "amountMinor"> | null;
}

export type ImportRow = TransactionRow | LedgerRow | PartyRow;

export interface RejectedRow {
  kind: ImportKind;
  line: number;
  refusal: Refusal;
}

/** How a file names the line that another settles, in a form that holds in any book. */
export const settlesLabel = (
  { date, amountMinor, reference }: { date: Day; amountMinor: number; reference: string },
  currency: string,
): string => `${date} ${toDecimal(amountMinor, currency)} ${reference}`.trim();

export const kindOfRow = ({ entity }: ImportRow): ImportKind =>
  (({ transaction: "transactions", party: "parties", ledgerEntry: "ledger" }) as const)[entity];
