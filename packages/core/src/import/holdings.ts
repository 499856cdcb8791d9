import type { Access } from "../access/permissions";
import type { Day } from "../dates/days";
import type { LedgerLine } from "../ledger/lines";
import type { Book, Category, Party, Transaction } from "../records/entities";

export type HeldTransaction = Pick<
  Transaction,
  "date" | "amountMinor" | "type" | "flag" | "categoryId" | "partyId" | "note" | "reference"
>;

export type HeldLine = Omit<LedgerLine, "due" | "settlesId" | "method">;

/** As much of a book as an import must know. */
export interface Holdings {
  book: Book;
  access: Access;
  parties: readonly Party[];
  categories: readonly Category[];
  /** At least those that share a date and an amount with a row. */
  transactions: readonly HeldTransaction[];
  /** At least those that share a date and an amount with a row, those that a row may settle, and the opening balances. */
  lines: readonly HeldLine[];
  /** Asked only for the dates of opening balances. */
  balanceThrough: (partyId: string, day: Day) => bigint;
}
