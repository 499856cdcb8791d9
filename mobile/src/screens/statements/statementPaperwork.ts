import type { PartyStatement } from "@daybook/core";
import { nameParts, partyReport, partySheet, type Paper, type StatementIssue } from "@daybook/documents";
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
