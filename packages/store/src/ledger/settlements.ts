import {
  byId,
  LAST_DAY,
  outstandingStatement,
  settleOldestFirst,
  worthOf,
  type Dated,
  type Day,
  type LedgerLine,
  type OpenRow,
  type PartyLedger,
} from "@daybook/core";
import type { Db } from "../database/driver";
import { findLine, type LineRow } from "./lines";
import { outlinesOf, withDays, withLinkedLines, withOpenLines } from "./outline";

export interface LineDetail {
  line: LineRow;
  /** The opposite lines that it settled or that settled it, and by how much. */
  counterparts: { line: LedgerLine; amount: number }[];
}

function counterpartsIn({ lines }: PartyLedger, id: string): LineDetail["counterparts"] {
  const linesById = byId(lines);
  return settleOldestFirst(lines)
    .filter(({ gaveId, gotId }) => gaveId === id || gotId === id)
    .map(({ gaveId, gotId, amount }) => ({ line: linesById.get(gaveId === id ? gotId : gaveId)!, amount }));
}

export async function lineDetail(db: Db, bookId: string, id: string): Promise<LineDetail | null> {
  const line = await findLine(db, bookId, id);
  if (!line) return null;
  if (!line.partyId || line.open === worthOf(line)) return { line, counterparts: [] };
  const outlines = await withLinkedLines(db, bookId, await outlinesOf(db, bookId, [line.partyId]), [line]);
  const ledgers = await withDays(db, bookId, outlines, (outline) =>
    counterpartsIn(outline, id).map((counterpart) => counterpart.line),
  );
  return { line, counterparts: ledgers.flatMap((ledger) => counterpartsIn(ledger, id)) };
}

/** A party's open lines as they would be without the line `edited`. */
export async function listOpenWithout(
  db: Db,
  bookId: string,
  partyId: string,
  edited: Dated,
  today: Day,
): Promise<OpenRow[]> {
  const outlines = await withLinkedLines(db, bookId, await outlinesOf(db, bookId, [partyId]), [edited]);
  const without = outlines.map(({ party, lines }) => ({
    party,
    lines: lines.filter(({ id }) => id !== edited.id),
  }));
  const ledgers = await withOpenLines(db, bookId, without, LAST_DAY);
  return ledgers.flatMap((ledger) => outstandingStatement(ledger, LAST_DAY, today).rows);
}
