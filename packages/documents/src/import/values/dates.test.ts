import { addDays, isDay, LANGUAGES, utcTime } from "@daybook/core";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { DATE_ORDERS, guessDateOrder, readDate } from "./dates";

describe("a date in a file", () => {
  it.each([
    "2026-03-04",
    "2026/3/4",
    "20260304",
    "04.03.26",
    "4/3/2026",
    "04032026",
    "04 Mar 2026",
    "04-MAR-26",
    "04MAR2026",
    "March 4th, 2026",
    "Wed, 4 Mar 2026",
    "mer. 4 mars 2026",
    "4. März 2026",
    "4 марта 2026 г.",
    "2026年3月4日",
    "4 thg 3, 2026",
    "٠٤/٠٣/٢٠٢٦",
    "2026-03-04T23:30:00-08:00",
    "2026-03-04 00:00:00.000Z",
    "4/3/2026 9:05 PM",
    "04/03/2026, 21:05",
    "Wed Mar 4 10:00:00 UTC 2026",
    46_085,
  ])("reads %s", (cell) => expect(readDate(cell, "dmy")).toBe("2026-03-04"));

  it.each(["31/02/2026", "2026-13-01", "04/03", "March 2026", "soon", "12.50", "1,250.00", "4/3/202"])(
    "refuses %s",
    (cell) => {
      expect(readDate(cell, "dmy")).toBeNull();
    },
  );

  it("reads back a month's name in any of our languages", () => {
    for (const language of LANGUAGES) {
      for (const month of ["long", "short"]) {
        const format = new Intl.DateTimeFormat(language, {
          day: "numeric",
          month,
          year: "numeric",
          timeZone: "UTC",
        });
        for (let day = "2026-01-03"; day < "2027"; day = addDays(day, 31)) {
          expect(readDate(format.format(utcTime(day)), "dmy"), format.format(utcTime(day))).toBe(day);
        }
      }
    }
  });

  it("gives a real day or none, whatever the cell", () => {
    const piece = fc.constantFrom(..."0123/-. :T", "20", "26", "jan", "mai", "年", "pm");
    const cell = fc.oneof(fc.double(), fc.string({ unit: piece }), fc.string({ unit: "binary" }));
    const property = fc.property(cell, fc.constantFrom(...DATE_ORDERS), (value, order) =>
      isDay(readDate(value, order) ?? "2026-01-01"),
    );
    fc.assert(property, { numRuns: 5_000 });
  });
});

describe("the order of a column's dates", () => {
  it.each([
    [["03/04/2026", "13/04/2026"], "dmy"],
    [["6/12/15", "6/13/15"], "mdy"],
    [["13/04/18", "18/04/18"], "dmy"],
    [["10.10.2017"], "dmy"],
    [["2026-03-04", "04 Mar 2026"], "dmy"],
  ])("follows from %j", (cells, value) => expect(guessDateOrder(cells)).toMatchObject({ value, sure: true }));

  it.each([
    [
      ["03/04/2026", "05/04/2026"],
      ["dmy", "mdy"],
    ],
    [
      ["03/04/2026", "13/04/2026", "04/14/2026"],
      ["dmy", "mdy"],
    ],
    [
      ["24/01/26", "24/01/11"],
      ["dmy", "ymd"],
    ],
  ])("is asked for %j", (cells, options) =>
    expect(guessDateOrder(cells)).toMatchObject({ sure: false, options }),
  );
});
