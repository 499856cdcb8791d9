import { inEntryOrder, type Dated } from "../ids";
import { magnitude, sumOf } from "../money/amounts";
import { worthOf, type LedgerLine } from "./lines";

export type SettlingLine = Dated & Pick<LedgerLine, "gave" | "got" | "settlesId">;

export interface OpenAmount<Line> {
  line: Line;
  /** Signed as the balance is. */
  open: number;
}

/** `amount` of the line `gaveId` cancelled by the line `gotId`. */
export interface Settlement {
  gaveId: string;
  gotId: string;
  amount: number;
}

export type PaymentStatus = "unpaid" | "partial" | "paid";

export const balanceOf = (lines: readonly Pick<LedgerLine, "gave" | "got">[]): bigint =>
  sumOf(lines, worthOf);

function cancel(a: OpenAmount<Dated>, b: OpenAmount<Dated>, settlements: Settlement[]): void {
  if (Math.sign(a.open) * Math.sign(b.open) !== -1) return;
  const [gave, got] = a.open > 0 ? [a, b] : [b, a];
  const amount = Math.min(gave.open, -got.open);
  gave.open -= amount;
  got.open += amount;
  settlements.push({ gaveId: gave.line.id, gotId: got.line.id, amount });
}

/** The lines in order of entry, with what is left of each once every line has settled the one it names. */
function settleNamed<Line extends SettlingLine>(
  lines: readonly Line[],
  settlements: Settlement[],
): OpenAmount<Line>[] {
  const rests = [...lines].sort(inEntryOrder).map((line) => ({ line, open: worthOf(line) }));
  const naming = rests.filter(({ line }) => line.settlesId);
  if (naming.length === 0) return rests;
  const restById = new Map(rests.map((rest) => [rest.line.id, rest]));
  for (const rest of naming) {
    const named = restById.get(rest.line.settlesId!);
    if (named) cancel(rest, named, settlements);
  }
  return rests;
}

/**
 * What is still open of one party's lines, oldest first. Since the oldest cancel first, these are the newest
 * lines on the balance's side that add up to it. A caller who gives the `balance` may therefore leave out
 * every other line that neither names nor is named.
 */
export function openAmounts<Line extends SettlingLine>(
  lines: readonly Line[],
  balance: bigint = balanceOf(lines),
): OpenAmount<Line>[] {
  const side = balance < 0n ? -1 : 1;
  const open: OpenAmount<Line>[] = [];
  let uncovered = magnitude(balance);
  for (const rest of settleNamed(lines, []).reverse()) {
    if (uncovered === 0n) break;
    if (Math.sign(rest.open) !== side) continue;
    const amount = Math.min(Math.abs(rest.open), Number(uncovered));
    uncovered -= BigInt(amount);
    open.push({ line: rest.line, open: amount * side });
  }
  return open.reverse();
}

/** Which of one party's lines settled which: named ones first, then the rest oldest first. */
export function settleOldestFirst(lines: readonly SettlingLine[]): Settlement[] {
  const settlements: Settlement[] = [];
  const rests = settleNamed(lines, settlements);
  const gave = rests.filter(({ open }) => open > 0);
  const got = rests.filter(({ open }) => open < 0);
  for (let i = 0, j = 0; i < gave.length && j < got.length;) {
    cancel(gave[i]!, got[j]!, settlements);
    if (gave[i]!.open === 0) i++;
    if (got[j]!.open === 0) j++;
  }
  return settlements;
}

export function paymentStatus(amountMinor: number, open: number): PaymentStatus {
  if (open === 0) return "paid";
  return Math.abs(open) === amountMinor ? "unpaid" : "partial";
}
