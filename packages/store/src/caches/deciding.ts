import {
  byId,
  groupBy,
  inEntryOrder,
  magnitude,
  sumOf,
  worthOf,
  type Day,
  type SettlingLine,
} from "@daybook/core";
import { sql, type SQL } from "drizzle-orm";
import type { Db } from "../database/driver";
import { exact, listOf, select, shapeOf } from "../database/rows";
import { ledgerLines } from "../schema/caches";

// Finds the few lines of a ledger whose open amounts a write can have changed, however long the ledger is.
// What is open is the newest lines that add up to the balance (see `openAmounts`), so a change shows at the
// old end of that run. Lines further in that were wholly open stay so, and only their sum is needed.

export type CachedLine = SettlingLine & { partyId: string; due: Day; open: number; agesFrom: Day | null };

export interface Deciding {
  lines: CachedLine[];
  /** The part of the balance that `lines` account for. */
  balance: bigint;
}

interface Account {
  id: string;
  balance: bigint;
}

/** The lines after `date` and `id` that are taken to stay wholly open add up to `sum`. */
interface Steady {
  partyId: string;
  date: Day;
  id: string;
  sum: bigint;
}

const LINE = shapeOf<CachedLine>(ledgerLines, [
  "id",
  "partyId",
  "date",
  "due",
  "gave",
  "got",
  "settlesId",
  "open",
  "agesFrom",
]);
const STEADY = shapeOf<Steady>(ledgerLines, ["partyId", "date", "id"], { sum: exact("steady") });

const FIRST_LOOK = 16;

/** The lines that name another or are named, in the ledgers of these parties. */
function linkedLines(db: Db, accounts: Account[]): Promise<CachedLine[]> {
  const naming = sql`from ledgerLines where partyId in ${listOf(accounts.map(({ id }) => id))} and settlesId is not null`;
  return select(
    db,
    LINE,
    sql`from ledgerLines where id in (select id ${naming} union select settlesId ${naming})`,
  );
}

const sideOf = ({ balance }: Account): number => Math.sign(Number(balance));

/** Leaves each party's oldest `depth` open lines in play, and sums the wholly open ones after them. */
async function steadyRuns(
  db: Db,
  bookId: string,
  accounts: Account[],
  linkedIds: string[],
  depth: number,
): Promise<Map<string, Steady>> {
  const own = sql`bookId = ${bookId} and partyId = account.value->>0`;
  const runs = await select(
    db,
    STEADY,
    sql`from (
      select edge.partyId, edge.date, edge.id, (
        select sum(open) from ledgerLines indexed by ledgerLines_open
        where ${own} and open <> 0 and (date, id) > (edge.date, edge.id)
          and open = gave - got and open * (account.value->>1) > 0 and id not in ${listOf(linkedIds)}) as steady
      from json_each(${JSON.stringify(accounts.map((account) => [account.id, sideOf(account)]))}) account
      cross join ledgerLines edge on edge.rowid = (
        select rowid from ledgerLines where ${own} and open <> 0 order by date, id limit 1 offset ${depth})
    ) ledgerLines`,
  );
  return new Map(runs.map((run) => [run.partyId, run]));
}

/** Of the lines outside the steady run: all that were open, and the newest `count` on the balance's side. */
async function linesInPlay(
  db: Db,
  bookId: string,
  accounts: Account[],
  runs: Map<string, Steady>,
  count: number,
): Promise<Record<"wasOpen" | "newest", Map<string, CachedLine[]>>> {
  const given = JSON.stringify(
    accounts.map((account) => [
      account.id,
      sideOf(account),
      runs.get(account.id)?.date ?? "~",
      runs.get(account.id)?.id ?? "",
    ]),
  );
  const inPlay = sql`bookId = ${bookId} and partyId = account.partyId
    and not (open = gave - got and open * side > 0 and (date, id) > (edgeDate, edgeId))`;
  const linesWhere = async (condition: SQL): Promise<Map<string, CachedLine[]>> => {
    const lines = await select(
      db,
      LINE,
      sql`from (
          select value->>0 as partyId, value->>1 as side, value->>2 as edgeDate, value->>3 as edgeId from json_each(${given}) limit -1 offset 0
        ) account cross join ledgerLines on ledgerLines.rowid in (select rowid from ledgerLines where ${inPlay} and ${condition})`,
    );
    return groupBy(lines, (line) => line.partyId);
  };
  return {
    wasOpen: await linesWhere(sql`open <> 0`),
    newest: await linesWhere(sql`(gave - got) * side > 0 order by date desc, id desc limit ${count}`),
  };
}

/** With `afresh`, no line is taken to stay as it was. */
export async function decidingLines(
  db: Db,
  bookId: string,
  accounts: Account[],
  afresh: boolean,
): Promise<Map<string, Deciding>> {
  const deciding = new Map<string, Deciding>();
  const linked = await linkedLines(db, accounts);
  const [linkedById, linkedByParty] = [byId(linked), groupBy(linked, (line) => line.partyId)];

  for (let depth = FIRST_LOOK, pending = accounts; pending.length > 0; depth *= 16) {
    const runs = afresh
      ? new Map<string, Steady>()
      : await steadyRuns(db, bookId, pending, [...linkedById.keys()], depth);
    const { wasOpen, newest } = await linesInPlay(db, bookId, pending, runs, 2 * depth);
    pending = pending.filter((account) => {
      const run = runs.get(account.id);
      const balance = account.balance - (run?.sum ?? 0n);
      const fetched = newest.get(account.id) ?? [];
      const lines = [
        ...byId([
          ...(linkedByParty.get(account.id) ?? []),
          ...(wasOpen.get(account.id) ?? []),
          ...fetched,
        ]).values(),
      ];
      deciding.set(account.id, { lines, balance });

      const sizeOf = (some: CachedLine[]): bigint =>
        sumOf(some, (line) => Math.max(0, worthOf(line) * sideOf(account)));
      const reachesBack =
        fetched.length < 2 * depth ||
        sizeOf(fetched.filter(({ id }) => !linkedById.has(id))) >= magnitude(balance);
      // The run holds if the balance outlasts it together with every other line that is as new.
      const runHolds =
        !run?.sum ||
        magnitude(run.sum) + sizeOf(lines.filter((line) => inEntryOrder(line, run) > 0)) <
          magnitude(account.balance);
      return !reachesBack || !runHolds;
    });
  }
  return deciding;
}
