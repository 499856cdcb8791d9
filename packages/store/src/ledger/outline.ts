import { groupBy, openAmounts, type Day, type LedgerLine, type PartyLedger } from "@daybook/core";
import { sql } from "drizzle-orm";
import { linkedLines } from "../caches/lines";
import type { Db } from "../database/driver";
import { exact, listOf, select, shapeOf } from "../database/rows";
import { ledgerLines } from "../schema/caches";
import { ledgersFrom, linesOfParties, selectLines } from "./lines";

// A long ledger takes too long to read for one screen. In an outline, a day's lines give way to a few that add up
// to the same. Core's rules get the same sums from it, and settle the same days, so it shows which days to read.

const STAND_IN = "~";
const LARGEST_PIECE = BigInt(Number.MAX_SAFE_INTEGER);

interface DaySums {
  partyId: string;
  date: Day;
  gave: bigint;
  got: bigint;
  /** What was paid on the spot, and so stands on both sides. */
  both: bigint;
}

// Most lines have one side only, and leaving out the zeros nearly halves the time.
const DAY_SUMS = shapeOf<DaySums>(ledgerLines, ["partyId", "date"], {
  gave: exact("sum(gave) filter (where gave)"),
  got: exact("sum(got) filter (where got)"),
  both: exact("sum(min(gave, got)) filter (where gave and got)"),
});

const isStandIn = ({ id }: LedgerLine): boolean => id.startsWith(STAND_IN);

const piecesOf = (amount: bigint): number[] =>
  amount > LARGEST_PIECE
    ? [Number(LARGEST_PIECE), ...piecesOf(amount - LARGEST_PIECE)]
    : amount > 0n
      ? [Number(amount)]
      : [];

function standInsFor({ partyId, date, gave, got, both }: DaySums): LedgerLine[] {
  return [
    ...piecesOf(gave - both).map((amount) => [amount, 0] as const),
    ...piecesOf(got - both).map((amount) => [0, amount] as const),
    ...piecesOf(both).map((amount) => [amount, amount] as const),
  ].map(([gave, got], i) => ({
    id: STAND_IN + date + i,
    source: "ledgerEntry",
    kind: "opening",
    partyId,
    date,
    due: date,
    gave,
    got,
    settlesId: null,
    reference: "",
    note: "",
    method: null,
  }));
}

/** The parties' ledgers, by name, with stand-ins for all of their lines. */
export async function outlinesOf(
  db: Db,
  bookId: string,
  partyIds: readonly string[],
): Promise<PartyLedger[]> {
  const days = await select(db, DAY_SUMS, sql`${linesOfParties(bookId, partyIds)} group by partyId, date`);
  return ledgersFrom(db, bookId, partyIds, days.flatMap(standInsFor));
}

/** Puts the real lines in place of the stand-ins of the days that `daysOf` picks in each ledger. */
export async function withDays(
  db: Db,
  bookId: string,
  ledgers: PartyLedger[],
  daysOf: (ledger: PartyLedger) => readonly { date: Day }[],
): Promise<PartyLedger[]> {
  const parted = ledgers.map((ledger) => {
    const days = new Set(daysOf(ledger).map(({ date }) => date));
    const parts = groupBy(ledger.lines, (line) => isStandIn(line) && days.has(line.date));
    return { party: ledger.party, kept: parts.get(false) ?? [], replaced: parts.get(true) ?? [] };
  });
  const places = parted.flatMap(({ party, replaced }) =>
    [...new Set(replaced.map(({ date }) => date))].map((date) => [party.id, date]),
  );
  if (places.length === 0) return ledgers;
  const lines = await selectLines(
    db,
    sql`from ${listOf(places)} cross join ledgerLines on bookId = ${bookId} and partyId = value->>0 and date = value->>1`,
  );
  const read = groupBy(lines, (line) => line.partyId);
  return parted.map(({ party, kept }) => ({ party, lines: kept.concat(read.get(party.id) ?? []) }));
}

/** A line that names another settles out of turn, so an outline settles rightly only once both are real. */
export async function withLinkedLines(
  db: Db,
  bookId: string,
  ledgers: PartyLedger[],
  also: readonly { date: Day }[] = [],
): Promise<PartyLedger[]> {
  const ids = ledgers.map(({ party }) => party.id);
  const linked = groupBy(await linkedLines(db, bookId, ids), (line) => line.partyId);
  return withDays(db, bookId, ledgers, ({ party }) => [...(linked.get(party.id) ?? []), ...also]);
}

/** Makes real every line that is open at the end of `day`. The linked lines must be real already. */
export const withOpenLines = (
  db: Db,
  bookId: string,
  ledgers: PartyLedger[],
  day: Day,
): Promise<PartyLedger[]> =>
  withDays(db, bookId, ledgers, ({ lines }) =>
    openAmounts(lines.filter(({ date }) => date <= day)).map(({ line }) => line),
  );
