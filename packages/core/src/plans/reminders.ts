import { addDays, addMonths, type Day } from "../dates/days";
import { unpaidDates, type BillStanding } from "./bills";
import type { LoanStanding } from "./loans";

/** Reminders go off at this hour on the device's clock. */
export const REMINDER_HOUR = 9;

export interface DueReminder {
  about: "bill" | "lent" | "borrowed";
  bookId: string;
  recordId: string;
  name: string;
  dueDate: Day;
  remindOn: Day;
}

/** One for each unpaid due date from today on: those of the coming year, and always the first. */
function billReminders(bill: BillStanding, today: Day): DueReminder[] {
  const { id: recordId, bookId, name } = bill;
  const horizon = addMonths(today, 12);
  const reminders: DueReminder[] = [];
  for (const dueDate of bill.active ? unpaidDates(bill, bill.paidDates) : []) {
    if (dueDate < today) continue;
    const remindOn = addDays(dueDate, -bill.remindDaysBefore);
    if (remindOn > horizon && reminders.length > 0) break;
    reminders.push({ about: "bill", bookId, recordId, name, dueDate, remindOn });
  }
  return reminders;
}

function loanReminders(loan: LoanStanding, today: Day): DueReminder[] {
  const { id: recordId, bookId, counterparty: name, direction: about, dueDate } = loan;
  if (loan.status === "closed" || !dueDate || dueDate < today) return [];
  return [{ about, bookId, recordId, name, dueDate, remindOn: addDays(dueDate, -loan.remindDaysBefore) }];
}

/** The reminders of all that is not yet due or is due today, soonest first. Some may have gone off already. */
export function dueReminders(
  bills: readonly BillStanding[],
  loans: readonly LoanStanding[],
  today: Day,
): DueReminder[] {
  return [
    ...bills.flatMap((bill) => billReminders(bill, today)),
    ...loans.flatMap((loan) => loanReminders(loan, today)),
  ].sort((a, b) => (a.remindOn < b.remindOn ? -1 : a.remindOn > b.remindOn ? 1 : 0));
}
