import {
  groupBy,
  lineOf,
  OWNER_ACCESS,
  planImport,
  Refusal,
  type Book,
  type Day,
  type PartyLedger,
  type RejectedRow,
} from "@daybook/core";
import { openFile } from "./files/open";
import { NO_LIMITS } from "./files/table";
import { readImport } from "./read";

export interface LedgerFile {
  /** In the order in which the file first names them. All are customers. */
  ledgers: PartyLedger[];
  rejected: RejectedRow[];
}

/** Imports a ledger of any length into an empty `book`, with no database. Refuses a file that needs a question answered. */
export async function readLedger(bytes: Uint8Array, book: Book, today: Day): Promise<LedgerFile> {
  const file = await openFile(bytes, { limits: NO_LIMITS });
  const reading = readImport(file, { currency: book.currency, today }, { kind: "ledger" });
  const [question] = reading.questions;
  if (question) throw new Refusal(`${question}Unclear`, { value: reading.examples[question] ?? "" });
  const empty = { parties: [], categories: [], transactions: [], lines: [], balanceThrough: () => 0n };
  const plan = planImport(reading.rows, { book, access: OWNER_ACCESS, ...empty });
  const lines = groupBy(plan.entries.map(lineOf), (line) => line.partyId);
  return {
    ledgers: plan.parties.map((party) => ({ party, lines: lines.get(party.id) ?? [] })),
    rejected: [...reading.rejected, ...plan.rejected],
  };
}
