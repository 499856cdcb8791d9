import {
  dueReminders,
  type BillStanding,
  type Day,
  type DueReminder,
  type LoanStanding,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import type { Store } from "../store";
import { listBills } from "./bills";
import { listLoans } from "./loans";

/** The reminders of every real book in use, soonest first. A device holds only what its user may read. */
export async function listReminders(
  store: Store,
  today: Day,
): Promise<(DueReminder & { bookName: string })[]> {
  // This runs after every write, so books with nothing to remind of cost no query, and a screen's reads come between.
  const names = new Map(
    await store.read((db) =>
      db.values<[id: string, name: string]>(sql`
      select id, name from books where not sample and not archived and deletedAt is null
        and id in (select bookId from bills where deletedAt is null union select bookId from loans where deletedAt is null)
      order by id`),
    ),
  );
  const bills: BillStanding[] = [];
  const loans: LoanStanding[] = [];
  for (const id of names.keys()) {
    bills.push(...(await store.read((db) => listBills(db, id))));
    loans.push(...(await store.read((db) => listLoans(db, id))));
  }
  return dueReminders(bills, loans, today).map((due) => ({ ...due, bookName: names.get(due.bookId)! }));
}
