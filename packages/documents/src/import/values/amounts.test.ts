import { CURRENCIES, formatMoney, LANGUAGES, numeralsOf, Refusal } from "@daybook/core";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { guessDecimalMark, readAmount } from "./amounts";

function signed(cell, mark = ".", currency = "EUR") {
  const { minor, negative, side } = readAmount(cell, mark, currency);
  return negative || side === "debit" ? -minor : minor;
}

describe("an amount in a file", () => {
  it.each([
    ["42.5 €", 4250],
    ["-1.25075E+03", -125_075],
    ["(12.00)", -1200],
    ["1,25,000.00", 12_500_000],
    ["-€5", -500],
    ["€-5", -500],
    ["(€5.00)", -500],
    ["5.00-", -500],
    ["−5.00", -500],
    ["+5", 500],
    ["- 5.00", -500],
    ["EUR 1 250.50", 125_050],
    ["1'250.50", 125_050],
    ["12.50 Dr", -1250],
    ["12.50CR", 1250],
    ["500/-", 50_000],
    [".5", 50],
    ["-.5", -50],
    ["12.500", 1250],
    ["12.", 1200],
    ["١٢٫٥٠", 1250],
    ["１２．５０", 1250],
    ["0.30000000000000004", 30],
    [0.1 + 0.2, 30],
    [100.1 - 100, 10],
    [-510.47, -51_047],
  ])("reads %s", (cell, minor) => expect(signed(cell)).toBe(minor));

  it("does not take the dot of an abbreviation for a decimal mark", () => {
    expect(signed("Rs.500", ".", "INR")).toBe(50_000);
    expect(signed("Rp 15.000,-", ",", "IDR")).toBe(1_500_000);
  });

  it.each([
    ["5k", "cellNotAmount"],
    ["1.23457E+09", "cellNotAmount"],
    ["2 lakh", "cellNotAmount"],
    ["12%", "cellNotAmount"],
    ["1,2,3", "cellNotAmount"],
    ["12,50", "cellNotAmount"],
    ["(12", "cellNotAmount"],
    ["--5", "cellNotAmount"],
    ["10-20", "cellNotAmount"],
    ["1.005", "tooManyDecimals"],
    ["$5", "otherCurrency"],
    ["5 GBP", "otherCurrency"],
    ["99999999999.00", "amountTooLarge"],
  ])("refuses %s", (cell, code) => expect(() => signed(cell)).toThrow(code));

  it("reads back what any of our languages writes", () => {
    const amount = fc.integer({ min: -(10 ** 12), max: 10 ** 12 });
    const property = fc.property(
      amount,
      fc.constantFrom(...CURRENCIES),
      fc.constantFrom(...LANGUAGES),
      (minor, currency, language) => {
        const mark = numeralsOf(language).decimalMark === "," ? "," : ".";
        expect(signed(formatMoney(minor, currency, language, { bare: true }), mark, currency)).toBe(minor);
      },
    );
    fc.assert(property, { numRuns: 300 });
  });

  it("gives a whole number of minor units or a refusal, whatever the cell", () => {
    const cell = fc.oneof(
      fc.double(),
      fc.string({ unit: fc.constantFrom(..."0019.,  '-+()€$eEDrC/٫٣") }),
      fc.string({ unit: "binary" }),
    );
    const property = fc.property(cell, fc.constantFrom(".", ","), (value, mark) => {
      try {
        expect(Number.isSafeInteger(readAmount(value, mark, "EUR").minor)).toBe(true);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    });
    fc.assert(property, { numRuns: 5_000 });
  });
});

describe("the decimal mark of a column", () => {
  it.each([
    [["2.000", "12,50"], "EUR", ",", true],
    [["2,000", "12.50"], "EUR", ".", true],
    [["40,000"], "JPY", ".", true],
    [["12.500", "3.000"], "KWD", ".", true],
    [["2.000", "15"], "EUR", ",", false],
    [["2,000", "12.50", "3,50"], "EUR", ".", false],
  ])("of %j in %s is %s, and sure: %s", (cells, currency, value, sure) => {
    expect(guessDecimalMark(cells, currency)).toMatchObject({ value, sure });
  });
});
