import {
  byId,
  groupBy,
  inEntryOrder,
  openAmounts,
  sumOf,
  worthOf,
  type Dated,
  type OpenAmount,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import type { Db } from "../database/driver";
import { linkedLines, selectCached, type CachedLine } from "./lines";

// Settles a change by reading only a few lines of its ledger, however long that is. What is open is the newest
// lines that add up to the balance (see `openAmounts`), so a change can only move the edge of that run: its
// oldest line. Lines well before the edge stay settled, and those well after it stay as open as they were.

/** A party's ledger as it was cached, with the lines that have just left it and those about to join it. */
export interface LedgerChange {
  partyId: string;
  balance: bigint;
  edge: Dated;
  gone: CachedLine[];
  added: CachedLine[];
}

/** Every line whose open amount may have changed, and those of them that are open now, oldest first. */
export interface Outcome {
  lines: CachedLine[];
  open: OpenAmount<CachedLine>[];
  balance: bigint;
  /** Undefined when nothing is open. */
  edge: Dated | undefined;
}

const SIDES = ["before", "after"] as const;
type Side = (typeof SIDES)[number];

/** The lines that lie next to the edge on one side, and the furthest of them unless the ledger ends there. */
interface Stretch {
  lines: CachedLine[];
  bound: Dated | undefined;
}

const FIRST_REACH = 2;
const WIDENING = 3;

const signOf = (amount: bigint): number => Math.sign(Number(amount));

async function stretchesOf(
  db: Db,
  bookId: string,
  changes: LedgerChange[],
  side: Side,
  reach: number,
): Promise<Stretch[]> {
  if (changes.length === 0) return [];
  const [near, far, order, end] = side === "before" ? ["<", ">=", "desc", ""] : [">=", "<=", "asc", "~"];
  const edges = JSON.stringify(changes.map(({ partyId, edge }) => [partyId, edge.date, edge.id]));
  const onSide = sql`bookId = ${bookId} and partyId = owner and (date, id) ${sql.raw(near)} (edgeDate, edgeId)`;
  const furthest = sql`select date || id from ledgerLines where ${onSide}
    order by ${sql.raw(`date ${order}, id ${order}`)} limit 1 offset ${reach - 1}`;
  // The offsets keep SQLite from folding these queries together, and working each value out again for each line.
  const found = await selectCached(
    db,
    sql`from (
      select *, coalesce((${furthest}), ${end}) as bound from (
        select value->>0 as owner, value->>1 as edgeDate, value->>2 as edgeId from json_each(${edges}) limit -1 offset 0
      ) limit -1 offset 0
    ) cross join ledgerLines on ${onSide} and (date, id) ${sql.raw(far)} (substr(bound, 1, 10), substr(bound, 11))`,
  );
  const byParty = groupBy(found, (line) => line.partyId);
  return changes.map(({ partyId }) => {
    const lines = byParty.get(partyId)?.sort(inEntryOrder) ?? [];
    return { lines, bound: lines.length < reach ? undefined : lines.at(side === "before" ? 0 : -1) };
  });
}

/** New lines that only add to the open run, as a sale to a customer who owes does, leave its edge where it is. */
function extension({ balance, edge, gone, added }: LedgerChange, linked: CachedLine[]): Outcome | undefined {
  const extendsRun = (line: CachedLine): boolean =>
    worthOf(line) === 0 || (Math.sign(worthOf(line)) === signOf(balance) && inEntryOrder(line, edge) > 0);
  if (gone.length > 0 || linked.length > 0 || !added.every(extendsRun)) return;
  return { lines: added, open: openAmounts(added), balance: balance + sumOf(added, worthOf), edge };
}

/** The outcome, or the side on which the new edge lies beyond what has been read. */
function settleWithin(
  { balance: was, gone, added }: LedgerChange,
  linked: CachedLine[],
  { before, after }: Record<Side, Stretch>,
): Outcome | Side {
  const balance = was - sumOf(gone, worthOf) + sumOf(added, worthOf);
  const stored = [...byId([...linked, ...before.lines, ...after.lines]).values()];
  const unread = after.bound ? was - sumOf([...stored, ...gone], (line) => line.open) : 0n;
  const lines = [...stored, ...added];
  const open = openAmounts(lines, balance - unread);
  const edge = open[0]?.line;

  if (after.bound) {
    const keepsSide = signOf(balance) === signOf(was) && signOf(balance - unread) === signOf(was);
    if (!keepsSide) return "after";
  }
  const isPlaced = sumOf(open, (amount) => amount.open) === balance - unread;
  if (before.bound && (!isPlaced || (edge && inEntryOrder(edge, before.bound) < 0))) return "before";
  if (after.bound && (!edge || inEntryOrder(edge, after.bound) > 0)) return "after";
  return { lines, open, balance, edge };
}

/** Settles each change, by party. The lines that are `gone` must have left the cache. */
export async function settleAtEdges(
  db: Db,
  bookId: string,
  changes: LedgerChange[],
): Promise<Map<string, Outcome>> {
  const outcomes = new Map<string, Outcome>();
  if (changes.length === 0) return outcomes;
  const partyIds = changes.map(({ partyId }) => partyId);
  const named = changes.flatMap(({ gone, added }) =>
    [...gone, ...added].flatMap((line) => line.settlesId ?? []),
  );
  const linked = groupBy(await linkedLines(db, bookId, partyIds, named), (line) => line.partyId);
  const read = new Map<LedgerChange, Record<Side, Stretch>>();
  for (const change of changes) {
    const outcome = extension(change, linked.get(change.partyId) ?? []);
    if (outcome) outcomes.set(change.partyId, outcome);
    else {
      const unread = { lines: [], bound: change.edge };
      read.set(change, { before: unread, after: unread });
    }
  }
  let wanting: Record<Side, LedgerChange[]> = { before: [], after: [...read.keys()] };

  // A line moves the edge by about one line, so that is where the second look reaches.
  const linesEach = Math.ceil(
    Number(sumOf(changes, ({ gone, added }) => gone.length + added.length)) / changes.length,
  );

  for (let reach = FIRST_REACH; outcomes.size < changes.length; reach = reach * WIDENING + linesEach) {
    for (const side of SIDES) {
      const stretches = await stretchesOf(db, bookId, wanting[side], side, reach);
      wanting[side].forEach((change, i) => (read.get(change)![side] = stretches[i]!));
    }
    wanting = { before: [], after: [] };
    for (const change of changes.filter(({ partyId }) => !outcomes.has(partyId))) {
      const outcome = settleWithin(change, linked.get(change.partyId) ?? [], read.get(change)!);
      if (typeof outcome === "string") wanting[outcome].push(change);
      else outcomes.set(change.partyId, outcome);
    }
  }
  return outcomes;
}
