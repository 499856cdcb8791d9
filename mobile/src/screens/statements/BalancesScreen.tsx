import { statementPeriod, type BalancesStatement } from "@daybook/core";
import { balancesReport, balancesSheet, nameParts } from "@daybook/documents";
import { bookBalances, owedByBook } from "@daybook/store";
import { useCallback, useMemo, type ReactNode } from "react";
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
import { usePreviewLimit } from "./usePreviewLimit";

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
  const [limit, raiseLimit] = usePreviewLimit(day);
  const query = useRead(
    [day, today, limit],
    async (db) => ({
      day,
      statement: await bookBalances(db, book.id, day, today, limit),
    }),
    { keepPrevious: true },
  );
  const answer = query.data?.day === day ? query.data : undefined;
  const shown = refusal ? undefined : answer?.statement;
  // A preview that is cut lacks the totals. A past day's take a pass over the book, so the first rows do not wait for them.
  const totals = useRead([day], (db) => owedByBook(db, [book.id], day), {
    enabled: !day || Boolean(shown?.isCut),
  });
  const owed = totals.data?.get(book.id);
  const paperworkOf = useCallback(
    (statement: BalancesStatement): Paperwork => {
      const issue = { book, translator, today };
      return {
        name: nameParts(book, title, statement),
        direction: translator.direction,
        paper,
        report: () => balancesReport(statement, issue, owed),
        sheets: () => [balancesSheet(statement, issue)],
      };
    },
    [book, translator, today, title, paper, owed],
  );
  const paperwork = useMemo(() => shown && paperworkOf(shown), [shown, paperworkOf]);
  const whole = (): Promise<Paperwork> =>
    store.read((db) => bookBalances(db, book.id, day, today)).then(paperworkOf);

  return (
    <ReportScreen
      title={title}
      query={totals.error ? totals : { ...query, data: answer }}
      paperwork={paperwork}
      whole={whole}
      onMore={shown?.isCut && (() => query.isCurrent && raiseLimit())}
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
