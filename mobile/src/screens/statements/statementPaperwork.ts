import { Refusal, type PartyLedger, type PartyStatement } from "@daybook/core";
import { nameParts, partyReport, partySheet, type Paper, type StatementIssue } from "@daybook/documents";
import { partyLedgers, type Db } from "@daybook/store";
import type { Paperwork } from "./paperwork";

export const statementPaperwork = (
  statement: PartyStatement,
  issue: StatementIssue,
  paper: Paper,
): Paperwork => ({
  name: nameParts(issue.book, statement.party.name, statement),
  direction: issue.translator.direction,
  paper,
  report: () => partyReport(statement, issue),
  sheets: () => [partySheet([statement], issue)],
});

export async function ledgerOf(db: Db, bookId: string, partyId: string): Promise<PartyLedger> {
  const [ledger] = await partyLedgers(db, bookId, [partyId]);
  if (!ledger) throw new Refusal("recordMissing");
  return ledger;
}
