import {
  activityStatement,
  checkPeriod,
  isDay,
  may,
  monthOf,
  outstandingStatement,
  Refusal,
  statementPeriod,
  type Book,
  type Day,
  type PartyLedger,
  type PartyStatement,
  type Period,
  type StatementSpan,
} from "@daybook/core";
import { paperOf, type Paper } from "@daybook/documents";
import { noteNotices } from "@daybook/store";
import { useMemo } from "react";
import { useBook } from "../../hooks/useBook";
import { useWrite } from "../../hooks/useWrite";
import { deviceRegion, useRemembered } from "../../state/settings";
import { useToday } from "../../state/today";

/** `from` and `to` count only when the span is `custom`. */
export interface PeriodChoice extends Period {
  span: StatementSpan | "custom";
}

export interface StatementChoices extends PeriodChoice {
  kind: PartyStatement["kind"];
  notes: boolean;
}

export const usePaper = (): [Paper, (paper: Paper) => void] =>
  useRemembered("paper", paperOf(deviceRegion()));

/** What was last chosen on the screen that goes by `name`. */
export function useChoices(
  name: string,
  span: StatementSpan,
): [StatementChoices, (changes: Partial<StatementChoices>) => void] {
  const today = useToday();
  const [changed, remember] = useRemembered<Partial<StatementChoices> | null>(name, null);
  const choices = useMemo(
    (): StatementChoices => ({
      kind: "activity",
      span,
      from: monthOf(today).from,
      to: today,
      notes: true,
      ...changed,
    }),
    [span, today, changed],
  );
  return [choices, (changes) => remember({ ...changed, ...changes })];
}

/** A date field holds no day while it is being typed. */
export function checkedDay(day: Day): Day {
  if (!isDay(day)) throw new Refusal("dateInvalid");
  return day;
}

/** Refuses custom dates that give no statement. */
export function checkChoices({ span, kind, from, to }: StatementChoices): void {
  if (span !== "custom") return;
  checkedDay(to);
  if (kind === "activity") checkPeriod({ from: checkedDay(from), to });
}

export function statementFor(
  ledger: PartyLedger,
  choices: StatementChoices,
  book: Book,
  today: Day,
): PartyStatement {
  checkChoices(choices);
  const { span, kind } = choices;
  const { from, to } =
    span === "custom" ? choices : statementPeriod(span, ledger.lines, today, book.yearStartMonth);
  return kind === "outstanding"
    ? outstandingStatement(ledger, to, today)
    : activityStatement(ledger, { from, to }, today);
}

/** The outcome of `make`, or why it was refused. */
export function attempt<T>(
  make: () => T,
): { made: T; refusal?: undefined } | { made?: undefined; refusal: Refusal } {
  try {
    return { made: make() };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
}

/** Gives the way to remember that statements were made. A member who may only read leaves no trace. */
export function useNoteStatements(): (statements: readonly PartyStatement[]) => Promise<void> {
  const book = useBook();
  const write = useWrite();
  return async (statements) => {
    if (!may(book.access, "create", "partyNotice")) return;
    const notices = statements.map(({ party, to, closing }) => ({
      partyId: party.id,
      date: to,
      balance: closing,
    }));
    await write((writer) => noteNotices(writer, book.id, "statement", notices));
  };
}
