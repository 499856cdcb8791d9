import { toAsciiDigits } from "../text";
import { toDecimal, type Minor } from "./amounts";
import { decimalsOf } from "./currencies";

export interface MoneyStyle {
  /** Leaves the currency sign out, for columns whose head names it. */
  bare?: boolean;
  /** Puts a plus before a positive amount. */
  signed?: boolean;
}

interface Numerals {
  digits: string[];
  decimalMark: string;
}

const numeralsByLocale = new Map<string, Numerals>();
const templates = new Map<string, string[]>();

export function numeralsOf(locale: string): Numerals {
  let numerals = numeralsByLocale.get(locale);
  if (!numerals) {
    const sample = new Intl.NumberFormat(locale, { useGrouping: false }).format(1234567890.5);
    numerals = { digits: [sample[9]!, ...sample.slice(0, 9)], decimalMark: sample[10]! };
    numeralsByLocale.set(locale, numerals);
  }
  return numerals;
}

/**
 * What stands between the digits of any amount of this length. Hermes can format neither a bigint nor to
 * parts, so `Intl` formats a round number of the same length and the true digits are put in its places.
 */
function template(
  locale: string,
  currency: string,
  length: number,
  negative: boolean,
  bare: boolean,
): string[] {
  const key = `${locale} ${currency} ${length} ${negative} ${bare}`;
  let parts = templates.get(key);
  if (!parts) {
    const decimals = decimalsOf(currency);
    const format = new Intl.NumberFormat(locale, {
      ...(bare ? {} : { style: "currency", currency }),
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    parts = toAsciiDigits(format.format(Number(`${negative ? "-" : ""}2e${length - decimals - 1}`))).split(
      /\d/,
    );
    // In right-to-left text the last character of a sign such as US$ would drift to the far side of the number.
    if (parts[0]!.includes("\u200f")) parts.push(parts.pop()!.replace(/[A-Z][$£¥]$/, "$&\u200e"));
    templates.set(key, parts);
  }
  return parts;
}

export function formatMoney(amount: Minor, currency: string, locale: string, style: MoneyStyle = {}): string {
  const plus = Boolean(style.signed) && amount > 0;
  const figures = toDecimal(amount, currency).replace(/\D/g, "");
  const parts = template(locale, currency, figures.length, amount < 0 || plus, Boolean(style.bare));
  const { digits } = numeralsOf(locale);
  let text = parts[0]!;
  for (let i = 0; i < figures.length; i++) text += digits[Number(figures[i])]! + parts[i + 1]!;
  return plus ? text.replace(/[-\u2212]/, "+") : text;
}

/** An amount as its owner would type it into a field: no sign of the currency and no grouping. */
export function formatForTyping(amount: Minor, currency: string, locale: string): string {
  const { digits, decimalMark } = numeralsOf(locale);
  return toDecimal(amount, currency).replace(/[\d.]/g, (c) => (c === "." ? decimalMark : digits[Number(c)]!));
}
