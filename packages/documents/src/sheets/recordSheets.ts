import { entryKind, settlesLabel, transactionKind, type LedgerEntry, type Transaction } from "@daybook/core";
import type { Translator } from "@daybook/i18n";
import { recordNames, type BookRecords } from "../content/bookRecords";
import type { Issue } from "../content/letterhead";
import { sheetOf, type Sheet } from "./sheet";

/** Names the line that a record settles, in a form that the importer finds again. */
function settledLabels(records: BookRecords, currency: string): (id: string | null) => string {
  const labels = new Map(records.settled.map((line) => [line.id, settlesLabel(line, currency)]));
  return (id) => labels.get(id ?? "") ?? "";
}

/** A return of income or of an expense has the same kind as one of goods, so it also names its type. */
function typeName(transaction: Transaction, { t }: Translator): string {
  const { type, flag } = transaction;
  const kind = t(`kinds.${transactionKind(transaction)}`);
  return flag === "return" && (type === "income" || type === "expense")
    ? `${t(`types.${type}`)} / ${kind}`
    : kind;
}

export function transactionsSheet(records: BookRecords, issue: Issue): Sheet {
  const { book, translator } = issue;
  const names = recordNames(records, translator);
  const settled = settledLabels(records, book.currency);
  return sheetOf(
    issue,
    "documents.titles.transactions",
    [
      ["fields.date", "day"],
      "fields.type",
      "fields.category",
      "fields.party",
      "fields.reference",
      "fields.note",
      ["fields.amount", "money"],
      ["fields.paid", "money"],
      ["fields.dueDate", "day"],
      "fields.currency",
      "imports.columns.settles",
    ],
    records.transactions.map((transaction) => [
      transaction.date,
      typeName(transaction, translator),
      names.category(transaction.categoryId),
      names.party(transaction.partyId),
      transaction.reference,
      transaction.note,
      transaction.amountMinor,
      transaction.paidMinor,
      transaction.dueDate,
      book.currency,
      settled(transaction.settlesId),
    ]),
  );
}

/** It has no balances: they follow from the other sheets, and would count twice on import. */
export function partiesSheet(records: BookRecords, issue: Issue): Sheet {
  const names = recordNames(records, issue.translator);
  return sheetOf(
    issue,
    "documents.titles.parties",
    [
      "fields.name",
      "documents.columns.role",
      "fields.phone",
      "fields.email",
      "fields.address",
      "fields.taxNumber",
      ["imports.columns.termsDays", "count"],
      ["imports.columns.creditLimit", "money"],
      "fields.note",
    ],
    records.parties.map((party) => [
      names.party(party.id),
      issue.translator.t(`roles.${party.role}`),
      party.contact,
      party.email,
      party.address,
      party.taxNumber,
      party.termsDays,
      party.creditLimitMinor,
      party.note,
    ]),
  );
}

/** The stored entries alone. The lines that follow from transactions are in the transactions' sheet. */
export function entriesSheet(records: BookRecords, issue: Issue): Sheet {
  const { book, translator } = issue;
  const { t } = translator;
  const names = recordNames(records, translator);
  const settled = settledLabels(records, book.currency);
  const amountIf = (entry: LedgerEntry, direction: LedgerEntry["direction"]): number | null =>
    entry.direction === direction ? entry.amountMinor : null;
  return sheetOf(
    issue,
    "documents.titles.entries",
    [
      ["fields.date", "day"],
      "fields.party",
      "fields.type",
      ["documents.columns.gave", "money"],
      ["documents.columns.got", "money"],
      ["fields.dueDate", "day"],
      "fields.reference",
      "fields.note",
      "fields.method",
      "fields.currency",
      "imports.columns.settles",
    ],
    records.entries.map((entry) => [
      entry.date,
      names.party(entry.partyId),
      t(`kinds.${entryKind(entry)}`),
      amountIf(entry, "gave"),
      amountIf(entry, "got"),
      entry.dueDate,
      entry.reference,
      entry.note,
      entry.method && t(`methods.${entry.method}`),
      book.currency,
      settled(entry.settlesId),
    ]),
  );
}
