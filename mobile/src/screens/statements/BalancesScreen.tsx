import { statementPeriod } from "@daybook/core";
import { balancesReport, balancesSheet, nameParts } from "@daybook/documents";
import { bookBalances } from "@daybook/store";
import { useMemo, type ReactNode } from "react";
import { ChipRow } from "../../components/Chip";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { CustomDays, PaperChip, PeriodChip } from "./ChoiceChips";
import { attempt, checkedDay, useChoices, usePaper } from "./choices";
import type { Paperwork } from "./paperwork";
import { ReportScreen } from "./ReportScreen";

export function BalancesScreen(): ReactNode {
  const translator = useTranslator();
  const [book, today] = [useBook(), useToday()];
  const [choice, choose] = useChoices("balances", "everything");
  const [paper] = usePaper();
  const title = translator.t("documents.titles.balances");

  const { made: day = null, refusal } = attempt(() => {
    if (choice.span === "custom") return checkedDay(choice.to);
    return choice.span === "lastMonth" ? statementPeriod("lastMonth", [], today, 1).to : null;
  });
  const query = useRead([day, today], (db) => bookBalances(db, book.id, day, today));
  const statement = refusal ? undefined : query.data;
  const paperwork = useMemo((): Paperwork | undefined => {
    const issue = { book, translator, today };
    return (
      statement && {
        name: nameParts(book, title, statement),
        direction: translator.direction,
        paper,
        report: () => balancesReport(statement, issue),
        sheets: () => [balancesSheet(statement, issue)],
      }
    );
  }, [statement, book, translator, today, title, paper]);

  return (
    <ReportScreen title={title} query={query} paperwork={paperwork} refusal={refusal}>
      <ChipRow>
        <PeriodChip choice={choice} asOf onChange={choose} />
        <PaperChip />
      </ChipRow>
      <CustomDays choice={choice} asOf onChange={choose} />
    </ReportScreen>
  );
}
