import {
  checkCurrency,
  currenciesOf,
  decimalsOf,
  minorFromDigits,
  plainNumerals,
  Refusal,
  splitNumber,
  type DecimalMark,
} from "@daybook/core";
import { countOf, textOf, type Cell } from "../files/table";
import { outweighs, type Guess } from "./guess";
import { remembered } from "./remembered";

/** A bank's debit is money out, and a ledger's is what you gave. */
export type Side = "debit" | "credit";

/** An amount taken apart, before its decimal mark is known. */
export interface WrittenAmount {
  number: string;
  /** Set where the cell itself leaves no doubt of it. */
  mark: DecimalMark | null;
  negative: boolean;
  /** From a Dr or Cr beside the number. */
  side: Side | null;
  currencySign: string;
}

const LONGEST_AMOUNT = 60;
const PARTS = /^(\D*?)((?:(?:^|[-+( $€£₹])[.,])?\d(?:[\d., ]*\d)?)(\D*)$/;
const MINUS = /[-\u2010-\u2015\u2212\uff0d△▲]/g;
const SIDE = /(?:^|[ )])(dr|db|cr)\.?(?= |$)|^ ?([dc])$/i;

/** What banks print in the side of a row that holds nothing. */
export const isBlankAmount = (cell: Cell | undefined): boolean =>
  typeof cell !== "number" && /^[\s$€£₹¥]{0,3}(|[-–—]+|n\/a|nil|null)[\s€]{0,3}$/i.test(cell ?? "");

/** Drops the dust that binary arithmetic leaves, as in 0.30000000000000004. */
const withoutDust = (value: number): string => String(Number(Number(value.toPrecision(15)).toFixed(7)));

/** Null if the cell holds anything but one number with its signs. */
export const splitAmount: (cell: Cell) => WrittenAmount | null = remembered((cell): WrittenAmount | null => {
  if (typeof cell === "number") {
    return {
      number: withoutDust(Math.abs(cell)),
      mark: ".",
      negative: cell < 0,
      side: null,
      currencySign: "",
    };
  }
  if (cell.length > LONGEST_AMOUNT) return null;
  if (/^-?\d+(\.\d{1,2})?$/.test(cell)) {
    const negative = cell.startsWith("-");
    return { number: negative ? cell.slice(1) : cell, mark: null, negative, side: null, currencySign: "" };
  }
  const scientific = /^[-+]?\d[.,](\d+)e([-+]?\d\d?)$/i.exec(cell);
  if (scientific) {
    // A spreadsheet shortens a long number to 1.23457E+11, and then its last digits are lost.
    return scientific[1]!.length >= Number(scientific[2])
      ? splitAmount(Number(cell.replace(",", ".")))
      : null;
  }
  // "500/-" and "12,-" mean that there is no fraction.
  const text = plainNumerals(cell.replace(/[\u200b\ufeff]/g, ""))
    .replace(MINUS, "-")
    .replace(/(\d) ?(?:\/[-=]|[.,]--?)/, "$1");
  const parts = PARTS.exec(text);
  if (!parts) return null;
  const number = parts[2]!.replace(/^[^\d.,]/, "");
  const around = `${parts[1]}${parts[2]!.slice(0, -number.length)} ${parts[3]}`;
  const side = SIDE.exec(around);
  const currencySign = around
    .replace(SIDE, "")
    .replace(/[-+()]|^[ .]+$/g, "")
    .trim();
  const minuses = around.match(/[-(]/g)?.length ?? 0;
  if (around.includes("(") !== around.includes(")") || /-.*-/.test(around)) return null;
  if (currencySign && !currenciesOf(currencySign)) return null;
  return {
    number,
    mark: cell.includes("\u066b") ? "." : null,
    negative: minuses > 0,
    side: side && (/^c/i.test(side[1] ?? side[2]!) ? "credit" : "debit"),
    currencySign,
  };
});

export function looksLikeAmount(cell: Cell): boolean {
  const amount = splitAmount(cell);
  return amount !== null && Boolean(splitNumber(amount.number, ".") ?? splitNumber(amount.number, ","));
}

/** The currency that a head such as "Withdrawals (SGD)" or "Amount EUR" names. */
export function currencyInHead(head: string): string | undefined {
  const named = /[(（[]([^()（）[\]]{1,6})[)）\]]$|[ _]([A-Z]{3}|[€£$₹¥])$/.exec(head);
  const sign = named?.[1] ?? named?.[2];
  return sign && !/^[a-z]$/i.test(sign) && currenciesOf(sign) ? sign : undefined;
}

export interface Amount {
  /** Never negative. */
  minor: number;
  negative: boolean;
  side: Side | null;
}

/** Throws a `Refusal`. Zeros past the currency's decimals are dropped; other digits are never rounded away. */
export function readAmount(cell: Cell, mark: DecimalMark, currency: string): Amount {
  const written = splitAmount(cell);
  const digits = written && splitNumber(written.number, written.mark ?? mark);
  if (!digits) throw new Refusal("cellNotAmount", { value: textOf(cell).slice(0, LONGEST_AMOUNT) });
  checkCurrency(written.currencySign, currency);
  const [whole = "", fraction = ""] =
    digits.fraction.length > 9 && digits.whole.length < 14
      ? withoutDust(Number(`${digits.whole}.${digits.fraction}`)).split(".")
      : [digits.whole, digits.fraction];
  if (whole.includes("e")) throw new Refusal("cellNotAmount", { value: textOf(cell) });
  const minor = minorFromDigits(whole, fraction.replace(/0+$/, ""), currency);
  return { minor, negative: written.negative, side: written.side };
}

/** The decimal mark of whole columns. `example` is a cell that the two marks read differently. */
export function guessDecimalMark(
  cells: readonly Cell[],
  currency: string,
): Guess<DecimalMark> & { example?: string } {
  const numbers = cells.map(splitAmount).flatMap((amount) => (amount && !amount.mark ? amount.number : []));
  const marked = numbers
    .filter((number) => /[.,]/.test(number))
    .map((number) => ({ number, dot: splitNumber(number, "."), comma: splitNumber(number, ",") }));
  const dots = countOf(marked, ({ dot, comma }) => dot && !comma);
  const commas = countOf(marked, ({ dot, comma }) => comma && !dot);
  const open = marked.filter(({ dot, comma }) => dot && comma).map(({ number }) => number);
  const example = open[0] ?? marked[0]?.number;
  if (dots + commas > 0) {
    const [most, fewest] = [Math.max(dots, commas), Math.min(dots, commas)];
    const sure = open.length === 0 ? most > fewest : outweighs(most, fewest);
    return { value: commas > dots ? "," : ".", sure, example };
  }
  if (open.length === 0) return { value: ".", sure: true };
  // What is left looks like 1.250 or 1,250, and only the currency can hint at which is meant.
  const withDot = countOf(open, (number) => number.includes("."));
  const decimals = decimalsOf(currency);
  if (decimals === 3) return { value: ".", sure: withDot === numbers.length, example };
  const isOneMark = withDot === 0 || withDot === open.length;
  return { value: withDot * 2 > open.length ? "," : ".", sure: decimals === 0 && isOneMark, example };
}
