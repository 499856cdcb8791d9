/** A calendar day, `YYYY-MM-DD`. Days sort as text, and never pass through a time zone. */
export type Day = string;

export const FIRST_DAY: Day = "1900-01-01";
export const LAST_DAY: Day = "2999-12-31";

const DAY_MS = 86_400_000;

const pad = (value: number, length: number): string => String(value).padStart(length, "0");

export const dayOf = (year: number, month: number, date: number): Day =>
  `${pad(year, 4)}-${pad(month, 2)}-${pad(date, 2)}`;

export const partsOf = (day: Day): [year: number, month: number, date: number] => [
  Number(day.slice(0, 4)),
  Number(day.slice(5, 7)),
  Number(day.slice(8, 10)),
];

export function daysInMonth(year: number, month: number): number {
  if (month === 2) return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0) ? 29 : 28;
  return [4, 6, 9, 11].includes(month) ? 30 : 31;
}

export function isDay(text: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(text) || text < FIRST_DAY || text > LAST_DAY) return false;
  const [year, month, date] = partsOf(text);
  return month >= 1 && month <= 12 && date >= 1 && date <= daysInMonth(year, month);
}

/** The day that the device's calendar shows at `moment`. */
export const localDay = (moment: Date = new Date()): Day =>
  dayOf(moment.getFullYear(), moment.getMonth() + 1, moment.getDate());

/** The moment at which the device's clock shows `hour` on `day`. */
export function localMoment(day: Day, hour = 12): Date {
  const [year, month, date] = partsOf(day);
  return new Date(year, month - 1, date, hour);
}

/** Midnight UTC of `day`, for arithmetic and for formatters that are told to use UTC. */
export function utcTime(day: Day): number {
  const [year, month, date] = partsOf(day);
  return Date.UTC(year, month - 1, date);
}

export const addDays = (day: Day, count: number): Day =>
  new Date(utcTime(day) + count * DAY_MS).toISOString().slice(0, 10);

/** Keeps the day of the month, or takes the last day of a shorter month. */
export function addMonths(day: Day, count: number): Day {
  const [year, month, date] = partsOf(day);
  const months = year * 12 + month - 1 + count;
  const [toYear, toMonth] = [Math.floor(months / 12), (months % 12) + 1];
  return dayOf(toYear, toMonth, Math.min(date, daysInMonth(toYear, toMonth)));
}

export const daysBetween = (from: Day, to: Day): number => (utcTime(to) - utcTime(from)) / DAY_MS;

export const earlierOf = (a: Day, b: Day): Day => (a < b ? a : b);

export const laterOf = (a: Day, b: Day): Day => (a > b ? a : b);
