import {
  groupBy,
  inEntryOrder,
  largestRepayment,
  LAST_DAY,
  loanStanding,
  Refusal,
  type DraftOf,
  type Loan,
  type LoanStanding,
  type Repayment,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import type { Db } from "../database/driver";
import { findRecord, listRecords } from "../database/records";
import type { Writer } from "../writing/writer";

/** A book's loans, the soonest due first. */
export async function listLoans(db: Db, bookId: string): Promise<LoanStanding[]> {
  const repayments = groupBy(await listRecords(db, "repayment", bookId), ({ loanId }) => loanId);
  return (await listRecords(db, "loan", bookId))
    .map((loan) => loanStanding(loan, repayments.get(loan.id) ?? []))
    .sort((a, b) => (a.dueDate ?? LAST_DAY).localeCompare(b.dueDate ?? LAST_DAY));
}

export interface LoanWithRepayments extends LoanStanding {
  /** Newest first. */
  repayments: Repayment[];
}

export async function findLoan(db: Db, bookId: string, id: string): Promise<LoanWithRepayments | null> {
  const loan = await findRecord(db, "loan", bookId, id);
  if (!loan) return null;
  const repayments = await listRecords(db, "repayment", bookId, sql`loanId = ${id}`);
  return { ...loanStanding(loan, repayments), repayments: repayments.sort(inEntryOrder).reverse() };
}

export async function saveLoan(writer: Writer, draft: DraftOf<"loan">): Promise<Loan> {
  const stored = await findLoan(writer.db, draft.bookId, draft.id);
  if (draft.dueDate && draft.dueDate < draft.startDate)
    throw new Refusal("dueBeforeStart", { day: draft.startDate }, "dueDate");
  if (stored && draft.principalMinor < stored.principalMinor && draft.principalMinor < stored.repaid) {
    throw new Refusal("lessThanRepaid", {}, "principalMinor");
  }
  const firstRepaid = stored?.repayments.at(-1)?.date ?? LAST_DAY;
  if (stored && draft.startDate > stored.startDate && draft.startDate > firstRepaid) {
    throw new Refusal("startAfterRepayment", { day: firstRepaid }, "startDate");
  }
  return writer.save("loan", draft);
}

/** Its repayments go with it. */
export async function deleteLoan(writer: Writer, bookId: string, id: string): Promise<void> {
  const repayments = (await findLoan(writer.db, bookId, id))?.repayments ?? [];
  await writer.remove(
    "repayment",
    bookId,
    repayments.map((repayment) => repayment.id),
  );
  await writer.remove("loan", bookId, [id]);
}

export async function saveRepayment(writer: Writer, draft: DraftOf<"repayment">): Promise<Repayment> {
  const loan = await findLoan(writer.db, draft.bookId, draft.loanId);
  if (!loan) throw new Refusal("recordMissing");
  const edited = loan.repayments.find(({ id }) => id === draft.id);
  if (draft.amountMinor > largestRepayment(loan, edited)) {
    throw new Refusal("moreThanRemains", {}, "amountMinor");
  }
  // Sync may bring a repayment from before the start. It can then be edited without being moved.
  if (draft.date < loan.startDate && draft.date !== edited?.date) {
    throw new Refusal("repaidBeforeStart", { day: loan.startDate }, "date");
  }
  return writer.save("repayment", draft);
}
