import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  CURRENCIES,
  decimalsOf,
  formatForTyping,
  formatMoney,
  LANGUAGES,
  MAX_AMOUNT_MINOR,
  parseTypedAmount,
  Refusal,
  sumOf,
  toDecimal,
} from "..";

const LOCALES = [...LANGUAGES, "en-IN", "ar-EG", "de-CH", "fr-CA", "es-MX", "pt-PT", "ur-IN"];
const anyLocale = fc.constantFrom(...LOCALES);
const anyCurrency = fc.constantFrom("USD", "JPY", "KWD", "INR", "EUR", "CLF");
const anyAmount = fc.integer({ min: 0, max: MAX_AMOUNT_MINOR });

test("decimal places are ISO 4217's, also where Intl disagrees", () => {
  const places = Object.fromEntries(
    ["IQD", "IDR", "HUF", "PKR", "COP", "JPY", "BHD", "XCG"].map((code) => [code, decimalsOf(code)]),
  );
  expect(places).toEqual({ IQD: 3, IDR: 2, HUF: 2, PKR: 2, COP: 2, JPY: 0, BHD: 3, XCG: 2 });
  expect(CURRENCIES.length).toBeGreaterThan(150);
});

describe("a typed amount", () => {
  test.each([
    ["12.50", "en", "USD", 1250],
    ["12,50", "de", "EUR", 1250],
    ["12.50", "de", "EUR", 1250],
    ["12,5", "en", "USD", 1250],
    ["1.250", "de", "EUR", 125_000],
    ["1,250", "en", "USD", 125_000],
    ["1,25,000", "en-IN", "INR", 12_500_000],
    ["1 250,00", "fr", "EUR", 125_000],
    ["1’250.05", "de-CH", "CHF", 125_005],
    ["١٢٫٥٠", "ar-EG", "EGP", 1250],
    ["১২৫", "bn", "BDT", 12_500],
    [".5", "en", "USD", 50],
    ["7.", "en", "USD", 700],
    ["0.125", "de", "KWD", 125],
    ["$300", "en", "USD", 30_000],
    ["300 usd", "en", "USD", 30_000],
    ["$1,250.50 CAD", "en", "CAD", 125_050],
    ["$.50", "en", "USD", 50],
    ["Rs.300", "en-IN", "INR", 30_000],
    ["12,50 €", "de", "EUR", 1250],
    ["300円", "ja", "JPY", 300],
  ])("%s in %s is read as its writer means it", (text, locale, currency, minor) => {
    expect(parseTypedAmount(text, currency, locale)).toBe(minor);
  });

  test.each([
    ["500.5", "JPY", "noDecimals"],
    ["1.005", "USD", "tooManyDecimals"],
    ["1.250", "USD", "tooManyDecimals"],
    ["", "USD", "amountRequired"],
    ["-5", "USD", "amountNotPositive"],
    ["-$5", "USD", "amountNotPositive"],
    ["$-5", "USD", "amountNotPositive"],
    ["€300", "USD", "otherCurrency"],
    ["$300", "EUR", "otherCurrency"],
    ["$300 CAD", "USD", "otherCurrency"],
    ["$5k", "USD", "amountUnreadable"],
    ["($5)", "USD", "amountUnreadable"],
    ["$", "USD", "amountUnreadable"],
    ["1e3", "USD", "amountUnreadable"],
    ["1,2,3", "USD", "amountUnreadable"],
    ["12 5", "USD", "amountUnreadable"],
    ["10000000000.01", "USD", "amountTooLarge"],
  ])("%s in %s is refused, naming the reason", (text, currency, code) => {
    expect(() => parseTypedAmount(text, currency, "en")).toThrow(code);
  });

  test("reads back whatever the app shows, in any locale", () => {
    fc.assert(
      fc.property(anyAmount, anyCurrency, anyLocale, (amount, currency, locale) => {
        expect(parseTypedAmount(formatForTyping(amount, currency, locale), currency, locale)).toBe(amount);
        expect(
          parseTypedAmount(formatMoney(amount, currency, locale, { bare: true }), currency, locale),
        ).toBe(amount);
      }),
      { numRuns: 1000 },
    );
  });

  test("reads back an amount as the app shows it with its sign, in every currency and locale", () => {
    for (const currency of CURRENCIES) {
      for (const locale of LOCALES) {
        const shown = formatMoney(1_234_567, currency, locale);
        expect(parseTypedAmount(shown, currency, locale), shown).toBe(1_234_567);
      }
    }
  });

  test("is an amount in range or a refusal, whatever is typed", () => {
    const typed = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.string({ unit: fc.constantFrom(..."0019.,  -٫٥'e$€") }),
    );
    fc.assert(
      fc.property(typed, anyCurrency, anyLocale, (text, currency, locale) => {
        try {
          const amount = parseTypedAmount(text, currency, locale);
          return Number.isInteger(amount) && amount >= 0 && amount <= MAX_AMOUNT_MINOR;
        } catch (error) {
          return error instanceof Refusal;
        }
      }),
      { numRuns: 3000 },
    );
  });
});

describe("a shown amount", () => {
  test("is what Intl would show, with our decimal places", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -1e12, max: 1e12 }),
        anyCurrency,
        anyLocale,
        (amount, currency, locale) => {
          const places = {
            minimumFractionDigits: decimalsOf(currency),
            maximumFractionDigits: decimalsOf(currency),
          };
          const expected = new Intl.NumberFormat(locale, { style: "currency", currency, ...places }).format(
            toDecimal(amount, currency),
          );
          expect(formatMoney(amount, currency, locale).replace(/\u200e$/, "")).toBe(expected);
        },
      ),
      { numRuns: 1000 },
    );
  });

  test("is exact past 2^53", () => {
    const total = sumOf(Array(10_000).fill(MAX_AMOUNT_MINOR - 1), (amount) => amount);
    expect(formatMoney(total + 1n, "USD", "en")).toBe("$99,999,999,999,900.01");
  });

  test("keeps a Latin currency sign in one piece in Arabic", () => {
    expect(formatMoney(-5, "USD", "ar")).toMatch(/US\$\u200e$/);
  });

  test("can carry a plus", () => {
    expect([5, 0, -5].map((amount) => formatMoney(amount, "USD", "en", { signed: true }))).toEqual([
      "+$0.05",
      "$0.00",
      "-$0.05",
    ]);
  });
});
