import { addDays, addMonths, dayOf, daysBetween, partsOf, utcTime, type Day } from "./days";

/** Both end days are included. */
export interface Period {
  from: Day;
  to: Day;
}

export type PeriodUnit = "week" | "month" | "year" | "custom";

const monthsFrom = (from: Day, count: number): Period => ({ from, to: addDays(addMonths(from, count), -1) });

/** Weeks start on Monday. */
export function weekOf(day: Day): Period {
  const from = addDays(day, -((new Date(utcTime(day)).getUTCDay() + 6) % 7));
  return { from, to: addDays(from, 6) };
}

export const monthOf = (day: Day): Period => monthsFrom(`${day.slice(0, 7)}-01`, 1);

/** The financial year that holds `day`. */
export function yearOf(day: Day, startMonth = 1): Period {
  const [year, month] = partsOf(day);
  return monthsFrom(dayOf(month < startMonth ? year - 1 : year, startMonth, 1), 12);
}

/** The period `steps` later. A custom period moves by its own length. */
export function shiftPeriod(period: Period, unit: PeriodUnit, steps: number): Period {
  if (unit === "month" || unit === "year") {
    const months = unit === "month" ? 1 : 12;
    return monthsFrom(addMonths(period.from, steps * months), months);
  }
  const days = (daysBetween(period.from, period.to) + 1) * steps;
  return { from: addDays(period.from, days), to: addDays(period.to, days) };
}

/** The `count` calendar months that end with the month of `day`, oldest first. */
export function monthsUpTo(day: Day, count: number): Period[] {
  return Array.from({ length: count }, (_, i) => shiftPeriod(monthOf(day), "month", i + 1 - count));
}
