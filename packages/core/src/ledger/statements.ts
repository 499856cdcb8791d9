import { addDays, earlierOf, laterOf, type Day } from "../dates/days";
import { monthOf, shiftPeriod, yearOf, type Period } from "../dates/periods";
import { inEntryOrder } from "../ids";
import { sumOf } from "../money/amounts";
import type { Party } from "../records/entities";
import { Refusal } from "../refusal";
import { ageingOf, agesFrom, daysLate, sumAgeing, type Ageing } from "./ageing";
import { worthOf, type LedgerLine } from "./lines";
import { balanceOf, openAmounts } from "./settle";

/** A party with all of its lines, in any order. */
export interface PartyLedger {
  party: Party;
  lines: readonly LedgerLine[];
}

export interface OpenRow {
  line: LedgerLine;
  open: number;
  /** Null for an advance. */
  due: Day | null;
  daysLate: number;
}

export interface OutstandingStatement {
  kind: "outstanding";
  party: Party;
  to: Day;
  rows: OpenRow[];
  /** Positive when the party owes. */
  closing: bigint;
  ageing: Ageing;
}

export interface ActivityStatement extends Period {
  kind: "activity";
  party: Party;
  opening: bigint;
  rows: { line: LedgerLine; balance: bigint }[];
  gave: bigint;
  got: bigint;
  closing: bigint;
  ageing: Ageing;
  /** For a preview: only the first rows are here. The sums are those of all rows, but the ageing is not to be shown. */
  isCut?: true;
}

export type PartyStatement = ActivityStatement | OutstandingStatement;

/** What a statement closes on, without its rows. */
export interface Standing extends Pick<PartyStatement, "party" | "to" | "closing" | "ageing"> {
  /** The earliest due date among the open amounts. */
  oldestDue: Day | null;
}

/** The open amounts of transactions with no party, which never settle each other, one side at a time. */
export interface UnnamedBalance {
  party: null;
  role: "customer" | "supplier";
  closing: bigint;
  ageing: Ageing;
}

export interface PartyBalance extends Pick<OutstandingStatement, "closing" | "ageing"> {
  party: Pick<Party, "id" | "name">;
}

export type BalanceRow = PartyBalance | UnnamedBalance;

export interface BalancesStatement {
  kind: "balances";
  to: Day;
  rows: BalanceRow[];
  /** The sum of the positive balances, and of the negative ones, never netted. `toPay` is negative. */
  toCollect: { total: bigint; ageing: Ageing };
  toPay: { total: bigint; ageing: Ageing };
  /** For a preview: only the first rows are here, those who owe first. Only a side that is whole has its true total. */
  isCut?: true;
}

export type StatementKind = (PartyStatement | BalancesStatement)["kind"];

/** The open amounts on the day `to`. Lateness is counted at that day, or today if that is earlier. */
export function outstandingStatement(
  { party, lines }: PartyLedger,
  to: Day,
  today: Day,
): OutstandingStatement {
  const rows = openAmounts(lines.filter((line) => line.date <= to)).map(({ line, open }) => {
    const due = agesFrom(line.due, open, party.role);
    return { line, open, due, daysLate: daysLate(due, earlierOf(to, today)) };
  });
  return {
    kind: "outstanding",
    party,
    to,
    rows,
    closing: sumOf(rows, (row) => row.open),
    ageing: ageingOf(rows),
  };
}

export function checkPeriod({ from, to }: Period): void {
  if (to < from) throw new Refusal("periodBackwards", {}, "to");
}

/** A period's lines in order of entry, each with the balance after it. */
export function activityRows(
  lines: readonly LedgerLine[],
  { from, to }: Period,
  opening: bigint,
): ActivityStatement["rows"] {
  let balance = opening;
  return lines
    .filter((line) => line.date >= from && line.date <= to)
    .sort(inEntryOrder)
    .map((line) => ({ line, balance: (balance += BigInt(worthOf(line))) }));
}

export function activityStatement(ledger: PartyLedger, { from, to }: Period, today: Day): ActivityStatement {
  checkPeriod({ from, to });
  const opening = balanceOf(ledger.lines.filter((line) => line.date < from));
  const rows = activityRows(ledger.lines, { from, to }, opening);
  return {
    kind: "activity",
    party: ledger.party,
    from,
    to,
    opening,
    rows,
    gave: sumOf(rows, ({ line }) => line.gave),
    got: sumOf(rows, ({ line }) => line.got),
    closing: rows.at(-1)?.balance ?? opening,
    ageing: outstandingStatement(ledger, to, today).ageing,
  };
}

function unnamedBalance(lines: readonly LedgerLine[], role: UnnamedBalance["role"], on: Day): UnnamedBalance {
  const amounts = lines
    .map((line) => ({ open: worthOf(line), daysLate: daysLate(line.due, on) }))
    .filter(({ open }) => (role === "customer" ? open > 0 : open < 0));
  return { party: null, role, closing: sumOf(amounts, ({ open }) => open), ageing: ageingOf(amounts) };
}

/** One row for each party that has a balance on the day `to`, in the order given, then those with no party. */
export function balancesStatement(
  ledgers: readonly PartyLedger[],
  unnamedLines: readonly LedgerLine[],
  to: Day,
  today: Day,
): BalancesStatement {
  const balances = ledgers.map((ledger): PartyBalance => {
    const { party, closing, ageing } = outstandingStatement(ledger, to, today);
    return { party, closing, ageing };
  });
  return statementOfBalances(balances, unnamedLines, to, today);
}

/** The same, for a caller who already has each party's balance on that day. */
export function statementOfBalances(
  balances: readonly PartyBalance[],
  unnamedLines: readonly LedgerLine[],
  to: Day,
  today: Day,
): BalancesStatement {
  const unnamed = unnamedLines.filter((line) => line.date <= to);
  const rows = [
    ...balances,
    unnamedBalance(unnamed, "customer", earlierOf(to, today)),
    unnamedBalance(unnamed, "supplier", earlierOf(to, today)),
  ].filter((row) => row.closing !== 0n);
  const totalOf = (side: BalanceRow[]): BalancesStatement["toCollect"] => ({
    total: sumOf(side, (row) => row.closing),
    ageing: sumAgeing(side.map((row) => row.ageing)),
  });
  return {
    kind: "balances",
    to,
    rows,
    toCollect: totalOf(rows.filter((row) => row.closing > 0n)),
    toPay: totalOf(rows.filter((row) => row.closing < 0n)),
  };
}

export const STATEMENT_SPANS = ["thisMonth", "lastMonth", "thisYear", "sinceSettled", "everything"] as const;
export type StatementSpan = (typeof STATEMENT_SPANS)[number];

/** The day after the balance last stood at zero overnight with lines still to come, else the first line's day. */
function firstUnsettledDay(sorted: readonly LedgerLine[]): Day | undefined {
  let balance = 0n;
  let start = sorted[0]?.date;
  sorted.forEach((line, i) => {
    balance += BigInt(worthOf(line));
    if (balance === 0n && (sorted[i + 1]?.date ?? line.date) > line.date) start = addDays(line.date, 1);
  });
  return start;
}

/** Each span but last month ends today, or on the last line's day if later, and so closes on the balance. */
export function statementPeriod(
  span: StatementSpan,
  lines: readonly LedgerLine[],
  today: Day,
  yearStartMonth: number,
): Period {
  if (span === "lastMonth") return shiftPeriod(monthOf(today), "month", -1);
  const sorted = [...lines].sort(inEntryOrder);
  const starts = {
    thisMonth: () => monthOf(today).from,
    thisYear: () => yearOf(today, yearStartMonth).from,
    sinceSettled: () => firstUnsettledDay(sorted),
    everything: () => sorted[0]?.date,
  };
  return { from: starts[span]() ?? today, to: laterOf(today, sorted.at(-1)?.date ?? today) };
}
