import { Refusal } from "../refusal";
import { toAsciiDigits } from "../text";
import { minorFromDigits } from "./amounts";
import { formatMoney, numeralsOf } from "./format";
import { checkCurrency, currenciesOf } from "./signs";

export type DecimalMark = "." | ",";

const LONGEST_AMOUNT = 40;

/** ASCII digits and marks, with every space, apostrophe or Arabic group mark as one plain space. */
export function plainNumerals(text: string, arabicDecimalAs: DecimalMark = "."): string {
  return toAsciiDigits(text)
    .replace(/[\u200e\u200f\u061c]/g, "")
    .replace(/\u066b/g, arabicDecimalAs)
    .replace(/[\uff0e\u3002]/g, ".")
    .replace(/[\uff0c\u060c]/g, ",")
    .replace(/[\s'’\u066c]+/g, " ")
    .trim();
}

const GROUPS = String.raw`\d*|[1-9]\d{0,2}(?:G\d{3})+|[1-9]\d?(?:G\d{2})+G\d{3}`;
const NUMBER: Record<DecimalMark, RegExp> = {
  ".": new RegExp(String.raw`^(${GROUPS.replaceAll("G", "[, ]")})(?:\.(\d*))?$`),
  ",": new RegExp(String.raw`^(${GROUPS.replaceAll("G", "[. ]")})(?:,(\d*))?$`),
};

/**
 * The digits on each side of `mark` in an unsigned number of plain numerals, or null if it cannot be read
 * that way. Groups must be of three, or Indian (`1,25,000`).
 */
export function splitNumber(text: string, mark: DecimalMark): { whole: string; fraction: string } | null {
  const match = /\d/.test(text) && NUMBER[mark].exec(text);
  return match ? { whole: match[1]!.replace(/\D/g, ""), fraction: match[2] ?? "" } : null;
}

/** A number and what stands on each side of it. A dot after a letter ends an abbreviation, as in `Rs.300`. */
const SIGNED = /^(\D*?[\p{L}\p{M}]\.|\D*?)([.,]?\d[\d., ]*)(\D*)$/u;

/** The number in an amount that was pasted with its currency. Anything that is no currency is left in. */
function withoutCurrency(text: string, currency: string, locale: string): string {
  const [, before = "", number = "", after = ""] = SIGNED.exec(text) ?? [];
  const signs = [before.trim(), after.trim()].filter(Boolean);
  if (signs.length === 0) return text;
  const shown = plainNumerals(formatMoney(0, currency, locale))
    .replace(SIGNED, "$1$3")
    .trim();
  const others = signs.filter((sign) => sign !== shown);
  if (!others.every(currenciesOf)) return text;
  for (const sign of others) checkCurrency(sign, currency);
  return number.trim();
}

/**
 * Reads a typed amount, zero included. The locale decides where both marks would fit (`1.250`); the other
 * mark is taken only where it alone can be meant (`12.50` in German), as some keypads offer just one.
 */
export function parseTypedAmount(typed: string, currency: string, locale: string): number {
  if (typed.length > LONGEST_AMOUNT) throw new Refusal("amountTooLarge");
  const [own, other] = numeralsOf(locale).decimalMark === "," ? ([",", "."] as const) : ([".", ","] as const);
  const text = withoutCurrency(plainNumerals(typed, own), currency, locale);
  if (text === "") throw new Refusal("amountRequired");
  if (/^\D*[-\u2212]/.test(text)) throw new Refusal("amountNotPositive");
  const number = splitNumber(text, own) ?? splitNumber(text, other);
  if (!number) throw new Refusal("amountUnreadable");
  return minorFromDigits(number.whole, number.fraction, currency);
}
