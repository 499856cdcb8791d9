import { Refusal } from "../refusal";
import { decimalsOf } from "./currencies";

/** Minor units. One amount fits a number; a total may not, and is a bigint. */
export type Minor = number | bigint;

export const MAX_AMOUNT_MINOR = 10 ** 12;

export function sumOf<T>(items: Iterable<T>, amountOf: (item: T) => Minor): bigint {
  let total = 0n;
  for (const item of items) total += BigInt(amountOf(item));
  return total;
}

export const magnitude = (total: bigint): bigint => (total < 0n ? -total : total);

/** `part` as a fraction of `whole`, to four places, for bars and margins. Null when there is no whole. */
export function shareOf(part: Minor, whole: Minor): number | null {
  return whole > 0 ? Number((BigInt(part) * 10_000n) / BigInt(whole)) / 10_000 : null;
}

/** The bare decimal that files hold: `-1250.50`. */
export function toDecimal(amount: Minor, currency: string): string {
  const decimals = decimalsOf(currency);
  const digits = (amount < 0 ? -amount : amount).toString().padStart(decimals + 1, "0");
  const sign = amount < 0 ? "-" : "";
  return decimals === 0 ? sign + digits : `${sign}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** Minor units from the ASCII digits before and after the decimal mark. Never rounds. */
export function minorFromDigits(whole: string, fraction: string, currency: string): number {
  const decimals = decimalsOf(currency);
  if (fraction.length > decimals) {
    throw new Refusal(decimals === 0 ? "noDecimals" : "tooManyDecimals", { currency, decimals });
  }
  const amount = Number(whole + fraction.padEnd(decimals, "0"));
  if (amount > MAX_AMOUNT_MINOR) throw new Refusal("amountTooLarge");
  return amount;
}
