import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { addDays, daysBetween, daysInMonth, partsOf } from "../dates/days";
import { example } from "../testing";
import {
  billStanding,
  billState,
  budgetPeriod,
  budgetProgress,
  dueReminders,
  firstDueDateAfterEdit,
  goalProgress,
  isDueSoon,
  loanStanding,
  unpaidDates,
} from ".";

const anyDay = fc.integer({ min: 0, max: 4000 }).map((days) => addDays("2024-01-01", days));
const anyRepeat = fc.constantFrom("weekly", "monthly", "yearly");
const anyAmount = fc.integer({ min: 1, max: 10 ** 12 });

function firstDates(schedule, count, paid = []) {
  const dates = unpaidDates(schedule, paid);
  return Array.from({ length: count }, () => dates.next().value);
}
const standing = (fields, paid = []) => billStanding(example("bill", fields), paid);

describe("bills", () => {
  test("the 31st and 29 February come back after a shorter month", () => {
    expect(firstDates({ dueDate: "2027-01-31", repeat: "monthly" }, 4).slice(1)).toEqual([
      "2027-02-28",
      "2027-03-31",
      "2027-04-30",
    ]);
    const yearly = firstDates({ dueDate: "2028-02-29", repeat: "yearly" }, 5);
    expect([yearly[1], yearly[4]]).toEqual(["2029-02-28", "2032-02-29"]);
  });

  test("every due date keeps the first one's weekday, or its day of the month where the month has it", () => {
    fc.assert(
      fc.property(anyDay, anyRepeat, (dueDate, repeat) => {
        firstDates({ dueDate, repeat }, 30).forEach((day, i) => {
          const [[year, month, date], first] = [partsOf(day), partsOf(dueDate)];
          if (repeat === "weekly") return expect(daysBetween(dueDate, day)).toBe(7 * i);
          expect((year - first[0]) * 12 + month - first[1]).toBe(repeat === "yearly" ? 12 * i : i);
          expect(date).toBe(Math.min(first[2], daysInMonth(year, month)));
        });
      }),
    );
  });

  test("the next due date is the earliest unpaid one, whatever was paid in whatever order", () => {
    fc.assert(
      fc.property(anyDay, anyRepeat, fc.array(fc.nat(9)), (dueDate, repeat, steps) => {
        const dates = firstDates({ dueDate, repeat }, 11);
        const paid = steps.map((step) => dates[step]);
        expect(standing({ dueDate, repeat }, paid).nextDue).toBe(dates.find((day) => !paid.includes(day)));
      }),
    );
  });

  test("no edit makes a bill due on or before a date that is paid", () => {
    fc.assert(
      fc.property(
        anyDay,
        anyRepeat,
        fc.integer({ min: 1, max: 9 }),
        anyRepeat,
        fc.constantFrom(0, 0, -40, -3, 5),
        (dueDate, repeat, count, newRepeat, shift) => {
          const bill = standing({ dueDate, repeat }, firstDates({ dueDate, repeat }, count));
          const edited = { dueDate: addDays(bill.nextDue, shift), repeat: newRepeat };
          const edit = () => firstDueDateAfterEdit(bill, edited);
          if (edited.dueDate <= bill.paidDates.at(-1)) return void expect(edit).toThrow("dueDatePaid");
          expect(standing({ ...edited, dueDate: edit() }, bill.paidDates).nextDue).toBe(edited.dueDate);
        },
      ),
    );
  });

  test("a bill is overdue from the day after its due date, and due soon from seven days before it", () => {
    const bill = standing({ dueDate: "2027-03-10", repeat: "none" });
    expect(["2027-03-10", "2027-03-11"].map((day) => billState(bill, day))).toEqual(["upcoming", "overdue"]);
    expect(["2027-03-02", "2027-03-03", "2027-04-01"].map((day) => isDueSoon(bill, day))).toEqual([
      false,
      true,
      true,
    ]);
    expect(billState(billStanding(bill, ["2027-03-10"]), "2027-03-11")).toBe("paid");
    expect(isDueSoon({ ...bill, active: false }, "2027-03-10")).toBe(false);
  });
});

test("a loan's remainder, repayments and overpayment always add up, and it is closed only at zero", () => {
  fc.assert(
    fc.property(anyAmount, fc.array(anyAmount, { maxLength: 4 }), (principalMinor, amounts) => {
      const repayments = amounts.map((amountMinor) => example("repayment", { amountMinor }));
      const { remaining, repaid, overpaid, status } = loanStanding(
        example("loan", { principalMinor }),
        repayments,
      );
      expect(remaining + repaid - overpaid).toBe(BigInt(principalMinor));
      expect(remaining >= 0n && overpaid >= 0n && remaining * overpaid === 0n).toBe(true);
      expect(status).toBe(remaining === 0n ? "closed" : "open");
    }),
  );
});

describe("budgets and goals", () => {
  const budget = example("budget");
  const line = (type, amount, more = {}) => ({
    type,
    flag: null,
    categoryId: budget.categoryId,
    amount: BigInt(amount),
    count: 1,
    ...more,
  });

  test("a budget turns at exactly 80% and just above 100%, at any size", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 2 * 10 ** 11 }), (fifth) => {
        const levelAt = (spent) =>
          budgetProgress({ ...budget, limitMinor: 5 * fifth }, [line("expense", spent)]).level;
        expect([4 * fifth - 1, 4 * fifth, 5 * fifth, 5 * fifth + 1].map(levelAt)).toEqual([
          "within",
          "near",
          "near",
          "over",
        ]);
      }),
    );
  });

  test("a budget's week starts on Monday", () => {
    expect(budgetPeriod("weekly", "2027-01-10")).toEqual({ from: "2027-01-04", to: "2027-01-10" });
  });

  test("both are net of returns and leave out the owner's money", () => {
    const lines = [
      line("expense", 100),
      line("costOfSales", 40),
      line("expense", 30, { flag: "return" }),
      line("expense", 500, { flag: "drawings" }),
      line("expense", 7, { categoryId: null }),
      line("sale", 1000, { categoryId: null }),
      line("income", 9000, { categoryId: null, flag: "capital" }),
    ];
    expect(budgetProgress(budget, lines).spent).toBe(110n);
    expect(goalProgress(example("goal", { mode: "netSavings" }), lines).saved).toBe(883n);
    expect(goalProgress(example("goal", { manualSavedMinor: 5 }), lines).saved).toBe(5n);
  });
});

test("reminders are for unpaid dates from today on, and for nothing paused or closed", () => {
  const fields = { dueDate: "2027-01-10", remindDaysBefore: 2 };
  const loan = example("loan", { dueDate: "2027-03-01", remindDaysBefore: 7 });
  const reminders = dueReminders(
    [standing(fields, ["2027-03-10"]), standing({ ...fields, active: false })],
    [
      loanStanding(loan, []),
      loanStanding(loan, [example("repayment", { amountMinor: loan.principalMinor })]),
    ],
    "2027-02-10",
  );
  expect(reminders.slice(0, 4).map(({ remindOn }) => remindOn)).toEqual([
    "2027-02-08",
    "2027-02-22",
    "2027-04-08",
    "2027-05-08",
  ]);
});
