export * from "./books/books";
export * from "./books/categories";
export * from "./books/warm-up";
export { PAGE_BYTES, type Db, type Driver } from "./database/driver";
export { findRecord, getRecord, listRecords } from "./database/records";
export * from "./exports/records";
export * from "./ledger/balances";
export * from "./ledger/entry-actions";
export * from "./ledger/last-statement";
export {
  allLines,
  countLines,
  findLine,
  listLedger,
  listOpen,
  partyLedgers,
  type LedgerFilter,
  type LedgerRow,
  type LineRow,
} from "./ledger/lines";
export { owedByBook, owedNow, type Owed, type OwedSide } from "./ledger/owed";
export * from "./ledger/parties";
export * from "./ledger/party-actions";
export * from "./ledger/settlements";
export * from "./ledger/statements";
export * from "./plans";
export * from "./reports/overview";
export * from "./reports/reports";
export * from "./store";
export * from "./transactions/actions";
export type { SearchScope, TransactionFilter } from "./transactions/filter";
export {
  findTransaction,
  listSubtotals,
  listTransactions,
  PAGE_SIZE,
  type Page,
  type TransactionRow,
} from "./transactions/list";
export * from "./writing/undo";
export { holdsAmounts, idsInUse } from "./writing/usage";
export type { Author, Writer } from "./writing/writer";
