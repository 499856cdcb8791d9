import {
  billExpenseId,
  billPaymentId,
  billStanding,
  byId,
  fieldsOf,
  firstDueDateAfterEdit,
  groupBy,
  LAST_DAY,
  may,
  Refusal,
  type Bill,
  type BillPayment,
  type BillStanding,
  type Day,
  type DraftOf,
  type Transaction,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import type { Db } from "../database/driver";
import { findRecord, getRecord, listRecords, readAccess, storedRecords } from "../database/records";
import { allOf, select, shapeOf } from "../database/rows";
import { billPayments } from "../schema/records";
import { saveTransaction } from "../transactions/actions";
import { newestFirst, type Page } from "../transactions/list";
import type { Writer } from "../writing/writer";

/** A book's bills, or just the one with `id`, the soonest due first. */
export async function listBills(db: Db, bookId: string, id?: string): Promise<BillStanding[]> {
  const bills = await listRecords(db, "bill", bookId, id ? sql`id = ${id}` : undefined);
  if (bills.length === 0) return [];
  const paid = await db.values<[billId: string, forDueDate: Day]>(sql`
    select billId, forDueDate from billPayments
    where ${allOf(sql`bookId = ${bookId} and deletedAt is null`, id && sql`billId = ${id}`)}`);
  const paidByBill = groupBy(paid, ([billId]) => billId);
  return bills
    .map((bill) => billStanding(bill, paidByBill.get(bill.id)?.map(([, day]) => day) ?? []))
    .sort((a, b) => (a.nextDue ?? LAST_DAY).localeCompare(b.nextDue ?? LAST_DAY));
}

export async function findBill(db: Db, bookId: string, id: string): Promise<BillStanding | null> {
  return (await listBills(db, bookId, id))[0] ?? null;
}

export interface Expensed {
  /** The amount of the payment's expense, or null if this device holds none. */
  expenseMinor: number | null;
}

const expenseIdOf = ({ billId, forDueDate }: BillPayment): string => billExpenseId(billId, forDueDate);

async function withExpenses<P extends BillPayment>(db: Db, payments: P[]): Promise<(P & Expensed)[]> {
  const expenses = byId(await storedRecords(db, "transaction", payments.map(expenseIdOf)));
  return payments.map((payment) => {
    const expense = expenses.get(expenseIdOf(payment));
    return { ...payment, expenseMinor: expense && !expense.deletedAt ? expense.amountMinor : null };
  });
}

export interface BillPaymentRow extends BillPayment {
  billName: string;
  /** `paidOn`, under the name by which lists are paged. */
  date: Day;
}

const PAYMENT_ROW = shapeOf<BillPaymentRow>(billPayments, fieldsOf("billPayment"), {
  billName: ["(select name from bills where bills.id = billPayments.billId)"],
  date: ["date"],
});

/** A page of the payments of all a book's bills, the last paid first. */
export async function listBillPayments(
  db: Db,
  bookId: string,
  page: Page = {},
): Promise<(BillPaymentRow & Expensed)[]> {
  const live = newestFirst(sql`bookId = ${bookId} and deletedAt is null`, page);
  const from = sql`from (select *, paidOn as date from billPayments) billPayments ${live}`;
  return withExpenses(db, await select(db, PAYMENT_ROW, from));
}

/** One bill's payments, the latest due date first. */
export async function billHistory(
  db: Db,
  bookId: string,
  billId: string,
): Promise<(BillPayment & Expensed)[]> {
  const payments = await listRecords(db, "billPayment", bookId, sql`billId = ${billId}`);
  payments.sort((a, b) => b.forDueDate.localeCompare(a.forDueDate));
  return withExpenses(db, payments);
}

/** For a stored bill, the draft's `dueDate` is the next one. */
export async function saveBill(writer: Writer, draft: DraftOf<"bill">): Promise<Bill> {
  const stored = await findBill(writer.db, draft.bookId, draft.id);
  return writer.save("bill", stored ? { ...draft, dueDate: firstDueDateAfterEdit(stored, draft) } : draft);
}

/** Its payments go with it. Their expenses stay, since that money was spent. */
export async function deleteBill(writer: Writer, bookId: string, id: string): Promise<void> {
  const payments = await billHistory(writer.db, bookId, id);
  await writer.remove(
    "billPayment",
    bookId,
    payments.map((payment) => payment.id),
  );
  await writer.remove("bill", bookId, [id]);
}

export type NewBillPayment = Pick<BillPayment, "bookId" | "billId" | "forDueDate" | "amountMinor" | "paidOn">;

export async function payBill(
  writer: Writer,
  fields: NewBillPayment,
  asExpense: boolean,
): Promise<BillPayment> {
  const { bookId, billId, forDueDate, amountMinor, paidOn: date } = fields;
  const bill = await findBill(writer.db, bookId, billId);
  if (!bill) throw new Refusal("recordMissing");
  if (bill.nextDue !== forDueDate) throw new Refusal("billMovedOn", { day: forDueDate });
  const payment = await writer.save("billPayment", { ...fields, id: billPaymentId(billId, forDueDate) });
  if (asExpense) {
    const { categoryId, name: note } = bill;
    const id = expenseIdOf(payment);
    await saveTransaction(writer, { id, bookId, type: "expense", amountMinor, date, categoryId, note });
  }
  return payment;
}

/** Saves an edited transaction. If it is a bill's expense the payment follows, for one who may change bills. */
export async function editTransaction(writer: Writer, draft: DraftOf<"transaction">): Promise<Transaction> {
  const transaction = await saveTransaction(writer, draft);
  const { id, bookId, amountMinor, date: paidOn } = transaction;
  const alike = await listRecords(writer.db, "billPayment", bookId, sql`substr(id, -8) = ${id.slice(-8)}`);
  const payment = alike.find((candidate) => expenseIdOf(candidate) === id);
  if (payment && may((await readAccess(writer.db))(bookId), "update", "billPayment")) {
    await writer.update("billPayment", bookId, payment.id, { amountMinor, paidOn });
  }
  return transaction;
}

/** Staff who may not delete transactions must not leave an expense behind, also one that they cannot see. */
async function checkMayUndo(writer: Writer, payment: BillPayment, hasExpense: boolean): Promise<void> {
  const access = (await readAccess(writer.db))(payment.bookId);
  if (may(access, "delete", "transaction")) return;
  const wouldSeeIt = may(access, "read", "transaction") || payment.createdBy === writer.author.userId;
  if (hasExpense || !wouldSeeIt) throw new Refusal("undoNeedsDelete");
}

/** Takes a payment back with its expense, so that its due date is unpaid again. */
export async function undoBillPayment(writer: Writer, bookId: string, id: string): Promise<void> {
  const payment = await getRecord(writer.db, "billPayment", bookId, id);
  const { billId, forDueDate } = payment;
  const expense = await findRecord(writer.db, "transaction", bookId, expenseIdOf(payment));
  await checkMayUndo(writer, payment, expense !== null);
  if (expense) await writer.remove("transaction", bookId, [expense.id]);
  await writer.remove("billPayment", bookId, [id]);

  // An edit may since have started the schedule after this date, which would then never fall due.
  const bill = await findBill(writer.db, bookId, billId);
  if (bill && forDueDate < bill.dueDate && bill.paidDates.every((day) => day < forDueDate)) {
    await writer.update("bill", bookId, billId, { dueDate: forDueDate });
  }
}
