import type { ImportKind } from "@daybook/core";

/** What a column can hold in each kind of file, in the order in which the mapping screen lists it. */
export const FIELDS = {
  transactions: [
    "date",
    "amount",
    "debit",
    "credit",
    "direction",
    "type",
    "description",
    "note",
    "category",
    "party",
    "paid",
    "dueDate",
    "reference",
    "currency",
    "settles",
  ],
  ledger: [
    "date",
    "party",
    "debit",
    "credit",
    "amount",
    "direction",
    "type",
    "description",
    "note",
    "dueDate",
    "reference",
    "method",
    "currency",
    "balance",
    "settles",
  ],
  parties: [
    "party",
    "role",
    "phone",
    "email",
    "address",
    "taxNumber",
    "amount",
    "debit",
    "credit",
    "direction",
    "date",
    "termsDays",
    "creditLimit",
    "note",
    "currency",
  ],
} as const satisfies Record<ImportKind, readonly string[]>;

export type Field = (typeof FIELDS)[ImportKind][number];

/** The column, counted from 0, that holds each field. */
export type Columns = Partial<Record<Field, number>>;

export const hasAmount = (columns: Columns): boolean =>
  (columns.amount ?? columns.debit ?? columns.credit) !== undefined;

/** The fields that a kind of file cannot do without and `columns` lacks. */
export function missingFields(kind: ImportKind, columns: Columns): Field[] {
  const needed = ({ transactions: ["date"], ledger: ["date", "party"], parties: ["party"] } as const)[kind];
  const missing: Field[] = needed.filter((field) => columns[field] === undefined);
  return kind === "parties" || hasAmount(columns) ? missing : [...missing, "amount"];
}

/** Gives `column` to `field`, or clears it. Debit and credit columns and one amount column exclude each other. */
export function assignColumn(columns: Columns, field: Field, column: number | undefined): Columns {
  const rivals: Partial<Record<Field, Field[]>> = {
    amount: ["debit", "credit"],
    debit: ["amount"],
    credit: ["amount"],
  };
  const kept = Object.entries(columns).filter(
    ([other, at]) =>
      other !== field &&
      (column === undefined || (at !== column && !rivals[field]?.includes(other as Field))),
  );
  return Object.fromEntries(column === undefined ? kept : [...kept, [field, column]]);
}
