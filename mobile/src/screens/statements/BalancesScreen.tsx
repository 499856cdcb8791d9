import { statementPeriod, type BalancesStatement } from "@daybook/core";
import { balancesReport, balancesSheet, nameParts } from "@daybook/documents";
import { bookBalances } from "@daybook/store";
import { useCallback, useMemo, useState, type ReactNode } from "react";
import { ChipRow } from "../../components/Chip";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useStore } from "../../hooks/useStore";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { CustomDays, PaperChip, PeriodChip } from "./ChoiceChips";
import { attempt, checkedDay, useChoices, usePaper } from "./choices";
import type { Paperwork } from "./paperwork";
import { ReportScreen } from "./ReportScreen";

/** Several screens of them. The others are read once the preview is scrolled. */
const FIRST_PARTIES = 60;

export function BalancesScreen(): ReactNode {
  const translator = useTranslator();
  const [book, store, today] = [useBook(), useStore(), useToday()];
  const [choice, choose] = useChoices("balances", "everything");
  const [paper] = usePaper();
  const title = translator.t("documents.titles.balances");

  const { made: day = null, refusal } = attempt(() => {
    if (choice.span === "custom") return checkedDay(choice.to);
    return choice.span === "lastMonth" ? statementPeriod("lastMonth", [], today, 1).to : null;
  });
  const [isScrolled, setScrolled] = useState(false);
  const query = useRead(
    [day, today, isScrolled],
    async (db) => ({
      day,
      statement: await bookBalances(db, book.id, day, today, isScrolled ? undefined : FIRST_PARTIES),
    }),
    { keepPrevious: true },
  );
  const paperworkOf = useCallback(
    (statement: BalancesStatement): Paperwork => {
      const issue = { book, translator, today };
      return {
        name: nameParts(book, title, statement),
        direction: translator.direction,
        paper,
        report: () => balancesReport(statement, issue),
        sheets: () => [balancesSheet(statement, issue)],
      };
    },
    [book, translator, today, title, paper],
  );
  const answer = query.data?.day === day ? query.data : undefined;
  const shown = refusal ? undefined : answer?.statement;
  const paperwork = useMemo(() => shown && paperworkOf(shown), [shown, paperworkOf]);
  const whole = (): Promise<Paperwork> =>
    store.read((db) => bookBalances(db, book.id, day, today)).then(paperworkOf);

  return (
    <ReportScreen
      title={title}
      query={{ ...query, data: answer }}
      paperwork={paperwork}
      whole={whole}
      onScroll={() => setScrolled(true)}
      refusal={refusal}
    >
      <ChipRow>
        <PeriodChip choice={choice} asOf onChange={choose} />
        <PaperChip />
      </ChipRow>
      <CustomDays choice={choice} asOf onChange={choose} />
    </ReportScreen>
  );
}
