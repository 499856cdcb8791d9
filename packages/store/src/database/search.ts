import { decimalsOf, fold, plainNumerals, splitNumber } from "@daybook/core";
import { sql, type SQL } from "drizzle-orm";

/** What a search reads of a transaction or a ledger line. */
export const foldedTextOf = ({ note, reference }: { note: string; reference: string }): string =>
  fold(`${note} ${reference}`);

/**
 * The ways in which a folded word can match a line's own text or amount. A number finds the amounts that
 * begin with it, read with either decimal mark: `12` finds 12.00 to 12.99, and `12,5` finds 12.50 to 12.59.
 */
export function wordMatches(word: string, amount: SQL, currency: string): SQL[] {
  const decimals = decimalsOf(currency);
  const ranges = new Map<number, number>();
  for (const mark of [".", ","] as const) {
    const number = splitNumber(plainNumerals(word), mark);
    if (!number || number.fraction.length > decimals || number.whole.length > 13) continue;
    const from = Number(number.whole + number.fraction.padEnd(decimals, "0"));
    ranges.set(from, from + 10 ** (decimals - number.fraction.length) - 1);
  }
  return [
    sql`instr(foldedText, ${word})`,
    ...[...ranges].map(([from, to]) => sql`${amount} between ${from} and ${to}`),
  ];
}

export const anyOf = (conditions: SQL[]): SQL => sql`(${sql.join(conditions, sql.raw(" or "))})`;
