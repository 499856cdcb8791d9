import {
  categoryKindOf,
  fallbackPreset,
  isOwnersMoney,
  presetsFor,
  type Category,
  type Day,
  type Subtotal,
  type Transaction,
  type TransactionFlag,
  type TransactionType,
} from "@daybook/core";
import type { Amounts } from "../../hooks/useAmounts";
import type { OpenBook } from "../../hooks/useBook";

/** The transaction form's values: the record's fields, with amounts as typed. */
export interface TransactionValues extends Pick<
  Transaction,
  "type" | "flag" | "categoryId" | "partyId" | "date" | "reference" | "note"
> {
  amountMinor: string;
  /** Empty means all of it. */
  paidMinor: string;
  dueDate: Day;
}

const SHORTLIST = 8;

export const isTrade = (type: TransactionType): boolean => type === "sale" || type === "costOfSales";

/** The flags that the form offers. Discounts and write-offs start from a ledger. */
export function flagsFor(type: TransactionType, book: OpenBook): TransactionFlag[] {
  if (book.kind === "personal") return [];
  const own = (
    { sale: ["dailyTotal"], costOfSales: [], expense: ["drawings"], income: ["capital"] } as const
  )[type];
  return [...own, "return"];
}

/** A sale or a cost of sales starts in its usual category. For the other types the user chooses. */
export function usualCategoryId(type: TransactionType, book: OpenBook): string | null {
  const preset = isTrade(type) && fallbackPreset({ type, flag: null });
  return book.categories.find((category) => category.preset === preset && !category.archived)?.id ?? null;
}

/** The categories of a type that were used most of late, then the default ones in their own order. */
export function shortlistFor(type: TransactionType, book: OpenBook, recent: readonly Subtotal[]): Category[] {
  const presets: readonly (string | null)[] = presetsFor(book.kind);
  const uses = ({ id }: Category): number =>
    recent.reduce((sum, { categoryId, count }) => sum + (categoryId === id ? count : 0), 0);
  const tradeId = usualCategoryId(type === "income" ? "sale" : "costOfSales", book);
  return book.categories
    .filter(
      (category) => category.kind === categoryKindOf(type) && !category.archived && category.id !== tradeId,
    )
    .sort((a, b) => uses(b) - uses(a) || presets.indexOf(a.preset) - presets.indexOf(b.preset))
    .slice(0, SHORTLIST);
}

export function valuesOf(transaction: Transaction, amounts: Amounts): TransactionValues {
  const { type, flag, categoryId, partyId, date, reference, note } = transaction;
  const [amountMinor, paidMinor] = [
    amounts.toText(transaction.amountMinor),
    amounts.toText(transaction.paidMinor),
  ];
  return {
    type,
    flag,
    categoryId,
    partyId,
    date,
    reference,
    note,
    amountMinor,
    paidMinor,
    dueDate: transaction.dueDate ?? "",
  };
}

/** The owner's own money and a day's takings are with nobody, and are never on credit. */
export const isWithSomeone = (values: Pick<Transaction, "flag">): boolean =>
  !isOwnersMoney(values) && values.flag !== "dailyTotal";

type Draft = Pick<Transaction, keyof TransactionValues>;

export function draftOf(values: TransactionValues, amounts: Amounts): Draft {
  const paidMinor = isWithSomeone(values) ? amounts.readOptional(values.paidMinor) : null;
  return {
    ...values,
    amountMinor: amounts.read(values.amountMinor),
    paidMinor,
    dueDate: (paidMinor !== null && values.dueDate) || null,
    partyId: isWithSomeone(values) ? values.partyId : null,
    categoryId: isOwnersMoney(values) ? null : values.categoryId,
  };
}

/** The draft, or null while its amounts cannot be saved. */
export function peekDraft(values: TransactionValues, amounts: Amounts): Draft | null {
  const amount = amounts.peek(values.amountMinor);
  const paid = values.paidMinor.trim() === "" ? amount : amounts.peek(values.paidMinor);
  return amount && paid !== null && paid <= amount ? draftOf(values, amounts) : null;
}
