import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  activityStatement,
  addDays,
  AGE_BUCKETS,
  ageingTotal,
  balanceOf,
  bucketOf,
  daysLate,
  dueDatesIn,
  LAST_DAY,
  lineOf,
  openAmounts,
  outstandingStatement,
  PARTY_ROLES,
  pastCreditLimit,
  previewPayment,
  settleOldestFirst,
  statementPeriod,
  sumOf,
  worthOf,
} from "..";
import { example } from "../testing";

const entry = (direction, amountMinor, date, more = {}) =>
  lineOf(example("ledgerEntry", { direction, amountMinor, date, ...more }));
const ledgerOf = (lines, role = "customer") => ({ party: example("party", { role }), lines });
const MARCH = { from: "2026-03-01", to: "2026-03-31" };

const anyDay = fc.nat(60).map((days) => addDays("2026-02-01", days));
const anyLines = fc
  .array(
    fc.record({
      worth: fc.integer({ min: -50, max: 50 }),
      paid: fc.nat(5),
      date: anyDay,
      names: fc.option(fc.nat(20)),
    }),
    { maxLength: 20, size: "max" },
  )
  .map((drafts) =>
    drafts.map(({ worth, paid, date, names }, i) => ({
      ...entry("gave", 1, date),
      id: `line ${i + 10}`,
      gave: Math.max(worth, 0) + paid,
      got: Math.max(-worth, 0) + paid,
      settlesId: names === null ? null : `line ${names + 10}`,
    })),
  );

test.each([
  ["a sale of 100 with 40 paid", { type: "sale", amountMinor: 100, paidMinor: 40 }, 100, 40],
  ["a sale paid in full", { type: "sale", amountMinor: 80 }, 80, 80],
  ["stock on credit", { type: "costOfSales", amountMinor: 200, paidMinor: 0 }, 0, 200],
  ["a return with no cash back", { type: "sale", flag: "return", amountMinor: 30, paidMinor: 0 }, 0, 30],
  ["a return with cash back", { type: "sale", flag: "return", amountMinor: 30, paidMinor: 30 }, 30, 30],
  ["a discount to settle", { type: "sale", flag: "discount", amountMinor: 5, paidMinor: 0 }, 0, 5],
  ["a return to a supplier", { type: "costOfSales", flag: "return", amountMinor: 20, paidMinor: 0 }, 20, 0],
  ["a write-off", { type: "expense", flag: "writeOff", amountMinor: 60, paidMinor: 0 }, 0, 60],
])("%s is one ledger line", (_, fields, gave, got) => {
  expect(lineOf(example("transaction", fields))).toMatchObject({ gave, got });
});

describe("settling", () => {
  test("open amounts add up to the balance, each on its side and within its line", () => {
    fc.assert(
      fc.property(anyLines, (lines) => {
        const open = openAmounts(lines);
        expect(sumOf(open, (amount) => amount.open)).toBe(balanceOf(lines));
        for (const amount of open) {
          expect(Math.sign(amount.open)).toBe(Math.sign(Number(balanceOf(lines))));
          expect(amount.open / worthOf(amount.line)).toSatisfy((share) => share > 0 && share <= 1);
        }
      }),
      { numRuns: 500 },
    );
  });

  test("what is open of a line is its worth less what settled it", () => {
    fc.assert(
      fc.property(anyLines, (lines) => {
        const left = new Map(lines.map((line) => [line.id, worthOf(line)]));
        for (const { gaveId, gotId, amount } of settleOldestFirst(lines)) {
          left.set(gaveId, left.get(gaveId) - amount).set(gotId, left.get(gotId) + amount);
        }
        expect(new Map(openAmounts(lines).map(({ line, open }) => [line.id, open]))).toEqual(
          new Map([...left].filter(([, open]) => open)),
        );
      }),
      { numRuns: 500 },
    );
  });

  test("the order in which lines arrive changes nothing", () => {
    const withShuffle = anyLines.chain((lines) =>
      fc.tuple(fc.constant(lines), fc.shuffledSubarray(lines, { minLength: lines.length })),
    );
    fc.assert(
      fc.property(withShuffle, ([lines, shuffled]) => {
        const { party } = ledgerOf([]);
        expect(activityStatement({ party, lines: shuffled }, MARCH, LAST_DAY)).toEqual(
          activityStatement({ party, lines }, MARCH, LAST_DAY),
        );
        expect(settleOldestFirst(shuffled)).toEqual(settleOldestFirst(lines));
      }),
    );
  });

  test("a payment's preview is what saving it does", () => {
    fc.assert(
      fc.property(
        anyLines,
        fc.constantFrom("gave", "got"),
        fc.integer({ min: 1, max: 150 }),
        fc.nat(6),
        (lines, direction, amountMinor, pick) => {
          const open = openAmounts(lines);
          const settlesId = open[pick]?.line.id ?? null;
          const preview = previewPayment(open, { direction, amountMinor, settlesId });
          const after = [...lines, { ...entry(direction, amountMinor, "2026-05-01"), settlesId }];
          const openAfter = new Map(
            openAmounts(after).map((amount) => [amount.line.id, Math.abs(amount.open)]),
          );
          expect(preview.balance).toBe(balanceOf(after));
          for (const { line, open: before } of open) {
            expect(
              preview.settles.find((settled) => settled.line === line)?.remains ?? Math.abs(before),
            ).toBe(openAfter.get(line.id) ?? 0);
          }
        },
      ),
      { numRuns: 500 },
    );
  });
});

describe("ageing", () => {
  test("counts from the due date, as of the report's date", () => {
    const ledger = ledgerOf([
      entry("gave", 100, "2025-12-01", { dueDate: "2026-01-01" }),
      entry("got", 100, "2026-04-10"),
    ]);
    const bucketsOn = (day) =>
      AGE_BUCKETS.filter((bucket) => outstandingStatement(ledger, day, LAST_DAY).ageing[bucket] === 100n);
    expect(["2026-01-01", "2026-01-31", "2026-02-01", "2026-04-10"].map(bucketsOn)).toEqual([
      ["notDue"],
      ["days1to30"],
      ["days31to60"],
      [],
    ]);
  });

  test("never counts days that have not yet passed", () => {
    expect(
      outstandingStatement(ledgerOf([entry("gave", 9, "2026-01-01")]), "2026-12-31", "2026-01-11").rows[0]
        .daysLate,
    ).toBe(10);
  });

  test("an advance is not due, but for a party who is both", () => {
    const lateDays = (direction) =>
      PARTY_ROLES.map(
        (role) =>
          outstandingStatement(ledgerOf([entry(direction, 5, "2026-01-01")], role), "2026-01-06", LAST_DAY)
            .rows[0].daysLate,
      );
    expect([lateDays("gave"), lateDays("got")]).toEqual([
      [5, 0, 5],
      [0, 5, 5],
    ]);
  });

  test("each due date lies in the range of its bucket", () => {
    fc.assert(
      fc.property(fc.integer({ min: -10, max: 130 }), (late) => {
        const [on, due] = ["2026-06-15", addDays("2026-06-15", -late)];
        const holding = AGE_BUCKETS.filter(
          (bucket) => dueDatesIn(bucket, on).from <= due && due <= dueDatesIn(bucket, on).to,
        );
        expect(holding).toEqual([bucketOf(daysLate(due, on))]);
      }),
      { numRuns: 400 },
    );
  });
});

describe("an activity statement", () => {
  test("brings the balance forward, and includes both end days", () => {
    const lines = [
      entry("gave", 100, "2026-02-10"),
      entry("gave", 40, "2026-03-01"),
      entry("got", 30, "2026-03-31"),
    ];
    expect(activityStatement(ledgerOf(lines), MARCH, LAST_DAY)).toMatchObject({
      opening: 100n,
      closing: 110n,
    });
    expect(activityStatement(ledgerOf([lines[1]]), MARCH, LAST_DAY)).toMatchObject({
      opening: 0n,
      closing: 40n,
    });
  });

  test("closes on its opening plus its lines, which is its ageing and the next one's opening", () => {
    fc.assert(
      fc.property(anyLines, anyDay, (lines, to) => {
        const first = activityStatement(ledgerOf(lines), { from: "2026-02-01", to }, LAST_DAY);
        const next = activityStatement(ledgerOf(lines), { from: addDays(to, 1), to: LAST_DAY }, LAST_DAY);
        expect([first.opening + first.gave - first.got, ageingTotal(first.ageing), next.opening]).toEqual(
          Array(3).fill(first.closing),
        );
      }),
    );
  });

  test("refuses a period that ends before it starts", () => {
    expect(() => activityStatement(ledgerOf([]), { from: MARCH.to, to: MARCH.from }, LAST_DAY)).toThrow(
      "periodBackwards",
    );
  });

  test("by default runs to a line dated ahead, and can start after the last settled day", () => {
    const lines = [
      entry("gave", 9, "2026-01-05"),
      entry("got", 9, "2026-01-20"),
      entry("gave", 4, "2026-02-02"),
      entry("gave", 1, "2026-04-01"),
    ];
    expect(statementPeriod("thisMonth", lines, "2026-03-10", 1)).toEqual({
      from: "2026-03-01",
      to: "2026-04-01",
    });
    expect(statementPeriod("sinceSettled", lines, "2026-03-10", 1).from).toBe("2026-01-21");
  });
});

test("only more credit past the limit is warned of", () => {
  expect(pastCreditLimit(80n, 30, 100)).toEqual({ balance: 110n, over: 10n });
  expect([
    pastCreditLimit(80n, 20, 100),
    pastCreditLimit(150n, -10, 100),
    pastCreditLimit(80n, 30, null),
  ]).toEqual([null, null, null]);
});
