import { addDays, addMonths, type Day } from "../dates/days";
import { derivedId } from "../ids";
import type { Bill } from "../records/entities";
import { Refusal } from "../refusal";

export type BillSchedule = Pick<Bill, "dueDate" | "repeat">;

/** A bill with the due dates that have been paid, in order, and the first that has not. */
export interface BillStanding extends Bill {
  paidDates: Day[];
  /** Null once a bill that does not repeat is paid. */
  nextDue: Day | null;
}

export type BillState = "upcoming" | "overdue" | "paid" | "paused";

/** Home lists the bills that are due within this many days. */
const DUE_SOON_DAYS = 7;

/** Each date is counted from the first, so that the 31st comes back after a shorter month. */
function dueDateAt({ dueDate, repeat }: BillSchedule, step: number): Day {
  if (repeat === "weekly") return addDays(dueDate, 7 * step);
  return addMonths(dueDate, repeat === "yearly" ? 12 * step : step);
}

/** The due dates that are not paid, earliest first. It has no end for a bill that repeats. */
export function* unpaidDates(schedule: BillSchedule, paidDates: readonly Day[]): Generator<Day, undefined> {
  const paid = new Set(paidDates);
  for (let step = 0; step === 0 || schedule.repeat !== "none"; step++) {
    const day = dueDateAt(schedule, step);
    if (!paid.has(day)) yield day;
  }
}

export function billStanding(bill: Bill, paidDates: readonly Day[]): BillStanding {
  const nextDue = unpaidDates(bill, paidDates).next().value ?? null;
  return { ...bill, paidDates: [...paidDates].sort(), nextDue };
}

export function billState({ nextDue, active }: BillStanding, today: Day): BillState {
  if (!nextDue) return "paid";
  if (!active) return "paused";
  return nextDue < today ? "overdue" : "upcoming";
}

/** Overdue bills count as due soon. */
export const isDueSoon = ({ nextDue, active }: BillStanding, today: Day): boolean =>
  active && nextDue !== null && nextDue <= addDays(today, DUE_SOON_DAYS);

/**
 * The first due date to store after an edit, whose form shows the next one. An untouched schedule keeps its
 * start and so its day of the month. A changed one starts afresh, after whatever has been paid.
 */
export function firstDueDateAfterEdit(bill: BillStanding, edited: BillSchedule): Day {
  const isUntouched = edited.dueDate === bill.nextDue && edited.repeat === bill.repeat;
  if (isUntouched || !bill.nextDue) return bill.dueDate;
  const lastPaid = bill.paidDates.at(-1);
  if (lastPaid && edited.dueDate <= lastPaid) throw new Refusal("dueDatePaid", { day: lastPaid }, "dueDate");
  return edited.dueDate;
}

/**
 * Two devices that both pay one due date make the same payment, and the same expense. The id ends as the
 * bill's does, since a restore into another account changes those ends, and the three must still belong together.
 */
const dueDateId = (billId: string, dueDate: Day, part: string): string =>
  derivedId(billId.slice(0, -8), part, dueDate).slice(0, -8) + billId.slice(-8);

export const billPaymentId = (billId: string, dueDate: Day): string => dueDateId(billId, dueDate, "payment");

export const billExpenseId = (billId: string, dueDate: Day): string => dueDateId(billId, dueDate, "expense");
