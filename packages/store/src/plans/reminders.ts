import {
  dueReminders,
  type BillStanding,
  type Day,
  type DueReminder,
  type LoanStanding,
} from "@daybook/core";
import { listBooks } from "../books/books";
import type { Db } from "../database/driver";
import { listBills } from "./bills";
import { listLoans } from "./loans";

/** The reminders of every real book in use, soonest first. A device holds only what its user may read. */
export async function listReminders(db: Db, today: Day): Promise<(DueReminder & { bookName: string })[]> {
  const books = (await listBooks(db)).filter((book) => !book.sample && !book.archived && !book.deletedAt);
  const bills: BillStanding[] = [];
  const loans: LoanStanding[] = [];
  for (const { id } of books) {
    bills.push(...(await listBills(db, id)));
    loans.push(...(await listLoans(db, id)));
  }
  const names = new Map(books.map(({ id, name }) => [id, name]));
  return dueReminders(bills, loans, today).map((due) => ({ ...due, bookName: names.get(due.bookId)! }));
}
