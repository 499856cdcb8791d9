import fc from "fast-check";
import { expect, test } from "vitest";
import {
  addDays,
  addMonths,
  daysBetween,
  isDay,
  localDay,
  localMoment,
  monthOf,
  shiftPeriod,
  weekOf,
  yearOf,
} from "..";

const anyDay = fc.integer({ min: 0, max: 40_000 }).map((days) => addDays("1980-01-01", days));

test("only a real calendar day is a day", () => {
  expect(["2028-02-29", "2000-02-29", "2026-12-31"].map(isDay)).toEqual([true, true, true]);
  expect(
    ["2027-02-29", "2100-02-29", "2026-04-31", "2026-13-01", "26-1-1", "0026-01-01", ""].some(isDay),
  ).toBe(false);
  fc.assert(
    fc.property(
      fc.stringMatching(/^[12]\d{3}-[01]\d-[0-3]\d$/),
      (text) => !isDay(text) || addDays(text, 0) === text,
    ),
  );
});

test("a month later keeps the day, or takes the last one", () => {
  expect([1, 2, 3, -2].map((count) => addMonths("2027-01-31", count))).toEqual([
    "2027-02-28",
    "2027-03-31",
    "2027-04-30",
    "2026-11-30",
  ]);
});

test.each(["Pacific/Kiritimati", "Pacific/Pago_Pago", "America/Sao_Paulo"])(
  "a day survives the clock in %s",
  (zone) => {
    const before = process.env.TZ;
    process.env.TZ = zone;
    fc.assert(
      fc.property(
        anyDay,
        (day) => localDay(localMoment(day)) === day && daysBetween(day, addDays(day, 45)) === 45,
      ),
    );
    if (before) process.env.TZ = before;
    else delete process.env.TZ;
  },
);

test("a week starts on Monday, and a financial year in its own month", () => {
  expect(weekOf("2027-01-03")).toEqual({ from: "2026-12-28", to: "2027-01-03" });
  expect(yearOf("2027-03-31", 4)).toEqual({ from: "2026-04-01", to: "2027-03-31" });
  expect(yearOf("2027-04-01", 4)).toEqual({ from: "2027-04-01", to: "2028-03-31" });
});

test("periods hold their day and follow each other with no gap", () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: 1, max: 12 }), (day, start) => {
      const periods = {
        week: weekOf(day),
        month: monthOf(day),
        year: yearOf(day, start),
        custom: { from: day, to: addDays(day, start) },
      };
      for (const [unit, period] of Object.entries(periods)) {
        expect(period.from <= day && day <= period.to).toBe(true);
        expect(shiftPeriod(period, unit, 1).from).toBe(addDays(period.to, 1));
        expect(shiftPeriod(shiftPeriod(period, unit, -1), unit, 1)).toEqual(period);
      }
    }),
  );
});
