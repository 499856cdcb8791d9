import { LAST_DAY } from "../dates/days";
import type { Minor } from "../money/amounts";
import type { LedgerLine } from "./lines";
import { balanceOf, settleOldestFirst, type OpenAmount } from "./settle";

export interface PaymentPreview {
  /** The open lines that it reaches, with what it takes off each and what is then left. */
  settles: { line: LedgerLine; amount: number; remains: number }[];
  /** What no open line takes, which becomes an advance. */
  excess: number;
  balance: bigint;
}

/** What a payment would do to a party's open amounts, by the rule that will settle it once it is saved. */
export function previewPayment(
  open: readonly OpenAmount<LedgerLine>[],
  payment: { direction: "gave" | "got"; amountMinor: number; settlesId: string | null },
): PaymentPreview {
  const sidesOf = (worth: number): Pick<LedgerLine, "gave" | "got"> => ({
    gave: Math.max(worth, 0),
    got: Math.max(-worth, 0),
  });
  const gives = payment.direction === "gave";
  const lines = [
    ...open.map(({ line, open: worth }) => ({
      id: line.id,
      date: line.date,
      settlesId: null,
      ...sidesOf(worth),
    })),
    {
      id: "",
      date: LAST_DAY,
      settlesId: payment.settlesId,
      ...sidesOf(gives ? payment.amountMinor : -payment.amountMinor),
    },
  ];
  const openById = new Map(open.map((amount) => [amount.line.id, amount]));
  const settles = settleOldestFirst(lines).map(({ gaveId, gotId, amount }) => {
    const settled = openById.get(gives ? gotId : gaveId)!;
    return { line: settled.line, amount, remains: Math.abs(settled.open) - amount };
  });
  const excess = settles.reduce((left, { amount }) => left - amount, payment.amountMinor);
  return { settles, excess, balance: balanceOf(lines) };
}

/** The balance that `added` more credit would bring, and by how much it passes the limit. Null if it does not. */
export function pastCreditLimit(
  balance: bigint,
  added: number,
  limit: Minor | null,
): { balance: bigint; over: bigint } | null {
  const after = balance + BigInt(added);
  return limit !== null && added > 0 && after > limit
    ? { balance: after, over: after - BigInt(limit) }
    : null;
}
