import { addDays, dayOf, daysBetween, fold, isDay, type Day } from "@daybook/core";
import { bestOf, countOf, textOf, type Cell } from "../files/table";
import { outweighs, type Guess } from "./guess";
import { monthNamed } from "./monthNames";
import { remembered } from "./remembered";

export const DATE_ORDERS = ["dmy", "mdy", "ymd"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a cell means under each order, or null where it means none. */
type Readings = Record<DateOrder, Day | null>;

const LONGEST_DATE = 70;

// A timestamp counts on the day that is written, whatever its zone.
const TIME =
  /(?:t|\b)\d{1,2}[:h]\d\d(?::\d\d(?:[.,]\d+)?)? ?(?:[ap]\.? ?m\b\.?)? ?(?:z|utc|gmt)? ?(?:[+-]\d\d?(?::?\d\d)?)?|\b\d{1,2} ?[ap]m\b| \d\d\.\d\d\.\d\d$/;
const NUMERIC = /^\D{0,12}(\d{1,4})(?: ?[-/.'年]+ ?| )(\d{1,2})(?: ?[-/.'月]+ ?| )(\d{1,4})\D{0,16}$/;
const VIETNAMESE = /(\d{1,2}) (?:thang|thg) (\d{1,2}),? (?:nam )?(\d{4})/;

function dayFrom(year: string, month: string | number, date: string): Day | null {
  if (date.length > 2 || (year.length !== 2 && year.length !== 4)) return null;
  const century = year.length === 4 ? 0 : Number(year) < 69 ? 2000 : 1900;
  const day = dayOf(century + Number(year), Number(month), Number(date));
  return isDay(day) ? day : null;
}

const certain = (day: Day | null): Readings => ({ dmy: day, mdy: day, ymd: day });

const inAnyOrder = (a: string, b: string, c: string): Readings =>
  a.length === 4
    ? certain(dayFrom(a, b, c))
    : { dmy: dayFrom(c, b, a), mdy: dayFrom(c, a, b), ymd: dayFrom(a, b, c) };

function withMonthName(text: string): Readings | null {
  const numbers = text.match(/\d+/g);
  const words = text.match(/[^\d\s.,/'()\u060c-]+/g);
  if (numbers?.length !== 2 || !words || words.length > 5) return null;
  const [first, second] = numbers as [string, string];
  const [year, date] = first.length === 4 ? [first, second] : [second, first];
  if (!dayFrom(year, 1, date)) return null;
  // A weekday comes first and may look like a month: "mar." is Tuesday in French.
  for (const word of words.reverse()) {
    const month = monthNamed(word);
    if (month) return certain(dayFrom(year, month, date));
  }
  return null;
}

/** Null if the cell does not have the shape of a date. */
const readingsOf = remembered((cell): Readings | null => {
  const written = textOf(cell);
  if (written.length > LONGEST_DATE || written.length < 6) return null;
  if (isDay(written)) return certain(written);
  const text = fold(written.replace(/[\u200b-\u200f\u061c\ufeff]/g, ""))
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(TIME, " ")
    .trim();
  const packed = /^(\d\d)(\d\d)(\d\d)(\d\d)(?:t?\d{6}z?)?$/.exec(text);
  if (packed) {
    const [a, b, c, d] = packed.slice(1) as [string, string, string, string];
    const yearFirst = /^(19|20)/.test(a) && dayFrom(a + b, c, d);
    return yearFirst ? certain(yearFirst) : /^(19|20)/.test(c) ? inAnyOrder(a, b, c + d) : null;
  }
  const numeric = NUMERIC.exec(text);
  if (numeric) return inAnyOrder(numeric[1]!, numeric[2]!, numeric[3]!);
  const vietnamese = VIETNAMESE.exec(text);
  return vietnamese ? certain(dayFrom(vietnamese[3]!, vietnamese[2]!, vietnamese[1]!)) : withMonthName(text);
});

export function looksLikeDate(cell: Cell): boolean {
  const readings = readingsOf(cell);
  return DATE_ORDERS.some((order) => readings?.[order]);
}

/** A date cell that lost its format shows its count of days since 1899. These run from 1982 to 2064. */
function serialDay(cell: Cell): Day | null {
  const days = /^([3-5]\d{4})(?:[.,]\d+)?$/.exec(textOf(cell));
  return days && addDays("1900-01-01", Number(days[1]) - 2);
}

export const readDate = (cell: Cell, order: DateOrder): Day | null =>
  readingsOf(cell)?.[order] ?? serialDay(cell);

function spanOf(readings: Readings[], order: DateOrder): number {
  const days = readings.flatMap((reading) => reading[order] ?? []).sort();
  return days.length === 0 ? 0 : daysBetween(days[0]!, days.at(-1)!);
}

export interface OrderGuess extends Guess<DateOrder> {
  /** The orders that the column allows. */
  options: DateOrder[];
  /** A cell that they read differently. */
  example: Cell | undefined;
}

/** The order of day and month in a whole column. */
export function guessDateOrder(column: readonly Cell[]): OrderGuess {
  const cells = [...new Set(column)];
  const read = cells.map(readingsOf);
  const open = read.filter((r): r is Readings => r !== null && (r.dmy !== r.mdy || r.dmy !== r.ymd));
  const fits = (order: DateOrder): number => countOf(open, (reading) => reading[order]);
  const usual = bestOf(["dmy", "mdy"] as const, fits)!;
  // 13/04/18 could be in 2013, but a column read that way would leap a year a day.
  const mayStartWithYear =
    fits("ymd") > 0 && (fits(usual) === 0 || spanOf(open, "ymd") <= spanOf(open, usual));
  const orders = DATE_ORDERS.filter((order) => order !== "ymd" || mayStartWithYear);
  const value = bestOf(orders, fits)!;
  const differs = (r: Readings | null, order: DateOrder): unknown => r?.[order] && r[order] !== r[value];
  const only = (a: DateOrder, b: DateOrder): number => countOf(open, (reading) => reading[a] && !reading[b]);
  const rivals = orders.filter(
    (order) => open.some((r) => differs(r, order)) && !outweighs(only(value, order), only(order, value)),
  );
  return {
    value,
    sure: rivals.length === 0,
    options: orders.filter((order) => order === value || rivals.includes(order)),
    example: cells.find((_, i) => read[i]?.[value] && rivals.some((order) => differs(read[i]!, order))),
  };
}
