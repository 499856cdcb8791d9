import {
  addDays,
  addMonths,
  billExpenseId,
  billPaymentId,
  unpaidDates,
  type CategoryPreset,
  type Day,
  type DraftOf,
} from "@daybook/core";
import type { Diary } from "./diary";

/** A monthly bill that began some months before `nextDue`, and was paid on time until then. */
function monthlyBill(
  diary: Diary,
  name: string,
  preset: CategoryPreset,
  dollars: number,
  nextDue: Day,
): void {
  const schedule = { dueDate: addMonths(nextDue, -4), repeat: "monthly" } as const;
  const amountMinor = diary.amount(dollars);
  const categoryId = diary.category(preset);
  const billId = diary.add("bill", { ...schedule, name, amountMinor, categoryId, remindDaysBefore: 3 });
  for (const date of unpaidDates(schedule, [])) {
    if (date > addDays(nextDue, -7)) break;
    const id = billPaymentId(billId, date);
    diary.add("billPayment", { id, billId, amountMinor, paidOn: date, forDueDate: date });
    diary.record("expense", preset, date, amountMinor, { id: billExpenseId(billId, date), note: name });
  }
}

/** A loan from six months ago, with one repayment a month for as long as `repaid` lasts. */
function loan(
  diary: Diary,
  terms: Pick<DraftOf<"loan">, "direction" | "counterparty">,
  dollars: number,
  dueInDays: number,
  repaid: number[],
): void {
  const startDate = addMonths(diary.today, -6);
  const loanId = diary.add("loan", {
    ...terms,
    principalMinor: diary.amount(dollars),
    startDate,
    dueDate: addDays(diary.today, dueInDays),
    remindDaysBefore: 7,
  });
  repaid.forEach((part, i) =>
    diary.add("repayment", { loanId, amountMinor: diary.amount(part), date: addMonths(startDate, i + 1) }),
  );
}

function budget(diary: Diary, preset: CategoryPreset, period: "weekly" | "monthly", dollars: number): void {
  diary.add("budget", { categoryId: diary.category(preset), period, limitMinor: diary.amount(dollars) });
}

export function bakeryPlans(diary: Diary): void {
  const { today } = diary;
  monthlyBill(diary, "Oven lease", "rent", 120, addDays(today, 3));
  monthlyBill(diary, "Shop insurance", "fees", 65, addDays(today, 18));
  loan(
    diary,
    { direction: "borrowed", counterparty: "Eastport Credit Union" },
    4000,
    120,
    [400, 400, 400, 400],
  );
  budget(diary, "supplies", "monthly", 260);
  budget(diary, "transport", "weekly", 45);
  diary.add("goal", {
    name: "Second oven",
    targetMinor: diary.amount(12_000),
    targetDate: addMonths(today, 6),
    mode: "netSavings",
    startDate: addMonths(today, -2),
  });
}

export function householdPlans(diary: Diary): void {
  const { today } = diary;
  monthlyBill(diary, "Internet", "utilities", 35, addDays(today, 2));
  monthlyBill(diary, "Phone", "utilities", 20, addDays(today, -3));
  monthlyBill(diary, "Swimming club", "leisure", 28, addDays(today, 16));
  loan(diary, { direction: "lent", counterparty: "Ravi" }, 600, 5, [150, 150]);
  loan(diary, { direction: "borrowed", counterparty: "Aunt Rosa" }, 200, -60, [100, 100]);
  budget(diary, "groceries", "monthly", 380);
  budget(diary, "food", "weekly", 50);
  budget(diary, "transport", "weekly", 25);
  diary.add("goal", {
    name: "Emergency fund",
    targetMinor: diary.amount(6000),
    mode: "netSavings",
    startDate: addMonths(today, -4),
  });
  diary.add("goal", {
    name: "Summer holiday",
    targetMinor: diary.amount(1500),
    targetDate: addMonths(today, 5),
    mode: "manual",
    manualSavedMinor: diary.amount(550),
  });
}
