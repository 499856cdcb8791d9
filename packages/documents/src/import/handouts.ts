import { decimalsOf, type Day, type ImportKind, type RejectedRow } from "@daybook/core";
import type { TextKey, Translator } from "@daybook/i18n";
import { sheetCsv, textRowsCsv } from "../sheets/csv";
import type { SheetCell } from "../sheets/sheet";
import { textOf } from "./files/table";
import type { Field } from "./mapping/fields";
import type { Reading } from "./read";

const FIELD_NAMES: Record<Field, TextKey> = {
  date: "fields.date",
  amount: "fields.amount",
  debit: "figures.moneyOut",
  credit: "figures.moneyIn",
  direction: "imports.columns.direction",
  type: "fields.type",
  description: "documents.columns.details",
  note: "fields.note",
  category: "fields.category",
  party: "fields.party",
  paid: "fields.paid",
  dueDate: "fields.dueDate",
  reference: "fields.reference",
  currency: "fields.currency",
  settles: "imports.columns.settles",
  method: "fields.method",
  balance: "fields.balance",
  role: "documents.columns.role",
  phone: "fields.phone",
  email: "fields.email",
  address: "fields.address",
  taxNumber: "fields.taxNumber",
  termsDays: "imports.columns.termsDays",
  creditLimit: "imports.columns.creditLimit",
};

const NAMES_BY_KIND: Record<ImportKind, Partial<Record<Field, TextKey>>> = {
  transactions: {},
  ledger: { debit: "documents.columns.gave", credit: "documents.columns.got" },
  parties: {
    party: "fields.name",
    amount: "kinds.opening",
    debit: "figures.toCollect",
    credit: "figures.toPay",
  },
};

export const fieldName = (kind: ImportKind, field: Field): TextKey =>
  NAMES_BY_KIND[kind][field] ?? FIELD_NAMES[field];

/** Why a row was rejected, beginning with the field at fault. */
export function rejectionReason({ kind, refusal }: RejectedRow, { t, explain }: Translator): string {
  const { field } = refusal;
  if (!field || !Object.hasOwn(FIELD_NAMES, field) || /Missing$/.test(refusal.code)) return explain(refusal);
  return t("documents.labelled", { label: t(fieldName(kind, field as Field)), value: explain(refusal) });
}

/** The rejected rows under their sheet's own heads, with each reason, to correct and import again. */
export function rejectedCsv(
  sheets: readonly Reading[],
  rejected: readonly RejectedRow[],
  translator: Translator,
): string {
  const tables = sheets.map(({ heads, records, mapping }) => {
    const own = rejected.filter(({ kind }) => kind === mapping.kind);
    const reasons = new Map(own.map((row) => [row.line, rejectionReason(row, translator)]));
    const head = [...heads, translator.t("imports.columns.line"), translator.t("imports.columns.reason")];
    const rows = records
      .filter(({ line }) => reasons.has(line))
      .map(({ line, cells }) => [...heads.map((_, i) => textOf(cells[i])), String(line), reasons.get(line)!]);
    return [head, ...rows];
  });
  return textRowsCsv(tables.flat());
}

/** A file to fill in, with one example of each side. */
export function templateCsv(kind: ImportKind, currency: string, today: Day, { t }: Translator): string {
  const money = (units: number): number => units * 10 ** decimalsOf(currency);
  const [customer, supplier] = [t("imports.examples.customer"), t("imports.examples.supplier")];
  const examples: Record<ImportKind, Partial<Record<Field, [SheetCell, SheetCell]>>> = {
    transactions: {
      date: [today, today],
      type: [t("types.income"), t("types.expense")],
      amount: [money(100), money(25)],
      category: [t("presets.otherIncome"), t("presets.transport")],
      note: ["", ""],
      party: ["", ""],
      paid: ["", ""],
      dueDate: ["", ""],
      reference: ["", ""],
    },
    parties: {
      party: [customer, supplier],
      role: [t("roles.customer"), t("roles.supplier")],
      phone: ["", ""],
      email: ["", ""],
      address: ["", ""],
      // One signed column, since the Turkish for "to collect" also heads a credit column.
      amount: [money(100), money(-25)],
      date: [today, today],
    },
    ledger: {
      date: [today, today],
      party: [customer, customer],
      debit: [money(100), ""],
      credit: ["", money(25)],
      dueDate: ["", ""],
      reference: ["1001", ""],
      note: ["", ""],
    },
  };
  const fields = Object.entries(examples[kind]);
  return sheetCsv({
    name: kind,
    currency,
    // A text cell is written as it is, whatever its column's type.
    columns: fields.map(([field]) => ({ title: t(fieldName(kind, field as Field)), type: "money" })),
    rows: [0, 1].map((row) => fields.map(([, cells]) => cells[row]!)),
  });
}
